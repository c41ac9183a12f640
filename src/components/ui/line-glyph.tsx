import type { ReactNode } from 'react';
import type { ColorValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface LineGlyphProps {
  /** Path data in a 24 × 24 view box. */
  path: string;
  size: number;
  color: ColorValue;
}

export function LineGlyph({ path, size, color }: Readonly<LineGlyphProps>): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
