import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';
import { Cloud, Sun } from './sky-shapes';

/** A map pin, struck through. */
export function LocationOffDrawing(): ReactNode {
  return (
    <DrawingFrame skyColor={COLORS.periwinkle}>
      <Sun x={302} y={48} scale={0.8} color={COLORS.yellow} />
      <Cloud x={280} y={64} scale={0.8} color={COLORS.paper} />
      <Cloud x={62} y={52} scale={0.7} color={COLORS.paper} />
      <Ellipse cx={180} cy={175} rx={32} ry={5} fill={COLORS.charcoal} stroke="none" />
      <Path d="M180 174Q130 112 130 78a50 50 0 0 1 100 0Q230 112 180 174Z" fill={COLORS.red} />
      <Circle cx={180} cy={78} r={20} fill={COLORS.paper} />
      <Path d="M118 32l9-9l116 112l-9 9Z" fill={COLORS.yellow} />
    </DrawingFrame>
  );
}
