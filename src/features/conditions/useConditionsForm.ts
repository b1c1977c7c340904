import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useCarryOverConfirmation } from './useCarryOverConfirmation';
import { findTrack } from '../../catalog/tracks';
import { useContainer } from '../../container/ContainerContext';
import { useRuntimeValue, useSettings, useWeather } from '../../container/stateHooks';
import type { AirReading } from '../../domain/air';
import { type AirInput, formatAirInput, hasWeatherEdit, parseAirFields, parseAirInput } from '../../domain/airInput';
import { getEditableReading, isStationPressureDisplaced } from '../../domain/site';
import { useDiscardGuard } from '../../layouts/useDiscardGuard';
import { createAirInputSchema } from '../../ui/form/textSchemas';
import { usePressureConfirmation } from '../../ui/form/usePressureConfirmation';

type FieldName = keyof AirInput;

const DISPLACED_PRESSURE_ERROR = {
  message: 'The last station pressure was measured somewhere else. Enter it again, or fetch the weather.',
};

interface ConditionsForm {
  form: UseFormReturn<AirInput>;
  markEdited: (name: FieldName) => void;
  fetchWeather: () => void;
  submitForm: () => void;
}

function pickFields<Values extends Record<FieldName, unknown>>(
  values: Values,
  names: readonly FieldName[],
): Partial<Values> {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;
}

/** Fields that the user has not edited follow the stored conditions. Only a fetch that they ask for replaces their edits. */
export function useConditionsForm(): ConditionsForm {
  const navigation = useNavigation();
  const container = useContainer();
  const units = useSettings();
  const confirmPressure = usePressureConfirmation(units);
  const confirmCarryOver = useCarryOverConfirmation();
  const { conditions, chosenTrack } = useWeather();
  const fetchKind = useRuntimeValue('weatherFetch').kind;
  const track = findTrack(chosenTrack?.trackId);
  const storedReading = getEditableReading(conditions, track);

  const form = useForm<AirInput>({
    mode: 'onTouched',
    resolver: yupResolver(createAirInputSchema(units)),
    defaultValues: formatAirInput(storedReading, units),
  });
  // Not `dirtyFields`: typing the same value again is an edit, because it renews the reading.
  const [editedNames, setEditedNames] = useState<FieldName[]>([]);
  const liftGuard = useDiscardGuard(editedNames.length > 0);
  const isFetchRequestedRef = useRef(false);
  const appliedTrackRef = useRef(chosenTrack);

  const showStoredReading = useEffectEvent(() => {
    if (fetchKind === 'loading' && appliedTrackRef.current === chosenTrack) return;
    const hasFetched = isFetchRequestedRef.current && fetchKind === 'idle';
    const retainedNames = hasFetched
      ? []
      : editedNames.filter((name) => name !== 'altitudeM' || appliedTrackRef.current === chosenTrack);
    if (fetchKind !== 'loading') isFetchRequestedRef.current = false;
    appliedTrackRef.current = chosenTrack;

    setEditedNames(retainedNames);
    form.reset({ ...formatAirInput(storedReading, units), ...pickFields(form.getValues(), retainedNames) });
    if (conditions && form.getValues('pressureHpa') === '') form.setError('pressureHpa', DISPLACED_PRESSURE_ERROR);
  });
  useEffect(() => showStoredReading(), [conditions, chosenTrack, fetchKind]);

  function saveReading(reading: AirReading): void {
    if (editedNames.length > 0 || conditions?.trackId !== (track?.id ?? null)) {
      container.saveConditions({ reading, isTyped: hasWeatherEdit(editedNames) });
    }
    container.services.haptics.playLightImpact();
    liftGuard();
    navigation.navigate('Tabs', { screen: 'Results' }, { pop: true });
  }

  function confirmAndSave(reading: AirReading): void {
    const isAboutToBeReplaced =
      fetchKind === 'loading' && conditions?.source === 'forecast' && editedNames.length === 0;
    if (isAboutToBeReplaced) saveReading(reading);
    else confirmCarryOver(editedNames, () => saveReading(reading));
  }

  function checkAndSave(input: AirInput): void {
    // An unedited field keeps its stored value: the text is rounded to the user's unit.
    const typedReading = parseAirInput(input, units);
    const reading = { ...typedReading, ...storedReading, ...pickFields(typedReading, editedNames) };

    const isPressureEdited = editedNames.includes('pressureHpa') || editedNames.includes('pressureKind');
    if (isPressureEdited) return confirmPressure(reading, confirmAndSave);
    if (conditions && isStationPressureDisplaced(conditions, track, reading.altitudeM))
      return form.setError('pressureHpa', DISPLACED_PRESSURE_ERROR);
    confirmAndSave(reading);
  }

  return {
    form,
    markEdited(name) {
      isFetchRequestedRef.current = false;
      setEditedNames((names) => (names.includes(name) ? names : [...names, name]));
    },
    fetchWeather() {
      isFetchRequestedRef.current = true;
      const typedAltitudeM = editedNames.includes('altitudeM')
        ? parseAirFields(form.getValues(), units).altitudeM.value
        : undefined;
      void container.refreshWeather('user', typedAltitudeM);
    },
    submitForm: () => void form.handleSubmit(checkAndSave)(),
  };
}
