import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TrackBadge } from '@/components/tracks/track-badge';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { FONTS } from '@/constants/theme';
import { formatLapTime } from '@/domain/journal/lap-time';
import { findDayBest } from '@/domain/journal/personal-bests';
import type { TrackDay } from '@/domain/journal/track-day';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { useDayContext } from '@/hooks/use-day-context';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useRecordTables } from '@/hooks/use-records';
import { formatCount } from '@/utils/format-count';

import { getDayHref } from './journal-links';

/** Leaves room for the lap time beside the track's name. */
const NARROW_BADGE_SIZE = 40;

interface DayCardProps {
  day: TrackDay;
  isPersonalBest: boolean;
  outline: string | undefined;
}

export function DayCard({ day, isPersonalBest, outline }: Readonly<DayCardProps>): ReactNode {
  const tables = useRecordTables();
  const { track, trackName, bikeName } = useDayContext(day);
  const isNarrow = useIsNarrowScreen();
  const best = findDayBest(tables, day);
  const sessionCount = tables.session.getChildren(day.id).length;
  return (
    <Card>
      <ListRow
        label={formatCalendarDate(day.date)}
        title={trackName}
        subtitle={`${bikeName} · ${sessionCount === 0 ? 'No sessions' : formatCount(sessionCount, 'session')}`}
        leading={
          <TrackBadge
            track={track}
            outline={outline}
            direction={day.direction}
            size={isNarrow ? NARROW_BADGE_SIZE : undefined}
          />
        }
        trailing={
          best && (
            <Column style={styles.time}>
              {isPersonalBest && <Chip tone="bestLap" label="Best" />}
              <Text variant={isNarrow ? 'subheading' : 'heading'} style={styles.timeText}>
                {formatLapTime(best.timeMs)}
              </Text>
            </Column>
          )
        }
        onPress={() => router.push(getDayHref(day.id))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { marginLeft: 'auto', alignItems: 'flex-end' },
  timeText: { fontFamily: FONTS.display },
});
