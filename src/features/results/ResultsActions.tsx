import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useContainer } from '../../container/ContainerContext';
import { useRatePitjet } from '../../container/useRatePitjet';
import type { Calculation } from '../../domain/calculation';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Flex';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { saveRun } from '../../workflows/saveRun';

export const MainActions = memo(function MainActions({ calculation }: { calculation: Calculation }): ReactNode {
  const navigation = useNavigation();
  const container = useContainer();

  function saveAndOpenRun(): void {
    container.services.haptics.playLightImpact();
    navigation.navigate('RunDetail', { runId: saveRun(container, calculation, null).id });
  }

  return (
    <Row shouldWrap>
      <Button label="Track mode" icon="trackMode" shouldGrow onPress={() => navigation.navigate('TrackMode')} />
      <Button label="Save to logbook" icon="newRun" variant="secondary" shouldGrow onPress={saveAndOpenRun} />
    </Row>
  );
});

export const MoreActions = memo(function MoreActions(): ReactNode {
  const navigation = useNavigation();
  const ratePitjet = useRatePitjet();
  return (
    <ListCard>
      <ListRow icon="formula" title="Why this jet" onPress={() => navigation.navigate('WhyThisJet')} />
      <ListRow icon="report" title="Report a problem" onPress={() => navigation.navigate('ReportProblem')} />
      <ListRow icon="star" title="Rate Pitjet" onPress={ratePitjet} />
    </ListCard>
  );
});
