import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Card, CardSection } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { ListRow } from '@/components/ui/list-row';
import { TextButton } from '@/components/ui/text-button';
import { getTimeZoneLabel } from '@/domain/tracks/time-zones';
import { formatCoordinates, type TrackFormValues } from '@/domain/tracks/track-form';
import { useOpenSystemSettings } from '@/hooks/use-open-system-settings';
import { useServices } from '@/hooks/use-services';
import { getApproximatePosition, type LocationFailure } from '@/services/location';

import { TimeZoneSheet } from './time-zone-sheet';

type FieldsProps = Readonly<{ control: Control<TrackFormValues> }>;

export function TrackLocationFields({ control }: FieldsProps): ReactNode {
  return (
    <Card>
      <TimeZoneField control={control} />
      <CoordinatesField control={control} />
    </Card>
  );
}

function TimeZoneField({ control }: FieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <View>
      <ListRow
        label="Time zone"
        title={getTimeZoneLabel(field.value)}
        icon="forward"
        onPress={() => setIsChoosing(true)}
      />
      {fieldState.error && (
        <CardSection>
          <FieldError message={fieldState.error.message} />
        </CardSection>
      )}
      {isChoosing && (
        <TimeZoneSheet
          selectedTimeZone={field.value}
          onSelect={(timeZone) => {
            field.onChange(timeZone);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

function CoordinatesField({ control }: FieldsProps): ReactNode {
  const { location } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const { field } = useController({ control, name: 'coordinates' });
  const [status, setStatus] = useState<LocationFailure | 'idle' | 'locating'>('idle');

  async function fillFromLocation(): Promise<void> {
    setStatus('locating');
    const position = await getApproximatePosition(location);
    setStatus(typeof position === 'string' ? position : 'idle');
    if (typeof position !== 'string') field.onChange(formatCoordinates(position));
  }

  return (
    <CardSection>
      <FormTextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="Optional"
        hint="For the track’s forecast. Paste them from a map app."
        autoCorrect={false}
      />
      <TextButton
        label={status === 'locating' ? 'Finding you…' : 'Use my location'}
        isDisabled={status === 'locating'}
        onPress={() => void fillFromLocation()}
      />
      {status === 'locationDenied' && (
        <Banner
          tone="warning"
          message="Location access is off. Allow it in Settings, or paste the coordinates."
          action={{ label: 'Open Settings', onPress: openSystemSettings }}
        />
      )}
      {status === 'locationUnavailable' && (
        <Banner
          tone="warning"
          message="Couldn’t find your location. Check that location is on, or paste the coordinates."
        />
      )}
    </CardSection>
  );
}
