import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';
import type { Sky } from '@/domain/weather/sky';

import { Cloud, Snowflake, Sun } from './sky-shapes';

/** `unknown` is a mild, dry day with no forecast. */
export type SceneSky = Sky | 'unknown';

/** The colors and shapes of one sky. The shapes use the coordinates of TrackScene. */
interface SceneTheme {
  skyColor: string;
  /** Is true when text and the status bar over the sky have to be light. */
  isDark: boolean;
  mountainColor: string;
  hillColor: string;
  grassColor: string;
  roadColor: string;
  /** Drawn behind the mountains. */
  background: ReactNode;
  /** Drawn over the landscape and behind the rider. */
  foreground?: ReactNode;
}

const SNOW_CAPS_PATH =
  'M27 151L44 136L62 148L52 147L45 154L38 148ZM104 135L124 118L144 136L133 133L125 142L116 133ZM305 139L330 122L353 139L341 137L331 146L319 137Z';
const CACTUS_PATH =
  'M-4 0v-14h-6q-6 0-6-6v-10q0-3.5 3.5-3.5t3.5 3.5v9h5v-20q0-4.5 4.5-4.5t4.5 4.5v14h4v-8q0-3.5 3.5-3.5t3.5 3.5v9q0 6-6 6h-5v20Z';
const HEAT_WAVES_PATH =
  'M20 256q7-5 14 0t14 0t14 0M326 252q7-5 14 0t14 0t14 0M340 264q7-5 14 0t14 0';
const SPRAY_PATH = 'M112 258q-22-26-58-26q12 5 15 11q-16-5-32 0q16 3 20 9q-9 0-15 6Z';

const RAIN_PATH = [150, 176, 202]
  .flatMap((y, rowIndex) =>
    Array.from({ length: 15 }, (_, index) => {
      const x = index * 34 - 40 + (rowIndex % 2) * 13;
      return `M${x} ${y + (index % 3) * 5 - 5}l-6 13`;
    }),
  )
  .join('');

const CLEAR_THEME: SceneTheme = {
  skyColor: COLORS.blue,
  isDark: true,
  mountainColor: COLORS.periwinkle,
  hillColor: COLORS.sand,
  grassColor: COLORS.green,
  roadColor: COLORS.asphalt,
  background: <Sun x={330} y={122} scale={1.07} color={COLORS.yellow} />,
};

export const SCENE_THEMES: Record<SceneSky, SceneTheme> = {
  clear: CLEAR_THEME,
  unknown: {
    ...CLEAR_THEME,
    background: (
      <>
        <Sun x={336} y={120} color={COLORS.yellow} />
        <Cloud x={304} y={130} scale={0.85} color={COLORS.paper} />
      </>
    ),
  },
  cold: {
    skyColor: COLORS.ice,
    isDark: false,
    mountainColor: COLORS.periwinkle,
    hillColor: COLORS.frost,
    grassColor: COLORS.pine,
    roadColor: COLORS.asphalt,
    background: (
      <>
        <Sun x={366} y={140} scale={0.8} color={COLORS.paper} />
        <Snowflake x={290} y={120} color={COLORS.paper} />
        <Snowflake x={78} y={132} scale={0.8} color={COLORS.paper} />
        <Snowflake x={14} y={134} scale={0.6} color={COLORS.paper} />
      </>
    ),
    foreground: <Path d={SNOW_CAPS_PATH} fill={COLORS.paper} />,
  },
  hot: {
    skyColor: COLORS.orange,
    isDark: false,
    mountainColor: COLORS.clay,
    hillColor: COLORS.sand,
    grassColor: COLORS.yellow,
    roadColor: COLORS.asphalt,
    background: <Sun x={326} y={134} hasRays color={COLORS.yellow} />,
    foreground: (
      <>
        <Path d={CACTUS_PATH} transform="translate(346 218)" fill={COLORS.green} />
        <Path d={HEAT_WAVES_PATH} fill="none" stroke={COLORS.orange} />
      </>
    ),
  },
  overcast: {
    skyColor: COLORS.aluminum,
    isDark: false,
    mountainColor: COLORS.slate,
    hillColor: COLORS.silver,
    grassColor: COLORS.green,
    roadColor: COLORS.asphalt,
    background: (
      <>
        <Cloud x={366} y={128} scale={1.1} color={COLORS.silver} />
        <Cloud x={300} y={124} scale={1.1} color={COLORS.paper} />
        <Cloud x={76} y={142} scale={0.9} color={COLORS.paper} />
        <Cloud x={4} y={146} color={COLORS.silver} />
      </>
    ),
  },
  wet: {
    skyColor: COLORS.storm,
    isDark: true,
    mountainColor: COLORS.slate,
    hillColor: COLORS.pine,
    grassColor: COLORS.green,
    roadColor: COLORS.rubber,
    background: <Cloud x={376} y={124} color={COLORS.steel} />,
    foreground: (
      <>
        <Cloud x={318} y={118} scale={1.1} color={COLORS.aluminum} />
        <Path d={RAIN_PATH} stroke={COLORS.glass} />
        <G fill={COLORS.periwinkle}>
          <Ellipse cx={344} cy={256} rx={32} ry={6} />
          <Ellipse cx={96} cy={261} rx={62} ry={6} />
        </G>
        <Path d={SPRAY_PATH} fill={COLORS.frost} />
      </>
    ),
  },
};
