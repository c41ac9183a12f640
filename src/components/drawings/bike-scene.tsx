import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';
import type { BikeColor } from '@/domain/garage/bike';

import { BikeShapes } from './bike-drawing';
import { DrawingFrame } from './drawing-frame';

const SKY_COLORS: Record<BikeColor, string> = {
  blue: COLORS.yellow,
  red: COLORS.ice,
  green: COLORS.sand,
  orange: COLORS.periwinkle,
  yellow: COLORS.periwinkle,
  purple: COLORS.glass,
  white: COLORS.yellow,
  black: COLORS.orange,
};

/** A bike parked at the kerb, under a sky that contrasts with its paint. */
export function BikeScene({ color }: Readonly<{ color: BikeColor }>): ReactNode {
  return (
    <DrawingFrame skyColor={SKY_COLORS[color]}>
      <Path d="M286 44q0-12 14-12q5-14 21-9q10 2 12 11q12 0 12 10Z" fill={COLORS.paper} />
      <Path d="M14 66h30M22 80h34M12 94h26" stroke={COLORS.paper} strokeWidth={3} />
      <Ellipse cx={180} cy={177} rx={128} ry={5} fill={COLORS.charcoal} stroke="none" />
      <G transform="translate(19 -3)">
        <BikeShapes color={color} />
      </G>
    </DrawingFrame>
  );
}
