import type { ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { Text } from '@/components/ui/text';
import type { BestLap } from '@/domain/journal/best-lap';
import { compareWithPersonalBest } from '@/domain/journal/describe-progress';
import { formatLapTime } from '@/domain/journal/lap-time';
import type { PersonalBest } from '@/domain/journal/personal-bests';

export const PERSONAL_BEST_BAND = { tone: 'bestLap', label: 'Personal best' } as const;

/** The best lap of a day or a session, and how it stands against the personal best. */
export function BestLapMetric({
  best,
  personalBest,
}: Readonly<{ best: BestLap; personalBest: PersonalBest }>): ReactNode {
  return (
    <Column>
      <Metric label="Best lap" variant="metricValue" value={formatLapTime(best.timeMs)} />
      <Text variant="captionBold">{compareWithPersonalBest(best, personalBest)}</Text>
    </Column>
  );
}
