import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';
import type { WearPattern } from '@/domain/wear/wear-analysis';

import { DrawingLabel } from './drawing-label';
import { GuideFrame } from './guide-frame';
import {
  BandTexture,
  BlisterTexture,
  FlapTexture,
  MeltTexture,
  PillTexture,
  RippleTexture,
} from './wear-textures';

const DRAWINGS: Record<WearPattern, ReactNode> = {
  even_wear: (
    <CloseUp color={COLORS.green}>
      <RippleTexture />
    </CloseUp>
  ),
  cold_tear: (
    <CloseUp color={COLORS.ice}>
      <FlapTexture />
    </CloseUp>
  ),
  hot_tear: (
    <CloseUp color={COLORS.orange}>
      <MeltTexture />
    </CloseUp>
  ),
  graining: (
    <CloseUp color={COLORS.yellow}>
      <PillTexture />
    </CloseUp>
  ),
  blistering: (
    <CloseUp color={COLORS.red}>
      <BlisterTexture />
    </CloseUp>
  ),
  rebound_too_slow: <GrooveSection raisedEdge="leading" />,
  rebound_too_fast: <GrooveSection raisedEdge="trailing" />,
  geometry_narrow_band: (
    <HalfTread>
      <BandTexture left={96} columnCount={2} />
    </HalfTread>
  ),
  geometry_broad_band: (
    <HalfTread>
      <BandTexture left={10} columnCount={7} />
    </HalfTread>
  ),
};

export function WearPatternDrawing({ pattern }: Readonly<{ pattern: WearPattern }>): ReactNode {
  return DRAWINGS[pattern];
}

/** A tire from behind, and its left shoulder enlarged with the texture in `children`. */
function CloseUp({ color, children }: Readonly<{ color: string; children: ReactNode }>): ReactNode {
  return (
    <GuideFrame color={color}>
      <Path d="M14 56Q14 12 56 12T98 56v58q0 44-42 44T14 114Z" fill={COLORS.charcoal} />
      <Path
        d="M38 22q-13 12-13 36v54q0 24 13 36M74 22q13 12 13 36v54q0 24-13 36"
        fill="none"
        stroke={COLORS.asphalt}
        strokeWidth={11}
      />
      <Path d="M50 30l-14 16M62 44l18 18M62 84l18 18M50 112l-16 18M62 124l14 16" strokeWidth={3} />
      <Path
        d="M46 74L128 13M46 96l82 61"
        stroke={COLORS.paper}
        strokeWidth={1.5}
        strokeDasharray="3 5"
      />
      <Path d="M15 74h31v22H15Z" fill="none" stroke={COLORS.paper} strokeWidth={2.5} />
      <G transform="translate(128 12)">
        <Rect width={220} height={146} fill={COLORS.rubber} />
        {children}
        <Rect width={220} height={146} rx={2} fill="none" stroke={COLORS.paper} strokeWidth={3} />
      </G>
    </GuideFrame>
  );
}

/** The left half of a front tire's tread, from its edge to its center. */
function HalfTread({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return (
    <CloseUp color={COLORS.silver}>
      {children}
      <Path d="M1 122H219V145H1Z" fill={COLORS.ink} stroke="none" />
      <DrawingLabel x={32} y={139} color={COLORS.paper}>
        ‹ Edge
      </DrawingLabel>
      <DrawingLabel x={184} y={139} color={COLORS.paper}>
        Center ›
      </DrawingLabel>
    </CloseUp>
  );
}

/** The top of the tire cut across one groove. It rolls to the right, so the right edge leads. */
function GrooveSection({
  raisedEdge,
}: Readonly<{ raisedEdge: 'leading' | 'trailing' }>): ReactNode {
  // The shape has its lip on the right, and is mirrored to raise the trailing edge.
  const transform = raisedEdge === 'trailing' ? 'translate(360 0) scale(-1 1)' : undefined;
  return (
    <GuideFrame color={COLORS.lilac}>
      <G transform={transform}>
        <Path
          d="M-4 104q56-14 104-14q44 0 56 22v22q0 14 14 14h20q14 0 14-14V80q-8-6-6-16q24 2 46 16q60 4 120 24v70H-4Z"
          fill={COLORS.rubber}
        />
        <Path d="M204 92V80q-8-6-6-16q24 2 46 16q-22 2-40 12Z" fill={COLORS.yellow} />
      </G>
      <Path d="M110 44q70-18 140 0m0 0l-11-11m11 11l-15 4" fill="none" strokeWidth={3} />
      <DrawingLabel x={180} y={24}>
        Tire rolls this way
      </DrawingLabel>
      <DrawingLabel x={92} y={136} color={COLORS.paper}>
        Trailing edge
      </DrawingLabel>
      <DrawingLabel x={268} y={136} color={COLORS.paper}>
        Leading edge
      </DrawingLabel>
    </GuideFrame>
  );
}
