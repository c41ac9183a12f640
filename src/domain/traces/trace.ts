import { z } from 'zod';

import type { Lap } from '@/domain/journal/lap-list';

import { findLowerBound, type TracePoint } from './trace-point';

// One loop for a column is several times faster than a schema for each of its elements.
const columnSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every(Number.isFinite),
);

/** A trace file: columns of equal length. `t` starts at 0, and right is positive in lean and g. */
export const traceSchema = z
  .object({
    version: z.literal(1),
    t: columnSchema,
    lat: columnSchema,
    lon: columnSchema,
    speedKmh: columnSchema,
    leanDeg: columnSchema,
    gLong: columnSchema,
    gLat: columnSchema,
  })
  .refine(({ t, lat, lon, speedKmh, leanDeg, gLong, gLat }) =>
    [lat, lon, speedKmh, leanDeg, gLong, gLat].every((column) => column.length === t.length),
  );

export type Trace = z.infer<typeof traceSchema>;

export interface LeanPoint extends TracePoint {
  leanDeg: number;
}

export interface TraceSpan {
  startMs: number;
  timeMs: number;
}

/** Keeps a whole session as cheap to draw as one lap, which has 3,000 points at 25 Hz. */
const MAX_POINT_COUNT = 4000;

export function createEmptyTrace(): Trace {
  return { version: 1, t: [], lat: [], lon: [], speedKmh: [], leanDeg: [], gLong: [], gLat: [] };
}

/** Returns undefined for a lap that was typed. */
export function getLapSpan(lap: Lap | undefined): TraceSpan | undefined {
  if (!lap || lap.traceStartMs === null) return undefined;
  return { startMs: lap.traceStartMs, timeMs: lap.timeMs };
}

/** Returns the points that cover `span`, with one on each side of it, or else the whole trace. */
export function getTracePoints(trace: Trace, span?: TraceSpan): LeanPoint[] {
  const findIndex = (timeMs: number): number => findLowerBound(trace.t, timeMs, (t) => t);
  const maxIndex = trace.t.length - 1;
  const firstIndex = span ? Math.max(findIndex(span.startMs) - 1, 0) : 0;
  const lastIndex = span ? Math.min(findIndex(span.startMs + span.timeMs), maxIndex) : maxIndex;
  if (lastIndex <= firstIndex) return [];

  const stepCount = Math.min(lastIndex - firstIndex, MAX_POINT_COUNT);
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
    const index = firstIndex + Math.round(((lastIndex - firstIndex) * stepIndex) / stepCount);
    return {
      t: trace.t[index] ?? 0,
      lat: trace.lat[index] ?? 0,
      lon: trace.lon[index] ?? 0,
      speedKmh: trace.speedKmh[index] ?? 0,
      leanDeg: trace.leanDeg[index] ?? 0,
    };
  });
}

export interface TraceExtremes {
  minSpeedKmh: number;
  topSpeedKmh: number;
  maxLeanDeg: number;
}

export function getTraceExtremes(points: readonly LeanPoint[]): TraceExtremes {
  let minSpeedKmh = points[0]?.speedKmh ?? 0;
  let topSpeedKmh = 0;
  let maxLeanDeg = 0;
  for (const { speedKmh, leanDeg } of points) {
    minSpeedKmh = Math.min(minSpeedKmh, speedKmh);
    topSpeedKmh = Math.max(topSpeedKmh, speedKmh);
    maxLeanDeg = Math.max(maxLeanDeg, Math.abs(leanDeg));
  }
  return { minSpeedKmh, topSpeedKmh, maxLeanDeg };
}
