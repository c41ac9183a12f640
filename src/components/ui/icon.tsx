import { type SFSymbol, SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { LineGlyph } from './line-glyph';

/** iOS shows the SF Symbol, and Android the path, which has a 24 × 24 view box. */
const ICONS = {
  add: { symbol: 'plus', path: 'M12 5v14M5 12h14' },
  alert: { symbol: 'exclamationmark.triangle', path: 'M12 4l9 16H3zM12 10v4M12 17v.1' },
  back: { symbol: 'chevron.left', path: 'M15 5l-7 7 7 7' },
  bluetooth: { symbol: 'dot.radiowaves.left.and.right', path: 'M7 7.5l10 9-5 4.5V3l5 4.5-10 9' },
  camera: {
    symbol: 'camera',
    path: 'M3 8h4l2-3h6l2 3h4v11H3zM12 9.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7',
  },
  check: { symbol: 'checkmark', path: 'M5 12.5l5 5L19 7' },
  close: { symbol: 'xmark', path: 'M6 6l12 12M18 6L6 18' },
  collapse: { symbol: 'chevron.up', path: 'M5 15l7-7 7 7' },
  delete: { symbol: 'trash', path: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5' },
  download: { symbol: 'square.and.arrow.down', path: 'M12 3v12M8 11l4 4 4-4M5 15v5h14v-5' },
  expand: { symbol: 'chevron.down', path: 'M5 9l7 7 7-7' },
  external: { symbol: 'arrow.up.right', path: 'M7 17L17 7M9 7h8v8' },
  forward: { symbol: 'chevron.right', path: 'M9 5l7 7-7 7' },
  gauge: { symbol: 'gauge', path: 'M5.5 19a9 9 0 1 1 13 0M12 13l4-5' },
  info: { symbol: 'info.circle', path: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 11v5M12 8v.1' },
  location: { symbol: 'location', path: 'M20 4L4 11l7 2 2 7z' },
  remove: { symbol: 'minus', path: 'M5 12h14' },
  search: { symbol: 'magnifyingglass', path: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14M16 16l5 5' },
  share: { symbol: 'square.and.arrow.up', path: 'M12 15V3M8 7l4-4 4 4M5 13v7h14v-7' },
} satisfies Record<string, { symbol: SFSymbol; path: string }>;

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 20 }: Readonly<IconProps>): ReactNode {
  const tintColor = useColors()[color];
  const { symbol, path } = ICONS[name];
  return (
    <View aria-hidden>
      {/* On Android, SymbolView loads the Material Symbols font even to show a fallback. */}
      {Platform.OS === 'ios' ? (
        <SymbolView name={symbol} size={size} weight="semibold" tintColor={tintColor} />
      ) : (
        <LineGlyph path={path} size={size} color={tintColor} />
      )}
    </View>
  );
}
