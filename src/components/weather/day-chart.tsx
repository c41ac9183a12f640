import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { TrackWindow } from '@/domain/tires/tire-catalog';
import { VERDICT_LABELS } from '@/domain/tires/verdict';
import { formatHour } from '@/domain/tracks/local-time';
import { describeHourWeather } from '@/domain/weather/describe-weather';
import { useLayoutWidth } from '@/hooks/use-layout-width';
import { useUnits } from '@/hooks/use-units';

import { type ChartPoint, DayPlot, PLOT_HEIGHT } from './day-plot';

/** The space at each side of the hour columns. The left one holds the window's limits. */
const PLOT_INSETS = { left: 36, right: SPACING.sm };

interface DayChartProps {
  points: readonly ChartPoint[];
  window: TrackWindow;
  selectedHour: number | null;
  onSelectHour: (hour: number) => void;
}

/** The plot, with a button over each hour that also reads that hour to a screen reader. */
export function DayChart({ onSelectHour, ...plotProps }: Readonly<DayChartProps>): ReactNode {
  const [width, onLayout] = useLayoutWidth();
  const unit = useUnits().temperature;
  return (
    <View onLayout={onLayout} style={styles.chart}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {width > 0 && <DayPlot {...plotProps} width={width} insets={PLOT_INSETS} />}
      </View>
      {plotProps.points.map((point) => (
        <Touchable
          key={point.hour}
          aria-label={`${formatHour(point.hour)}, ${describeHourWeather(point, unit)}, ${VERDICT_LABELS[point.verdict]}`}
          aria-expanded={point.hour === plotProps.selectedHour}
          onPress={() => onSelectHour(point.hour)}
          style={styles.column}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    paddingLeft: PLOT_INSETS.left,
    paddingRight: PLOT_INSETS.right,
  },
  // Ten columns leave no room for the usual target width. HourAdvice has full-size buttons.
  column: { flex: 1, minWidth: 0 },
});
