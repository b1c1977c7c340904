import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { BaselineFuelCard } from './BaselineFuelCard';
import { useEngineDraft } from './EngineSetupContext';
import { useBaselineForm } from './useBaselineForm';
import { getHomologation } from '../../catalog/engines';
import { TRACKS } from '../../catalog/tracks';
import { useSettings } from '../../container/stateHooks';
import { CLIP_RANGE } from '../../domain/limits';
import { formatBaseline, isBaselineRequired } from '../../domain/profile';
import type { ListedTrack } from '../../domain/track';
import { formatMagnitude } from '../../domain/units';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { AirFields } from '../../ui/form/AirFields';
import { FormTileRow } from '../../ui/form/FormTileRow';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { StepperRow } from '../../ui/StepperRow';
import { Text } from '../../ui/Text';
import { TrackPicker } from '../../ui/TrackPicker';

export function BaselineScreen(): ReactNode {
  const units = useSettings();
  const { draft } = useEngineDraft();
  const { form, mainJetField, submitForm, removeBaseline } = useBaselineForm();
  const [clip, fuel] = useWatch({ control: form.control, name: ['clip', 'fuel'] });
  const [track, setTrack] = useState<ListedTrack | null>(null);
  const [isPickingTrack, setIsPickingTrack] = useState(false);
  const isRequired = isBaselineRequired(draft, getHomologation(draft));

  function selectTrack(selectedTrack: ListedTrack | null): void {
    setTrack(selectedTrack);
    setIsPickingTrack(false);
    if (selectedTrack)
      form.setValue('altitudeM', formatMagnitude(selectedTrack.altitudeM, units.altUnit), {
        shouldDirty: true,
        shouldValidate: true,
      });
  }

  if (isPickingTrack) {
    return (
      <ScreenLayout
        hasOwnScrolling
        header={<BackHeader title="Where did it run?" onBack={() => setIsPickingTrack(false)} />}
      >
        <TrackPicker
          tracks={TRACKS}
          selectedTrackId={null}
          position={null}
          altUnit={units.altUnit}
          onSelect={selectTrack}
        />
      </ScreenLayout>
    );
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        hasTextFields
        header={<BackHeader title="Your baseline" />}
        footer={<Button label="Use this baseline" onPress={submitForm} />}
      >
        {isRequired && !draft.baseline ? (
          <Banner
            tone="warning"
            icon="warning"
            title="No safe starting jet is known for this setup"
            message="Enter the jet that is in the carburettor now, and the day it last ran well."
          />
        ) : (
          <Text variant="paragraph" color="textMuted">
            Enter a jet that ran well on this engine. Pitjet then works from it, and both fine adjustments return to 0.
          </Text>
        )}
        {draft.baseline && (
          <Banner tone="neutral" icon="baseline" title={`This replaces ${formatBaseline(draft.baseline)}`} />
        )}
        <FormTileRow tiles={[{ name: 'mainJet', field: mainJetField, icon: 'jet' }]} />
        <ListCard>
          <StepperRow
            title="Clip from the top"
            value={clip}
            valueText={String(clip)}
            range={CLIP_RANGE}
            onChange={(value) => form.setValue('clip', value, { shouldDirty: true })}
          />
        </ListCard>
        <BaselineFuelCard fuel={fuel} onChange={(value) => form.setValue('fuel', value, { shouldDirty: true })} />
        <SectionLabel>The air on that day</SectionLabel>
        <ListCard>
          <ListRow
            icon="location"
            title={track?.name ?? 'Choose the track'}
            subtitle="It sets the altitude"
            onPress={() => setIsPickingTrack(true)}
          />
        </ListCard>
        <AirFields units={units} />
        <Text variant="secondary" color="textMuted">
          Humidity and pressure start at typical values. Change them if you know them.
        </Text>
        {draft.baseline && !isRequired && (
          <Button label="Remove my baseline" variant="destructive" onPress={removeBaseline} />
        )}
      </ScreenLayout>
    </FormProvider>
  );
}
