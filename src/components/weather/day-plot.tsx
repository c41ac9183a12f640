import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { VERDICT_TONES } from '@/components/tires/verdict-chip';
import { ChartLabel } from '@/components/ui/chart-label';
import { TONE_COLORS } from '@/constants/theme';
import type { TrackWindow } from '@/domain/tires/tire-catalog';
import type { Verdict } from '@/domain/tires/verdict';
import { formatHour } from '@/domain/tracks/local-time';
import {
  FIRST_RIDING_HOUR,
  LAST_RIDING_HOUR,
  type RidingHour,
} from '@/domain/weather/riding-hours';
import { useColors } from '@/hooks/use-colors';
import { useUnits } from '@/hooks/use-units';
import { formatDegrees } from '@/utils/units';

export const PLOT_HEIGHT = 164;

const CURVE_TOP = 28;
const CURVE_BOTTOM = 130;
const AXIS_Y = 156;
const LABEL_INTERVAL_HOURS = 3;
/** Moves the last value clear of the curve, which drops to it when the sun leaves the track. */
const LAST_LABEL_OFFSET = 7;
const RAINDROP_PATH = 'M0-10Q7-1 7 2A7 7 0 0 1-7 2Q-7-1 0-10Z';

export interface ChartPoint extends RidingHour {
  verdict: Verdict;
}

interface DayPlotProps {
  points: readonly ChartPoint[];
  window: TrackWindow;
  selectedHour: number | null;
  width: number;
  insets: { left: number; right: number };
}

/** Draws the track temperature over the window's band. A wet hour's marker is a raindrop. */
export function DayPlot({
  points,
  window,
  selectedHour,
  width,
  insets,
}: Readonly<DayPlotProps>): ReactNode {
  const colors = useColors();
  const unit = useUnits().temperature;
  const limitsC = [window.minTrackC, window.maxTrackC];
  const temperaturesC = [...limitsC, ...points.map(({ trackC }) => trackC)];
  const getX = scaleLinear(
    [FIRST_RIDING_HOUR - 0.5, LAST_RIDING_HOUR + 0.5],
    [insets.left, width - insets.right],
  );
  const getY = scaleLinear(
    [Math.min(...temperaturesC), Math.max(...temperaturesC)],
    [CURVE_BOTTOM, CURVE_TOP],
  );
  const createCurve = line<ChartPoint>(
    ({ hour }) => getX(hour),
    ({ trackC }) => getY(trackC),
  ).curve(curveMonotoneX);
  const labeledPoints = points.filter((_, index) => index % LABEL_INTERVAL_HOURS === 0);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path
        d={`M0 ${getY(window.maxTrackC)}H${width}V${getY(window.minTrackC)}H0Z`}
        fill={colors.successSurface}
      />
      {selectedHour !== null && (
        <Path
          d={`M${getX(selectedHour - 0.5)} 0H${getX(selectedHour + 0.5)}V${CURVE_BOTTOM + 12}H${getX(selectedHour - 0.5)}Z`}
          fill={colors.text}
          fillOpacity={0.12}
        />
      )}
      <Path d={createCurve(points) ?? ''} fill="none" stroke={colors.text} strokeWidth={3} />
      {points.map(({ hour, trackC, isWet, verdict }) => (
        <G
          key={hour}
          transform={`translate(${getX(hour)} ${getY(trackC)}) scale(${hour === selectedHour ? 1.4 : 1})`}
          fill={colors[TONE_COLORS[VERDICT_TONES[verdict]].fill]}
          stroke={colors.onStatus}
          strokeWidth={1.5}
          strokeLinejoin="round"
        >
          {isWet ? <Path d={RAINDROP_PATH} /> : <Circle r={6} />}
        </G>
      ))}
      <ChartLabel
        x={insets.left / 2 + 2}
        y={getY(window.maxTrackC) + 14}
        text={formatDegrees(window.maxTrackC, unit)}
      />
      <ChartLabel
        x={insets.left / 2 + 2}
        y={getY(window.minTrackC) - 5}
        text={formatDegrees(window.minTrackC, unit)}
      />
      {labeledPoints.map(({ hour, trackC }) => (
        <G key={hour}>
          <ChartLabel x={getX(hour)} y={AXIS_Y} text={formatHour(hour)} />
          <ChartLabel
            x={getX(hour) + (hour === LAST_RIDING_HOUR ? LAST_LABEL_OFFSET : 0)}
            y={getY(trackC) - 16}
            text={formatDegrees(trackC, unit)}
          />
        </G>
      ))}
    </Svg>
  );
}
