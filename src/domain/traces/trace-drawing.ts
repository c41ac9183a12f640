import { MAX_TRACE_OUTLINE_LENGTH } from '@/domain/journal/session';
import type { Coordinates } from '@/domain/tracks/track';
import { roundToDecimals } from '@/utils/units';

import { createProjection, type PlanePoint } from './geometry';
import { simplifyPath } from './simplify-path';
import { getTraceExtremes, type LeanPoint, type TraceExtremes } from './trace';
import { downsamplePoints, MAX_SAMPLE_INTERVAL_MS, type TracePoint } from './trace-point';

export interface DrawingBox {
  width: number;
  height: number;
  padding: number;
}

type BoxProjection = (position: Coordinates) => PlanePoint;

export interface TraceDrawing {
  box: DrawingBox;
  /** SVG path data for each speed band, slowest first. */
  speedPaths: string[];
  start: PlanePoint | undefined;
  extremes: TraceExtremes;
  project: BoxProjection;
}

const SPEED_BAND_COUNT = 4;

/** A circuit that is this much taller than wide is turned a quarter, to fill a landscape card. */
const MAX_UPRIGHT_ASPECT_RATIO = 1.15;

const SAMPLE_INTERVAL_MS = 200;
const TOLERANCE = 0.2;
const OUTLINE_BOX: DrawingBox = { width: 100, height: 100, padding: 0 };

/** Creates a projection that centers `positions` in `box`, at one scale for both axes. */
function fitToBox(positions: readonly Coordinates[], box: DrawingBox): BoxProjection {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const northEast = { lat: Math.max(...lats), lon: Math.max(...lons) };
  const project = createProjection({
    lat: (Math.min(...lats) + northEast.lat) / 2,
    lon: (Math.min(...lons) + northEast.lon) / 2,
  });
  const halfSize = project(northEast);
  const isRotated = halfSize.y > halfSize.x * MAX_UPRIGHT_ASPECT_RATIO;
  const scale = Math.min(
    (box.width / 2 - box.padding) / Math.max(isRotated ? halfSize.y : halfSize.x, 1),
    (box.height / 2 - box.padding) / Math.max(isRotated ? halfSize.x : halfSize.y, 1),
  );
  return (position) => {
    const { x, y } = project(position);
    return {
      x: box.width / 2 + (isRotated ? y : x) * scale,
      y: box.height / 2 + (isRotated ? x : -y) * scale,
    };
  };
}

function formatPath(points: readonly PlanePoint[], tolerance: number): string {
  const pairs = simplifyPath(points, tolerance).map(
    ({ x, y }) => `${roundToDecimals(x, 1)} ${roundToDecimals(y, 1)}`,
  );
  return `M${pairs.join('L')}`;
}

function samplePoints(points: readonly TracePoint[]): TracePoint[] {
  return [...downsamplePoints(points.slice(0, -1), SAMPLE_INTERVAL_MS), ...points.slice(-1)];
}

/** Divides the speed range into equal bands. A gap in `points` is left open. */
function buildSpeedPaths(
  points: readonly TracePoint[],
  { minSpeedKmh, topSpeedKmh }: TraceExtremes,
  project: BoxProjection,
): string[] {
  const bandWidthKmh = (topSpeedKmh - minSpeedKmh) / SPEED_BAND_COUNT || 1;
  const segments: { bandIndex: number; points: PlanePoint[] }[] = [];
  let previousMs = Number.NEGATIVE_INFINITY;
  for (const point of samplePoints(points)) {
    const planePoint = project(point);
    const segment = point.t - previousMs > MAX_SAMPLE_INTERVAL_MS ? undefined : segments.at(-1);
    const bandIndex = Math.min(
      Math.floor((point.speedKmh - minSpeedKmh) / bandWidthKmh),
      SPEED_BAND_COUNT - 1,
    );
    segment?.points.push(planePoint);
    if (segment?.bandIndex !== bandIndex) segments.push({ bandIndex, points: [planePoint] });
    previousMs = point.t;
  }
  return Array.from({ length: SPEED_BAND_COUNT }, (_, bandIndex) =>
    segments
      .filter((segment) => segment.bandIndex === bandIndex)
      .map((segment) => formatPath(segment.points, TOLERANCE))
      .join(''),
  );
}

export function buildTraceDrawing(points: readonly LeanPoint[], box: DrawingBox): TraceDrawing {
  const project = fitToBox(points, box);
  const extremes = getTraceExtremes(points);
  const speedPaths = buildSpeedPaths(points, extremes, project);
  return { box, speedPaths, start: points[0] && project(points[0]), extremes, project };
}

/** Returns a session's `traceOutline`: SVG path data of `points` in a 100 × 100 box. */
export function buildTraceOutline(points: readonly TracePoint[]): string {
  const samples = samplePoints(points);
  const planePoints = samples.map(fitToBox(samples, OUTLINE_BOX));
  for (let tolerance = TOLERANCE; ; tolerance *= 2) {
    const outline = formatPath(planePoints, tolerance);
    if (outline.length <= MAX_TRACE_OUTLINE_LENGTH) return outline;
  }
}
