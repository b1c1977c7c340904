import type { ReactNode } from 'react';

import { getRunSetting, RATING_FIELDS, RATINGS, type Run } from '../../domain/run';
import { RATING_STYLES } from '../../ui/jetting/ratingStyles';
import { ListCard } from '../../ui/ListCard';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedRow } from '../../ui/SegmentedRow';

const RATING_OPTIONS = RATINGS.map((value) => ({
  value,
  label: RATING_STYLES[value].label,
  selectedColor: RATING_STYLES[value].tone,
}));

/** Tapping the selected rating again clears it. A rating is about a jet, so it also records the fitted setting. */
export function RatingsCard({ run, onChange }: { run: Run; onChange: (changes: Partial<Run>) => void }): ReactNode {
  const { mainJet: fittedMainJet, clip: fittedClip } = getRunSetting(run);
  return (
    <>
      <SectionLabel>How it ran</SectionLabel>
      <ListCard>
        {RATING_FIELDS.map(({ name, label }) => (
          <SegmentedRow
            key={name}
            title={label}
            options={RATING_OPTIONS}
            value={run[name]}
            onChange={(rating) => onChange({ fittedMainJet, fittedClip, [name]: rating === run[name] ? null : rating })}
          />
        ))}
      </ListCard>
    </>
  );
}
