import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';
import type { BikeColor } from '@/domain/garage/bike';

export const BIKE_PAINTS: Record<BikeColor, { body: string; stripe: string }> = {
  blue: { body: COLORS.blue, stripe: COLORS.paper },
  red: { body: COLORS.red, stripe: COLORS.paper },
  green: { body: COLORS.green, stripe: COLORS.paper },
  orange: { body: COLORS.orange, stripe: COLORS.paper },
  yellow: { body: COLORS.yellow, stripe: COLORS.blue },
  purple: { body: COLORS.purple, stripe: COLORS.paper },
  white: { body: COLORS.paper, stripe: COLORS.red },
  black: { body: COLORS.rubber, stripe: COLORS.yellow },
};

const VIEW_BOX = { x: 26, y: 30, width: 268, height: 156 };
const SPOKES_PATH = 'M0 0l6.5-26M0 0l27-2M0 0l10 25M0 0l-20.5 17.5M0 0l-23-14.5';

export function BikeDrawing({
  color,
  width,
}: Readonly<{ color: BikeColor; width: number }>): ReactNode {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={Object.values(VIEW_BOX).join(' ')}
      >
        <BikeShapes color={color} />
      </Svg>
    </View>
  );
}

/** The bike as shapes for another Svg. It spans x 32 to 290, and its tires touch y 180. */
export function BikeShapes({ color }: Readonly<{ color: BikeColor }>): ReactNode {
  const { body, stripe } = BIKE_PAINTS[color];
  return (
    <G stroke={COLORS.ink} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
      <Wheel x={72} discRadius={10} />
      <Wheel x={250} discRadius={16} />
      <Path d="M104 84L140 86L176 92L196 140L134 150L128 108Z" fill={COLORS.charcoal} />
      <Path d="M70 135L112 116L142 114L144 130L72 145Z" fill={COLORS.aluminum} />
      <Circle cx={72} cy={140} r={4.5} fill={COLORS.paper} />
      <Path d="M140 156L112 146L92 126L100 117L124 134L144 146Z" fill={COLORS.steel} />
      <Path d="M246 141L219 72L227 69L254 138Z" fill={COLORS.yellow} />
      <Circle cx={250} cy={140} r={4.5} fill={COLORS.paper} />
      <Path d="M226 110Q244 92 272 103L264 110L248 113L245 128Z" fill={body} />
      <Path d="M36 52L86 56L100 71L136 76L138 92L104 90L64 70Z" fill={body} />
      <Path d="M36 52L86 56L90 61L50 60Z" fill={stripe} />
      <Path d="M96 67L138 73L137 80L101 76Z" fill={COLORS.charcoal} />
      <Path d="M134 78Q142 56 164 54Q190 53 206 66L204 84L166 94L138 92Z" fill={body} />
      <Path d="M136 92L168 90L208 76L210 90L158 108L150 130L136 130Z" fill={COLORS.aluminum} />
      <Path d="M226 40Q250 42 266 62L238 62Z" fill={COLORS.glass} />
      <Path
        d="M226 52L240 60L264 59Q282 72 287 84L262 92Q224 96 212 122Q205 140 208 163L134 164L126 150L160 142L176 102L200 84L226 76Z"
        fill={body}
      />
      <Path d="M163 134L170 116L244 84L283 77L287 84L262 92Q230 95 216 114Z" fill={stripe} />
      <Path d="M126 150L160 142L206 142L208 163L134 164Z" fill={COLORS.ink} />
      <Path d="M240 66L262 65L272 75L243 79Z" fill={COLORS.yellow} />
      <Path d="M206 64L222 66" strokeWidth={6} />
    </G>
  );
}

function Wheel({ x, discRadius }: Readonly<{ x: number; discRadius: number }>): ReactNode {
  return (
    <G transform={`translate(${x} 140)`} fill="none">
      <Circle r={39} fill={COLORS.ink} />
      <Circle r={29} fill={COLORS.rubber} stroke={COLORS.yellow} strokeWidth={3} />
      <Path d={SPOKES_PATH} strokeWidth={3.5} />
      <Circle r={discRadius} stroke={COLORS.silver} strokeWidth={discRadius * 0.4} />
      <Path
        d="M-34-8A35 35 0 0 1-10-34"
        stroke={COLORS.paper}
        strokeOpacity={0.55}
        strokeWidth={2}
      />
    </G>
  );
}
