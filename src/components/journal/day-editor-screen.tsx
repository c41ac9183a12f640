import { useLocalSearchParams, router } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/navigation/missing-screen';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-fields';
import { SectionHeading } from '@/components/ui/section-heading';
import type { TrackDay } from '@/domain/journal/track-day';
import { useDayForm } from '@/hooks/use-day-form';
import { useRecords } from '@/hooks/use-records';

import { DayFields } from './day-fields';
import { DayWeatherFields } from './day-weather-fields';
import { getDayHref } from './journal-links';

/** Edits the day `dayId`, or adds one. An advised `setup` goes on to the new day's first session. */
export function DayEditorScreen(): ReactNode {
  const { dayId, setup } = useLocalSearchParams<{ dayId?: string; setup?: string }>();
  const days = useRecords('trackDay');
  if (dayId === undefined) return <DayEditor setup={setup} />;
  const day = days.get(dayId);
  return day ? <DayEditor day={day} /> : <MissingScreen subject="track day" />;
}

function DayEditor({ day, setup }: Readonly<{ day?: TrackDay; setup?: string }>): ReactNode {
  const isFromAdvice = setup !== undefined;

  function openNewDay(dayId: string): void {
    if (isFromAdvice) router.replace({ pathname: '/session-editor', params: { dayId, setup } });
    else router.dismissTo(getDayHref(dayId), { withAnchor: true });
  }

  const { form, editor, forecastWeather, save } = useDayForm({
    day,
    isFromAdvice,
    onCreated: openNewDay,
  });
  return (
    <EditorScreen
      title={day ? 'Edit track day' : 'New track day'}
      editor={editor}
      saveLabel={isFromAdvice ? 'Save and add session' : 'Save track day'}
      onSave={save}
    >
      <DayFields form={form} />
      <SectionHeading title="Weather" />
      <DayWeatherFields form={form} forecastWeather={forecastWeather} />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Organizer, run group, goals for the day"
        multiline
      />
    </EditorScreen>
  );
}
