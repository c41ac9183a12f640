import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { BikeDrawing } from '@/components/drawings/bike-drawing';
import { BikePickerSheet } from '@/components/garage/bike-picker-sheet';
import { TrackBadge } from '@/components/tracks/track-badge';
import { TrackPickerSheet } from '@/components/tracks/track-picker-sheet';
import { Card, CardSection } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { describeTrack } from '@/domain/tracks/describe-track';
import { formatCalendarDate, getLocalTime } from '@/domain/tracks/local-time';
import { DIRECTION_OPTIONS, type Track } from '@/domain/tracks/track';
import { useBikes } from '@/hooks/use-bikes';
import { useDayContext } from '@/hooks/use-day-context';
import type { DayForm } from '@/hooks/use-day-form';
import { useNow } from '@/hooks/use-now';
import { useUnits } from '@/hooks/use-units';

import { CalendarSheet } from './calendar-sheet';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The date, track, direction and bike of a day, each with its picker. */
export function DayFields({ form }: Readonly<{ form: DayForm }>): ReactNode {
  const { distance } = useUnits();
  const { control, setValue } = form;
  const { errors } = useFormState({ control });
  const [date, trackId, bikeId, direction] = useWatch({
    control,
    name: ['date', 'trackId', 'bikeId', 'direction'],
  });
  const { track, trackName, bike, bikeName, hasDirectionChoice, timeZone } = useDayContext({
    trackId,
    bikeId,
    direction,
  });
  const today = getLocalTime(useNow(), timeZone).date;
  const newestBikeId = useBikes().at(-1)?.id;
  const [openPicker, setOpenPicker] = useState<'date' | 'track' | 'bike' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  // Selects the first bike as soon as the rider comes back from adding it.
  useEffect(() => {
    if (bikeId === '' && newestBikeId) setValue('bikeId', newestBikeId, EDIT_OPTIONS);
  }, [bikeId, newestBikeId, setValue]);

  function selectValue(name: 'date' | 'trackId' | 'bikeId', value: string): void {
    setValue(name, value, EDIT_OPTIONS);
    closePicker();
  }

  function selectTrack(selected: Track): void {
    if (selected.id !== trackId) setValue('direction', selected.direction, EDIT_OPTIONS);
    selectValue('trackId', selected.id);
  }

  return (
    <>
      <Card>
        <ListRow
          label="Date"
          title={formatCalendarDate(date, 'EEEE, MMMM d, yyyy')}
          icon="forward"
          onPress={() => setOpenPicker('date')}
        />
        <Column>
          <ListRow
            label="Track"
            title={trackId === '' ? 'Choose a track' : trackName}
            titleColor={trackId === '' ? 'link' : 'text'}
            footnote={track && describeTrack(track, distance, direction)}
            accessory={track && <TrackBadge track={track} direction={direction} size={48} />}
            icon="forward"
            onPress={() => setOpenPicker('track')}
          />
          <RowError message={errors.trackId?.message} />
        </Column>
        {hasDirectionChoice && (
          <CardSection>
            <SegmentedControl
              label="Direction"
              options={DIRECTION_OPTIONS}
              value={direction}
              onChange={(value) => setValue('direction', value, EDIT_OPTIONS)}
            />
          </CardSection>
        )}
        <Column>
          <ListRow
            label="Bike"
            title={bikeId === '' ? 'Add a bike' : bikeName}
            titleColor={bikeId === '' ? 'link' : 'text'}
            accessory={bike && <BikeDrawing color={bike.color} width={72} />}
            icon="forward"
            onPress={() => (newestBikeId ? setOpenPicker('bike') : router.push('/bike-editor'))}
          />
          <RowError message={errors.bikeId?.message} />
        </Column>
      </Card>
      {openPicker === 'date' && (
        <CalendarSheet
          selectedDate={date}
          today={today}
          onSelect={(selected) => selectValue('date', selected)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'track' && (
        <TrackPickerSheet selectedTrackId={trackId} onSelect={selectTrack} onClose={closePicker} />
      )}
      {openPicker === 'bike' && (
        <BikePickerSheet
          selectedBikeId={bikeId}
          onSelect={({ id }) => selectValue('bikeId', id)}
          onClose={closePicker}
        />
      )}
    </>
  );
}

function RowError({ message }: Readonly<{ message: string | undefined }>): ReactNode {
  if (message === undefined) return null;
  return (
    <CardSection style={{ paddingTop: 0 }}>
      <FieldError message={message} />
    </CardSection>
  );
}
