import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';

const BLUETOOTH_PATH = 'M-9-9L9 9L0 17V-17L9-9L-9 9';

function Waves({ isTransferring = false }: Readonly<{ isTransferring?: boolean }>): ReactNode {
  return isTransferring ? (
    <G fill={COLORS.paper}>
      <Path d="M28-14l-12 14 12 14h12L28 0l12-14Z" />
      <Path d="M2-14l-12 14L2 14h12L2 0l12-14Z" />
      <Path d="M-24-14L-36 0l12 14h12L-24 0l12-14Z" />
    </G>
  ) : (
    <Path
      d="M-30-12q9 12 0 24M-14-22q16 22 0 44M2-32q23 32 0 64"
      fill="none"
      stroke={COLORS.paper}
      strokeWidth={5}
    />
  );
}

function Sign({ fill, children }: Readonly<{ fill: string; children: ReactNode }>): ReactNode {
  return (
    <>
      <Circle r={30} fill={fill} />
      <G fill="none" strokeWidth={4}>
        {children}
      </G>
    </>
  );
}

/** The sky, and the shape between the phone and the lap timer. */
const SCENES = {
  searching: { skyColor: COLORS.periwinkle, shape: <Waves /> },
  downloading: { skyColor: COLORS.green, shape: <Waves isTransferring /> },
  bluetoothOff: {
    skyColor: COLORS.aluminum,
    shape: (
      <Sign fill={COLORS.paper}>
        <Path d={BLUETOOTH_PATH} strokeWidth={3} />
        <Path d="M-20 20L20-20" stroke={COLORS.red} strokeWidth={5} />
      </Sign>
    ),
  },
  denied: {
    skyColor: COLORS.sand,
    shape: (
      <Sign fill={COLORS.red}>
        <Path d="M-18-5h36v10h-36Z" fill={COLORS.paper} strokeWidth={2} />
      </Sign>
    ),
  },
  notFound: {
    skyColor: COLORS.ice,
    shape: (
      <Sign fill={COLORS.yellow}>
        <Path d="M-9-8a9 9 0 1 1 13 8q-4 2-4 7M0 16v.1" strokeWidth={5} />
      </Sign>
    ),
  },
  locked: {
    skyColor: COLORS.lilac,
    shape: (
      <>
        <Path d="M-17-6v-10a17 17 0 0 1 34 0v10H9v-10a9 9 0 0 0-18 0v10Z" fill={COLORS.silver} />
        <Path d="M-25-6h50v38h-50Z" fill={COLORS.yellow} />
        <Path d="M0 8v10" strokeWidth={6} />
      </>
    ),
  },
  empty: {
    skyColor: COLORS.glass,
    shape: (
      <>
        <Path d="M-22-30H10l12 12v48h-44Z" fill={COLORS.paper} />
        <Path d="M-13-30v11M-5-30v11M3-30v11" />
        <Path d="M-13-6h26v26h-26Z" fill="none" strokeDasharray="3 5" />
      </>
    ),
  },
  silent: {
    skyColor: COLORS.periwinkle,
    shape: (
      <>
        <Path d="M-32-24h60v36H20l8 16L4 12h-36Z" fill={COLORS.paper} />
        <Path d="M-16-6h.1M-2-6h.1M12-6h.1" strokeWidth={7} />
      </>
    ),
  },
  disconnected: {
    skyColor: COLORS.sand,
    shape: (
      <>
        <Path d="M-52 0h20M32 0h20M-14-5h7M-14 5h7" strokeWidth={4} />
        <Path d="M-14-13h-8a13 13 0 0 0 0 26h8ZM12-13h8a13 13 0 0 1 0 26h-8Z" fill={COLORS.red} />
        <Path d="M0-20v-10M-11-22l-5-8M11-22l5-8" stroke={COLORS.paper} strokeWidth={3} />
      </>
    ),
  },
};

export type LapTimerScene = keyof typeof SCENES;

/** A phone and a GPS lap timer at the trackside, and what is going on between them. */
export function LapTimerDrawing({ scene }: Readonly<{ scene: LapTimerScene }>): ReactNode {
  const { skyColor, shape } = SCENES[scene];
  const isLinked = scene === 'searching' || scene === 'downloading';
  return (
    <DrawingFrame skyColor={skyColor}>
      <G transform="translate(78 106) rotate(-6)">
        <Path d="M-28-68h56q9 0 9 9V59q0 9-9 9h-56q-9 0-9-9V-59q0-9 9-9Z" fill={COLORS.charcoal} />
        <Path d="M-30-58h60V58h-60Z" fill={COLORS.paper} />
        <Path
          d="M-18-4V-34q0-12 12-12t10 12q-1 9 8 9t7 11T6-6T-6 2t-12-6Z"
          fill="none"
          stroke={COLORS.blue}
          strokeWidth={4}
        />
        <Path d="M-30 28h60v14h-60Z" fill={COLORS.lilac} />
        <Path d="M-21 20h28M-21 35h34M-21 50h24" strokeWidth={3} />
      </G>
      <G transform="translate(282 132)">
        <Path
          d="M-36-40h72q14 0 14 14v54q0 14-14 14h-72q-14 0-14-14v-54q0-14 14-14Z"
          fill={COLORS.charcoal}
        />
        <Path d="M-50-6H50V8H-50Z" fill={COLORS.red} />
        <Path
          d="M-32-6h7v7h-7ZM-25 1h7v7h-7ZM-18-6h7v7h-7ZM-11 1h7v7h-7Z"
          fill={COLORS.paper}
          strokeWidth={0}
        />
        <Circle cx={30} cy={-23} r={6} fill={isLinked ? COLORS.ice : COLORS.steel} />
        <Path d="M-32 25h30" stroke={COLORS.steel} strokeWidth={4} />
      </G>
      <G transform="translate(178 88)">{shape}</G>
    </DrawingFrame>
  );
}
