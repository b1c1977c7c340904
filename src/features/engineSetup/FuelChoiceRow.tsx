import type { ReactNode } from 'react';

import { describeFuelEffect, type Fuel, REFERENCE_FUEL } from '../../domain/fuel';
import { ListRow } from '../../ui/ListRow';

export function FuelChoiceRow({
  fuel,
  isSelected,
  onSelect,
}: {
  fuel: Fuel;
  isSelected: boolean;
  onSelect: (fuel: Fuel) => void;
}): ReactNode {
  const subtitle = fuel.id === REFERENCE_FUEL.id ? 'The reference fuel' : describeFuelEffect(fuel.jetFactor);
  return <ListRow title={fuel.label} subtitle={subtitle} isSelected={isSelected} onPress={() => onSelect(fuel)} />;
}
