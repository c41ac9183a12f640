import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import type { FittedTire } from '@/domain/tires/advise-fitted-tires';
import { intersectWindows } from '@/domain/tires/verdict';
import { describeDay } from '@/domain/weather/day-advice';
import { getRidingHours } from '@/domain/weather/riding-hours';
import { useRidingConditions } from '@/hooks/use-riding-conditions';

/** Says when the forecast leaves the window of the fitted `tires`, which are not the charted set. */
export function FittedDayNote({ tires }: Readonly<{ tires: readonly FittedTire[] }>): ReactNode {
  const { forecastContext, date } = useRidingConditions();
  const hours = forecastContext && getRidingHours(forecastContext, date);
  const compounds = tires.flatMap(({ compound }) => compound ?? []);
  if (!hours || compounds.length === 0) return null;
  return (
    <Text variant="caption" color="textMuted">
      <Text variant="captionBold">Through the day:</Text>{' '}
      {describeDay(hours, intersectWindows(compounds))}
    </Text>
  );
}
