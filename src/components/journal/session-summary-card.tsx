import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { getSessionBests } from '@/domain/journal/best-lap';
import { findPersonalBest } from '@/domain/journal/personal-bests';
import type { Session } from '@/domain/journal/session';
import { formatStartTime } from '@/domain/journal/session-time';
import type { TrackDay } from '@/domain/journal/track-day';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { useDayContext } from '@/hooks/use-day-context';
import { useRecordTables } from '@/hooks/use-records';

import { BestLapMetric, PERSONAL_BEST_BAND } from './best-lap-metric';

interface SessionSummaryCardProps {
  day: TrackDay;
  session: Session;
  onAddLaps: () => void;
}

/** Where and when the session was ridden, and its best lap. */
export function SessionSummaryCard({
  day,
  session,
  onAddLaps,
}: Readonly<SessionSummaryCardProps>): ReactNode {
  const tables = useRecordTables();
  const { trackName, scopeLabel, timeZone } = useDayContext(day);
  const [best] = getSessionBests(tables, day, [session]);
  const personalBest = findPersonalBest(tables, day);
  return (
    <Card band={personalBest?.session.id === session.id ? PERSONAL_BEST_BAND : undefined}>
      <CardSection>
        {best && personalBest ? (
          <BestLapMetric best={best} personalBest={personalBest} />
        ) : (
          <Row isWrapping justify="space-between">
            <Text variant="headline">No timed laps</Text>
            <TextButton label="Add laps" onPress={onAddLaps} />
          </Row>
        )}
        <Text variant="caption" color="textMuted">
          {trackName} · {scopeLabel}
          {'\n'}
          {formatCalendarDate(day.date)} · {formatStartTime(session.startTime, timeZone)}
        </Text>
      </CardSection>
    </Card>
  );
}
