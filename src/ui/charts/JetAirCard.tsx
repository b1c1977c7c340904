import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { G, Line, Polyline, Svg, Text as SvgText } from 'react-native-svg';

import { calculateJetting, type JettingParameters } from '../../domain/jetting';
import { formatCount, formatFixed } from '../../domain/numberFormat';
import { type FittedRun, RATINGS } from '../../domain/run';
import { formatDensity } from '../../domain/units';
import { Card } from '../Card';
import { Row } from '../Flex';
import { RATING_STYLES } from '../jetting/ratingStyles';
import { Text } from '../Text';
import { useColors } from '../theme';
import { FONTS } from '../typography';
import { createAxisScale } from './axisScale';
import { RatingMarker } from './RatingMarker';

const CHART_HEIGHT = 140;
const PLOT_INSETS = { top: 10, right: 14, bottom: 26, left: 34 };
const MIN_DENSITY_INTERVAL = 0.02;
const MIN_JET_INTERVAL = 5;

interface JetAirCardProps {
  kartName: string;
  /** Must not be empty. */
  runs: readonly FittedRun[];
  parameters: JettingParameters;
}

function describeRuns(runs: readonly FittedRun[]): string {
  const descriptions = [...runs]
    .sort((first, second) => first.result.densityKgM3 - second.result.densityKgM3)
    .map((run) => `${run.fittedMainJet} at ${formatDensity(run.result.densityKgM3)}, ${run.ratingHigh ?? 'not rated'}`);
  return `Fitted jets from thin to dense air: ${descriptions.join('; ')}`;
}

function JetAirPlot({ runs, parameters, width }: Omit<JetAirCardProps, 'kartName'> & { width: number }): ReactNode {
  const colors = useColors();
  const densityScale = createAxisScale(
    runs.map((run) => run.result.densityKgM3),
    MIN_DENSITY_INTERVAL,
  );
  const curve = densityScale.ticks.map((density) => ({
    density,
    mainJet: calculateJetting(parameters, density).unroundedMainJet,
  }));
  const jetScale = createAxisScale(
    [...runs.map((run) => run.fittedMainJet), ...curve.map(({ mainJet }) => mainJet)],
    MIN_JET_INTERVAL,
  );

  const { top, right, bottom, left } = PLOT_INSETS;
  const getX = (density: number): number => left + densityScale.getFraction(density) * (width - left - right);
  const getY = (mainJet: number): number => top + (1 - jetScale.getFraction(mainJet)) * (CHART_HEIGHT - top - bottom);
  const labelProps = { fill: colors.textMuted, fontFamily: FONTS.medium, fontSize: 12 };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {jetScale.ticks.map((mainJet) => (
        <G key={mainJet}>
          <Line x1={left - 6} x2={width} y1={getY(mainJet)} y2={getY(mainJet)} stroke={colors.border} />
          <SvgText x={0} y={getY(mainJet) + 4} {...labelProps}>
            {mainJet}
          </SvgText>
        </G>
      ))}
      {densityScale.ticks.map((density) => (
        <SvgText key={density} x={getX(density)} y={CHART_HEIGHT - 4} textAnchor="middle" {...labelProps}>
          {formatFixed(density, 2)}
        </SvgText>
      ))}
      <Polyline
        points={curve.map(({ density, mainJet }) => `${getX(density)},${getY(mainJet)}`).join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
      />
      {runs.map((run) => (
        <RatingMarker
          key={run.id}
          rating={run.ratingHigh}
          x={getX(run.result.densityKgM3)}
          y={getY(run.fittedMainJet)}
        />
      ))}
    </Svg>
  );
}

export function JetAirCard({ kartName, runs, parameters }: JetAirCardProps): ReactNode {
  const [width, setWidth] = useState(300);
  return (
    <Card gap={6}>
      <Row justify="space-between" shouldWrap>
        <Text variant="heading" role="heading">
          Jet against air
        </Text>
        <Row>
          {RATINGS.map((rating) => (
            <Row key={rating} gap={3}>
              <Svg width={11} height={11} viewBox="0 0 14 14">
                <RatingMarker rating={rating} x={7} y={7} />
              </Svg>
              <Text variant="caption" color={RATING_STYLES[rating].tone} isCompact>
                {RATING_STYLES[rating].label}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      <View
        accessible
        role="img"
        aria-label={describeRuns(runs)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <JetAirPlot runs={runs} parameters={parameters} width={width} />
      </View>
      <Text variant="caption" color="textMuted">
        {kartName}: the last {formatCount(runs.length, 'fitted jet')} by air density in kg/m³, marked by the high
        rating. The line is what Pitjet calculates now.
      </Text>
    </Card>
  );
}
