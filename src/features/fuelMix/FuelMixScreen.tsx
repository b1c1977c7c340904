import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MixAnswer } from './MixAnswer';
import { useContainer } from '../../container/ContainerContext';
import { changeRatioNotation, MIX_QUANTITIES, type MixQuantity, solveFuelMix } from '../../domain/fuelMix';
import { UNITS, VOLUME_UNITS } from '../../domain/units';
import { TabHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Flex';
import { FieldError } from '../../ui/form/FieldError';
import { NumberTile, type NumberTileProps } from '../../ui/form/NumberTile';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { UnitPicker } from '../../ui/UnitPicker';

const UNKNOWN_OPTIONS = MIX_QUANTITIES.map((value) => ({ value, label: `Find ${value}` }));
const NOTATION_OPTIONS = [
  { value: 'ratio', label: '1:n' },
  { value: 'percent', label: '%' },
] as const;

export function FuelMixScreen(): ReactNode {
  const { fuelMix } = useContainer().stores;
  const input = useStore(fuelMix);
  const { mix, errors } = solveFuelMix(input);
  const { unknown } = input;

  const unitPickers: Record<MixQuantity, ReactNode> = {
    fuel: (
      <UnitPicker
        accessibilityLabel="Fuel unit"
        units={VOLUME_UNITS}
        value={input.fuelUnit}
        onChange={(fuelUnit) => fuelMix.updateState({ fuelUnit })}
      />
    ),
    oil: (
      <UnitPicker
        accessibilityLabel="Oil unit"
        units={VOLUME_UNITS}
        value={input.oilUnit}
        onChange={(oilUnit) => fuelMix.updateState({ oilUnit })}
      />
    ),
    ratio: (
      <SegmentedControl
        accessibilityLabel="Ratio as"
        options={NOTATION_OPTIONS}
        value={input.ratioNotation}
        onChange={(notation) => fuelMix.updateState(changeRatioNotation(input, notation))}
      />
    ),
  };

  function renderKnownQuantity(
    quantity: MixQuantity,
    tileProps: Omit<NumberTileProps, 'text' | 'onChangeText'>,
  ): ReactNode {
    if (quantity === unknown) return null;
    const error = input[quantity] === '' ? undefined : errors[quantity];
    return (
      <>
        <Row>
          <NumberTile
            {...tileProps}
            text={input[quantity]}
            hasError={error !== undefined}
            onChangeText={(text) => fuelMix.updateState({ [quantity]: text })}
          />
        </Row>
        <FieldError message={error} />
      </>
    );
  }

  return (
    <ScreenLayout hasTextFields header={<TabHeader title="Fuel mix" />}>
      <SegmentedControl
        accessibilityLabel="Calculate"
        options={UNKNOWN_OPTIONS}
        value={unknown}
        onChange={(value) => fuelMix.updateState({ unknown: value })}
      />
      <MixAnswer input={input} mix={mix} />
      {unknown === 'ratio' && errors.ratio !== undefined && (
        <Banner tone="danger" icon="warning" title={errors.ratio} />
      )}
      {renderKnownQuantity('fuel', { label: 'Fuel', unit: UNITS[input.fuelUnit].symbol, children: unitPickers.fuel })}
      {renderKnownQuantity('oil', { label: 'Oil', unit: UNITS[input.oilUnit].symbol, children: unitPickers.oil })}
      {renderKnownQuantity('ratio', {
        label: 'Ratio',
        accessory: <View style={{ width: 120 }}>{unitPickers.ratio}</View>,
        ...(input.ratioNotation === 'ratio' ? { prefix: '1:' } : { unit: '% oil' }),
      })}
      {unknown !== 'ratio' && (
        <Card gap={8}>
          <Text variant="caption" color="textMuted">
            Show {unknown} in
          </Text>
          {unitPickers[unknown]}
        </Card>
      )}
    </ScreenLayout>
  );
}
