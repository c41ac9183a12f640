import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';
import type { BikeColor } from '@/domain/garage/bike';

import { BIKE_PAINTS, BikeShapes } from './bike-drawing';
import { OutlinedGroup } from './outlined-group';
import { SCENE_THEMES, type SceneSky } from './scene-themes';

/** It is wider than a phone, so that each width crops the sides at the same scale. */
const VIEW_BOX = { x: -45, y: 88, width: 480, height: 202 };
const KERB_WIDTH = 30;
const KERB_OFFSETS = Array.from({ length: 18 }, (_, index) => index * KERB_WIDTH - 74);

const MOUNTAINS_PATH =
  'M-50 146L-4 178L44 136L76 158L124 118L176 166L226 140L274 160L330 122L394 170L440 144V240H-50Z';
const HILLS_PATH = 'M-50 190L-4 196Q60 160 140 190T280 184T394 176L440 182V240H-50Z';
const GRASS_PATH = 'M-50 218L-4 214Q100 198 200 210T394 204L440 200V240H-50Z';

/** The rider on track under `sky`. The sky itself is transparent: its color is the parent's. */
export function TrackScene({
  sky,
  bikeColor,
}: Readonly<{ sky: SceneSky; bikeColor: BikeColor }>): ReactNode {
  const theme = SCENE_THEMES[sky];
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={VIEW_BOX.height}
        viewBox={Object.values(VIEW_BOX).join(' ')}
        preserveAspectRatio="xMidYMax slice"
      >
        <OutlinedGroup>
          {theme.background}
          <Path d={MOUNTAINS_PATH} fill={theme.mountainColor} />
          <Path d={HILLS_PATH} fill={theme.hillColor} />
          <Path d={GRASS_PATH} fill={theme.grassColor} />
          <Path d="M-50 234H440V294H-50Z" fill={theme.roadColor} />
          {KERB_OFFSETS.map((offset, index) => (
            <Path
              key={offset}
              d={`M${offset} 224h${KERB_WIDTH}l-8 12h-${KERB_WIDTH}Z`}
              fill={index % 2 === 0 ? COLORS.paper : COLORS.red}
            />
          ))}
          {theme.foreground}
          {sky !== 'wet' && (
            <Path d="M34 162h44M14 176h48M36 190h36" stroke={COLORS.paper} strokeWidth={3} />
          )}
          <Ellipse
            cx={208}
            cy={262}
            rx={112}
            ry={5}
            fill={COLORS.ink}
            stroke="none"
            opacity={0.5}
          />
          <G transform="translate(74 114) scale(0.82)">
            <BikeShapes color={bikeColor} />
            <RiderShapes bikeColor={bikeColor} />
          </G>
        </OutlinedGroup>
      </Svg>
    </View>
  );
}

function RiderShapes({ bikeColor }: Readonly<{ bikeColor: BikeColor }>): ReactNode {
  // Blue leathers would merge with a blue or purple bike.
  const suitColor = bikeColor === 'blue' || bikeColor === 'purple' ? COLORS.red : COLORS.blue;
  return (
    <G strokeWidth={2.5}>
      <Path d="M146 24Q164 10 186 18L184 32Z" fill={BIKE_PAINTS[bikeColor].body} />
      <Path
        d="M98 66Q94 46 120 34Q156 16 188 28L200 50L168 56L138 62L124 74Z"
        fill={COLORS.paper}
      />
      <Path d="M112 48Q146 28 178 34L176 42Q146 38 120 56Z" fill={suitColor} stroke="none" />
      <Path d="M160 84L174 96L138 120L126 108Z" fill={COLORS.paper} />
      <Path
        d="M98 62Q108 48 128 54L170 76Q182 86 174 96Q168 101 158 96L108 76Q98 72 98 62Z"
        fill={suitColor}
      />
      <Ellipse
        cx={166}
        cy={89}
        rx={7}
        ry={5.5}
        fill={COLORS.yellow}
        transform="rotate(30 166 89)"
      />
      <Path d="M124 106L140 97L148 111L136 119L144 130L136 134L118 116Z" fill={COLORS.charcoal} />
      <Path
        d="M172 40Q178 28 190 34Q196 40 193 58L214 60L215 71L186 74Q179 73 178 66Z"
        fill={suitColor}
      />
      <Path d="M208 59L222 59Q229 65 223 72L208 72Z" fill={COLORS.charcoal} />
      <Path
        d="M186 28Q186 8 206 8Q224 9 226 28L227 42L212 48Q190 44 186 28Z"
        fill={COLORS.yellow}
      />
      <Path d="M203 23L225 21L226 33L210 34Q203 31 203 23Z" fill={COLORS.ink} />
      <Path d="M211 26h9" stroke={COLORS.glass} strokeWidth={2} />
    </G>
  );
}
