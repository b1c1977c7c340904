import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useRatePitjet } from '../../container/useRatePitjet';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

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
