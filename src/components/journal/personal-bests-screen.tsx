import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TrackBadge } from '@/components/tracks/track-badge';
import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListContent } from '@/components/ui/list-content';
import { ListRow } from '@/components/ui/list-row';
import { DetailScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { describeProgress } from '@/domain/journal/describe-progress';
import { formatLapTime } from '@/domain/journal/lap-time';
import {
  calculatePersonalBests,
  getScopeKey,
  type PersonalBest,
} from '@/domain/journal/personal-bests';
import { getYear } from '@/domain/journal/track-day';
import { formatCalendarDate, formatDateWithYear } from '@/domain/tracks/local-time';
import { useDayContext } from '@/hooks/use-day-context';
import { useRecordTables } from '@/hooks/use-records';
import { useTrackOutlines } from '@/hooks/use-track-outlines';

import { EmptyPersonalBests } from './empty-personal-bests';
import { getSessionHref } from './journal-links';
import { LapTrendChart } from './lap-trend-chart';

export function PersonalBestsScreen(): ReactNode {
  return (
    <DetailScreen title="Personal bests" backLabel="Journal" backHref="/journal">
      <PersonalBestList />
    </DetailScreen>
  );
}

function PersonalBestList(): ReactNode {
  const outlines = useTrackOutlines();
  const personalBests = calculatePersonalBests(useRecordTables());
  return (
    <ListContent
      data={personalBests}
      keyExtractor={({ day }) => getScopeKey(day)}
      renderItem={({ item }) => (
        <PersonalBestCard best={item} outline={outlines.get(item.day.trackId)} />
      )}
      ListEmptyComponent={EmptyPersonalBests}
    />
  );
}

function PersonalBestCard({
  best,
  outline,
}: Readonly<{ best: PersonalBest; outline: string | undefined }>): ReactNode {
  const { day, session, dayBests } = best;
  const { track, trackName, scopeLabel } = useDayContext(day);
  const years = new Set(dayBests.map((dayBest) => getYear(dayBest.day)));
  const datePattern = years.size > 1 ? 'MMM ’yy' : 'MMM d';
  return (
    <Card band={{ tone: 'bestLap', label: trackName }}>
      <CardSection gap="md">
        <Row>
          <Column isFlexible>
            <Text variant="caption" color="textMuted">
              {scopeLabel}
            </Text>
            <Text variant="metricValue">{formatLapTime(best.timeMs)}</Text>
            <Text variant="captionBold">{describeProgress(best)}</Text>
          </Column>
          <TrackBadge track={track} outline={outline} direction={day.direction} />
        </Row>
        {dayBests.length > 1 && (
          <LapTrendChart
            title="Best lap by day"
            points={dayBests}
            getLabel={(dayBest) => formatCalendarDate(dayBest.day.date, datePattern)}
          />
        )}
      </CardSection>
      <ListRow
        title={`Session ${session.number} · ${formatDateWithYear(day.date)}`}
        titleVariant="bodyBold"
        titleColor="link"
        icon="forward"
        onPress={() => router.push(getSessionHref(session.id))}
      />
    </Card>
  );
}
