import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Card, CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { SplitRow } from '@/components/ui/split-row';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { TextField } from '@/components/ui/text-field';
import { ForecastCredit } from '@/components/weather/forecast-credit';
import { WeatherFailureBanner } from '@/components/weather/weather-failure-banner';
import {
  BLANK_WEATHER,
  changeAmbientC,
  convertTrackWeather,
  type DayWeather,
  mergeFetchedWeather,
} from '@/domain/journal/day-form';
import { AMBIENT_RANGE_C, TRACK_RANGE_C } from '@/domain/records/measurements';
import { getTrackCoordinates } from '@/domain/tracks/track';
import type { DayForm } from '@/hooks/use-day-form';
import { useTrackForecast } from '@/hooks/use-track-forecast';
import { useTracks } from '@/hooks/use-tracks';
import { useUnits } from '@/hooks/use-units';
import { useWeatherFetch } from '@/hooks/use-weather-fetch';

/** Where the buttons of a blank field start. */
const STEPPER_START_C = { air: 20, track: 30 };

interface DayWeatherFieldsProps {
  form: DayForm;
  forecastWeather: DayWeather | null;
}

/** Shows the forecast for the chosen track and date until the rider enters something else. */
export function DayWeatherFields({
  form,
  forecastWeather,
}: Readonly<DayWeatherFieldsProps>): ReactNode {
  const { control } = form;
  const { temperature } = useUnits();
  const { errors, isSubmitted } = useFormState({ control });
  const [trackId, date, enteredWeather] = useWatch({
    control,
    name: ['trackId', 'date', 'weather'],
  });
  const track = useTracks().getTrack(trackId);
  const { forecastContext, now } = useTrackForecast(track);
  const { fetchWeather, isFetching, failure } = useWeatherFetch(track, date);
  const [isFetchRequested, setIsFetchRequested] = useState(false);
  const weather = enteredWeather ?? forecastWeather ?? BLANK_WEATHER;
  const isPastDate = date < now.date;

  // Without coordinates the fetch would ask for the phone's location, so it waits for a press.
  const fetchUnprompted = useEffectEvent(() => {
    if (!enteredWeather && !isPastDate && getTrackCoordinates(track)) void fetchWeather();
  });
  useEffect(() => fetchUnprompted(), [trackId]);

  function setWeather(changedWeather: DayWeather): void {
    form.setValue('weather', changedWeather, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  async function fetchOnRequest(): Promise<void> {
    setIsFetchRequested(true);
    const fetched = await fetchWeather();
    const entered = form.getValues('weather');
    if (fetched && entered) setWeather(mergeFetchedWeather(entered, convertTrackWeather(fetched)));
  }

  return (
    <>
      <Card>
        <SplitRow>
          <Stepper
            label="Air"
            accessibilityLabel="Air temperature"
            value={weather.ambientC}
            onChange={(ambientC) => setWeather(changeAmbientC(weather, ambientC))}
            unit={temperature}
            range={AMBIENT_RANGE_C}
            startValue={STEPPER_START_C.air}
            error={errors.weather?.ambientC?.message}
          />
          <Stepper
            label="Track"
            accessibilityLabel="Track temperature"
            value={weather.trackC}
            onChange={(trackC) => setWeather({ ...weather, trackC, estimateOffsetC: null })}
            unit={temperature}
            range={TRACK_RANGE_C}
            startValue={STEPPER_START_C.track}
            error={errors.weather?.trackC?.message}
          />
        </SplitRow>
        {!isPastDate && (
          <CardSection style={{ paddingVertical: 0 }}>
            <Row isWrapping justify="space-between">
              <Text variant="caption" color="textMuted">
                {weather.estimateOffsetC === null ? 'Type it, or fetch it' : 'Track is estimated'}
              </Text>
              <TextButton
                label={isFetching ? 'Fetching…' : 'Fetch weather'}
                isDisabled={isFetching}
                onPress={() => void fetchOnRequest()}
              />
            </Row>
            {forecastWeather && forecastContext && (
              <ForecastCredit forecast={forecastContext.forecast} />
            )}
          </CardSection>
        )}
        <SwitchRow
          label="Wet track"
          value={weather.isWet}
          onChange={(isWet) => setWeather({ ...weather, isWet })}
        />
      </Card>
      {failure && isFetchRequested && <WeatherFailureBanner failure={failure} />}
      <TextField
        label="Sky and wind"
        placeholder="Sunny and gusty"
        value={weather.weatherSummary}
        onChangeText={(weatherSummary) => setWeather({ ...weather, weatherSummary })}
        error={errors.weather?.weatherSummary?.message}
      />
    </>
  );
}
