import { createContext, use } from 'react';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/constants/theme';
import { COLOR_STYLES, type ColorStyles } from '@/constants/theme-styles';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorSchemeName(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useColorSchemeName()];
}

export function useColorStyles(): ColorStyles {
  return COLOR_STYLES[useColorSchemeName()];
}
