import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';
import type { Sky } from '@/domain/weather/sky';

import { OutlinedGroup } from './outlined-group';
import { SCENE_THEMES } from './scene-themes';
import { Cloud, Snowflake, Sun } from './sky-shapes';

const SIZE = 48;

const SYMBOLS: Record<Sky, ReactNode> = {
  cold: <Snowflake x={24} y={24} scale={1.4} color={COLORS.ink} />,
  clear: <Sun x={24} y={24} scale={0.45} color={COLORS.yellow} />,
  hot: <Sun x={24} y={24} scale={0.4} hasRays color={COLORS.yellow} />,
  overcast: <Cloud x={24} y={24} scale={0.42} color={COLORS.paper} />,
  wet: (
    <>
      <Cloud x={24} y={19} scale={0.42} color={COLORS.aluminum} />
      <Path d="M17 32l-3 7M26 32l-3 7M35 32l-3 7" stroke={COLORS.glass} />
    </>
  ),
};

/** A small picture of one day's sky, in the colors of the header scene. */
export function SkyTile({ sky }: Readonly<{ sky: Sky }>): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <OutlinedGroup>
          <Rect
            transform="translate(1 1)"
            width={SIZE - 2}
            height={SIZE - 2}
            rx={10}
            fill={SCENE_THEMES[sky].skyColor}
          />
          {SYMBOLS[sky]}
        </OutlinedGroup>
      </Svg>
    </View>
  );
}
