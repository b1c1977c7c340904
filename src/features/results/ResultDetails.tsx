import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useContainer } from '../../container/ContainerContext';
import { useSettings } from '../../container/stateHooks';
import type { Calculation } from '../../domain/calculation';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Flex';
import { AirFiguresCard } from '../../ui/jetting/AirFiguresCard';
import { FixedPartsCard } from '../../ui/jetting/FixedPartsCard';
import { IcingBanner } from '../../ui/jetting/IcingBanner';
import { saveRun } from '../../workflows/saveRun';

/** The rest of the first screenful: icing, the main actions, the air figures and the fixed parts. */
export const ResultDetails = memo(function ResultDetails({ calculation }: { calculation: Calculation }): ReactNode {
  const navigation = useNavigation();
  const container = useContainer();
  const { altUnit } = useSettings();
  const { kart, result } = calculation;
  const arePartsConfirmed = kart.profile.confirmedParts !== null || kart.homologation.isVerified;

  function saveAndOpenRun(): void {
    container.services.haptics.playLightImpact();
    navigation.navigate('RunDetail', { runId: saveRun(container, calculation, null).id });
  }

  function openHomologation(): void {
    navigation.navigate('EngineSetup', { profileId: kart.profile.id, screen: 'Homologation', initial: false });
  }

  return (
    <>
      <IcingBanner icing={result.icing} onPress={() => navigation.navigate('Conditions')} />
      <Row shouldWrap>
        <Button label="Track mode" icon="trackMode" shouldGrow onPress={() => navigation.navigate('TrackMode')} />
        <Button label="Save to logbook" icon="newRun" variant="secondary" shouldGrow onPress={saveAndOpenRun} />
      </Row>
      <AirFiguresCard air={result} altUnit={altUnit} />
      <FixedPartsCard parts={result} onCheckSheet={arePartsConfirmed ? undefined : openHomologation} />
    </>
  );
});
