import type { Bike } from '@/domain/garage/bike';
import type { RidingConditions } from '@/domain/tires/riding-conditions';
import type { LocalTime } from '@/domain/tracks/local-time';
import type { Track } from '@/domain/tracks/track';
import {
  type AdviceInputs,
  type EntryScope,
  getRidingDate,
  getSelectedBike,
} from '@/domain/weather/advice-inputs';
import { type ResolvedWeather, resolveWeather } from '@/domain/weather/resolve-weather';
import {
  type ForecastContext,
  type ForecastWeather,
  getAdviceTime,
  getForecastWeather,
} from '@/domain/weather/track-weather';

import { useBikes } from './use-bikes';
import { usePersistedStore } from './use-persisted-store';
import { useStores } from './use-stores';
import { useTrackForecast } from './use-track-forecast';
import { useTracks } from './use-tracks';

export interface RidingSelection {
  bike: Bike | undefined;
  track: Track | undefined;
  /** The riding day at the track, as `yyyy-MM-dd`. */
  date: string;
  /** The date and time at the track. */
  now: LocalTime;
  conditions: RidingConditions;
  weather: ResolvedWeather;
  /** The stored forecast for the track. It may end before `date`. */
  forecastContext: ForecastContext | null;
  forecastWeather: ForecastWeather | null;
  scope: EntryScope;
  inputs: AdviceInputs;
  updateInputs: (changes: Partial<AdviceInputs>) => void;
  selectBike: (bikeId: string) => void;
}

/** Returns what the rider has selected on the Tires tab, and the conditions that follow from it. */
export function useRidingConditions(): RidingSelection {
  const [inputs, updateInputs] = usePersistedStore(useStores().adviceInputs);
  const bikes = useBikes();
  const bike = getSelectedBike(inputs, bikes);
  const chosenTrack = useTracks().getTrack(inputs.trackId);
  const track = chosenTrack?.deleted ? undefined : chosenTrack;
  const { now, forecastContext } = useTrackForecast(track);

  const date = getRidingDate(inputs, now.date);
  const time = getAdviceTime(date, now);
  const scope = { trackId: track?.id ?? null, date };
  const forecastWeather = forecastContext && getForecastWeather(forecastContext, time);
  const weather = resolveWeather(inputs, scope, time.minuteOfDay, forecastWeather);

  const conditions: RidingConditions = {
    ambientC: weather.ambientC,
    trackC: weather.trackC,
    isWet: weather.isWet,
    hasWarmers: inputs.hasWarmers,
    pace: inputs.pace,
    tireType: inputs.tireType,
    displacementCc: bike?.displacementCc ?? null,
    frontTireSize: bike?.frontTireSize,
    rearTireSize: bike?.rearTireSize,
  };

  return {
    bike,
    track,
    date,
    now,
    conditions,
    weather,
    forecastContext,
    forecastWeather,
    scope,
    inputs,
    updateInputs,
    selectBike: (bikeId) =>
      updateInputs({ bikeId, newestBikeCreatedAt: bikes.at(-1)?.createdAt ?? null }),
  };
}
