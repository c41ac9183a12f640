import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

import { DrawingFrame } from './drawing-frame';

const FLAG_SQUARE_SIZE = 16;
const FLAG_SQUARES_PATH = [0, 1, 2]
  .flatMap((row) => [0, 1, 2, 3].map((column) => ({ row, column })))
  .filter(({ row, column }) => (row + column) % 2 === 0)
  .map(({ row, column }) => `M${column * FLAG_SQUARE_SIZE} ${row * FLAG_SQUARE_SIZE}h16v16h-16Z`)
  .join('');

const CONFETTI = [
  { x: 26, y: 26, angle: 20, fill: COLORS.yellow },
  { x: 92, y: 16, angle: -30, fill: COLORS.red },
  { x: 132, y: 26, angle: 50, fill: COLORS.paper },
  { x: 24, y: 124, angle: -40, fill: COLORS.green },
  { x: 62, y: 128, angle: 15, fill: COLORS.paper },
  { x: 232, y: 20, angle: -20, fill: COLORS.green },
  { x: 284, y: 12, angle: 35, fill: COLORS.paper },
  { x: 332, y: 28, angle: -50, fill: COLORS.red },
  { x: 292, y: 122, angle: 25, fill: COLORS.yellow },
  { x: 330, y: 128, angle: -15, fill: COLORS.blue },
];

/** A stopwatch at zero, or stopped between checkered flags when `isCelebrating`. */
export function StopwatchDrawing({
  isCelebrating = false,
}: Readonly<{ isCelebrating?: boolean }>): ReactNode {
  return (
    <DrawingFrame skyColor={COLORS.lilac}>
      {isCelebrating ? (
        <Celebration />
      ) : (
        <Path
          d="M58 78h48M42 100h58M66 122h38M256 78h38M262 100h54M258 122h30"
          stroke={COLORS.paper}
          strokeWidth={4}
        />
      )}
      <G transform="translate(180 108)">
        <Path d="M-6-76h12v16H-6Z" fill={COLORS.aluminum} />
        <Path d="M-15-86h30v12h-30Z" fill={COLORS.red} />
        <Path d="M-7-75h14v14H-7Z" fill={COLORS.aluminum} transform="rotate(42)" />
        <Circle r={64} fill={COLORS.yellow} />
        <Circle r={52} fill={COLORS.paper} />
        {isCelebrating && <Path d="M0 0V-52A52 52 0 0 1 45 26Z" fill={COLORS.purple} />}
        <Path d="M0-46v8M46 0h-8M0 46v-8M-46 0h8" strokeWidth={3} />
        <Path
          d="M-4 8L0-40L4 8Z"
          fill={COLORS.red}
          transform={`rotate(${isCelebrating ? 120 : 0})`}
        />
        <Circle r={6} fill={COLORS.ink} />
      </G>
    </DrawingFrame>
  );
}

function Celebration(): ReactNode {
  return (
    <>
      {CONFETTI.map(({ x, y, angle, fill }) => (
        <Path
          key={x}
          d="M0 0h12v7H0Z"
          fill={fill}
          transform={`translate(${x} ${y}) rotate(${angle})`}
        />
      ))}
      {[1, -1].map((side) => (
        <G key={side} transform={`translate(${180 + side * 84} 42) scale(${side} 1) rotate(16)`}>
          <Path d="M0 0h64v48H0Z" fill={COLORS.paper} />
          <Path d={FLAG_SQUARES_PATH} fill={COLORS.ink} strokeWidth={0} />
          <Path d="M-5-6h5v132h-5Z" fill={COLORS.aluminum} />
        </G>
      ))}
    </>
  );
}
