import { useStore } from 'zustand';

import { useStores } from './use-stores';

import type { Track } from '@/domain/tracks/track';
import { type Forecast, getLocationKey } from '@/domain/weather/forecast';

/** Returns the last forecast fetched for `track`, or for the phone's location without a track. */
export function useStoredForecast(track: Track | undefined): Forecast | undefined {
  const locationKey = getLocationKey(track);
  return useStore(useStores().forecasts.state, ({ forecasts }) =>
    forecasts.find((forecast) => forecast.locationKey === locationKey),
  );
}
