import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';

const SPOKE_ANGLES = [0, 72, 144, 216, 288];
const TICK_ANGLES = [-120, -90, -60, -30, 0, 30, 60, 90, 120];
const HOSE_PATH = 'M252 122c0 46-66 50-112 8';

/** A pressure gauge on a wheel, with its needle in the green. */
export function GaugeDrawing(): ReactNode {
  return (
    <DrawingFrame skyColor={COLORS.yellow}>
      <G transform="translate(110 102)">
        <Circle r={72} fill={COLORS.charcoal} />
        <Circle r={52} fill={COLORS.red} />
        <Circle r={46} fill={COLORS.rubber} />
        {SPOKE_ANGLES.map((angle) => (
          <Path
            key={angle}
            d="M-6 0L-3-46H3L6 0Z"
            fill={COLORS.aluminum}
            transform={`rotate(${angle})`}
          />
        ))}
        <Circle r={13} fill={COLORS.silver} />
        <Circle r={4} fill={COLORS.ink} />
      </G>
      <Path d={HOSE_PATH} fill="none" strokeWidth={10} />
      <Path d={HOSE_PATH} fill="none" stroke={COLORS.blue} strokeWidth={6} />
      <Circle cx={140} cy={130} r={6} fill={COLORS.sand} />
      <G transform="translate(252 70)">
        <Path d="M-7 44h14v14H-7Z" fill={COLORS.sand} />
        <Circle r={48} fill={COLORS.blue} />
        <Circle r={39} fill={COLORS.paper} />
        <Path d="M0 0V-39A39 39 0 0 1 33.8-19.5Z" fill={COLORS.green} />
        {TICK_ANGLES.map((angle) => (
          <Path key={angle} d="M0-39v7" transform={`rotate(${angle})`} />
        ))}
        <Path d="M-4 8L0-30L4 8Z" fill={COLORS.red} transform="rotate(28)" />
        <Circle r={5} fill={COLORS.ink} />
      </G>
    </DrawingFrame>
  );
}
