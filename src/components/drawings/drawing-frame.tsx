import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { DRAWING_COLORS } from '@/constants/theme';

import { CANVAS_WIDTH, DrawingCanvas } from './drawing-canvas';

const HEIGHT = 190;
const ROAD_TOP = 160;
const KERB_WIDTH = 30;
const KERB_OFFSETS = Array.from(
  { length: CANVAS_WIDTH / KERB_WIDTH + 1 },
  (_, index) => index * KERB_WIDTH,
);

interface DrawingFrameProps {
  skyColor: string;
  /** SVG shapes in a 360 × 190 view box. The road spans y 160 to 190. They inherit the outline. */
  children: ReactNode;
}

/** A full-width backdrop of sky, kerb and road for a decorative drawing. */
export function DrawingFrame({ skyColor, children }: Readonly<DrawingFrameProps>): ReactNode {
  return (
    <DrawingCanvas height={HEIGHT} color={skyColor}>
      <Path
        d={`M-4 ${ROAD_TOP}H${CANVAS_WIDTH + 4}V${HEIGHT + 4}H-4Z`}
        fill={DRAWING_COLORS.asphalt}
      />
      {KERB_OFFSETS.map((offset, index) => (
        <Path
          key={offset}
          d={`M${offset - 4} ${ROAD_TOP - 10}h${KERB_WIDTH}l-7 10h-${KERB_WIDTH}Z`}
          fill={index % 2 === 0 ? DRAWING_COLORS.paper : DRAWING_COLORS.red}
        />
      ))}
      {children}
    </DrawingCanvas>
  );
}
