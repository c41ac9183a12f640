import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { TireSet } from '@/domain/tires/tire-set';
import { describeDay, getHourConditions } from '@/domain/weather/day-advice';
import { describeCoverage, getSetPairName } from '@/domain/weather/describe-day-set';
import { describeForecastAge, getColdMorningNote } from '@/domain/weather/describe-weather';
import { findDaySet, getSetVerdict } from '@/domain/weather/find-day-set';
import type { Forecast } from '@/domain/weather/forecast';
import type { RidingHour } from '@/domain/weather/riding-hours';
import { useNow } from '@/hooks/use-now';
import { useTireAdviceInputs } from '@/hooks/use-tire-advice-inputs';

import { DayChart } from './day-chart';
import { ForecastCredit } from './forecast-credit';
import { HourAdvice } from './hour-advice';
import { WeatherNote } from './weather-note';

interface DayAdviceProps {
  topSet: TireSet | null;
  sets: readonly TireSet[];
  hours: readonly RidingHour[];
  forecast: Forecast;
}

/** Charts the day for the top set, or for the set that covers most of the day. */
export function DayAdvice({ topSet, sets, hours, forecast }: Readonly<DayAdviceProps>): ReactNode {
  const { conditions, compounds, options } = useTireAdviceInputs();
  const nowMs = useNow();
  const [selectedHour, setSelectedHour] = useState<number | null>(null);
  const [isDaySetCharted, setIsDaySetCharted] = useState(false);

  const daySet = findDaySet(topSet, hours, conditions, compounds, options);
  const defaultSet = topSet ?? daySet?.set ?? sets.find((set) => !set.lacksWarmers) ?? sets[0];
  if (!defaultSet) return null;
  const chartedSet = isDaySetCharted && daySet ? daySet.set : defaultSet;
  const canSwitchSet = daySet !== null && daySet.set !== defaultSet;
  const points = hours.map((hour) => ({
    ...hour,
    verdict: getSetVerdict(chartedSet, getHourConditions(conditions, hour)),
  }));
  const hour = hours.find((candidate) => candidate.hour === selectedHour);
  const coldMorningNote = hours[0] && getColdMorningNote(hours[0]);

  return (
    <Column gap="md">
      <Card>
        <Column>
          <CardSection>
            <Text variant="label">{getSetPairName(chartedSet)}</Text>
            <Text variant="subheading">{describeDay(hours, chartedSet.window)}</Text>
          </CardSection>
          <DayChart
            points={points}
            window={chartedSet.window}
            selectedHour={selectedHour}
            onSelectHour={setSelectedHour}
          />
          <CardSection gap="sm" style={styles.legend}>
            {!hour && coldMorningNote && <WeatherNote text={coldMorningNote} />}
            <Text variant="caption" color="textMuted">
              Estimated track temperature, with the set’s window in green. Tap or drag for an hour’s
              advice.
            </Text>
          </CardSection>
        </Column>
      </Card>
      {hour && <HourAdvice hour={hour} chartedSet={chartedSet} onSelectHour={setSelectedHour} />}
      <Card>
        <ListRow
          label="Covers most of the day"
          title={daySet ? getSetPairName(daySet.set) : 'No set suits this day'}
          subtitle={
            daySet
              ? describeCoverage(daySet, hours.length)
              : 'Ask your tire vendor before you ride.'
          }
        />
        {canSwitchSet && (
          <ListRow
            title={isDaySetCharted ? 'Chart the top pick again' : 'Show this set on the chart'}
            titleVariant="bodyBold"
            titleColor="link"
            onPress={() => setIsDaySetCharted(!isDaySetCharted)}
          />
        )}
        <CardSection style={styles.credit}>
          <Text variant="caption" color="textMuted">
            {describeForecastAge(forecast, nowMs)}
          </Text>
          <ForecastCredit forecast={forecast} />
        </CardSection>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { paddingTop: SPACING.xs },
  credit: { gap: 0, paddingBottom: 0 },
});
