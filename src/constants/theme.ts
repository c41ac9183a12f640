import type { TextStyle } from 'react-native';

/** Status fills are the same in both themes and always carry `onStatus` text. */
const STATUS_COLORS = {
  statusSuccess: '#2FBF71',
  statusWarning: '#FFC42E',
  statusDanger: '#FF6B4A',
  statusTooCold: '#7CC4F5',
  statusBestLap: '#C9A2FF',
  onStatus: '#17181C',
};

const LIGHT_COLORS = {
  ...STATUS_COLORS,
  background: '#F6F1E4',
  surface: '#FFFCF5',
  text: '#17181C',
  textMuted: '#57554E',
  textDanger: '#B3260A',
  border: '#17181C',
  divider: '#DED7C6',
  link: '#1F4FD8',
  bestLapSurface: '#EBDDFF',
  successSurface: '#D6F0DB',
  warningSurface: '#FFF0CD',
  dangerSurface: '#FFE1D6',
  scrim: '#17181C99',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...STATUS_COLORS,
  background: '#121316',
  surface: '#1D1F24',
  text: '#F6F1E4',
  textMuted: '#ABA89E',
  textDanger: '#FF9A82',
  border: '#565A66',
  divider: '#33363E',
  link: '#8FB0FF',
  bestLapSurface: '#3A2A5C',
  successSurface: '#203D32',
  warningSurface: '#3A331F',
  dangerSurface: '#42251F',
  scrim: '#000000B3',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorScheme = keyof typeof THEME_COLORS;

/** The fill of a chip, card band or banner. */
export type Tone = 'success' | 'warning' | 'danger' | 'tooCold' | 'bestLap' | 'neutral';

export const TONE_COLORS: Record<Tone, { fill: ColorName; text: ColorName }> = {
  success: { fill: 'statusSuccess', text: 'onStatus' },
  warning: { fill: 'statusWarning', text: 'onStatus' },
  danger: { fill: 'statusDanger', text: 'onStatus' },
  tooCold: { fill: 'statusTooCold', text: 'onStatus' },
  bestLap: { fill: 'statusBestLap', text: 'onStatus' },
  neutral: { fill: 'divider', text: 'text' },
};

/** The flat fills of the drawings, which are the same in both themes. */
export const DRAWING_COLORS = {
  ink: '#17181C',
  paper: '#FFFCF5',
  charcoal: '#2A2C33',
  rubber: '#3A3D45',
  asphalt: '#4A4D57',
  steel: '#6B6F7A',
  aluminum: '#B9BCC4',
  silver: '#D9D6CC',
  glass: '#9FD8F0',
  ice: '#7CC4F5',
  frost: '#E3F3FB',
  storm: '#2B3757',
  slate: '#55668F',
  blue: '#1F4FD8',
  periwinkle: '#6F8FF0',
  red: '#E8412C',
  orange: '#FF8A2B',
  yellow: '#FFC42E',
  sand: '#F0B94A',
  clay: '#B8442A',
  green: '#1E9E62',
  pine: '#1B6B55',
  purple: '#8B5CF6',
  lilac: '#C9A2FF',
};

/** Android reads a fully transparent black as "no color" and would draw its default instead. */
export const INVISIBLE_COLOR = '#FFFFFF00';

export const FONTS = {
  display: 'BarlowCondensed_800ExtraBold_Italic',
  heading: 'BarlowCondensed_700Bold',
  body: 'Barlow_500Medium',
  bodyBold: 'Barlow_700Bold',
} as const;

export const TEXT_STYLES = {
  metricValue: { fontFamily: FONTS.display, fontSize: 52, lineHeight: 56 },
  title: { fontFamily: FONTS.display, fontSize: 40, lineHeight: 44 },
  headline: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 36 },
  heading: { fontFamily: FONTS.heading, fontSize: 24, lineHeight: 28 },
  subheading: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 24 },
  body: { fontFamily: FONTS.body, fontSize: 17, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bodyBold, fontSize: 17, lineHeight: 22 },
  caption: { fontFamily: FONTS.body, fontSize: 15, lineHeight: 20 },
  captionBold: { fontFamily: FONTS.bodyBold, fontSize: 15, lineHeight: 20 },
  label: {
    fontFamily: FONTS.bodyBold,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  /** Table cells that are narrower than a word of `caption`. */
  dense: { fontFamily: FONTS.heading, fontSize: 13, lineHeight: 16 },
  /** Tab labels and chart axes, where the space is fixed. */
  tick: { fontFamily: FONTS.bodyBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Returns how far the system text size may enlarge text of `fontSize`. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize <= TEXT_STYLES.tick.fontSize) return 1.2;
  if (fontSize >= TEXT_STYLES.headline.fontSize) return 1.3;
  if (fontSize >= TEXT_STYLES.subheading.fontSize) return 1.7;
  return 2;
}

/** The system's own navigation bars also limit their text size, to keep the content in view. */
export const MAX_HEADER_FONT_SCALE = 1.2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { chip: 6, control: 10, card: 12, round: 999 } as const;
export const SIZES = { border: 1.5, divider: 1, shadow: 3, touchTarget: 44, button: 52 } as const;
export const MOTION_DURATION_MS = 180;
