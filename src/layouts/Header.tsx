import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/theme';

const TITLE_STYLE = { flex: 1, minHeight: 48, justifyContent: 'center' } as const;

interface HeaderProps {
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <Row>
      <View style={TITLE_STYLE}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </Row>
  );
}

export function BackHeader({ title, children, onBack }: HeaderProps & { onBack?: () => void }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap={SPACING.gap}>
      <IconButton icon="back" label="Back" onPress={onBack ?? (() => navigation.goBack())} />
      <View style={TITLE_STYLE}>
        <Text variant="subtitle" role="heading" isCompact>
          {title}
        </Text>
      </View>
      {children}
    </Row>
  );
}
