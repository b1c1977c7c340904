import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { EnginePicker } from './EnginePicker';
import { useEngineSetup } from './EngineSetupContext';
import { JettingSection } from './JettingSection';
import { RecordsSection } from './RecordsSection';
import { useEngineForm } from './useEngineForm';
import { useProfiles } from '../../container/stateHooks';
import type { EngineProfile } from '../../domain/profile';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';

export function EngineFormScreen(): ReactNode {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const { savedProfile, draft } = useEngineSetup();
  const { form, selectEngine, submitForm, deleteProfile } = useEngineForm();
  const isFirstEngine = useProfiles().length === 0 && !savedProfile;

  function confirmDeletion(profile: EngineProfile): void {
    showDialog({
      title: `Delete ${profile.name}?`,
      message: 'It is removed from all your devices. Its runs stay in the logbook.',
      actions: [
        { label: 'Delete', variant: 'destructive', onPress: () => deleteProfile(profile.id) },
        { label: 'Cancel', variant: 'secondary' },
      ],
    });
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        hasTextFields
        header={
          <BackHeader title="Engine setup">
            {isFirstEngine && (
              <Button label="Skip" variant="secondary" size="small" onPress={() => navigation.goBack()} />
            )}
          </BackHeader>
        }
        footer={<Button label="Save engine" isDisabled={!draft} onPress={submitForm} />}
      >
        <EnginePicker engineId={draft?.engineId} onSelect={selectEngine} />
        {draft ? (
          <>
            <JettingSection />
            <RecordsSection />
          </>
        ) : (
          <EmptyState icon="kart" title="Pick your ROK engine" message="The carburettor follows from it." />
        )}
        {savedProfile && (
          <Button
            label="Delete this kart"
            variant="destructive"
            icon="delete"
            onPress={() => confirmDeletion(savedProfile)}
          />
        )}
      </ScreenLayout>
    </FormProvider>
  );
}
