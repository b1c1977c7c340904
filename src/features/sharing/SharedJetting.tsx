import type { ReactNode } from 'react';

import { useSettings } from '../../container/stateHooks';
import { describeAdjustments } from '../../domain/adjustments';
import { formatReading } from '../../domain/conditions';
import { joinDetails } from '../../domain/numberFormat';
import { SHARED_JETTING_CAUTION, type SnapshotContent } from '../../domain/snapshot';
import { formatDateAndTime } from '../../domain/time';
import { AirFiguresCard } from '../../ui/jetting/AirFiguresCard';
import { FixedPartsCard } from '../../ui/jetting/FixedPartsCard';
import { IcingBanner } from '../../ui/jetting/IcingBanner';
import { JettingPlate } from '../../ui/jetting/JettingPlate';
import { PlateNote } from '../../ui/jetting/PlateNote';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function SharedJetting({ snapshot }: { snapshot: SnapshotContent }): ReactNode {
  const units = useSettings();
  const { result, conditions } = snapshot;
  return (
    <>
      <JettingPlate mainJet={result.mainJet} clip={result.clip}>
        <PlateNote icon="kart" text={describeAdjustments(snapshot)} />
      </JettingPlate>
      <ListCard>
        <ListRow
          icon="kart"
          title={joinDetails([snapshot.engineName, snapshot.fuelLabel])}
          subtitle={snapshot.homologationCode}
        />
        <ListRow
          icon="temperature"
          title={formatReading(conditions, units)}
          subtitle={formatDateAndTime(conditions.fetchedAt)}
        />
      </ListCard>
      <IcingBanner icing={result.icing} />
      <AirFiguresCard air={result} altUnit={units.altUnit} />
      <FixedPartsCard parts={result} />
      <Text variant="secondary" color="textMuted" align="center">
        {SHARED_JETTING_CAUTION}
      </Text>
    </>
  );
}
