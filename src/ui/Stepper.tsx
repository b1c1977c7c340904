import { type ReactNode, use } from 'react';

import { Row } from './Flex';
import { HapticContext } from './HapticContext';
import { IconButton } from './IconButton';
import { clampToRange, type Range } from '../domain/limits';

interface StepperProps {
  /** Completes the buttons' VoiceOver labels: "Increase main jet". */
  quantityName: string;
  value: number;
  range: Range;
  step?: number;
  onChange: (value: number) => void;
  /** Shown between the buttons. */
  children: ReactNode;
}

export function Stepper({ quantityName, value, range, step = 1, onChange, children }: StepperProps): ReactNode {
  const playHaptic = use(HapticContext);

  function changeValue(difference: number): void {
    playHaptic();
    onChange(clampToRange(value + difference, range));
  }

  return (
    <Row>
      <IconButton
        variant="stepper"
        icon="subtract"
        label={`Decrease ${quantityName}`}
        isDisabled={value <= range.min}
        onPress={() => changeValue(-step)}
      />
      {children}
      <IconButton
        variant="stepper"
        icon="add"
        label={`Increase ${quantityName}`}
        isDisabled={value >= range.max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}
