import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';

const PLATES = [
  { transform: 'translate(78 130) rotate(-9)', fill: COLORS.yellow, digit: 'M-11-20H14L-5 21' },
  { transform: 'translate(282 130) rotate(8)', fill: COLORS.red, digit: 'M1-21L-15 9H15M9-6L5 21' },
  { transform: 'translate(180 120) scale(1.3)', fill: COLORS.paper, digit: 'M-9-11L6-20L-1 21' },
];

/** Three race number plates on the grid. */
export function NumberPlatesDrawing(): ReactNode {
  return (
    <DrawingFrame skyColor={COLORS.ice}>
      <Path d="M-4 10Q180 58 364 10" fill="none" />
      <Path d="M26 17l28 6l-19 24ZM126 32l28 2l-16 25ZM236 32l28-3l-11 27Z" fill={COLORS.red} />
      <Path d="M76 26l28 4l-17 24ZM181 34h28l-14 24ZM290 26l28-6l-9 28Z" fill={COLORS.paper} />
      {PLATES.map(({ transform, fill, digit }) => (
        <G key={digit} transform={transform}>
          <Rect transform="translate(-46 -40)" width={92} height={80} rx={16} fill={fill} />
          <Path d={digit} fill="none" strokeWidth={10} />
        </G>
      ))}
    </DrawingFrame>
  );
}
