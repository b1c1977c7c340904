import type { ReactNode } from 'react';

import { type ExplanationStep, listClipSteps, listMainJetSteps } from './explanationSteps';
import { useActiveProfile, useCalculation } from '../../container/stateHooks';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { JetBadge } from '../../ui/jetting/JetBadge';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

/** The last of `steps` is the answer. */
function StepList({ steps }: { steps: ExplanationStep[] }): ReactNode {
  return (
    <ListCard>
      {steps.map(({ title, detail, value }, index) => (
        <ListRow key={title} title={title} subtitle={detail}>
          {index === steps.length - 1 ? (
            <JetBadge mainJet={Number(value)} />
          ) : (
            <Text variant="statistic" isCompact>
              {value}
            </Text>
          )}
        </ListRow>
      ))}
    </ListCard>
  );
}

export function WhyThisJetScreen(): ReactNode {
  const calculation = useCalculation(useActiveProfile());
  return (
    <ScreenLayout header={<BackHeader title="Why this jet" />}>
      {calculation && (
        <>
          <SectionLabel>Main jet</SectionLabel>
          <StepList steps={listMainJetSteps(calculation)} />
          <SectionLabel>Needle clip</SectionLabel>
          <StepList steps={listClipSteps(calculation)} />
        </>
      )}
      <Text variant="secondary" color="textMuted">
        Denser air holds more oxygen and needs more fuel. The jet follows the square root of the air density.
      </Text>
    </ScreenLayout>
  );
}
