import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Stepper } from './Stepper';
import { Text } from './Text';

interface StepperRowProps extends Omit<ComponentProps<typeof Stepper>, 'quantityName' | 'children'> {
  title: string;
  valueText: string;
}

export function StepperRow({ title, valueText, ...stepperProps }: StepperRowProps): ReactNode {
  return (
    <ListRow title={title}>
      <Stepper quantityName={title.toLowerCase()} {...stepperProps}>
        <View style={{ minWidth: 56 }}>
          <Text variant="statistic" align="center" aria-label={`${title} ${valueText}`} isCompact>
            {valueText}
          </Text>
        </View>
      </Stepper>
    </ListRow>
  );
}
