import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import {
  type ColorName,
  FONTS,
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/theme';
import { useColorStyles } from '@/hooks/use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits the same width, for numbers in columns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isTabular = false,
  style,
  ...textProps
}: Readonly<TextProps>): ReactNode {
  const colorStyles = useColorStyles();
  const defaultColor = variant === 'label' ? 'textMuted' : 'text';
  const textStyle = variantStyles[variant];
  const isItalic =
    (StyleSheet.flatten(style)?.fontFamily ?? textStyle.fontFamily) === FONTS.display;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
      style={[
        styles.text,
        textStyle,
        colorStyles.text[color ?? defaultColor],
        isItalic && styles.italic,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

/** How far the display face's last glyph leans past its advance, at the largest size. */
const ITALIC_OVERHANG = 4;

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  // iOS clips glyphs at the padding's edge, and Android at the content's unless overflow is visible.
  italic: { paddingRight: ITALIC_OVERHANG, marginRight: -ITALIC_OVERHANG, overflow: 'visible' },
  tabular: { fontVariant: ['tabular-nums'] },
});
