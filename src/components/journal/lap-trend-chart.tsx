import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ChartLabel } from '@/components/ui/chart-label';
import { type BestLap, findFastest } from '@/domain/journal/best-lap';
import { formatLapTime } from '@/domain/journal/lap-time';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useLayoutWidth } from '@/hooks/use-layout-width';
import { MS_PER_SECOND } from '@/utils/time-units';

const CHART_HEIGHT = 116;
const CHART_BOX = { left: 58, right: 22, top: 10, bottom: CHART_HEIGHT - 30 };
const TICK_COUNT = 3;
const MAX_AXIS_LABEL_COUNT = 7;
const AXIS_CHARACTER_WIDTH = 8;
const SPARKLINE = { regularWidth: 112, narrowWidth: 64, height: 64, margin: 8 };
const BEST_DOT_RADIUS = 6;
const DOT_RADIUS = 3.5;
const MAX_DOT_COUNT = 24;

type Point = [x: number, y: number];

interface LapTrendChartProps {
  /** Names the chart for screen readers, which also hear its points. */
  title: string;
  /** At least two, in riding order. */
  points: readonly BestLap[];
  getLabel: (point: BestLap) => string;
}

/** Lap times from left to right. The line falls as the rider gets faster. */
export function LapTrendChart({
  title,
  points,
  getLabel,
}: Readonly<LapTrendChartProps>): ReactNode {
  const colors = useColors();
  const [width, onLayout] = useLayoutWidth();
  const timesMs = points.map(({ timeMs }) => timeMs);
  const { left, right, top, bottom } = CHART_BOX;
  const getX = scaleLinear([0, points.length - 1], [left, width - right]);
  const getY = scaleLinear(getSecondsDomain(timesMs), [bottom, top]).nice(TICK_COUNT);
  const keyPoints = selectKeyPoints(points);
  const labelWidth =
    AXIS_CHARACTER_WIDTH * Math.max(...keyPoints.map((point) => getLabel(point).length));
  const labelCount = Math.min(MAX_AXIS_LABEL_COUNT, (width - left - right) / labelWidth);
  const labelStep = Math.max(1, Math.ceil(points.length / labelCount));
  const summary = keyPoints.map((point) => `${getLabel(point)}: ${formatLapTime(point.timeMs)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${summary.join(', ')}.`}
      onLayout={onLayout}
      style={{ height: CHART_HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          {getY
            .ticks(TICK_COUNT)
            .filter((seconds) => Number.isInteger(seconds))
            .map((seconds) => (
              <G key={seconds} transform={`translate(0 ${getY(seconds)})`}>
                <Path d={`M${left - 20} 0H${width}`} stroke={colors.divider} />
                <ChartLabel
                  x={0}
                  y={4}
                  anchor="start"
                  text={formatLapTime(seconds * MS_PER_SECOND).replace('.000', '')}
                />
              </G>
            ))}
          {points.map(
            (point, index) =>
              (points.length - 1 - index) % labelStep === 0 && (
                <ChartLabel
                  key={index}
                  x={getX(index)}
                  y={CHART_HEIGHT - 4}
                  text={getLabel(point)}
                />
              ),
          )}
          <TrendLine
            points={timesMs.map((timeMs, index) => [getX(index), getY(timeMs / MS_PER_SECOND)])}
            hasDots={points.length <= MAX_DOT_COUNT}
          />
        </Svg>
      )}
    </View>
  );
}

/** Returns every point of a short trend, and the first, fastest and last of a long one. */
function selectKeyPoints(points: readonly BestLap[]): readonly BestLap[] {
  if (points.length <= MAX_DOT_COUNT) return points;
  const keyPoints = new Set([points[0], findFastest(points), points.at(-1)]);
  return points.filter((point) => keyPoints.has(point));
}

/** Spans whole seconds, so that the axis has at least two ticks. */
function getSecondsDomain(timesMs: readonly number[]): [number, number] {
  return [
    Math.floor(Math.min(...timesMs) / MS_PER_SECOND),
    Math.floor(Math.max(...timesMs) / MS_PER_SECOND) + 1,
  ];
}

/** The shape of the trend alone. The text beside it gives the figures. */
export function LapSparkline({ timesMs }: Readonly<{ timesMs: readonly number[] }>): ReactNode {
  const { regularWidth, narrowWidth, height, margin } = SPARKLINE;
  const width = useIsNarrowScreen() ? narrowWidth : regularWidth;
  const getX = scaleLinear([0, timesMs.length - 1], [margin, width - margin]);
  const getY = scaleLinear([Math.min(...timesMs), Math.max(...timesMs)], [height - margin, margin]);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <TrendLine
          points={timesMs.map((timeMs, index) => [getX(index), getY(timeMs)])}
          hasDots={false}
        />
      </Svg>
    </View>
  );
}

function TrendLine({
  points,
  hasDots,
}: Readonly<{ points: Point[]; hasDots: boolean }>): ReactNode {
  const colors = useColors();
  const bestY = Math.max(...points.map(([, y]) => y));
  const bestPoint = points.find(([, y]) => y === bestY);
  return (
    <G stroke={colors.text} strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round">
      <Path d={line()(points) ?? ''} fill="none" strokeWidth={3} />
      {hasDots &&
        points.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={colors.surface} />
        ))}
      {bestPoint && (
        <Circle
          cx={bestPoint[0]}
          cy={bestPoint[1]}
          r={BEST_DOT_RADIUS}
          fill={colors.statusBestLap}
        />
      )}
    </G>
  );
}
