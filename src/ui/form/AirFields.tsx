import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { convertPressureKind, getOtherPressureKind, PRESSURE_KIND_LABELS, PRESSURE_KINDS } from '../../domain/air';
import { type AirInput, getAirFields, parseAirFields } from '../../domain/airInput';
import { formatQuantity, type UnitPreferences } from '../../domain/units';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { FormTileRow } from './FormTileRow';

const KIND_OPTIONS = PRESSURE_KINDS.map((kind) => ({ value: kind, label: PRESSURE_KIND_LABELS[kind] }));

function describePressureKind(input: AirInput, units: UnitPreferences): string {
  const { pressureKind } = input;
  const origin = pressureKind === 'sea' ? 'As weather apps show it.' : 'As a gauge at the track shows it.';
  const { pressureHpa, altitudeM } = parseAirFields(input, units);
  if (pressureHpa.value === undefined || altitudeM.value === undefined) return origin;

  const otherHpa = convertPressureKind(
    { pressureHpa: pressureHpa.value, altitudeM: altitudeM.value, pressureKind },
    getOtherPressureKind(pressureKind),
  );
  return `${origin} At this altitude that is ${formatQuantity(otherHpa, units.pressUnit)} at ${pressureKind === 'sea' ? 'the track' : 'sea level'}.`;
}

interface AirFieldsProps {
  units: UnitPreferences;
  onEdit?: (name: keyof AirInput) => void;
  /** Shown in the pressure card. */
  children?: ReactNode;
}

/** The `AirInput` fields of the surrounding form. */
export function AirFields({ units, onEdit, children }: AirFieldsProps): ReactNode {
  const form = useFormContext<AirInput>();
  const input = useWatch({ control: form.control, compute: (values) => values });
  const fields = getAirFields(units);

  function reportEdit(name: keyof AirInput): void {
    onEdit?.(name);
    const affectsPressureRange = name === 'pressureKind' || name === 'altitudeM';
    if (affectsPressureRange && form.getFieldState('pressureHpa').invalid) void form.trigger('pressureHpa');
  }

  return (
    <>
      <FormTileRow
        onEdit={reportEdit}
        tiles={[
          { name: 'tempC', field: fields.tempC, icon: 'temperature' },
          { name: 'rhPct', field: fields.rhPct, icon: 'humidity' },
        ]}
      />
      <FormTileRow
        onEdit={reportEdit}
        tiles={[
          { name: 'pressureHpa', field: fields.pressureHpa, icon: 'gauge' },
          { name: 'altitudeM', field: fields.altitudeM, icon: 'altitude' },
        ]}
      />
      <Card gap={10}>
        <SegmentedControl
          accessibilityLabel="Pressure kind"
          options={KIND_OPTIONS}
          value={input.pressureKind}
          onChange={(pressureKind) => {
            if (pressureKind === input.pressureKind) return;
            form.setValue('pressureKind', pressureKind, { shouldDirty: true });
            reportEdit('pressureKind');
          }}
        />
        <Text variant="secondary" color="textMuted">
          {describePressureKind(input, units)}
        </Text>
        {children}
      </Card>
    </>
  );
}
