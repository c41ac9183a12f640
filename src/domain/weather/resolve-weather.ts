import type { AdviceInputs, EntryScope } from './advice-inputs';
import { estimateTrackC } from './estimate-track-temperature';
import type { ForecastWeather, TrackWeather } from './track-weather';

export interface ResolvedWeather extends TrackWeather {
  /** Equals `trackC` unless `isTrackMeasured`. */
  estimatedTrackC: number;
  isTrackMeasured: boolean;
  isAmbientFromForecast: boolean;
}

export function isSameScope(first: EntryScope | null, second: EntryScope): boolean {
  return first?.trackId === second.trackId && first.date === second.date;
}

/**
 * Combines the rider's entries with the forecast. An entry made for the selected track and day
 * comes first, then the forecast, then the remembered value.
 */
export function resolveWeather(
  inputs: AdviceInputs,
  scope: EntryScope,
  minuteOfDay: number,
  forecastWeather: ForecastWeather | null,
): ResolvedWeather {
  const getForecastUnlessEntered = (entryScope: EntryScope | null): ForecastWeather | null =>
    isSameScope(entryScope, scope) ? null : forecastWeather;

  const ambientForecast = getForecastUnlessEntered(inputs.ambientScope);
  const { ambientC } = ambientForecast ?? inputs;
  const { isWet } = getForecastUnlessEntered(inputs.wetScope) ?? inputs;
  const { isClear } = forecastWeather ?? inputs;
  const measuredC = getForecastUnlessEntered(inputs.measuredScope) ? null : inputs.measuredTrackC;
  const estimatedTrackC = estimateTrackC(ambientC, isClear, minuteOfDay);

  return {
    minuteOfDay,
    ambientC,
    trackC: measuredC ?? estimatedTrackC,
    estimatedTrackC,
    isClear,
    isWet,
    isTrackMeasured: measuredC !== null,
    isAmbientFromForecast: ambientForecast !== null,
  };
}

/**
 * Returns the changes that a fetch makes. It keeps a measured track temperature, and a wet track
 * that the rider reported for `scope`, since a track can be wet with no rain in the forecast.
 * Forecast rain is not copied, so that it ends with the forecast and stays with its track.
 */
export function getFetchedInputs(
  inputs: AdviceInputs,
  scope: EntryScope,
  { ambientC, isClear }: ForecastWeather,
): Partial<AdviceInputs> {
  const isReportedWet = inputs.isWet && isSameScope(inputs.wetScope, scope);
  return {
    ambientC,
    isClear,
    ambientScope: null,
    ...(!isReportedWet && { isWet: false, wetScope: null }),
  };
}
