import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';
import { Cloud } from './sky-shapes';

/** A signpost that points both ways, for a search that finds no track. */
export function SignpostDrawing(): ReactNode {
  return (
    <DrawingFrame skyColor={COLORS.sand}>
      <Cloud x={60} y={50} scale={0.8} color={COLORS.paper} />
      <Cloud x={306} y={96} scale={0.6} color={COLORS.paper} />
      <Path d="M175 20h10v154h-10Z" fill={COLORS.aluminum} />
      <Path d="M138 32h96l20 19l-20 19h-96Z" fill={COLORS.blue} />
      <Path d="M222 82h-96l-20 19l20 19h96Z" fill={COLORS.paper} />
      <Path d="M154 58q12-22 26-7t26-6h22" fill="none" stroke={COLORS.paper} strokeWidth={4} />
      <Path d="M160 95q0-7 8-7t8 6q0 4-8 8v4M168 113v.1" fill="none" strokeWidth={4} />
    </DrawingFrame>
  );
}
