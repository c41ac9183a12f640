import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { DRAWING_COLORS as COLORS, RADII } from '@/constants/theme';
import type { Axle } from '@/domain/tires/axle';
import { type Zone, ZONES } from '@/domain/wear/wear-photo';

import { DrawingLabel } from './drawing-label';
import { OutlinedGroup } from './outlined-group';

const SIZE = 104;

/** The strips of a tire seen from above, 42 wide and 56 long, around the origin. */
const ZONE_PATHS: Record<Zone, string> = {
  left: 'M-7-27q-14 4-14 17v20q0 13 14 17Z',
  centre: 'M-7-27q7-2 14 0v54q-7 2-14 0Z',
  right: 'M7-27q14 4 14 17v20q0 13-14 17Z',
};

const OFFSETS_Y: Record<Axle, { tire: number; bike: number; labels: number }> = {
  front: { tire: 33, bike: 48, labels: 36 },
  rear: { tire: 72, bike: -4, labels: 84 },
};

/** The bike from above, pointing up, with one zone of one tire marked. */
export function SaddleViewDrawing({ tire, zone }: Readonly<{ tire: Axle; zone: Zone }>): ReactNode {
  const offsetsY = OFFSETS_Y[tire];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Rect width={SIZE} height={SIZE} rx={RADII.chip} fill={COLORS.ice} />
        <OutlinedGroup>
          <G transform={`translate(52 ${offsetsY.tire})`}>
            {ZONES.map((strip) => (
              <Path
                key={strip}
                d={ZONE_PATHS[strip]}
                fill={strip === zone ? COLORS.yellow : COLORS.rubber}
              />
            ))}
          </G>
          <G transform={`translate(52 ${offsetsY.bike})`}>
            <Path d="M-10 20l-26 6l1 6l26-6ZM10 20l26 6l-1 6l-26-6Z" fill={COLORS.charcoal} />
            <Path d="M-18 18l-16 2M18 18l16 2" />
            <Path d="M0 6q15 2 18 17H-18Q-15 8 0 6Z" fill={COLORS.red} />
            <Path d="M0 11q8 2 9 12H-9Q-8 13 0 11Z" fill={COLORS.glass} />
            <Path d="M-10 42h20q1 10-5 20H-5q-6-10-5-20Z" fill={COLORS.red} />
            <Path d="M-8 40H8l2 11q-10 4-20 0Z" fill={COLORS.charcoal} />
            <Path d="M0 24q14 0 13 9q-1 10-13 10t-13-10q-1-9 13-9Z" fill={COLORS.red} />
          </G>
        </OutlinedGroup>
        <DrawingLabel x={15} y={offsetsY.labels}>
          L
        </DrawingLabel>
        <DrawingLabel x={89} y={offsetsY.labels}>
          R
        </DrawingLabel>
      </Svg>
    </View>
  );
}
