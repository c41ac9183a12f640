import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Tone, TONE_COLORS } from '@/constants/theme';
import { type Zone, ZONES } from '@/domain/wear/wear-photo';
import { useColors } from '@/hooks/use-colors';

const WIDTH = 204;
const HEIGHT = 88;
const OUTLINE_WIDTH = 1.5;

const ZONE_PATHS: Record<Zone, string> = {
  left: 'M3.9 80.7A100 100 0 0 1 57.4 10.5L71.7 39.1A68 68 0 0 0 35.3 86.9Z',
  centre: 'M60.5 9A100 100 0 0 1 143.5 9L130.2 38.1A68 68 0 0 0 73.8 38.1Z',
  right: 'M200.1 80.7A100 100 0 0 0 146.6 10.5L132.3 39.1A68 68 0 0 1 168.7 86.9Z',
};

/** The tread's cross-section as seen from the saddle, with a color for each zone. */
export function TreadArch({
  width,
  tones,
}: Readonly<{ width: number; tones: Record<Zone, Tone> }>): ReactNode {
  const colors = useColors();
  const scale = width / WIDTH;
  return (
    <View aria-hidden>
      <Svg width={width} height={(HEIGHT + 6) * scale} viewBox={`0 -3 ${WIDTH} ${HEIGHT + 6}`}>
        {ZONES.map((zone) => (
          <Path
            key={zone}
            d={ZONE_PATHS[zone]}
            fill={colors[TONE_COLORS[tones[zone]].fill]}
            stroke={colors.border}
            strokeWidth={OUTLINE_WIDTH / scale}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
