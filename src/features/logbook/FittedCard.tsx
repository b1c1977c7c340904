import type { ReactNode } from 'react';

import { formatJetSetting, type JetSetting } from '../../domain/jetting';
import { CLIP_RANGE, MAIN_JET_RANGE } from '../../domain/limits';
import { getRunSetting, type Run } from '../../domain/run';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { StepperRow } from '../../ui/StepperRow';

export function FittedCard({ run, onChange }: { run: Run; onChange: (changes: Partial<Run>) => void }): ReactNode {
  const setting = getRunSetting(run);
  const isRecorded = run.fittedMainJet !== null;
  const formatValue = (value: number): string => (isRecorded ? String(value) : '–');

  function recordSetting(changes: Partial<JetSetting>): void {
    const { mainJet, clip } = { ...setting, ...changes };
    onChange({ fittedMainJet: mainJet, fittedClip: clip });
  }

  return (
    <>
      <SectionLabel>What you fitted</SectionLabel>
      <ListCard>
        {!isRecorded && (
          <ListRow title="Not recorded">
            <Button
              label={`I fitted ${formatJetSetting(setting)}`}
              icon="check"
              size="small"
              onPress={() => recordSetting({})}
            />
          </ListRow>
        )}
        <StepperRow
          title="Main jet"
          value={setting.mainJet}
          valueText={formatValue(setting.mainJet)}
          range={MAIN_JET_RANGE}
          onChange={(mainJet) => recordSetting({ mainJet })}
        />
        <StepperRow
          title="Clip"
          value={setting.clip}
          valueText={formatValue(setting.clip)}
          range={CLIP_RANGE}
          onChange={(clip) => recordSetting({ clip })}
        />
      </ListCard>
    </>
  );
}
