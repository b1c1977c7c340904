import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useEngineDraft } from './EngineSetupContext';
import { createPartsSchema, formatPartsInput, parsePartsInput, type PartsInput } from './partsForm';
import { getEngine, getHomologation } from '../../catalog/engines';
import { changeHomologation, confirmParts, getFixedParts } from '../../domain/profile';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { useDiscardGuard } from '../../layouts/useDiscardGuard';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormTextRow } from '../../ui/form/FormTextRow';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

export function HomologationScreen(): ReactNode {
  const navigation = useNavigation();
  const { draft, setDraft } = useEngineDraft();
  const homologation = getHomologation(draft);
  const hasIdleDiffuser = homologation.idleDiffuser !== null;
  const form = useForm<PartsInput>({
    mode: 'onTouched',
    resolver: yupResolver(createPartsSchema(hasIdleDiffuser)),
    values: formatPartsInput(getFixedParts(draft, homologation)),
    resetOptions: { keepDirtyValues: true },
  });
  const liftGuard = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  function saveParts(input: PartsInput): void {
    setDraft(confirmParts(draft, homologation, parsePartsInput(input)));
    liftGuard();
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        hasTextFields
        header={<BackHeader title="Homologation" />}
        footer={
          <Button label="These match my sheet" icon="check" onPress={() => void form.handleSubmit(saveParts)()} />
        }
      >
        <SectionLabel>Identification sheet</SectionLabel>
        <ListCard>
          {getEngine(draft.engineId).homologations.map((option) => (
            <ListRow
              key={option.id}
              title={option.code}
              isSelected={option.id === homologation.id}
              onPress={() => setDraft(changeHomologation(draft, homologation, option))}
            />
          ))}
        </ListCard>
        <SectionLabel>Fixed parts</SectionLabel>
        {draft.confirmedParts && <Banner tone="success" icon="check" title="You have confirmed these parts" />}
        {!draft.confirmedParts && !homologation.isVerified && (
          <Banner
            tone="warning"
            icon="warning"
            title="Check these against your sheet"
            message="They have not been verified, and sheets differ by year and country. Correct any that differ."
          />
        )}
        <ListCard>
          <FormTextRow name="needle" label="Needle" autoCapitalize="characters" />
          <FormTextRow name="sprayNozzle" label="Spray nozzle" autoCapitalize="characters" />
          {hasIdleDiffuser && <FormTextRow name="idleDiffuser" label="Idle diffuser" autoCapitalize="characters" />}
          <FormTextRow name="idleJet" label="Idle jet" keyboardType="number-pad" />
        </ListCard>
        <Text variant="secondary" color="textMuted">
          Another needle or spray nozzle clears your baseline, and Pitjet then needs the jet that is fitted now. Another
          sheet clears your confirmation.
        </Text>
      </ScreenLayout>
    </FormProvider>
  );
}
