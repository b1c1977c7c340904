import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getToneColors, MIN_TARGET_SIZE, RADIUS, SPACING, type Tone, useColors } from './theme';
import { Touchable } from './Touchable';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Fills the banner with the tone's strong colour. */
  isProminent?: boolean;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, isProminent, onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const toneColors = getToneColors(tone);
  const foreground = isProminent ? 'surface' : toneColors.foreground;
  const style = [
    styles.banner,
    { backgroundColor: colors[isProminent ? toneColors.foreground : toneColors.background] },
  ];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <Column shouldFill>
        <Text variant={isProminent ? 'bodyStrong' : 'secondaryStrong'} color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
      </Column>
    </>
  );
  if (!onPress)
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );

  return (
    <Touchable accessibilityLabel={message ? `${title}. ${message}` : title} onPress={() => onPress()} style={style}>
      {content}
      <Icon name="forward" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
});
