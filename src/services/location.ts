import type { Coordinates } from '@/domain/tracks/track';
import { roundCoordinates } from '@/domain/weather/forecast';

import type { PermissionState } from './permission-state';

const POSITION_TIMEOUT_MS = 10_000;

export interface LocationService {
  /** Never prompts the rider. */
  getPermission: () => Promise<PermissionState>;
  /** Prompts the rider if the system still allows it, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Rejects when location services are off, and may never settle without a fix. */
  getPosition: () => Promise<Coordinates>;
}

export type LocationFailure = 'locationDenied' | 'locationUnavailable';

/** Resolves to the phone's position rounded to about 1 km. The timeout starts after the prompt. */
export async function getApproximatePosition(
  location: LocationService,
): Promise<Coordinates | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await location.requestPermission())) return 'locationDenied';
    const timeout = new Promise<LocationFailure>((resolve) => {
      timer = setTimeout(resolve, POSITION_TIMEOUT_MS, 'locationUnavailable');
    });
    return await Promise.race([location.getPosition().then(roundCoordinates), timeout]);
  } catch {
    return 'locationUnavailable';
  } finally {
    clearTimeout(timer);
  }
}
