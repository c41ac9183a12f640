import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';

const SLOT_TOPS = [34, 64, 94];

/** A pit board with no times on it, beside a helmet. */
export function PitBoardDrawing(): ReactNode {
  return (
    <DrawingFrame skyColor={COLORS.ice}>
      <Circle cx={306} cy={44} r={20} fill={COLORS.yellow} />
      <Path d="M-4 150V118q50-34 110-6t130-4t128 8v34Z" fill={COLORS.green} />
      <Path d="M22 56q0-13 15-13q6-15 23-9q11 2 13 11q13 0 13 11Z" fill={COLORS.paper} />
      <G transform="rotate(-5 156 170)">
        <Path d="M152 120h8v56h-8Z" fill={COLORS.aluminum} />
        <Path d="M108 22h96q6 0 6 6v94q0 6-6 6h-96q-6 0-6-6V28q0-6 6-6Z" fill={COLORS.yellow} />
        {SLOT_TOPS.map((top) => (
          <G key={top} transform={`translate(112 ${top})`}>
            <Path d="M0 0h88v23H0Z" fill={COLORS.charcoal} />
            <Path
              d="M10 12h9M26 8v.1M26 16v.1M33 12h9M47 12h9M62 16v.1M68 12h9"
              stroke={COLORS.paper}
              strokeWidth={3}
            />
          </G>
        ))}
      </G>
      <Path d="M232 172l-5-22q0-9 5-13q6-27 36-27q34 0 34 36q0 12-6 20Z" fill={COLORS.red} />
      <Path d="M256 112q30 4 45 44l-5 10q-10-38-50-48Z" fill={COLORS.paper} />
      <Path d="M234 130l30 5q9 3 7 11q-2 7-11 6l-32-5q1-11 6-17Z" fill={COLORS.charcoal} />
    </DrawingFrame>
  );
}
