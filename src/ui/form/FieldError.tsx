import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row>
      <Icon name="warning" size={16} color="danger" />
      <Text variant="secondary" color="danger" role="alert">
        {message}
      </Text>
    </Row>
  );
}
