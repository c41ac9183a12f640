import { PixelRatio } from 'react-native';

import { clampNumber } from '@/utils/clamp-number';

import { getMaxFontScale, TEXT_STYLES } from './theme';

/**
 * Returns `width` enlarged by the system text size, so that a wrapping row stacks before its text
 * is squeezed. A style sheet keeps the value from when its module was loaded.
 */
export function scaleWithFont(
  width: number,
  maxScale = getMaxFontScale(TEXT_STYLES.body.fontSize),
): number {
  return width * clampNumber(PixelRatio.getFontScale(), 1, maxScale);
}
