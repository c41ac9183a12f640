import { useState } from 'react';

import { getLocalTime } from '@/domain/tracks/local-time';
import type { Track } from '@/domain/tracks/track';
import { getLocationKey } from '@/domain/weather/forecast';
import {
  type ForecastWeather,
  getAdviceTime,
  getForecastWeather,
} from '@/domain/weather/track-weather';
import { fetchForecast, type ForecastFailure } from '@/services/fetch-forecast';
import { saveForecast } from '@/services/forecast-store';

import { useServices } from './use-services';
import { useStores } from './use-stores';
import { useUnits } from './use-units';
import { useWrite } from './use-write';

export type WeatherFailure = ForecastFailure | 'dateNotCovered';

export interface WeatherFetch {
  isFetching: boolean;
  failure: WeatherFailure | null;
  clearFailure: () => void;
  /** Stores a new forecast, and resolves to its weather for the date, or to null on a failure. */
  fetchWeather: () => Promise<ForecastWeather | null>;
}

/** Fetches the weather at `track` on `date`. Without a track it uses the phone's location. */
export function useWeatherFetch(track: Track | undefined, date: string): WeatherFetch {
  const { api, forecasts } = useStores();
  const { location } = useServices();
  const temperatureUnit = useUnits().temperature;
  const write = useWrite();
  const [isFetching, setIsFetching] = useState(false);
  const [lastFailure, setLastFailure] = useState<{ key: string; failure: WeatherFailure }>();
  const key = `${getLocationKey(track)}/${date}`;

  async function fetchWeather(): Promise<ForecastWeather | null> {
    setIsFetching(true);
    setLastFailure(undefined);
    const forecast = await fetchForecast(api, location, track);
    setIsFetching(false);
    if (typeof forecast === 'string') {
      setLastFailure({ key, failure: forecast });
      return null;
    }
    void write(saveForecast(forecasts, forecast));
    const timeZone = track?.timeZone ?? forecast.timeZone;
    const time = getAdviceTime(date, getLocalTime(forecast.fetchedAtMs, timeZone));
    const weather = getForecastWeather({ forecast, timeZone, temperatureUnit }, time);
    if (!weather) setLastFailure({ key, failure: 'dateNotCovered' });
    return weather;
  }

  return {
    isFetching,
    failure: lastFailure?.key === key ? lastFailure.failure : null,
    clearFailure: () => setLastFailure(undefined),
    fetchWeather,
  };
}
