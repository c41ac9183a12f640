import type { Page } from '@playwright/test';

import { getMaxFontScale, MAX_HEADER_FONT_SCALE, TEXT_STYLES } from '@/constants/theme';

const SCALES_BY_FONT_SIZE = Object.fromEntries(
  Object.values(TEXT_STYLES).map(({ fontSize }) => [fontSize, getMaxFontScale(fontSize)]),
);

/**
 * Enlarges all text as a phone's 200% text size does, which a browser cannot emulate. Each flex
 * basis in points grows too, since the app sets them all with `scaleWithFont`. Returns a function
 * that restores both.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const styleElement = await page.evaluateHandle(
    ([scalesByFontSize, headerScale, basisScale]) => {
      const elements = document.querySelectorAll<HTMLElement>(
        '[dir="auto"], span, input, textarea',
      );
      const rules = [...elements].map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const size = Number.parseFloat(fontSize);
        const scale = element.closest('[role="toolbar"]')
          ? headerScale
          : (scalesByFontSize[size] ?? 1);
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
        font-size: ${size * scale}px !important;
        line-height: ${Number.parseFloat(lineHeight) * scale}px !important;
      }`;
      });
      for (const [index, element] of [...document.querySelectorAll('div')].entries()) {
        const { flexBasis } = getComputedStyle(element);
        if (!flexBasis.endsWith('px')) continue;
        element.dataset.basisIndex = String(index);
        rules.push(`[data-basis-index="${index}"] {
        flex-basis: ${Number.parseFloat(flexBasis) * basisScale}px !important;
      }`);
      }
      const style = document.createElement('style');
      style.textContent = rules.join('\n');
      document.head.append(style);
      return style;
    },
    [
      SCALES_BY_FONT_SIZE,
      MAX_HEADER_FONT_SCALE,
      getMaxFontScale(TEXT_STYLES.body.fontSize),
    ] as const,
  );
  return () => styleElement.evaluate((style) => style.remove());
}
