import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useEngineDraft } from './EngineSetupContext';
import { createCustomFuel, describeFuelEffect, REFERENCE_FUEL } from '../../domain/fuel';
import { AFR_RANGE, FUEL_DENSITY_RANGE_KG_L } from '../../domain/limits';
import { formatFieldText, type NumberField, parseField } from '../../domain/numberField';
import { formatFixed, joinUnit } from '../../domain/numberFormat';
import { defineUnit } from '../../domain/units';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { useDiscardGuard } from '../../layouts/useDiscardGuard';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTileRow } from '../../ui/form/FormTileRow';
import { createNumberTextSchema } from '../../ui/form/textSchemas';
import { Text } from '../../ui/Text';

const AFR_FIELD: NumberField = { label: 'Air-fuel ratio', range: AFR_RANGE, unit: defineUnit('', 3) };
const DENSITY_FIELD: NumberField = { label: 'Density', range: FUEL_DENSITY_RANGE_KG_L, unit: defineUnit('kg/L', 4) };

const customFuelSchema = object({
  afr: createNumberTextSchema(AFR_FIELD),
  density: createNumberTextSchema(DENSITY_FIELD),
});

export function CustomFuelScreen(): ReactNode {
  const navigation = useNavigation();
  const { draft, setDraft } = useEngineDraft();
  const form = useForm({
    mode: 'onTouched',
    resolver: yupResolver(customFuelSchema),
    defaultValues: {
      afr: formatFieldText(draft.customAfr, AFR_FIELD),
      density: formatFieldText(draft.customDensity, DENSITY_FIELD),
    },
  });
  const liftGuard = useDiscardGuard(form.formState.isDirty);

  const [afrText, densityText] = useWatch({ control: form.control, name: ['afr', 'density'] });
  const afr = parseField(afrText, AFR_FIELD).value;
  const densityKgL = parseField(densityText, DENSITY_FIELD).value;
  const fuel = afr && densityKgL ? createCustomFuel(afr, densityKgL) : null;

  function saveFuel(): void {
    if (!fuel) return;
    setDraft({ ...draft, fuelId: fuel.id, customAfr: fuel.afr, customDensity: fuel.densityKgL });
    liftGuard();
    navigation.navigate('EngineForm', undefined, { pop: true });
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        hasTextFields
        header={<BackHeader title="Custom fuel" />}
        footer={<Button label="Use this fuel" onPress={() => void form.handleSubmit(saveFuel)()} />}
      >
        <Text variant="paragraph" color="textMuted">
          Take the stoichiometric air-fuel ratio and the density from the supplier’s data sheet.
        </Text>
        <FormTileRow
          tiles={[
            { name: 'afr', field: AFR_FIELD },
            { name: 'density', field: DENSITY_FIELD },
          ]}
        />
        <Card title={fuel ? describeFuelEffect(fuel.jetFactor) : 'Enter both to see the effect'} gap={4}>
          <Text variant="secondary" color="textMuted">
            The formula’s reference is {REFERENCE_FUEL.label}: air-fuel ratio {formatFixed(REFERENCE_FUEL.afr, 1)} and{' '}
            {joinUnit(REFERENCE_FUEL.densityKgL, 'kg/L')}.
          </Text>
        </Card>
      </ScreenLayout>
    </FormProvider>
  );
}
