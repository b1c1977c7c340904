import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Calculation } from '../../domain/calculation';
import { describeKart, type Kart } from '../../domain/kart';
import { createCalculationRecord } from '../../domain/run';
import { createSnapshotContent } from '../../domain/snapshot';
import { formatDataAge, toIsoTime } from '../../domain/time';
import { Column, Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ChangePulse } from '../../ui/jetting/ChangePulse';
import { JetBadge } from '../../ui/jetting/JetBadge';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Both states of the header have this height, so the content does not jump between them. */
const HEADER_HEIGHT = 60;

export function KartTitle({ kart }: { kart: Kart }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityLabel={`${kart.profile.name}, ${describeKart(kart)}. Switch or edit kart`}
      onPress={() => navigation.navigate('KartSwitcher')}
    >
      <Row gap={4}>
        <Text variant="title" numberOfLines={1}>
          {kart.profile.name}
        </Text>
        <Icon name="expand" size={24} />
      </Row>
      <Text variant="secondary" color="textMuted" isCompact>
        {describeKart(kart)}
      </Text>
    </Touchable>
  );
}

interface ResultsHeaderProps {
  calculation: Calculation;
  nowMs: number;
  /** Set once the jetting card has scrolled away, so that a slider's effect stays visible. */
  shouldShowJet: boolean;
}

export function ResultsHeader({ calculation, nowMs, shouldShowJet }: ResultsHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { kart, conditions, result } = calculation;

  function openShareSheet(): void {
    navigation.navigate('ShareSheet', {
      snapshot: createSnapshotContent(createCalculationRecord(calculation), toIsoTime(nowMs)),
    });
  }

  return (
    <Row>
      <View style={{ flex: 1, minHeight: HEADER_HEIGHT, justifyContent: 'center' }}>
        {shouldShowJet ? (
          <Row gap={10}>
            <ChangePulse value={result.mainJet}>
              <JetBadge mainJet={result.mainJet} />
            </ChangePulse>
            <Column shouldFill>
              <Text variant="heading" numberOfLines={1}>
                {kart.profile.name}
              </Text>
              <Text variant="secondary" color="textMuted" isCompact>
                Clip {result.clip} · {formatDataAge(conditions.fetchedAt, nowMs)}
              </Text>
            </Column>
          </Row>
        ) : (
          <KartTitle kart={kart} />
        )}
      </View>
      <IconButton icon="share" label="Share jetting" onPress={openShareSheet} />
    </Row>
  );
}
