import { getTurnDeg, type PlanePoint, RADIANS_PER_DEGREE } from '@/domain/traces/geometry';

/** A point of the riding line, in meters east (`x`) and north (`y`) of the start/finish line. */
interface CircuitPoint extends PlanePoint {
  /** The distance to the next point. */
  stepM: number;
  headingDeg: number;
  speedMps: number;
}

/**
 * The control points of an invented clockwise circuit, in meters. It starts at 0,0 on a straight
 * that heads north.
 */
// prettier-ignore
const CONTROL_POINTS = [
  [0, 0], [0, 150], [0, 300], [0, 420], [30, 500], [130, 520], [230, 490], [250, 400], [190, 340],
  [130, 280], [150, 200], [240, 180], [340, 250], [440, 370], [500, 440], [560, 430], [570, 370],
  [540, 250], [510, 100], [480, -50], [470, -130], [520, -190], [560, -280], [520, -390],
  [410, -420], [330, -350], [300, -230], [270, -130], [200, -110], [160, -180], [180, -300],
  [190, -420], [150, -510], [60, -530], [0, -480], [0, -400], [0, -300], [0, -150],
] as const;

const SAMPLES_PER_SPAN = 60;

// The limits of a 600 cc supersport at a fast trackday pace.
const TOP_SPEED_MPS = 66;
const CORNERING_MPS2 = 11;
const BRAKING_MPS2 = 8;
const ACCELERATION_MPS2 = 7.5;

function getCyclic<Item>(items: readonly Item[], index: number): Item {
  return items.at(index % items.length) as Item;
}

/** Samples a closed uniform cubic B-spline, whose curvature is continuous as a riding line's is. */
function sampleSpline(): PlanePoint[] {
  return Array.from({ length: CONTROL_POINTS.length * SAMPLES_PER_SPAN }, (_, sampleIndex) => {
    const spanIndex = Math.floor(sampleIndex / SAMPLES_PER_SPAN);
    const u = sampleIndex / SAMPLES_PER_SPAN - spanIndex;
    const v = 1 - u;
    const weights = [v ** 3, 3 * u ** 3 - 6 * u ** 2 + 4, 3 * v ** 3 - 6 * v ** 2 + 4, u ** 3];
    const point = { x: 0, y: 0 };
    for (const [weightIndex, weight] of weights.entries()) {
      const [x, y] = getCyclic(CONTROL_POINTS, spanIndex + weightIndex - 1);
      point.x += (x * weight) / 6;
      point.y += (y * weight) / 6;
    }
    return point;
  });
}

/** Lowers each point's speed to what grip, power and brakes allow. */
function limitSpeeds(points: readonly CircuitPoint[]): void {
  for (const [index, point] of points.entries()) {
    const turnDeg = getTurnDeg(point.headingDeg, getCyclic(points, index + 1).headingDeg);
    const radiusM = point.stepM / Math.abs(turnDeg * RADIANS_PER_DEGREE);
    point.speedMps = Math.min(TOP_SPEED_MPS, Math.sqrt(CORNERING_MPS2 * radiusM));
  }
  // Each pass runs twice around, so that its limits carry across the start/finish line.
  for (let index = 0; index < 2 * points.length; index++) {
    const { speedMps, stepM } = getCyclic(points, index);
    const next = getCyclic(points, index + 1);
    const accelerationMps2 = ACCELERATION_MPS2 * (1 - (speedMps / TOP_SPEED_MPS) ** 2);
    next.speedMps = Math.min(
      next.speedMps,
      Math.sqrt(speedMps ** 2 + 2 * accelerationMps2 * stepM),
    );
  }
  for (let index = 2 * points.length; index > 0; index--) {
    const previous = getCyclic(points, index - 1);
    const entryMps = Math.sqrt(
      getCyclic(points, index).speedMps ** 2 + 2 * BRAKING_MPS2 * previous.stepM,
    );
    previous.speedMps = Math.min(previous.speedMps, entryMps);
  }
}

function measurePoints(positions: readonly PlanePoint[]): CircuitPoint[] {
  return positions.map(({ x, y }, index) => {
    const next = getCyclic(positions, index + 1);
    const stepM = Math.hypot(next.x - x, next.y - y);
    const headingDeg = (Math.atan2(next.x - x, next.y - y) / RADIANS_PER_DEGREE + 360) % 360;
    return { x, y, stepM, headingDeg, speedMps: 0 };
  });
}

/** Returns the circuit at `lengthM`, turned so that it crosses its line at `headingDeg`. */
export function buildCircuit(
  lengthM: number,
  headingDeg: number,
  isClockwise: boolean,
): CircuitPoint[] {
  const spline = measurePoints(sampleSpline());
  const scale = lengthM / spline.reduce((sum, point) => sum + point.stepM, 0);
  const sine = Math.sin(headingDeg * RADIANS_PER_DEGREE) * scale;
  const cosine = Math.cos(headingDeg * RADIANS_PER_DEGREE) * scale;
  const points = measurePoints(
    spline.map(({ x, y }) => {
      const rightM = isClockwise ? x : -x;
      return { x: rightM * cosine + y * sine, y: y * cosine - rightM * sine };
    }),
  );
  limitSpeeds(points);
  return points;
}
