import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FittedSection } from './FittedSection';
import { useWeather } from '../../container/stateHooks';
import { describeAdjustments } from '../../domain/adjustments';
import type { Calculation } from '../../domain/calculation';
import { describeRicherForecast } from '../../domain/forecast';
import { describeClipLimit, describeOwnedJet, describeThinAir } from '../../domain/jettingNotes';
import type { LeanWarning } from '../../domain/learning';
import { formatTimePhrase } from '../../domain/time';
import { Banner } from '../../ui/Banner';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Flex';
import { JettingPlate } from '../../ui/jetting/JettingPlate';
import { PlateNote } from '../../ui/jetting/PlateNote';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

interface JettingCardProps {
  calculation: Calculation;
  leanWarning: LeanWarning | null;
  nowMs: number;
}

export function JettingCard({ calculation, leanWarning, nowMs }: JettingCardProps): ReactNode {
  const navigation = useNavigation();
  const { profile } = calculation.kart;
  const forecastText = describeRicherForecast(calculation, useWeather().hourly, nowMs);
  const thinAirText = describeThinAir(calculation);

  return (
    <JettingPlate mainJet={calculation.result.mainJet} clip={calculation.result.clip}>
      {forecastText !== null && (
        <Banner
          isProminent
          tone="danger"
          icon="warning"
          title={forecastText}
          message="The air has got denser since your reading. Update the conditions."
          onPress={() => navigation.navigate('Conditions')}
        />
      )}
      {leanWarning && (
        <Banner
          isProminent
          tone="danger"
          icon="warning"
          title="This jet may run lean"
          message={`Your ${leanWarning.run.fittedMainJet} ran lean ${formatTimePhrase(leanWarning.run.createdAt, nowMs)}, which is a ${leanWarning.convertedMainJet} in this air. Fit a larger one.`}
          onPress={() => navigation.navigate('RunDetail', { runId: leanWarning.run.id })}
        />
      )}
      {thinAirText !== null && <Banner isProminent tone="neutral" icon="warning" title={thinAirText} />}
      <PlateNote icon="jet" text={describeOwnedJet(calculation)} />
      <PlateNote icon="info" text={describeClipLimit(calculation)} />
      <PlateNote icon="kart" text={describeAdjustments(profile)} />
      {!profile.baseline && (
        <Row justify="space-between" gap={4} shouldWrap>
          <Text variant="secondary">Starting point, on the rich side</Text>
          <TextButton
            label="Add a baseline"
            hasChevron
            onPress={() =>
              navigation.navigate('EngineSetup', { profileId: profile.id, screen: 'Baseline', initial: false })
            }
          />
        </Row>
      )}
      {/* Advice such as "Keep what is fitted" would contradict the forecast warning. */}
      {forecastText === null && (
        <>
          <Divider color="accentBorder" />
          <FittedSection calculation={calculation} nowMs={nowMs} />
        </>
      )}
    </JettingPlate>
  );
}
