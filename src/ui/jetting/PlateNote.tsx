import type { ReactNode } from 'react';

import { Row } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** One remark on the yellow plate. Renders nothing when `text` is null. */
export function PlateNote({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (text === null) return null;
  return (
    <Row>
      <Icon name={icon} size={16} />
      <Text variant="secondaryStrong">{text}</Text>
    </Row>
  );
}
