import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits the same width, for numbers in columns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'label' ? 'textMuted' : 'text',
  isTabular = false,
  style,
  ...textProps
}: Readonly<TextProps>): ReactNode {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
      style={[styles.text, textStyle, { color: colors[color] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
