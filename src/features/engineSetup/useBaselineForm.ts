import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { mixed, number } from 'yup';

import { useEngineDraft } from './EngineSetupContext';
import { getEngine, getHomologation } from '../../catalog/engines';
import { getFuel } from '../../catalog/fuels';
import { useSettings } from '../../container/stateHooks';
import { type AirReading, calculateAirProperties } from '../../domain/air';
import { type AirInput, formatAirInput, parseAirInput } from '../../domain/airInput';
import { CARBURETTORS } from '../../domain/engine';
import type { Fuel } from '../../domain/fuel';
import { defineIntegerField, type NumberField, parseField, unwrapFieldResult } from '../../domain/numberField';
import { TYPICAL_PRESSURE_HPA } from '../../domain/pressureRules';
import { type Baseline, setBaseline } from '../../domain/profile';
import { useDiscardGuard } from '../../layouts/useDiscardGuard';
import { createAirInputSchema, createNumberTextSchema } from '../../ui/form/textSchemas';
import { usePressureConfirmation } from '../../ui/form/usePressureConfirmation';

const TYPICAL_HUMIDITY_PCT = 50;

interface BaselineInput extends AirInput {
  mainJet: string;
  clip: number;
  fuel: Fuel;
}

interface BaselineForm {
  form: UseFormReturn<BaselineInput>;
  mainJetField: NumberField;
  submitForm: () => void;
  removeBaseline: () => void;
}

export function useBaselineForm(): BaselineForm {
  const navigation = useNavigation();
  const units = useSettings();
  const confirmPressure = usePressureConfirmation(units);
  const { draft, setDraft } = useEngineDraft();
  const mainJetField = defineIntegerField('Main jet', CARBURETTORS[getEngine(draft.engineId).carb].mainJetRange);
  const form = useForm<BaselineInput>({
    mode: 'onTouched',
    resolver: yupResolver(
      createAirInputSchema(units).shape({
        mainJet: createNumberTextSchema(mainJetField),
        clip: number().required(),
        fuel: mixed<Fuel>().required(),
      }),
    ),
    defaultValues: {
      mainJet: '',
      clip: draft.baseline?.clip ?? getHomologation(draft).baseClip,
      fuel: getFuel(draft),
      ...formatAirInput({ rhPct: TYPICAL_HUMIDITY_PCT, pressureHpa: TYPICAL_PRESSURE_HPA }, units),
    },
  });
  const liftGuard = useDiscardGuard(form.formState.isDirty);

  function applyBaseline(baseline: Baseline | null): void {
    setDraft(setBaseline(draft, baseline));
    liftGuard();
    navigation.goBack();
  }

  function createBaseline(input: BaselineInput, reading: AirReading): Baseline {
    return {
      mainJet: unwrapFieldResult(parseField(input.mainJet, mainJetField)),
      clip: input.clip,
      densityKgM3: calculateAirProperties(reading).densityKgM3,
      fuelJetFactor: input.fuel.jetFactor,
    };
  }

  const submitValidInput = form.handleSubmit((input) =>
    confirmPressure(parseAirInput(input, units), (reading) => applyBaseline(createBaseline(input, reading))),
  );
  return { form, mainJetField, submitForm: () => void submitValidInput(), removeBaseline: () => applyBaseline(null) };
}
