import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { WeatherFailureBanner } from '@/components/weather/weather-failure-banner';
import { WeatherNote } from '@/components/weather/weather-note';
import { scaleWithFont } from '@/constants/scale-with-font';
import { SPACING } from '@/constants/theme';
import {
  describeEstimate,
  describeForecastAge,
  describeReadingOrigin,
  getClampedNote,
  getColdMorningNote,
  getDryingNote,
} from '@/domain/weather/describe-weather';
import { useNow } from '@/hooks/use-now';
import type { RidingSelection } from '@/hooks/use-riding-conditions';
import type { TemperatureFields } from '@/hooks/use-temperature-fields';
import { useUnits } from '@/hooks/use-units';
import type { WeatherFetch } from '@/hooks/use-weather-fetch';
import { formatDegrees } from '@/utils/units';

const MIN_TEXT_WIDTH = scaleWithFont(124);

interface WeatherSectionProps {
  selection: RidingSelection;
  fields: TemperatureFields;
  weatherFetch: WeatherFetch;
}

function describeAirSource(selection: RidingSelection, nowMs: number): string | null {
  const { forecastContext, forecastWeather, weather, track, date, now } = selection;
  if (!forecastContext) return track ? 'No forecast for this track yet' : null;
  if (!forecastWeather) return 'The last forecast has run out';
  if (!weather.isAmbientFromForecast) return 'Air is your own reading';
  const age = describeForecastAge(forecastContext.forecast, nowMs);
  return date === now.date ? age : `Noon ${age.toLowerCase()}`;
}

/** Says where the two temperatures come from, and offers to fetch them. */
export function WeatherSection({
  selection,
  fields,
  weatherFetch,
}: Readonly<WeatherSectionProps>): ReactNode {
  const { weather, forecastWeather, inputs, scope } = selection;
  const { isFetching, failure, fetchWeather } = weatherFetch;
  const unit = useUnits().temperature;
  const airSource = describeAirSource(selection, useNow());
  const trackSource = weather.isTrackMeasured
    ? `Track is your reading${describeReadingOrigin(inputs.measuredScope, scope)}`
    : describeEstimate(weather, unit);
  const notes = [
    weather.isAmbientFromForecast && forecastWeather && getClampedNote(forecastWeather, unit),
    !weather.isWet && forecastWeather && getDryingNote(forecastWeather),
    !weather.isTrackMeasured && getColdMorningNote(weather),
  ].filter((note) => typeof note === 'string');

  function fillFromForecast(): void {
    fields.air.discardDraft();
    fields.track.discardDraft();
    void fetchWeather();
  }

  return (
    <View style={styles.section}>
      <OriginRow text={[trackSource, airSource].filter(Boolean).join('\n')}>
        <TextButton
          label={isFetching ? 'Fetching…' : 'Fetch weather'}
          isDisabled={isFetching}
          onPress={fillFromForecast}
        />
      </OriginRow>
      {failure !== null && failure !== 'locationDenied' && (
        <View style={styles.note}>
          <WeatherFailureBanner failure={failure} isForecastInUse={weather.isAmbientFromForecast} />
        </View>
      )}
      <ReadingRow selection={selection} onChange={fields.track.discardDraft} />
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <WeatherNote text={note} />
        </View>
      ))}
    </View>
  );
}

/** Offers whichever of the rider's track reading and the estimate is not in use. */
function ReadingRow({
  selection,
  onChange,
}: Readonly<{ selection: RidingSelection; onChange: () => void }>): ReactNode {
  const { weather, inputs, scope, updateInputs } = selection;
  const unit = useUnits().temperature;
  if (inputs.measuredTrackC === null) return null;

  function clearReading(): void {
    updateInputs({ measuredTrackC: null });
    onChange();
  }

  function applyReading(): void {
    updateInputs({ measuredScope: scope });
    onChange();
  }

  if (weather.isTrackMeasured) {
    return (
      <OriginRow text={`The estimate is ${formatDegrees(weather.estimatedTrackC, unit)}`}>
        <TextButton label="Use estimate" onPress={clearReading} />
      </OriginRow>
    );
  }
  const reading = formatDegrees(inputs.measuredTrackC, unit, unit.decimalCount);
  return (
    <OriginRow
      text={`Not using your ${reading} reading${describeReadingOrigin(inputs.measuredScope, scope)}`}
    >
      <TextButton
        label="Use it"
        accessibilityLabel="Use it as the track temperature"
        onPress={applyReading}
      />
      <TextButton label="Clear" accessibilityLabel="Clear the reading" onPress={clearReading} />
    </OriginRow>
  );
}

function OriginRow({ text, children }: Readonly<{ text: string; children: ReactNode }>): ReactNode {
  return (
    <Row isWrapping style={styles.row}>
      <Text variant="caption" color="textMuted" aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg },
  row: { rowGap: 0, columnGap: SPACING.md },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, paddingVertical: SPACING.xs },
  note: { paddingBottom: SPACING.md, paddingTop: SPACING.xs },
});
