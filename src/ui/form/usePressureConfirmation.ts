import { type AirReading, PRESSURE_KIND_LABELS } from '../../domain/air';
import { findPressureWarning, TYPICAL_PRESSURE_HPA } from '../../domain/pressureRules';
import { formatQuantity, type UnitPreferences } from '../../domain/units';
import { type DialogAction, useShowDialog } from '../Dialog';

type ConfirmPressure = (reading: AirReading, onConfirm: (reading: AirReading) => void) => void;

/** Returns a function that questions an implausible pressure, and confirms a plausible one at once. */
export function usePressureConfirmation(units: UnitPreferences): ConfirmPressure {
  const showDialog = useShowDialog();

  return (reading, onConfirm) => {
    const warning = findPressureWarning(reading);
    if (!warning) return onConfirm(reading);

    const { seaLevelPressureHpa, suggestedKind } = warning;
    const pressure = formatQuantity(reading.pressureHpa, units.pressUnit);
    const altitude = formatQuantity(reading.altitudeM, units.altUnit);
    const deviation = seaLevelPressureHpa < TYPICAL_PRESSURE_HPA ? 'low' : 'high';
    const finding =
      reading.pressureKind === 'sea'
        ? `${pressure} is ${deviation} for a sea-level pressure.`
        : `${pressure} at the track would be ${formatQuantity(seaLevelPressureHpa, units.pressUnit)} at sea level, which is ${deviation}.`;
    const suggestedLabel = suggestedKind && PRESSURE_KIND_LABELS[suggestedKind].toLowerCase();
    const advice = suggestedLabel
      ? `At ${altitude} it looks like a ${suggestedLabel}. The wrong kind gives the wrong jet.`
      : 'Check the number and the altitude.';
    const switchActions: DialogAction[] = suggestedKind
      ? [
          {
            label: `Use as ${suggestedLabel}`,
            variant: 'primary',
            onPress: () => onConfirm({ ...reading, pressureKind: suggestedKind }),
          },
        ]
      : [];

    showDialog({
      title: 'Is this pressure right?',
      message: `${finding} ${advice}`,
      actions: [
        ...switchActions,
        { label: 'Change it', variant: suggestedKind ? 'secondary' : 'primary' },
        { label: 'Keep it as typed', variant: 'secondary', onPress: () => onConfirm(reading) },
      ],
    });
  };
}
