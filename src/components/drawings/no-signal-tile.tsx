import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { DRAWING_COLORS as COLORS, RADII } from '@/constants/theme';

import { OutlinedGroup } from './outlined-group';

const SIZE = 72;

/** Empty signal bars, with a cross. */
export function NoSignalTile(): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Rect width={SIZE} height={SIZE} rx={RADII.chip} fill={COLORS.ice} />
        <OutlinedGroup>
          <Path
            d="M11 50h9v11h-9ZM25 40h9v21h-9ZM39 28h9v33h-9ZM53 14h9v47h-9Z"
            fill={COLORS.paper}
          />
          <Circle cx={22} cy={22} r={12} fill={COLORS.red} />
          <Path d="M17 17l10 10M27 17L17 27" stroke={COLORS.paper} strokeWidth={3} />
        </OutlinedGroup>
      </Svg>
    </View>
  );
}
