import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { useColorStyles } from '@/hooks/use-colors';

import { Text } from './text';

/** A status in a word and a color. */
export function Chip({ tone, label }: Readonly<{ tone: Tone; label: string }>): ReactNode {
  const colorStyles = useColorStyles();
  const { fill, text } = TONE_COLORS[tone];
  const border = tone === 'neutral' ? 'border' : 'onStatus';
  return (
    <View style={[styles.chip, colorStyles.fill[fill], colorStyles.border[border]]}>
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    borderWidth: SIZES.border,
  },
  label: { letterSpacing: 0.5 },
});
