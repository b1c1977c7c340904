import { memo, type ReactNode } from 'react';

import { useContainer } from '../../container/ContainerContext';
import type { Calculation } from '../../domain/calculation';
import { findLeanWarning, suggestBaseline } from '../../domain/learning';
import { type Baseline, setBaseline } from '../../domain/profile';
import type { FittedRun } from '../../domain/run';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';

interface BaselineSuggestionCardProps {
  calculation: Calculation;
  runs: readonly FittedRun[];
}

export const BaselineSuggestionCard = memo(function BaselineSuggestionCard({
  calculation,
  runs,
}: BaselineSuggestionCardProps): ReactNode {
  const { services, stores } = useContainer();
  const suggestion = suggestBaseline(runs, calculation);
  if (!suggestion) return null;

  function acceptBaseline(baseline: Baseline): void {
    const { profile } = calculation.kart;
    void stores.profiles.updateRecord(profile.id, setBaseline(profile, baseline));
    services.haptics.playLightImpact();
    showToast(`${baseline.mainJet} is now your baseline`);
  }

  const { baseline, runCount } = suggestion;
  const leanWarning = findLeanWarning(runs, calculation, baseline.mainJet);
  return (
    <Card title={`Your last ${runCount} good runs point to ${baseline.mainJet}`} gap={8}>
      <Text variant="secondary" color="textMuted">
        That is the middle of the jets you rated right at high, converted to today’s air and fuel, while Pitjet now
        calculates {calculation.jetting.calculatedMainJet}.
      </Text>
      {leanWarning && (
        <Banner
          tone="danger"
          icon="warning"
          title={`A ${baseline.mainJet} may run lean`}
          message={`You rated a run lean on what is a ${leanWarning.convertedMainJet} in this air.`}
        />
      )}
      <Button
        label={`Use ${baseline.mainJet} as my baseline`}
        icon="baseline"
        variant="secondary"
        onPress={() => acceptBaseline(baseline)}
      />
    </Card>
  );
});
