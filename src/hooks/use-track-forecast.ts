import { useStore } from 'zustand';

import { getLocalTime, type LocalTime } from '@/domain/tracks/local-time';
import type { Track } from '@/domain/tracks/track';
import { getLocationKey } from '@/domain/weather/forecast';
import type { ForecastContext } from '@/domain/weather/track-weather';

import { useNow } from './use-now';
import { useServices } from './use-services';
import { useStores } from './use-stores';
import { useUnits } from './use-units';

interface TrackForecast {
  /** The date and time at the track. */
  now: LocalTime;
  /** The last forecast fetched for the track, which may have run out. */
  forecastContext: ForecastContext | null;
}

/** Reads the stored forecast of `track`, or that of the phone's location without a track. */
export function useTrackForecast(track: Track | undefined): TrackForecast {
  const { locale } = useServices();
  const temperatureUnit = useUnits().temperature;
  const locationKey = getLocationKey(track);
  const forecast = useStore(useStores().forecasts.state, ({ forecasts }) =>
    forecasts.find((stored) => stored.locationKey === locationKey),
  );
  const timeZone = track?.timeZone ?? forecast?.timeZone ?? locale.getTimeZone();
  return {
    now: getLocalTime(useNow(), timeZone),
    forecastContext: forecast ? { forecast, timeZone, temperatureUnit } : null,
  };
}
