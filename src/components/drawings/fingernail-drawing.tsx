import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingLabel } from './drawing-label';
import { GuideFrame } from './guide-frame';

/** Two cross-sections: a nail under a flap of cold tear, and a nail sliding over hot tear. */
export function FingernailDrawing(): ReactNode {
  return (
    <GuideFrame color={COLORS.ice}>
      <Path d="M180-4H364V174H180Z" fill={COLORS.orange} />
      <Path d="M-4 118h66q30 2 52 14l14-14h52v56H-4Z" fill={COLORS.rubber} />
      <Finger transform="translate(106 122) rotate(32)" />
      <Path
        d="M114 132q4-26-16-50q34 8 44 36q12 6 18 10q0-12-8-22q20 4 28 14v20h-66Z"
        fill={COLORS.rubber}
        stroke="none"
      />
      <Path d="M114 132q4-26-16-50q34 8 44 36q12 6 18 10q0-12-8-22q20 4 28 14" fill="none" />
      <Path d="M108 90q20 10 26 28" fill="none" stroke={COLORS.aluminum} />
      <Path d="M124 68q-2-14-12-22m0 0l2 11m-2-11l11 2" fill="none" strokeWidth={3} />
      <Path
        d="M180 120q12-7 24-2t24 0t24 0t24 0t24 0t24 0t24 0t20 0v56H180Z"
        fill={COLORS.rubber}
      />
      <Path
        d="M212 127q12 3 22-2M260 127q12 3 22-2M308 127q12 3 22-2"
        fill="none"
        stroke={COLORS.steel}
      />
      <Finger transform="translate(296 112) rotate(32)" />
      <Path d="M304 98h38m0 0l-9-7m9 7l-9 7" fill="none" strokeWidth={3} />
      <Path d="M180-4V174" />
      <DrawingLabel x={90} y={158} color={COLORS.paper}>
        Lifts: cold tear
      </DrawingLabel>
      <DrawingLabel x={270} y={158} color={COLORS.paper}>
        Slides: hot tear
      </DrawingLabel>
    </GuideFrame>
  );
}

/** Points right, with the tip of its nail at the origin. */
function Finger({ transform }: Readonly<{ transform: string }>): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M-112-16q0-14 16-14h62q26 2 27 20q-3 16-27 16h-62q-16 0-16-12Z" fill={COLORS.sand} />
      <Path d="M-36-22q0-7 8-7q16 0 25 13q4 7-2 9q-10-7-24-8q-7-1-7-7Z" fill={COLORS.paper} />
      <Path d="M-58-26q-3 7 0 14M-65-26q-3 6 0 12" fill="none" strokeWidth={1.5} />
      <Path d="M-122-34h18v44h-18Z" fill={COLORS.blue} />
    </G>
  );
}
