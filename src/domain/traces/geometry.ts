import type { Coordinates } from '@/domain/tracks/track';

// A circuit is small enough for an equirectangular projection around one of its points.

export const METERS_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export interface PlanePoint {
  x: number;
  y: number;
}

export function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Creates a function that returns a position's meters east (`x`) and north (`y`) of `origin`. */
export function createProjection(origin: Coordinates): (position: Coordinates) => PlanePoint {
  const metersPerLonDegree = getMetersPerLonDegree(origin.lat);
  return ({ lat, lon }) => ({
    x: (lon - origin.lon) * metersPerLonDegree,
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  });
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const eastM = (to.lon - from.lon) * getMetersPerLonDegree(from.lat);
  return Math.hypot(eastM, (to.lat - from.lat) * METERS_PER_DEGREE);
}

/** Returns the direction from `from` to `to`, clockwise from true north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const { x: eastM, y: northM } = createProjection(from)(to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns the shorter turn between two headings. A turn to the right is positive. */
export function getTurnDeg(fromHeadingDeg: number, toHeadingDeg: number): number {
  return ((toHeadingDeg - fromHeadingDeg + 540) % 360) - 180;
}
