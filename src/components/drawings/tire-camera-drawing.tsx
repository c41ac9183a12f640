import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';

/** A camera that points at a wheel. A blocked camera has a cap on its lens. */
export function TireCameraDrawing({
  isBlocked = false,
}: Readonly<{ isBlocked?: boolean }>): ReactNode {
  return (
    <DrawingFrame skyColor={isBlocked ? COLORS.silver : COLORS.ice}>
      <Circle cx={104} cy={106} r={68} fill={COLORS.charcoal} />
      <Circle cx={104} cy={106} r={57} fill="none" stroke={COLORS.steel} strokeDasharray="44 28" />
      <Circle cx={104} cy={106} r={45} fill={COLORS.yellow} />
      <Circle cx={104} cy={106} r={38} fill={COLORS.rubber} />
      <Path
        d="M104 106V70M104 106l34-11M104 106l21 29M104 106l-21 29M104 106l-34-11"
        stroke={COLORS.yellow}
        strokeWidth={6}
      />
      <Circle cx={104} cy={106} r={20} fill={COLORS.aluminum} />
      <Circle cx={104} cy={106} r={6} fill={COLORS.charcoal} />
      {!isBlocked && (
        <Path d="M204 62l-18-9M202 84h-20M204 106l-18 9" stroke={COLORS.paper} strokeWidth={4} />
      )}
      <Path d="M226 44h16v10h-16Z" fill={COLORS.red} />
      <Path
        d="M222 52h26l8-14h30l8 14h22q8 0 8 8v56q0 8-8 8h-94q-8 0-8-8V60q0-8 8-8Z"
        fill={COLORS.paper}
      />
      <Path d="M214 72h110v34H214Z" fill={COLORS.blue} />
      <Circle cx={271} cy={88} r={28} fill={isBlocked ? COLORS.red : COLORS.charcoal} />
      {isBlocked ? (
        <Path d="M254 83h34v10h-34Z" fill={COLORS.paper} />
      ) : (
        <>
          <Circle cx={271} cy={88} r={17} fill={COLORS.glass} />
          <Path d="M262 86q2-7 9-8" fill="none" stroke={COLORS.paper} strokeWidth={3} />
        </>
      )}
    </DrawingFrame>
  );
}
