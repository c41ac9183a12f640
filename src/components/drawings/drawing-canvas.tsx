import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { OutlinedGroup } from './outlined-group';

export const CANVAS_WIDTH = 360;

interface DrawingCanvasProps {
  /** The height of the view box, whose width is CANVAS_WIDTH. */
  height: number;
  color: string;
  /** SVG shapes. They inherit the outline. */
  children: ReactNode;
}

/** A full-width decorative Svg on a background of `color`. */
export function DrawingCanvas({
  height,
  color,
  children,
}: Readonly<DrawingCanvasProps>): ReactNode {
  return (
    <View aria-hidden style={{ aspectRatio: CANVAS_WIDTH / height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={CANVAS_WIDTH} height={height} fill={color} />
        <OutlinedGroup>{children}</OutlinedGroup>
      </Svg>
    </View>
  );
}
