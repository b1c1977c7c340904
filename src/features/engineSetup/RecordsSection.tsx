import type { ReactNode } from 'react';

import { useEngineDraft } from './EngineSetupContext';
import { getEngine } from '../../catalog/engines';
import { CARBURETTORS } from '../../domain/engine';
import { TRACK_TYPE_LABELS, TRACK_TYPES } from '../../domain/track';
import { FormTextRow } from '../../ui/form/FormTextRow';
import { ListCard } from '../../ui/ListCard';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedRow } from '../../ui/SegmentedRow';

const TRACK_TYPE_OPTIONS = TRACK_TYPES.map((value) => ({ value, label: TRACK_TYPE_LABELS[value] }));

/** The fields that enter no formula. */
export function RecordsSection(): ReactNode {
  const { draft, setDraft } = useEngineDraft();
  const { floatTypes } = CARBURETTORS[getEngine(draft.engineId).carb];
  const floatOptions = [{ value: '', label: 'Not set' }, ...floatTypes.map((value) => ({ value, label: value }))];

  return (
    <>
      <SectionLabel>For your records</SectionLabel>
      <ListCard>
        <SegmentedRow
          title="Floats"
          options={floatOptions}
          value={draft.floatType}
          onChange={(floatType) => setDraft({ ...draft, floatType })}
        />
        <FormTextRow
          name="floatHeightMm"
          label="Float height"
          unit="mm"
          placeholder="Optional"
          keyboardType="decimal-pad"
        />
        <FormTextRow name="oil" label="Oil" placeholder="Optional" autoCapitalize="words" />
        <SegmentedRow
          title="Track type"
          options={TRACK_TYPE_OPTIONS}
          value={draft.trackType}
          onChange={(trackType) => setDraft({ ...draft, trackType })}
        />
      </ListCard>
    </>
  );
}
