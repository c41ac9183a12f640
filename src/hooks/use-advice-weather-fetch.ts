import { getFetchedInputs } from '@/domain/weather/resolve-weather';

import type { RidingSelection } from './use-riding-conditions';
import { useStores } from './use-stores';
import { useWeatherFetch, type WeatherFetch } from './use-weather-fetch';

/** Fetches the weather for the selected track and day, and applies it to the advice inputs. */
export function useAdviceWeatherFetch(selection: RidingSelection): WeatherFetch {
  const { track, date, scope, inputs, updateInputs } = selection;
  const { adviceInputs } = useStores();
  const weatherFetch = useWeatherFetch(track, date);

  const fetchWeather: WeatherFetch['fetchWeather'] = async () => {
    const weather = await weatherFetch.fetchWeather();
    const latestInputs = adviceInputs.state.getState();
    // What the rider entered while the request was in flight is newer than its answer.
    const isSuperseded = (['trackId', 'date', 'ambientC'] as const).some(
      (name) => latestInputs[name] !== inputs[name],
    );
    if (weather && !isSuperseded) updateInputs(getFetchedInputs(latestInputs, scope, weather));
    return weather;
  };

  return { ...weatherFetch, fetchWeather };
}
