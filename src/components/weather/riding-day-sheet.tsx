import type { ReactNode } from 'react';

import { SkyTile } from '@/components/drawings/sky-tile';
import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { addCalendarDays, formatCalendarDate } from '@/domain/tracks/local-time';
import { getDayOutlook } from '@/domain/weather/day-outlook';
import { describeForecastAge } from '@/domain/weather/describe-weather';
import { FORECAST_DAY_COUNT } from '@/domain/weather/forecast';
import { getRidingHours } from '@/domain/weather/riding-hours';
import { useNow } from '@/hooks/use-now';
import type { RidingSelection } from '@/hooks/use-riding-conditions';

import { ForecastCredit } from './forecast-credit';

/** date-fns patterns for the first days, by their offset from today. */
const DAY_PATTERNS = ["'Today', MMM d", "'Tomorrow', MMM d"];

interface RidingDaySheetProps {
  selection: RidingSelection;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** Lists today and the coming days, each with its outlook when the forecast covers it. */
export function RidingDaySheet({
  selection,
  onSelect,
  onClose,
}: Readonly<RidingDaySheetProps>): ReactNode {
  const { now, forecastContext } = selection;
  const nowMs = useNow();
  const dates = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) =>
    addCalendarDays(now.date, dayOffset),
  );
  return (
    <Sheet title="When do you ride?" onClose={onClose}>
      <ScrollContent>
        <Card>
          {dates.map((date, dayOffset) => {
            const hours = forecastContext && getRidingHours(forecastContext, date);
            const outlook = hours && getDayOutlook(hours, forecastContext.temperatureUnit);
            return (
              <CheckRow
                key={date}
                role="radio"
                title={formatCalendarDate(date, DAY_PATTERNS[dayOffset] ?? 'EEEE, MMM d')}
                subtitle={outlook?.summary ?? 'No forecast yet'}
                leading={outlook && <SkyTile sky={outlook.sky} />}
                isChecked={date === selection.date}
                onPress={() => onSelect(date)}
              />
            );
          })}
        </Card>
        <Column>
          <Text variant="caption" color="textMuted">
            {forecastContext
              ? `Air during riding hours. ${describeForecastAge(forecastContext.forecast, nowMs)}.`
              : 'Choose a day, then fetch the weather. The forecast stays on your phone for when you have no signal.'}
          </Text>
          {forecastContext && <ForecastCredit forecast={forecastContext.forecast} />}
        </Column>
      </ScrollContent>
    </Sheet>
  );
}
