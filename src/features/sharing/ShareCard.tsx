import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { describeAdjustments } from '../../domain/adjustments';
import { formatReading } from '../../domain/conditions';
import { formatFixedParts } from '../../domain/engine';
import { joinDetails } from '../../domain/numberFormat';
import { type SnapshotContent } from '../../domain/snapshot';
import { formatDateAndTime } from '../../domain/time';
import { formatDensity, type UnitPreferences } from '../../domain/units';
import { Column, Row } from '../../ui/Flex';
import { JettingPlate } from '../../ui/jetting/JettingPlate';
import { PlateNote } from '../../ui/jetting/PlateNote';
import { Logo } from '../../ui/Logo';
import { Text } from '../../ui/Text';
import { ColorSchemeContext, RADIUS, THEME_COLORS } from '../../ui/theme';

const FRAME_WIDTH = 6;

interface ShareCardProps {
  snapshot: SnapshotContent;
  units: UnitPreferences;
  /** Receives the opaque, square-cornered view to capture. */
  captureRef: Ref<View>;
}

/** The shared image. It looks the same in both themes. */
export function ShareCard({ snapshot, units, captureRef }: ShareCardProps): ReactNode {
  const { result } = snapshot;
  return (
    <ColorSchemeContext value="dark">
      <View style={{ overflow: 'hidden', borderRadius: RADIUS.plate + FRAME_WIDTH }}>
        <View
          ref={captureRef}
          collapsable={false}
          style={{ padding: FRAME_WIDTH, backgroundColor: THEME_COLORS.dark.surface }}
        >
          <JettingPlate mainJet={result.mainJet} clip={result.clip}>
            <PlateNote icon="kart" text={describeAdjustments(snapshot)} />
          </JettingPlate>
          <View style={{ paddingHorizontal: 14, paddingVertical: 10 }}>
            <Row>
              <Column shouldFill>
                <Text variant="bodyStrong">{joinDetails([snapshot.engineName, snapshot.fuelLabel])}</Text>
                <Text variant="caption" color="textMuted">
                  {[
                    formatReading(snapshot.conditions, units),
                    formatFixedParts(result),
                    joinDetails([formatDensity(result.densityKgM3), formatDateAndTime(snapshot.createdAt)]),
                  ].join('\n')}
                </Text>
              </Column>
              <Column align="center" gap={2}>
                <Logo size={36} />
                <Text variant="captionStrong" isCompact>
                  Pitjet
                </Text>
              </Column>
            </Row>
          </View>
        </View>
      </View>
    </ColorSchemeContext>
  );
}
