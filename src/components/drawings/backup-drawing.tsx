import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';

/** A pit board with lap times, whose signal rises to a cloud. */
export function BackupDrawing(): ReactNode {
  return (
    <DrawingFrame skyColor={COLORS.ice}>
      <Path d="M20 52q0-11 13-11q5-13 19-8q10 2 11 10q11 0 11 9Z" fill={COLORS.paper} />
      <Path d="M121 138h8v36h-8Z" fill={COLORS.aluminum} />
      <Path d="M107 172h36v6h-36Z" fill={COLORS.steel} />
      <Path d="M88 48h74q6 0 6 6v80q0 6-6 6H88q-6 0-6-6V54q0-6 6-6Z" fill={COLORS.charcoal} />
      <Path d="M91 57h68v21H91Z" fill={COLORS.yellow} />
      <Path d="M91 84h68v21H91Z" fill={COLORS.lilac} />
      <Path d="M91 111h68v21H91Z" fill={COLORS.paper} />
      <Path
        d="M100 67.5h10m8 0h32M100 94.5h10m8 0h22M100 121.5h10m8 0h28"
        strokeWidth={4}
        fill="none"
      />
      <Path d="M178 112q34 4 48-16" fill="none" strokeWidth={3} strokeDasharray="1 8" />
      <Path
        d="M226 88q-22 0-22-18q0-16 17-18q3-24 28-24q19 0 26 17q25-3 28 19q16 2 16 12q0 12-15 12Z"
        fill={COLORS.paper}
      />
      <Circle cx={256} cy={62} r={17} fill={COLORS.green} />
      <Path d="M248 62l6 6l11-12" fill="none" stroke={COLORS.paper} strokeWidth={4} />
    </DrawingFrame>
  );
}
