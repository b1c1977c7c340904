import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CLIP_GUIDE, DATA_CREDITS, GUIDE_TOPICS } from './helpContent';
import { useContainer } from '../../container/ContainerContext';
import { useRatePitjet } from '../../container/useRatePitjet';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Flex';
import { NeedleDiagram } from '../../ui/jetting/NeedleDiagram';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

export function HelpScreen(): ReactNode {
  const navigation = useNavigation();
  const { links } = useContainer().services;
  const ratePitjet = useRatePitjet();

  return (
    <ScreenLayout header={<BackHeader title="Help" />}>
      <ListCard>
        <ListRow icon="report" title="Report a problem" onPress={() => navigation.navigate('ReportProblem')} />
        <ListRow icon="star" title="Rate Pitjet" onPress={ratePitjet} />
      </ListCard>
      <SectionLabel>Guide</SectionLabel>
      <Card title="Counting the clip" gap={6}>
        <Row gap={20} align="flex-start">
          <Text variant="paragraph">{CLIP_GUIDE}</Text>
          <NeedleDiagram clip={3} height={130} />
        </Row>
      </Card>
      {GUIDE_TOPICS.map(({ title, text }) => (
        <Card key={title} title={title} gap={6}>
          <Text variant="paragraph">{text}</Text>
        </Card>
      ))}
      <SectionLabel>Where the data comes from</SectionLabel>
      <ListCard>
        {DATA_CREDITS.map(({ title, subtitle, url }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            onPress={url ? () => void links.openUrl(url) : undefined}
          />
        ))}
      </ListCard>
    </ScreenLayout>
  );
}
