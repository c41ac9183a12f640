import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { DRAWING_COLORS as COLORS } from '@/constants/theme';

/* Each texture fills a close-up of 220 × 146, in which the tire rolls vertically. */

interface Grid {
  left: number;
  top: number;
  columnCount: number;
  rowCount: number;
  stepX: number;
  stepY: number;
}

/** Returns a repeatable value from -0.5 to 0.5 that varies irregularly with `seed`. */
function getNoise(seed: number): number {
  return (Math.abs(Math.sin(seed * 12.9898) * 437.585) % 1) - 0.5;
}

/** Joins one mark for each cell of a staggered, jittered grid into a single path. */
function scatterMarks(grid: Grid, getMark: (noise: number) => string): string {
  const { left, top, columnCount, rowCount, stepX, stepY } = grid;
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const row = Math.floor(index / columnCount);
    const x = left + ((index % columnCount) + (row % 2) / 2 + getNoise(index + 1) * 0.4) * stepX;
    const y = top + (row + getNoise(index + 0.5) * 0.5) * stepY;
    return `M${x.toFixed(1)} ${y.toFixed(1)}${getMark(Number(getNoise(index + 0.25).toFixed(2)))}`;
  }).join('');
}

const RIPPLE_GRID = { left: 8, top: 10, columnCount: 7, rowCount: 19, stepX: 27, stepY: 7 };

export function RippleTexture(): ReactNode {
  const ripples = scatterMarks(RIPPLE_GRID, () => 'q4-3 8-1t8-1t7 0');
  return (
    <G fill="none" strokeWidth={1.3}>
      <Path d={ripples} transform="translate(0 1.3)" stroke={COLORS.charcoal} />
      <Path d={ripples} stroke={COLORS.steel} />
    </G>
  );
}

const FLAP_GRID = { left: 44, top: 6, columnCount: 3, rowCount: 8, stepX: 38, stepY: 17.3 };

function getFlapMark(noise: number): string {
  return `l4 ${7 + noise * 4}l6 1l4 ${4 + noise * 3}l7-2l6-1l3-${5 + noise * 3}l4-${4 + noise * 4}`;
}

export function FlapTexture(): ReactNode {
  const lips = scatterMarks(FLAP_GRID, getFlapMark);
  return (
    <>
      <Path d="M36 1H180V145H36Z" fill={COLORS.asphalt} stroke="none" />
      <Path
        d={scatterMarks(FLAP_GRID, () => 'a17 17 0 0 0 34 0Z')}
        fill={COLORS.ink}
        stroke="none"
      />
      <Path
        d={lips}
        transform="translate(0 -2)"
        fill={COLORS.steel}
        stroke={COLORS.aluminum}
        strokeWidth={1.6}
      />
    </>
  );
}

const STREAK_GRID = { left: 12, top: 30, columnCount: 3, rowCount: 8, stepX: 50, stepY: 14.5 };

export function MeltTexture(): ReactNode {
  const smears = scatterMarks(
    STREAK_GRID,
    (noise) => `q26-20 ${64 + noise * 14}-18q6 5-1 8q-30-4-${63 + noise * 14} 10Z`,
  );
  const gloss = scatterMarks(STREAK_GRID, (noise) => `m26-11q14-5 ${30 + noise * 14}-4`);
  return (
    <>
      <Path d={smears} transform="translate(0 2)" fill={COLORS.charcoal} stroke="none" />
      <Path d={smears} fill={COLORS.steel} stroke="none" />
      <Path d={gloss} fill="none" stroke={COLORS.aluminum} strokeWidth={1.2} />
    </>
  );
}

const PILL_GRID = { left: 14, top: 14, columnCount: 9, rowCount: 10, stepX: 21, stepY: 13 };

export function PillTexture(): ReactNode {
  const pills = scatterMarks(
    PILL_GRID,
    (noise) => `l${(5 + noise * 9).toFixed(1)} ${(noise * 7).toFixed(1)}`,
  );
  return (
    <G fill="none">
      <Path d={pills} transform="translate(1 2)" strokeWidth={8} />
      <Path d={pills} stroke={COLORS.steel} strokeWidth={6.5} />
      <Path d={pills} transform="translate(-0.5 -1.5)" stroke={COLORS.aluminum} strokeWidth={1.5} />
    </G>
  );
}

type Spot = readonly [x: number, y: number, radius: number];

const CRATERS: Spot[] = [
  [62, 48, 19],
  [100, 74, 14],
  [58, 94, 11],
  [150, 100, 21],
  [104, 32, 8],
  [186, 66, 9],
  [110, 118, 8],
];
const BUBBLES: Spot[] = [
  [30, 74, 9],
  [138, 50, 14],
  [82, 118, 9],
  [188, 122, 8],
  [166, 28, 7],
  [34, 26, 6],
];

function getDisc([x, y, radius]: Spot): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

function joinDiscs(spots: readonly Spot[], scale: number, shift: number): string {
  return spots
    .map(([x, y, radius]) => getDisc([x + shift * radius, y + shift * radius, radius * scale]))
    .join('');
}

export function BlisterTexture(): ReactNode {
  return (
    <G stroke="none">
      <Path d={joinDiscs(CRATERS, 1.2, 0)} fill={COLORS.steel} />
      <Path
        d={joinDiscs(CRATERS, 1, 0)}
        fill={COLORS.ink}
        stroke={COLORS.aluminum}
        strokeDasharray="7 3 2 4"
      />
      <Path d={joinDiscs(CRATERS, 0.62, 0.2)} fill={COLORS.charcoal} />
      <Path d={joinDiscs(BUBBLES, 1, 0.2)} fill={COLORS.ink} />
      <Path d={joinDiscs(BUBBLES, 1, 0)} fill={COLORS.steel} />
      <Path d={joinDiscs(BUBBLES, 0.28, -0.35)} fill={COLORS.silver} />
    </G>
  );
}

/** A torn band from x = `left`, with ten units of width for each column. */
export function BandTexture({
  left,
  columnCount,
}: Readonly<{ left: number; columnCount: number }>): ReactNode {
  const grid = { left: left + 1, top: 6, columnCount, rowCount: 20, stepX: 10, stepY: 6.9 };
  const tears = scatterMarks(grid, (noise) => `l4 ${(3 + noise * 2).toFixed(1)}l4-3`);
  return (
    <G fill="none">
      <Path
        d={`M${left} 1h${columnCount * 10 + 5}V145H${left}Z`}
        fill={COLORS.steel}
        stroke="none"
      />
      <Path d={tears} transform="translate(0 1.5)" strokeWidth={2.5} />
      <Path d={tears} stroke={COLORS.aluminum} strokeWidth={1.3} />
    </G>
  );
}
