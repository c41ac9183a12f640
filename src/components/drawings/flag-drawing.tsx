import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';

/** A marshal's flag: red for a failure, yellow for something that is missing. */
export function FlagDrawing({ color }: Readonly<{ color: 'red' | 'yellow' }>): ReactNode {
  return (
    <DrawingFrame skyColor={COLORS.ice}>
      <Path d="M40 62q0-14 16-14q6-16 24-10q12 2 14 12q14 0 14 12Z" fill={COLORS.paper} />
      <Path d="M142 36q26-16 52 0t52 0l8 72q-26 16-52 0t-52 0Z" fill={COLORS[color]} />
      <Path d="M137 30l7-1l14 144l-7 1Z" fill={COLORS.aluminum} />
      <Circle cx={140} cy={26} r={6} fill={COLORS.paper} />
      <Path d="M268 52h26M274 70h34M272 88h22" stroke={COLORS.paper} strokeWidth={3} />
      <Path d="M70 172l14-48h8l14 48Z" fill={COLORS.orange} />
      <Path d="M79 141h18l4 13H75Z" fill={COLORS.paper} />
      <Path d="M63 172h50v6H63Z" fill={COLORS.orange} />
    </DrawingFrame>
  );
}
