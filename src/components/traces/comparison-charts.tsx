import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ChartLabel } from '@/components/ui/chart-label';
import type { ComparisonSample } from '@/domain/traces/compare-laps';
import { useColors } from '@/hooks/use-colors';
import { useUnits } from '@/hooks/use-units';

import { SERIES_STYLES } from './lap-series';

export const CHART_MARGINS = { left: 44, right: 16, top: 26, bottom: 30 };

const HEIGHT = 264;
const SPEED_RANGE = [128, CHART_MARGINS.top + 8] as const;
const GAP_RANGE = [HEIGHT - CHART_MARGINS.bottom, 170] as const;
const MIN_GAP_SPAN_S = 0.1;

interface ComparisonChartsProps {
  samples: readonly ComparisonSample[];
  width: number;
  /** For screen readers. */
  summary: string;
}

/** Both laps' speed and the time gap, over one distance axis. */
export function ComparisonCharts({
  samples,
  width,
  summary,
}: Readonly<ComparisonChartsProps>): ReactNode {
  const colors = useColors();
  const { distance, speed } = useUnits();
  const { left, right } = CHART_MARGINS;
  const speeds = {
    reference: samples.map((sample) => speed.toDisplay(sample.referenceSpeedKmh)),
    lap: samples.map((sample) => speed.toDisplay(sample.speedKmh)),
  };
  const allSpeeds = [...speeds.lap, ...speeds.reference];
  const gapsS = samples.map(({ gapMs }) => gapMs / 1000);
  const lapLength = distance.toDisplay((samples.at(-1)?.distanceM ?? 0) / 1000);

  const getX = scaleLinear([0, samples.length - 1], [left, width - right]);
  const getDistanceX = scaleLinear([0, lapLength], [left, width - right]);
  const getSpeedY = scaleLinear(
    [Math.min(...allSpeeds), Math.max(...allSpeeds)],
    SPEED_RANGE,
  ).nice();
  const getGapY = scaleLinear(
    [Math.min(...gapsS), Math.max(...gapsS, MIN_GAP_SPAN_S)],
    GAP_RANGE,
  ).nice();
  const getIndexX = (_value: number, index: number): number => getX(index);
  const buildGapArea = (clampGap: (gapS: number, zero: number) => number): string =>
    area<number>(getIndexX, getGapY(0), (gapS) => getGapY(clampGap(gapS, 0)))(gapsS) ?? '';

  return (
    <View
      accessible
      role="img"
      aria-label={`Speed and time gap by distance. ${summary}`}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <ChartLabel anchor="start" x={16} y={19} text={`SPEED, ${speed.symbol.toUpperCase()}`} />
          <GridLines scale={getSpeedY} endX={width - right} format="d" />
          {(['reference', 'lap'] as const).map((lapRole) => (
            <Path
              key={lapRole}
              d={line<number>(getIndexX, (value) => getSpeedY(value))(speeds[lapRole]) ?? ''}
              fill="none"
              stroke={colors[SERIES_STYLES[lapRole].color]}
              strokeDasharray={SERIES_STYLES[lapRole].dashes}
              strokeWidth={lapRole === 'lap' ? 2.5 : 1.5}
              strokeLinejoin="round"
            />
          ))}
          <ChartLabel anchor="start" x={16} y={154} text="GAP, SECONDS" />
          <ChartLabel x={width - right} y={154} anchor="end" text="Above 0 is behind" />
          <GridLines scale={getGapY} endX={width - right} format="+~f" />
          <Path d={buildGapArea(Math.max)} fill={colors.statusDanger} fillOpacity={0.55} />
          <Path d={buildGapArea(Math.min)} fill={colors.statusSuccess} fillOpacity={0.55} />
          <Path
            d={line<number>(getIndexX, (gapS) => getGapY(gapS))(gapsS) ?? ''}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {getDistanceX.ticks(4).map((tick) => (
            <ChartLabel
              key={tick}
              x={getDistanceX(tick)}
              y={HEIGHT - 10}
              text={tick === 0 ? `0 ${distance.symbol}` : String(tick)}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

interface GridLinesProps {
  scale: ScaleLinear<number, number>;
  endX: number;
  /** A d3-format specifier. */
  format: string;
}

function GridLines({ scale, endX, format }: Readonly<GridLinesProps>): ReactNode {
  const colors = useColors();
  const formatTick = scale.tickFormat(3, format);
  return scale.ticks(3).map((tick) => (
    <G key={tick}>
      <Path d={`M${CHART_MARGINS.left} ${scale(tick)}H${endX}`} stroke={colors.divider} />
      <ChartLabel
        x={CHART_MARGINS.left - 6}
        y={scale(tick) + 4}
        anchor="end"
        text={tick === 0 ? '0' : formatTick(tick)}
      />
    </G>
  ));
}
