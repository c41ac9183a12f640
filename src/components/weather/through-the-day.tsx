import type { ReactNode } from 'react';

import { SectionHeading } from '@/components/ui/section-heading';
import type { TireSet } from '@/domain/tires/tire-set';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { getRidingHours } from '@/domain/weather/riding-hours';
import { useRidingConditions } from '@/hooks/use-riding-conditions';

import { DayAdvice } from './day-advice';
import { NoForecastCard } from './no-forecast-card';

interface ThroughTheDayProps {
  /** The recommended set, or null when none is. */
  topSet: TireSet | null;
  /** All sets, best first. */
  sets: readonly TireSet[];
}

export function ThroughTheDay({ topSet, sets }: Readonly<ThroughTheDayProps>): ReactNode {
  const selection = useRidingConditions();
  const { forecastContext, date } = selection;
  const hours = forecastContext && getRidingHours(forecastContext, date);
  return (
    <>
      <SectionHeading title="Through the day" detail={formatCalendarDate(date)} />
      {hours ? (
        <DayAdvice topSet={topSet} sets={sets} hours={hours} forecast={forecastContext.forecast} />
      ) : (
        <NoForecastCard selection={selection} />
      )}
    </>
  );
}
