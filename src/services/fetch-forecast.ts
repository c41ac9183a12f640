import { getTrackCoordinates, type Track } from '@/domain/tracks/track';
import {
  type Forecast,
  getLocationKey,
  roundCoordinates,
  weatherResponseSchema,
} from '@/domain/weather/forecast';

import type { ApiClient } from './api/api-client';
import { isApiError } from './api/api-error';
import { getApproximatePosition, type LocationFailure, type LocationService } from './location';

export type ForecastFailure = LocationFailure | 'offline' | 'unavailable';

/** Fetches the forecast at `track`, or at the phone's location when it has no coordinates. */
export async function fetchForecast(
  api: ApiClient,
  location: LocationService,
  track: Track | undefined,
): Promise<Forecast | ForecastFailure> {
  const position = getTrackCoordinates(track) ?? (await getApproximatePosition(location));
  if (typeof position === 'string') return position;
  try {
    const response = await api.request('get', '/weather', { query: roundCoordinates(position) });
    return {
      ...weatherResponseSchema.parse(response),
      locationKey: getLocationKey(track),
      fetchedAtMs: Date.now(),
    };
  } catch (error) {
    return isApiError(error, 'offline') ? 'offline' : 'unavailable';
  }
}
