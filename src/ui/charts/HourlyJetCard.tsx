import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getMainJetRange, type JetPoint } from '../../domain/forecast';
import { formatFixed } from '../../domain/numberFormat';
import { convertFromMetric, type TemperatureUnit, UNITS } from '../../domain/units';
import { Card } from '../Card';
import { Numeral } from '../Numeral';
import { Text } from '../Text';
import { RADIUS, useColors } from '../theme';

const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 50;
const MAX_HEIGHT_PER_SIZE = 20;

interface HourColumnProps {
  /** Null for the current reading. */
  timeMs: number | null;
  mainJet: number;
  clip: number;
  temperature: number;
  barHeight: number;
  isJetChange: boolean;
  isClipChange: boolean;
}

const HourColumn = memo(function HourColumn({
  timeMs,
  mainJet,
  clip,
  temperature,
  barHeight,
  isJetChange,
  isClipChange,
}: HourColumnProps): ReactNode {
  const colors = useColors();
  const isNow = timeMs === null;
  const temperatureText = `${formatFixed(temperature, 0)}°`;
  const jetColor = isJetChange ? 'text' : 'textMuted';
  const label = `${isNow ? 'Now' : format(timeMs, 'EEEE HH:mm')}: jet ${mainJet}, clip ${clip}, ${temperatureText}`;
  return (
    <View accessible aria-label={label} style={styles.column}>
      <View
        style={[
          styles.bar,
          {
            height: barHeight,
            marginTop: MAX_BAR_HEIGHT - barHeight,
            backgroundColor: isNow ? colors.accent : colors.surfaceMuted,
          },
        ]}
      >
        <Numeral size={20} color={isNow ? 'onAccent' : jetColor}>
          {mainJet}
        </Numeral>
        {isClipChange && <Numeral size={14} color="text">{`Clip ${clip}`}</Numeral>}
      </View>
      <Text variant="captionStrong" isCompact>
        {isNow ? 'Now' : format(timeMs, new Date(timeMs).getHours() === 0 ? 'EEE' : 'HH')}
      </Text>
      <Text variant="caption" color="textMuted" isCompact>
        {temperatureText}
      </Text>
    </View>
  );
});

/** The sizes for the rest of the day that the forecast starts in. */
function describeJetsToHaveReady(points: readonly JetPoint[]): string {
  const dayEndMs = endOfDay(points[1]?.timeMs ?? 0).getTime();
  const { min, max } = getMainJetRange(points.filter(({ timeMs }) => timeMs <= dayEndMs));
  return min === max ? `Have ${min} ready` : `Have ${min} to ${max} ready`;
}

interface HourlyJetCardProps {
  /** The current reading, followed by the forecast hours. */
  points: readonly JetPoint[];
  tempUnit: TemperatureUnit;
  children?: ReactNode;
}

export function HourlyJetCard({ points, tempUnit, children }: HourlyJetCardProps): ReactNode {
  const hasForecast = points.length > 1;
  const { min, max } = getMainJetRange(points);
  const heightPerSize = Math.min(MAX_HEIGHT_PER_SIZE, (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / (max - min));

  return (
    <Card title="Through the day" detail={hasForecast ? describeJetsToHaveReady(points) : undefined}>
      {hasForecast ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.columns}>
          {points.map((point, index) => (
            <HourColumn
              key={point.timeMs}
              timeMs={index === 0 ? null : point.timeMs}
              mainJet={point.mainJet}
              clip={point.clip}
              temperature={convertFromMetric(point.tempC, UNITS[tempUnit])}
              barHeight={MAX_BAR_HEIGHT - (max - point.mainJet) * heightPerSize}
              isJetChange={point.mainJet !== points[index - 1]?.mainJet}
              isClipChange={index > 0 && point.clip !== points[index - 1]?.clip}
            />
          ))}
        </ScrollView>
      ) : (
        <Text variant="secondary" color="textMuted">
          No forecast yet. Fetch the weather to see which jets the rest of the day will need.
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { gap: 5 },
  column: { width: 39, alignItems: 'center' },
  bar: { width: '100%', alignItems: 'center', gap: 6, marginBottom: 6, paddingTop: 8, borderRadius: RADIUS.chip },
});
