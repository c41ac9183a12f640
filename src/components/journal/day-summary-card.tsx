import type { ReactNode } from 'react';

import { TrackBadge } from '@/components/tracks/track-badge';
import { TrackFacts } from '@/components/tracks/track-facts';
import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Metric } from '@/components/ui/metric';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { findDayBest, findPersonalBest } from '@/domain/journal/personal-bests';
import type { TrackDay } from '@/domain/journal/track-day';
import { useDayContext } from '@/hooks/use-day-context';
import { useRecordTables } from '@/hooks/use-records';
import { useTrackOutlines } from '@/hooks/use-track-outlines';
import { useUnits } from '@/hooks/use-units';
import { formatDegrees } from '@/utils/units';

import { BestLapMetric, PERSONAL_BEST_BAND } from './best-lap-metric';

/** The day at a glance: track, bike, best lap and weather. */
export function DaySummaryCard({ day }: Readonly<{ day: TrackDay }>): ReactNode {
  const tables = useRecordTables();
  const { temperature } = useUnits();
  const outline = useTrackOutlines().get(day.trackId);
  const { track, trackName, bikeName } = useDayContext(day);
  const best = findDayBest(tables, day);
  const personalBest = findPersonalBest(tables, day);
  const formatTemperature = (celsius: number | null): string =>
    celsius === null ? '–' : formatDegrees(celsius, temperature);
  return (
    <Card band={personalBest?.day.id === day.id ? PERSONAL_BEST_BAND : undefined}>
      <CardSection gap="md">
        <Column>
          <Row>
            <Column isFlexible>
              <Text variant="label">{bikeName}</Text>
              <Text role="heading" variant="headline">
                {trackName}
              </Text>
            </Column>
            <TrackBadge track={track} outline={outline} direction={day.direction} />
          </Row>
          {track && <TrackFacts track={track} direction={day.direction} />}
          {day.weatherSummary !== '' && (
            <Text variant="caption" color="textMuted">
              {day.weatherSummary}
            </Text>
          )}
        </Column>
        {best && personalBest && <BestLapMetric best={best} personalBest={personalBest} />}
      </CardSection>
      <SplitRow minCellWidth="auto">
        <Metric label="Air" value={formatTemperature(day.ambientC)} />
        <Metric
          label="Track"
          value={formatTemperature(day.trackC)}
          unit={day.trackC !== null && day.isTrackCEstimated ? 'est.' : undefined}
        />
        <Metric label="Surface" value={day.isWet ? 'Wet' : 'Dry'} />
      </SplitRow>
    </Card>
  );
}
