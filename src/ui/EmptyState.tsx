import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, useColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { borderColor: colors.textMuted }]}>
        <Icon name={icon} size={48} color="textMuted" />
      </View>
      <Text variant="subtitle" align="center" role="heading">
        {title}
      </Text>
      <Text variant="paragraph" color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    maxWidth: 320,
    paddingVertical: 24,
  },
  illustration: {
    width: 150,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.gap,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.plate,
    transform: [{ rotate: '-4deg' }],
  },
});
