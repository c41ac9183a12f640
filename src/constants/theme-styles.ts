// The theme's tokens as static styles, which cost less to apply than an object made in a render.

import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type ColorName, SPACING, THEME_COLORS, type ThemeColors } from './theme';

export interface ColorStyles {
  text: Record<ColorName, TextStyle>;
  fill: Record<ColorName, ViewStyle>;
  border: Record<ColorName, ViewStyle>;
}

function createStyles<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  getStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, getStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}

function createColorStyles(colors: ThemeColors): ColorStyles {
  return {
    text: createStyles(colors, (color) => ({ color })),
    fill: createStyles(colors, (backgroundColor) => ({ backgroundColor })),
    border: createStyles(colors, (borderColor) => ({ borderColor })),
  };
}

export const COLOR_STYLES = {
  light: createColorStyles(THEME_COLORS.light),
  dark: createColorStyles(THEME_COLORS.dark),
};

export const GAP_STYLES = createStyles(SPACING, (gap) => ({ gap }));
