import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Readonly<ProgressBarProps>): ReactNode {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.divider, borderColor: colors.border }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.statusSuccess }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 16,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
  },
});
