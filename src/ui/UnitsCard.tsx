import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Row } from './Flex';
import { Text } from './Text';
import { UnitPicker } from './UnitPicker';
import { ALTITUDE_UNITS, PRESSURE_UNITS, TEMPERATURE_UNITS, type UnitPreferences } from '../domain/units';

const PAIR_PICKER_STYLE = { width: 150 };

interface UnitsCardProps {
  units: UnitPreferences;
  onChange: (changes: Partial<UnitPreferences>) => void;
}

export function UnitsCard({ units, onChange }: UnitsCardProps): ReactNode {
  return (
    <Card>
      <Row justify="space-between" shouldWrap>
        <Text>Temperature</Text>
        <View style={PAIR_PICKER_STYLE}>
          <UnitPicker
            accessibilityLabel="Temperature"
            units={TEMPERATURE_UNITS}
            value={units.tempUnit}
            onChange={(tempUnit) => onChange({ tempUnit })}
          />
        </View>
      </Row>
      <Row justify="space-between" shouldWrap>
        <Text>Altitude</Text>
        <View style={PAIR_PICKER_STYLE}>
          <UnitPicker
            accessibilityLabel="Altitude"
            units={ALTITUDE_UNITS}
            value={units.altUnit}
            onChange={(altUnit) => onChange({ altUnit })}
          />
        </View>
      </Row>
      <Text>Pressure</Text>
      <UnitPicker
        accessibilityLabel="Pressure"
        units={PRESSURE_UNITS}
        value={units.pressUnit}
        onChange={(pressUnit) => onChange({ pressUnit })}
      />
    </Card>
  );
}
