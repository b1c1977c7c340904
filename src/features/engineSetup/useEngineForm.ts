import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { useEngineSetup } from './EngineSetupContext';
import { getEngine, getHomologation } from '../../catalog/engines';
import { useContainer } from '../../container/ContainerContext';
import { useProfiles } from '../../container/stateHooks';
import type { Engine } from '../../domain/engine';
import { FLOAT_HEIGHT_RANGE_MM, MAX_NAME_LENGTH } from '../../domain/limits';
import { formatFieldText, type NumberField, parseOptionalField, unwrapFieldResult } from '../../domain/numberField';
import {
  changeEngine,
  createProfileDraft,
  isBaselineRequired,
  listProfileChanges,
  suggestProfileName,
} from '../../domain/profile';
import { createRecordFields } from '../../domain/syncedRecord';
import { defineUnit } from '../../domain/units';
import { useDiscardGuard } from '../../layouts/useDiscardGuard';
import { createTextSchema } from '../../ui/form/textSchemas';

const FLOAT_HEIGHT_FIELD: NumberField = {
  label: 'Float height',
  range: FLOAT_HEIGHT_RANGE_MM,
  unit: defineUnit('mm', 2),
};

const engineTextsSchema = object({
  name: string()
    .trim()
    .required('Give this kart a name.')
    .max(MAX_NAME_LENGTH, 'Name can have up to ${max} characters.'),
  floatHeightMm: createTextSchema((text) => parseOptionalField(text, FLOAT_HEIGHT_FIELD).error),
  oil: string().trim().defined().max(MAX_NAME_LENGTH, 'Oil can have up to ${max} characters.'),
});

type EngineTexts = InferType<typeof engineTextsSchema>;

interface EngineForm {
  form: UseFormReturn<EngineTexts>;
  selectEngine: (engine: Engine) => void;
  submitForm: () => void;
  deleteProfile: (profileId: string) => void;
}

export function useEngineForm(): EngineForm {
  const navigation = useNavigation();
  const { services, stores } = useContainer();
  const { savedProfile, draft, setDraft } = useEngineSetup();
  const otherNames = useProfiles().flatMap(({ id, name }) => (id === savedProfile?.id ? [] : name));
  const form = useForm<EngineTexts>({
    mode: 'onTouched',
    resolver: yupResolver(engineTextsSchema),
    defaultValues: {
      name: savedProfile?.name ?? '',
      floatHeightMm: formatFieldText(savedProfile?.floatHeightMm ?? null, FLOAT_HEIGHT_FIELD),
      oil: savedProfile?.oil ?? '',
    },
  });
  const liftGuard = useDiscardGuard(form.formState.isDirty || draft !== savedProfile);

  function selectEngine(engine: Engine): void {
    const name = suggestProfileName(engine, otherNames);
    const hasSuggestedName =
      !draft || form.getValues('name') === suggestProfileName(getEngine(draft.engineId), otherNames);
    if (hasSuggestedName) form.setValue('name', name);
    setDraft(draft ? changeEngine(draft, engine, savedProfile) : createProfileDraft(engine, name));
  }

  function saveProfile(texts: EngineTexts): void {
    if (!draft) return;
    if (!draft.baseline && isBaselineRequired(draft, getHomologation(draft))) return navigation.navigate('Baseline');

    const fields = {
      ...draft,
      ...texts,
      floatHeightMm: unwrapFieldResult(parseOptionalField(texts.floatHeightMm, FLOAT_HEIGHT_FIELD)),
    };
    services.haptics.playLightImpact();
    liftGuard();
    if (savedProfile) {
      void stores.profiles.updateRecord(savedProfile.id, listProfileChanges(savedProfile, fields));
      return navigation.goBack();
    }
    const profile = { ...createRecordFields(services.ids.createId(), services.clock.getNowMs()), ...fields };
    void stores.profiles.addRecord(profile);
    stores.settings.updateState({ activeProfileId: profile.id });
    navigation.getParent()?.dispatch(StackActions.replace('Conditions'));
  }

  function deleteProfile(profileId: string): void {
    liftGuard();
    void stores.profiles.updateRecord(profileId, { deleted: true });
    navigation.goBack();
  }

  return { form, selectEngine, deleteProfile, submitForm: () => void form.handleSubmit(saveProfile)() };
}
