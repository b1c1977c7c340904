import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { AdjustmentCard } from './AdjustmentCard';
import { BaselineSuggestionCard } from './BaselineSuggestionCard';
import { ConditionsCard } from './ConditionsCard';
import { ForecastCard } from './ForecastCard';
import { JettingCard } from './JettingCard';
import { MoreActions } from './MoreActions';
import { ResultDetails } from './ResultDetails';
import { ResultsHeader } from './ResultsHeader';
import { SimilarRunsCard } from './SimilarRunsCard';
import { useAdjustments } from './useAdjustments';
import { useRuns } from '../../container/stateHooks';
import { useNowMs } from '../../container/useNowMs';
import type { Calculation } from '../../domain/calculation';
import { findLeanWarning, selectComparableRuns } from '../../domain/learning';
import { ScreenLayout } from '../../layouts/ScreenLayout';

/** The scroll offset at which the main jet on the card is no longer readable. */
const JET_HIDDEN_OFFSET = 100;

export function ResultsContent({ savedCalculation }: { savedCalculation: Calculation }): ReactNode {
  const nowMs = useNowMs();
  const runs = useRuns();
  const [isJetHidden, setIsJetHidden] = useState(false);
  const { calculation, previewAdjustments, commitAdjustments } = useAdjustments(savedCalculation);
  const comparableRuns = useMemo(
    () => selectComparableRuns(runs, savedCalculation.kart),
    [runs, savedCalculation.kart],
  );

  // The jet renders within the frame of an edit. The cards that take these values follow right after it.
  const deferredCalculation = useDeferredValue(calculation);
  const deferredSavedCalculation = useDeferredValue(savedCalculation);
  const deferredRuns = useDeferredValue(comparableRuns);

  return (
    <ScreenLayout
      header={<ResultsHeader calculation={calculation} nowMs={nowMs} shouldShowJet={isJetHidden} />}
      // A note that appears on the jetting card must not move the slider under the user's finger.
      maintainVisibleContentPosition={{ minIndexForVisible: isJetHidden ? 1 : 0 }}
      onScroll={({ nativeEvent }) => setIsJetHidden(nativeEvent.contentOffset.y > JET_HIDDEN_OFFSET)}
    >
      <JettingCard calculation={calculation} leanWarning={findLeanWarning(comparableRuns, calculation)} nowMs={nowMs} />
      <ConditionsCard conditions={calculation.conditions} nowMs={nowMs} />
      <ResultDetails calculation={deferredSavedCalculation} />
      <AdjustmentCard calculation={calculation} onPreview={previewAdjustments} onCommit={commitAdjustments} />
      <ForecastCard calculation={deferredCalculation} nowMs={nowMs} />
      <BaselineSuggestionCard calculation={deferredSavedCalculation} runs={deferredRuns} />
      <SimilarRunsCard calculation={deferredSavedCalculation} runs={deferredRuns} nowMs={nowMs} />
      <MoreActions />
    </ScreenLayout>
  );
}
