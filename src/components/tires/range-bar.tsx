import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import {
  MOTION_DURATION_MS,
  RADII,
  SIZES,
  SPACING,
  type Tone,
  TONE_COLORS,
} from '@/constants/theme';
import type { NumberRange } from '@/domain/records/measurements';
import { useColors } from '@/hooks/use-colors';
import { clampNumber } from '@/utils/clamp-number';

interface RangeBarProps {
  /** The values at the two ends of the bar. */
  domain: NumberRange;
  range: NumberRange;
  value: number;
  tone: Tone;
  /** The text alternative. */
  summary: string;
  labels?: { min: string; max: string; value: string };
}

const LABEL_WIDTH = 96;
const LABEL_HEIGHT = 18;
const MARKER_WIDTH = 6;
const MARKER_HEIGHT = 22;
const TRACK_HEIGHT = 8;
const RANGE_HEIGHT = 12;
/** Keeps a centered label inside the bar, in percent of its width. */
const LABEL_MARGIN_PERCENT = 12;
/** Keeps the labels of a narrow range apart, in percent of the bar's width. */
const MIN_LABEL_GAP_PERCENT = 14;

/** A marker on a bar, against a highlighted range. */
export function RangeBar({
  domain,
  range,
  value,
  tone,
  summary,
  labels,
}: Readonly<RangeBarProps>): ReactNode {
  const colors = useColors();
  const getPercent = scaleLinear([domain.min, domain.max], [0, 100]).clamp(true);
  const minPercent = getPercent(range.min);
  const widthPercent = getPercent(range.max) - minPercent;
  const valuePercent = getPercent(value);
  const labelOffsetPercent = Math.max(MIN_LABEL_GAP_PERCENT - widthPercent, 0) / 2;
  const markerStyle = useAnimatedStyle(
    () => ({ left: withTiming(`${valuePercent}%`, { duration: MOTION_DURATION_MS }) }),
    [valuePercent],
  );
  return (
    <View accessible role="img" aria-label={summary}>
      {labels && (
        <View style={styles.labelRow}>
          <BarLabel
            isEmphasized
            text={labels.value}
            percent={clampNumber(valuePercent, LABEL_MARGIN_PERCENT, 100 - LABEL_MARGIN_PERCENT)}
          />
        </View>
      )}
      <View style={styles.bar}>
        <View style={[styles.track, { backgroundColor: colors.divider }]} />
        <View
          style={[
            styles.range,
            { left: `${minPercent}%`, width: `${widthPercent}%` },
            { backgroundColor: colors[TONE_COLORS[tone].fill], borderColor: colors.onStatus },
          ]}
        />
        <Animated.View
          style={[
            styles.marker,
            { backgroundColor: colors.text, borderColor: colors.surface },
            markerStyle,
          ]}
        />
      </View>
      {labels && (
        <View style={styles.labelRow}>
          <BarLabel text={labels.min} percent={minPercent - labelOffsetPercent} />
          <BarLabel text={labels.max} percent={minPercent + widthPercent + labelOffsetPercent} />
        </View>
      )}
    </View>
  );
}

interface BarLabelProps {
  text: string;
  percent: number;
  isEmphasized?: boolean;
}

function BarLabel({ text, percent, isEmphasized = false }: Readonly<BarLabelProps>): ReactNode {
  return (
    <Text
      variant="tick"
      color={isEmphasized ? 'text' : 'textMuted'}
      style={[styles.label, { left: `${percent}%` }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { height: MARKER_HEIGHT, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: RADII.round },
  range: {
    position: 'absolute',
    height: RANGE_HEIGHT,
    minWidth: SPACING.sm,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
  },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADII.round,
    borderWidth: SIZES.divider,
  },
  labelRow: { height: LABEL_HEIGHT },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
