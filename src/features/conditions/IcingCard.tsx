import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useSettings } from '../../container/stateHooks';
import { calculateDewPointC } from '../../domain/air';
import { type AirInput, getAirFields } from '../../domain/airInput';
import { classifyIcing, RISK_LABELS, RISKS } from '../../domain/icing';
import { parseField } from '../../domain/numberField';
import { formatQuantity } from '../../domain/units';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';
import { LevelMeter } from '../../ui/LevelMeter';
import { Text } from '../../ui/Text';

const PHASES = [
  { name: 'fullThrottle', label: 'Full throttle' },
  { name: 'idle', label: 'At idle' },
  { name: 'grid', label: 'On the grid' },
] as const;

/** The icing risk for the temperature and humidity as they are typed. */
export function IcingCard(): ReactNode {
  const units = useSettings();
  const fields = getAirFields(units);
  const [tempText, rhText] = useWatch<AirInput, ['tempC', 'rhPct']>({ name: ['tempC', 'rhPct'] });
  const tempC = parseField(tempText, fields.tempC).value;
  const rhPct = parseField(rhText, fields.rhPct).value;

  if (tempC === undefined || rhPct === undefined) {
    return (
      <Card title="Carburettor icing" gap={4}>
        <Text variant="secondary" color="textMuted">
          Enter the temperature and humidity to see the risk.
        </Text>
      </Card>
    );
  }

  const icing = classifyIcing(tempC, rhPct);
  const dewPointC = calculateDewPointC(tempC, rhPct);
  return (
    <Card
      title="Carburettor icing"
      detail={dewPointC === null ? undefined : `Dew point ${formatQuantity(dewPointC, units.tempUnit)}`}
      gap={8}
    >
      <Row gap={18} align="flex-start">
        {PHASES.map(({ name, label }) => (
          <Column key={name} shouldFill gap={6} accessibilityLabel={`${label}: ${RISK_LABELS[icing[name]]}`}>
            <Text variant="caption" color="textMuted" isCompact>
              {label}
            </Text>
            <LevelMeter level={RISKS.indexOf(icing[name])} segmentCount={RISKS.length - 1} color="icing" />
            <Text variant="bodyStrong" isCompact>
              {RISK_LABELS[icing[name]]}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
