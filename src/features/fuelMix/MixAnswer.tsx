import type { ReactNode } from 'react';

import { type FuelMix, type FuelMixInput, MIX_QUANTITIES } from '../../domain/fuelMix';
import { formatTrimmed, joinUnit } from '../../domain/numberFormat';
import { formatMagnitude, formatQuantity, UNITS, type VolumeUnit } from '../../domain/units';
import { Divider } from '../../ui/Divider';
import { Column, Row } from '../../ui/Flex';
import { Numeral } from '../../ui/Numeral';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';

const MAX_ANSWER_SIZE = 116;
/** The font size times the character count that fits the narrowest phone. */
const ANSWER_SIZE_BUDGET = 440;

const TEXTS_BY_UNKNOWN = {
  oil: { label: 'Oil to add', inputNames: 'the fuel and the ratio' },
  fuel: { label: 'Fuel to add', inputNames: 'the oil and the ratio' },
  ratio: { label: 'Your mix', inputNames: 'the fuel and the oil' },
};

const COMPARISON_UNITS: Record<VolumeUnit, VolumeUnit> = {
  L: 'usGal',
  mL: 'usOz',
  usGal: 'L',
  ukGal: 'L',
  usOz: 'mL',
  ukOz: 'mL',
};

function describeMix(input: FuelMixInput, mix: FuelMix): { value: string; unit: string; details: string[] } {
  const ratioText = `1:${formatTrimmed(mix.ratio, 1)}`;
  const percentText = joinUnit(formatTrimmed(mix.oilPct, 2), '%');
  if (input.unknown === 'ratio')
    return { value: ratioText, unit: '', details: [percentText, `${formatQuantity(1 / mix.ratio, 'mL')} per litre`] };

  const [volumeL, unit] = input.unknown === 'oil' ? [mix.oilL, input.oilUnit] : [mix.fuelL, input.fuelUnit];
  return {
    value: formatMagnitude(volumeL, unit),
    unit: UNITS[unit].symbol,
    details: [ratioText, percentText, formatQuantity(volumeL, COMPARISON_UNITS[unit])],
  };
}

export function MixAnswer({ input, mix }: { input: FuelMixInput; mix: FuelMix | null }): ReactNode {
  const { label, inputNames } = TEXTS_BY_UNKNOWN[input.unknown];
  const isIncomplete = MIX_QUANTITIES.some((quantity) => quantity !== input.unknown && input[quantity] === '');
  const prompt = `${isIncomplete ? 'Enter' : 'Check'} ${inputNames}`;
  const { value, unit, details } = mix ? describeMix(input, mix) : { value: '––', unit: '', details: [prompt] };
  return (
    <Plate>
      <Column
        minHeight={MAX_ANSWER_SIZE}
        justify="space-between"
        accessibilityLabel={`${label} ${joinUnit(value, unit)}`}
      >
        <Text variant="label">{label}</Text>
        <Row align="flex-end">
          <Numeral size={Math.min(MAX_ANSWER_SIZE, ANSWER_SIZE_BUDGET / value.length)} color="onAccent">
            {value}
          </Numeral>
          <Numeral size={36} color="onAccent">
            {unit}
          </Numeral>
        </Row>
      </Column>
      <Divider color="accentBorder" />
      <Row justify="space-between" shouldWrap>
        {details.map((detail) => (
          <Text key={detail} variant="statistic">
            {detail}
          </Text>
        ))}
      </Row>
    </Plate>
  );
}
