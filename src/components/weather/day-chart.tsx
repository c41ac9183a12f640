import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/theme';
import type { TrackWindow } from '@/domain/tires/tire-catalog';
import { VERDICT_LABELS } from '@/domain/tires/verdict';
import { formatHour } from '@/domain/tracks/local-time';
import { describeHourWeather } from '@/domain/weather/describe-weather';
import { FIRST_RIDING_HOUR, LAST_RIDING_HOUR } from '@/domain/weather/riding-hours';
import { useLayoutWidth } from '@/hooks/use-layout-width';
import { useScrubGesture } from '@/hooks/use-scrub-gesture';
import { useServices } from '@/hooks/use-services';
import { useUnits } from '@/hooks/use-units';
import { clampNumber } from '@/utils/clamp-number';
import type { DisplayUnit } from '@/utils/units';

import { type ChartPoint, DayPlot, PLOT_HEIGHT } from './day-plot';

/** The space at each side of the hour columns. The left one holds the window's limits. */
const PLOT_INSETS = { left: 36, right: SPACING.sm };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DayChartProps {
  points: readonly ChartPoint[];
  window: TrackWindow;
  selectedHour: number | null;
  onSelectHour: (hour: number) => void;
}

function describePoint(point: ChartPoint, unit: DisplayUnit): string {
  return `${formatHour(point.hour)}, ${describeHourWeather(point, unit)}, ${VERDICT_LABELS[point.verdict]}`;
}

/** The plot as one slider, since a button for each hour would be narrower than a touch target. */
export function DayChart({ onSelectHour, ...plotProps }: Readonly<DayChartProps>): ReactNode {
  const { points, selectedHour } = plotProps;
  const { haptics } = useServices();
  const [width, onLayout] = useLayoutWidth();
  const unit = useUnits().temperature;
  const columnWidth = Math.max(width - PLOT_INSETS.left - PLOT_INSETS.right, 1) / points.length;
  const selectedPoint = points.find(({ hour }) => hour === selectedHour);

  const selectHour = (hour: number): void => {
    const ridingHour = clampNumber(hour, FIRST_RIDING_HOUR, LAST_RIDING_HOUR);
    if (ridingHour === selectedHour) return;
    haptics.playSelection();
    onSelectHour(ridingHour);
  };
  const gesture = useScrubGesture(({ x }) => {
    'worklet';
    scheduleOnRN(selectHour, FIRST_RIDING_HOUR + Math.floor((x - PLOT_INSETS.left) / columnWidth));
  });

  function stepHour({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectHour(selectedHour === null ? FIRST_RIDING_HOUR : selectedHour + step);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label="Hour of the day"
        aria-valuemin={FIRST_RIDING_HOUR}
        aria-valuemax={LAST_RIDING_HOUR}
        aria-valuenow={selectedHour ?? FIRST_RIDING_HOUR}
        aria-valuetext={selectedPoint ? describePoint(selectedPoint, unit) : 'No hour chosen'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepHour}
        onLayout={onLayout}
        style={styles.chart}
      >
        {width > 0 && <DayPlot {...plotProps} width={width} insets={PLOT_INSETS} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT },
});
