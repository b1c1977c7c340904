import type { ReactNode } from 'react';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action {
  color?: ColorName;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

/** A text link. Its 44 pt target extends into the surrounding space, so it takes the height of its text only. */
export function TextButton({ label, onPress, color = 'text', hasChevron, isDisabled }: TextButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ flexDirection: 'row', alignItems: 'center', marginVertical: -12 }}
    >
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
      {hasChevron && <Icon name="forward" size={16} color={color} />}
    </Touchable>
  );
}
