// Renders the app icon, the Android adaptive icons and the splash image from assets/icon.svg.

import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium.mts';

const SIZE = 1024;
const MARK_ONLY = '#background { display: none }';
// Android masks an adaptive icon to a circle of 61% of its width.
const SAFE_ZONE = 'svg { scale: 0.64 }';

const STYLES_BY_FILE = {
  'icon.png': '',
  'splash.png': `${MARK_ONLY} svg { scale: 0.8 }`,
  'adaptive-icon.png': `${MARK_ONLY} ${SAFE_ZONE}`,
  'monochrome-icon.png': `${MARK_ONLY} ${SAFE_ZONE} svg { filter: brightness(0) }`,
};

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [fileName, style] of Object.entries(STYLES_BY_FILE)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`);
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: style !== '' });
}
await browser.close();
