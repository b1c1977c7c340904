import type { ReactNode } from 'react';

import { SegmentedControl } from './SegmentedControl';
import { type Unit, UNITS } from '../domain/units';

interface UnitPickerProps<Value> {
  accessibilityLabel: string;
  units: readonly Value[];
  value: Value;
  onChange: (unit: Value) => void;
}

export function UnitPicker<Value extends Unit>({ units, ...controlProps }: UnitPickerProps<Value>): ReactNode {
  return (
    <SegmentedControl options={units.map((unit) => ({ value: unit, label: UNITS[unit].symbol }))} {...controlProps} />
  );
}
