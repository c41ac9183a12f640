import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TireSummaryCard } from '@/components/tires/tire-summary-card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import type { TireSet } from '@/domain/tires/tire-set';
import { formatHour } from '@/domain/tracks/local-time';
import { getHourAdvice, getHourConditions } from '@/domain/weather/day-advice';
import {
  describeHourWeather,
  getClampedNote,
  getColdMorningNote,
  getDryingNote,
} from '@/domain/weather/describe-weather';
import {
  FIRST_RIDING_HOUR,
  LAST_RIDING_HOUR,
  type RidingHour,
} from '@/domain/weather/riding-hours';
import { useTireAdviceInputs } from '@/hooks/use-tire-advice-inputs';

import { WeatherNote } from './weather-note';

interface HourAdviceProps {
  hour: RidingHour;
  chartedSet: TireSet;
  onSelectHour: (hour: number) => void;
}

/** The charted set at one hour, and a better set when there is one. */
export function HourAdvice({
  hour,
  chartedSet,
  onSelectHour,
}: Readonly<HourAdviceProps>): ReactNode {
  const { conditions, compounds, options } = useTireAdviceInputs();
  const unit = options.units.temperature;
  const { set, betterSet } = getHourAdvice(
    chartedSet,
    getHourConditions(conditions, hour),
    compounds,
    options,
  );
  const notes = [getClampedNote(hour, unit), getDryingNote(hour), getColdMorningNote(hour)].filter(
    (note) => note !== null,
  );
  const time = formatHour(hour.hour);
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.advice}>
      <Row>
        <Column isFlexible aria-live="polite">
          <Text role="heading" variant="headline">
            {time}
          </Text>
          <Text variant="captionBold" color="textMuted">
            {describeHourWeather(hour, unit)}
          </Text>
        </Column>
        <IconButton
          icon="back"
          variant="outlined"
          accessibilityLabel="Earlier hour"
          isDisabled={hour.hour === FIRST_RIDING_HOUR}
          onPress={() => onSelectHour(hour.hour - 1)}
        />
        <IconButton
          icon="forward"
          variant="outlined"
          accessibilityLabel="Later hour"
          isDisabled={hour.hour === LAST_RIDING_HOUR}
          onPress={() => onSelectHour(hour.hour + 1)}
        />
      </Row>
      {notes.map((note) => (
        <WeatherNote key={note} text={note} />
      ))}
      <HourSetCard label={`At ${time}`} set={set} trackC={hour.trackC} />
      {betterSet && (
        <HourSetCard label={`Better at ${time}`} set={betterSet} trackC={hour.trackC} />
      )}
    </Animated.View>
  );
}

function HourSetCard({
  label,
  set,
  trackC,
}: Readonly<{ label: string; set: TireSet; trackC: number }>): ReactNode {
  return (
    <TireSummaryCard
      label={label}
      title={`${set.maker} ${set.name}`}
      verdict={set.verdict}
      reason={set.reason}
      window={set.window}
      trackC={trackC}
      tires={[set.front, set.rear]}
    />
  );
}

const styles = StyleSheet.create({
  advice: { gap: SPACING.md },
});
