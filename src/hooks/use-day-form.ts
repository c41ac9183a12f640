import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import {
  BLANK_WEATHER,
  convertTrackWeather,
  createDayFormSchema,
  type DayFormValues,
  type DayWeather,
  getDayFields,
  getDayFormValues,
} from '@/domain/journal/day-form';
import type { TrackDay } from '@/domain/journal/track-day';
import { isSameScope } from '@/domain/weather/resolve-weather';
import { getAdviceTime, getForecastWeather } from '@/domain/weather/track-weather';
import { updateTrackDay } from '@/services/update-track-day';
import { pickChangedFields } from '@/utils/pick-changed-fields';

import { type Editor, useEditor } from './use-editor';
import { type RidingSelection, useRidingConditions } from './use-riding-conditions';
import { useServices } from './use-services';
import { useStores } from './use-stores';
import { useTrackForecast } from './use-track-forecast';
import { useTracks } from './use-tracks';
import { useUnits } from './use-units';

export type DayForm = UseFormReturn<DayFormValues>;

interface DayFormOptions {
  /** The day to edit. Without one, the form starts from the selection on the Tires tab. */
  day: TrackDay | undefined;
  /** Makes a new day take the date and weather that the tire advice was given for. */
  isFromAdvice: boolean;
  onCreated: (dayId: string) => void;
}

interface DayFormState {
  form: DayForm;
  editor: Editor;
  /** The stored forecast's weather for the form's track and date. */
  forecastWeather: DayWeather | null;
  save: () => void;
}

function getNewDayValues(selection: RidingSelection, isFromAdvice: boolean): DayFormValues {
  const { track, bike, weather, inputs } = selection;
  const date = isFromAdvice ? selection.date : selection.now.date;
  const isWeatherTyped = isSameScope(inputs.ambientScope, { ...selection.scope, date });
  const hasWeather = date === selection.date && (isFromAdvice || isWeatherTyped);
  return {
    date,
    trackId: track?.id ?? '',
    bikeId: bike?.id ?? '',
    direction: track?.direction ?? 'cw',
    // Typed temperatures say nothing about the sky.
    weather: hasWeather
      ? { ...convertTrackWeather(weather, weather.isTrackMeasured), weatherSummary: '' }
      : null,
    notes: '',
  };
}

export function useDayForm({ day, isFromAdvice, onCreated }: DayFormOptions): DayFormState {
  const { createId, locale } = useServices();
  const { journal } = useStores();
  const { getTrack } = useTracks();
  const selection = useRidingConditions();
  const [newDayId] = useState(() => createId());
  const [initialValues] = useState(() =>
    day ? getDayFormValues(day) : getNewDayValues(selection, isFromAdvice),
  );
  const units = useUnits();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createDayFormSchema(units)),
  });
  const { control } = form;
  const editor = useEditor(useFormState({ control }).isDirty);

  const [trackId, date] = useWatch({ control, name: ['trackId', 'date'] });
  const track = getTrack(trackId);
  const { forecastContext, now } = useTrackForecast(track);
  const trackWeather =
    track && forecastContext && getForecastWeather(forecastContext, getAdviceTime(date, now));
  const forecastWeather = trackWeather ? convertTrackWeather(trackWeather) : null;

  function getTimeZone(id: string): string {
    return getTrack(id)?.timeZone ?? locale.getTimeZone();
  }

  function saveValues(values: DayFormValues): Promise<void> {
    const fields = getDayFields(values, forecastWeather ?? BLANK_WEATHER);
    if (!day) {
      return editor.commit(
        () => journal.save('trackDay', { id: newDayId, ...fields }),
        () => onCreated(newDayId),
      );
    }
    const changes = pickChangedFields(getDayFields(initialValues, BLANK_WEATHER), fields);
    return editor.commit(() => updateTrackDay(journal, day, changes, getTimeZone));
  }

  return { form, editor, forecastWeather, save: () => void form.handleSubmit(saveValues)() };
}
