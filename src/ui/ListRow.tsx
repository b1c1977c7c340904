import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Describes `leading` for VoiceOver. */
  leadingLabel?: string;
  /** Trailing controls. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row one choice of several, with a check mark instead of a chevron. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  leadingLabel,
  children,
  onPress,
  isSelected,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant={subtitle || isSelected ? 'bodyStrong' : 'body'}>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text color="textMuted">{value}</Text> : null}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.row, styles.wrapping]}>{content}</View>;

  const isChoice = isSelected !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      accessibilityLabel={[title, leadingLabel, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isChoice ? isSelected && <Icon name="check" size={22} /> : <Icon name="forward" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: 52, paddingVertical: 9 },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 100,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  wrapping: { flexWrap: 'wrap' },
  titles: { flexShrink: 1 },
});
