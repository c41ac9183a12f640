import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);
const SNOWFLAKE_ANGLES = [0, 60, 120];

interface ShapeProps {
  /** The shape's center. The outline is inherited from the enclosing group. */
  x: number;
  y: number;
  scale?: number;
  color: string;
}

function getTransform({ x, y, scale = 1 }: ShapeProps): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

/** Has a radius of 28, or 44 with its rays. */
export function Sun({
  hasRays = false,
  ...shape
}: Readonly<ShapeProps & { hasRays?: boolean }>): ReactNode {
  return (
    <G transform={getTransform(shape)} fill={shape.color} strokeWidth={2 / (shape.scale ?? 1)}>
      {hasRays &&
        RAY_ANGLES.map((angle) => (
          <Path key={angle} d="M-7-27L0-44L7-27Z" transform={`rotate(${angle})`} />
        ))}
      <Circle r={28} />
    </G>
  );
}

/** Is 84 wide and 40 high. */
export function Cloud(shape: Readonly<ShapeProps>): ReactNode {
  return (
    <Path
      d="M-30 18a12 12 0 0 1-1-24a15 15 0 0 1 22-8a19 19 0 0 1 35 6a13 13 0 0 1 3 26Z"
      transform={getTransform(shape)}
      fill={shape.color}
      strokeWidth={2 / (shape.scale ?? 1)}
    />
  );
}

/** Has a radius of 10. */
export function Snowflake(shape: Readonly<ShapeProps>): ReactNode {
  return (
    <G transform={getTransform(shape)} fill="none" stroke={shape.color} strokeWidth={1.7}>
      {SNOWFLAKE_ANGLES.map((angle) => (
        <Path key={angle} d="M0-10V10M-3-9l3 3l3-3M-3 9l3-3l3 3" transform={`rotate(${angle})`} />
      ))}
    </G>
  );
}
