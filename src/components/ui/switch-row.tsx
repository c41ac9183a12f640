import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DRAWING_COLORS, MOTION_DURATION_MS, RADII, SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { ListRow } from './list-row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target, so that it works with a glove on. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
}: Readonly<SwitchRowProps>): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
      ],
    }),
    [value],
  );
  const trackColors = {
    borderColor: colors.border,
    backgroundColor: value ? colors.statusSuccess : colors.divider,
  };
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      titleVariant="bodyBold"
      subtitle={description}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, trackColors]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
    borderColor: DRAWING_COLORS.ink,
    backgroundColor: DRAWING_COLORS.paper,
  },
});
