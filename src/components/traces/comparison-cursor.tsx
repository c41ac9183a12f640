import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { DRAWING_COLORS, RADII } from '@/constants/theme';
import type { PlanePoint } from '@/domain/traces/geometry';
import { useColors } from '@/hooks/use-colors';
import { useScrubGesture } from '@/hooks/use-scrub-gesture';

import { CHART_MARGINS } from './comparison-charts';

const MARKER_SIZE = 18;
const LINE_WIDTH = 2;
const HANDLE_SIZE = 12;

interface CursorTrackProps {
  cursorIndex: SharedValue<number>;
  maxIndex: number;
  width: number;
  /** The charts. */
  children: ReactNode;
}

/** Moves the cursor to a tap or along a drag, on the UI thread. */
export function CursorTrack({
  cursorIndex,
  maxIndex,
  width,
  children,
}: Readonly<CursorTrackProps>): ReactNode {
  const backgroundColor = useColors().text;
  const { left, right } = CHART_MARGINS;
  const stepWidth = Math.max(width - left - right, 1) / maxIndex;

  const gesture = useScrubGesture(({ x }) => {
    'worklet';
    cursorIndex.set(Math.min(Math.max(Math.round((x - left) / stepWidth), 0), maxIndex));
  });
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: left + cursorIndex.get() * stepWidth }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        <Animated.View style={[styles.line, { backgroundColor }, lineStyle]}>
          <View style={[styles.handle, { backgroundColor }]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface CursorMarkerProps {
  cursorIndex: SharedValue<number>;
  /** One for each cursor index, in the map's view box. */
  positions: readonly PlanePoint[];
  /** Points for each unit of the view box. */
  scale: number;
}

export function CursorMarker({
  cursorIndex,
  positions,
  scale,
}: Readonly<CursorMarkerProps>): ReactNode {
  const markerStyle = useAnimatedStyle(() => {
    const { x, y } = positions[cursorIndex.get()] ?? { x: 0, y: 0 };
    return {
      opacity: scale > 0 ? 1 : 0,
      transform: [{ translateX: x * scale }, { translateY: y * scale }],
    };
  });
  return <Animated.View testID="trace-marker" style={[styles.marker, markerStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: CHART_MARGINS.top,
    bottom: CHART_MARGINS.bottom,
    left: -LINE_WIDTH / 2,
    width: LINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    marginBottom: -HANDLE_SIZE / 2,
    borderRadius: RADII.round,
  },
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: DRAWING_COLORS.ink,
    backgroundColor: DRAWING_COLORS.paper,
  },
});
