import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { AdjustmentCard } from './AdjustmentCard';
import { BaselineSuggestionCard } from './BaselineSuggestionCard';
import { ConditionsCard } from './ConditionsCard';
import { ForecastCard } from './ForecastCard';
import { JettingCard } from './JettingCard';
import { MainActions, MoreActions } from './ResultsActions';
import { ResultsHeader } from './ResultsHeader';
import { SimilarRunsCard } from './SimilarRunsCard';
import { useAdjustments } from './useAdjustments';
import { useRuns, useSettings } from '../../container/stateHooks';
import { useNowMs } from '../../container/useNowMs';
import type { Calculation } from '../../domain/calculation';
import { findLeanWarning, selectComparableRuns } from '../../domain/learning';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { AirFiguresCard } from '../../ui/jetting/AirFiguresCard';
import { FixedPartsCard } from '../../ui/jetting/FixedPartsCard';
import { IcingBanner } from '../../ui/jetting/IcingBanner';

/** The scroll offset at which the main jet on the card is no longer readable. */
const JET_HIDDEN_OFFSET = 100;
/** A note that appears on the jetting card must not move the slider under the user's finger. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

export function ResultsContent({ savedCalculation }: { savedCalculation: Calculation }): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { altUnit } = useSettings();
  const runs = useRuns();
  const [isJetHidden, setIsJetHidden] = useState(false);
  const { calculation, previewAdjustments, commitAdjustments } = useAdjustments(savedCalculation);
  const { kart, conditions, result } = savedCalculation;
  const comparableRuns = useMemo(() => selectComparableRuns(runs, kart), [runs, kart]);

  const arePartsConfirmed = kart.profile.confirmedParts !== null || kart.homologation.isVerified;
  const openHomologation = (): void =>
    navigation.navigate('EngineSetup', { profileId: kart.profile.id, screen: 'Homologation', initial: false });

  return (
    <ScreenLayout
      header={<ResultsHeader calculation={calculation} nowMs={nowMs} shouldShowJet={isJetHidden} />}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onScroll={({ nativeEvent }) => setIsJetHidden(nativeEvent.contentOffset.y > JET_HIDDEN_OFFSET)}
    >
      <JettingCard calculation={calculation} leanWarning={findLeanWarning(comparableRuns, calculation)} nowMs={nowMs} />
      <ConditionsCard conditions={conditions} nowMs={nowMs} />
      <IcingBanner icing={result.icing} onPress={() => navigation.navigate('Conditions')} />
      <MainActions calculation={savedCalculation} />
      <AirFiguresCard air={result} altUnit={altUnit} />
      <FixedPartsCard parts={result} onCheckSheet={arePartsConfirmed ? undefined : openHomologation} />
      <AdjustmentCard calculation={calculation} onPreview={previewAdjustments} onCommit={commitAdjustments} />
      <ForecastCard calculation={calculation} nowMs={nowMs} />
      <BaselineSuggestionCard calculation={savedCalculation} runs={comparableRuns} />
      <SimilarRunsCard calculation={savedCalculation} runs={comparableRuns} nowMs={nowMs} />
      <MoreActions />
    </ScreenLayout>
  );
}
