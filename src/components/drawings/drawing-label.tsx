import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

import { DRAWING_COLORS, FONTS } from '@/constants/theme';

interface DrawingLabelProps {
  /** The middle of the baseline. */
  x: number;
  y: number;
  color?: string;
  children: string;
}

export function DrawingLabel({
  x,
  y,
  color = DRAWING_COLORS.ink,
  children,
}: Readonly<DrawingLabelProps>): ReactNode {
  return (
    <Text
      transform={`translate(${x} ${y})`}
      textAnchor="middle"
      fontFamily={FONTS.heading}
      fontSize={17}
      fill={color}
      stroke="none"
    >
      {children}
    </Text>
  );
}
