import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PitBoardDrawing } from '@/components/drawings/pit-board-drawing';
import { Card, CardSection } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { scaleWithFont } from '@/constants/scale-with-font';
import { RADII, SPACING } from '@/constants/theme';
import {
  findBestLap,
  findFastest,
  getSessionBests,
  getSessionLaps,
} from '@/domain/journal/best-lap';
import { getDaySessions } from '@/domain/journal/journal-order';
import { formatLapTime } from '@/domain/journal/lap-time';
import type { Session } from '@/domain/journal/session';
import { listSettingChanges } from '@/domain/journal/session-changes';
import { formatStartTime } from '@/domain/journal/session-time';
import type { TrackDay } from '@/domain/journal/track-day';
import { useColors } from '@/hooks/use-colors';
import { useDayContext } from '@/hooks/use-day-context';
import { useRecordTables } from '@/hooks/use-records';
import { useSettingFormats } from '@/hooks/use-setting-formats';
import { formatCount } from '@/utils/format-count';

import { getSessionHref } from './journal-links';
import { LapTrendChart } from './lap-trend-chart';
import { SettingChangeList } from './setting-changes';

const CHART_TITLE = 'Best lap by session';

/** The chart of the day's best laps, and each session with what changed before it. */
export function DaySessions({ day }: Readonly<{ day: TrackDay }>): ReactNode {
  const tables = useRecordTables();
  const { timeZone } = useDayContext(day);
  const sessions = getDaySessions(tables, day.id);
  const bests = getSessionBests(tables, day, sessions);
  const bestSession = findFastest(bests)?.session;
  if (sessions.length === 0) return <NoSessionsCard />;
  return (
    <>
      {bests.length > 1 && (
        <Card>
          <CardSection gap="sm">
            <Text variant="label">{CHART_TITLE}</Text>
            <LapTrendChart
              title={CHART_TITLE}
              points={bests}
              getLabel={({ session }) => `S${session.number}`}
            />
          </CardSection>
        </Card>
      )}
      <SectionHeading title="Sessions" />
      <Card>
        {sessions.map((session, index) => (
          <SessionRow
            key={session.id}
            session={session}
            previous={sessions[index - 1]}
            timeZone={timeZone}
            isBest={session === bestSession}
          />
        ))}
      </Card>
    </>
  );
}

/** Is smaller than an EmptyState, which would push the day's other actions off the screen. */
function NoSessionsCard(): ReactNode {
  return (
    <Card>
      <CardSection>
        <Row isWrapping gap="md">
          <View style={styles.drawing}>
            <PitBoardDrawing />
          </View>
          <Column style={styles.message}>
            <Text role="heading" variant="heading">
              No sessions yet
            </Text>
            <Text variant="caption" color="textMuted">
              Add one each time you come in from the track.
            </Text>
          </Column>
        </Row>
      </CardSection>
    </Card>
  );
}

interface SessionRowProps {
  session: Session;
  previous: Session | undefined;
  timeZone: string;
  isBest: boolean;
}

function SessionRow({ session, previous, timeZone, isBest }: Readonly<SessionRowProps>): ReactNode {
  const colors = useColors();
  const formats = useSettingFormats();
  const tables = useRecordTables();
  const laps = getSessionLaps(tables, session.id);
  const bestLap = findBestLap(laps);
  const changes = previous ? listSettingChanges(previous, session, formats) : [];
  return (
    <Touchable
      onPress={() => router.push(getSessionHref(session.id))}
      style={isBest && { backgroundColor: colors.bestLapSurface }}
    >
      <CardSection gap="sm">
        <Row>
          <Row isWrapping justify="space-between" style={styles.summary}>
            <Column>
              <Text variant="subheading">Session {session.number}</Text>
              <Text variant="caption" color="textMuted">
                {formatStartTime(session.startTime, timeZone)} · {formatCount(laps.length, 'lap')}
              </Text>
            </Column>
            {bestLap && (
              <Column>
                {isBest && <Text variant="label">Day’s best</Text>}
                <Text variant="heading" isTabular>
                  {formatLapTime(bestLap.timeMs)}
                </Text>
              </Column>
            )}
          </Row>
          <Icon name="forward" color="textMuted" size={18} />
        </Row>
        {(changes.length > 0 || session.changes !== '') && (
          <View style={[styles.changes, { borderColor: colors.statusWarning }]}>
            <SettingChangeList changes={changes} note={session.changes} isCompact />
          </View>
        )}
      </CardSection>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  drawing: { flexGrow: 1, width: 130, overflow: 'hidden', borderRadius: RADII.chip },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: scaleWithFont(160) },
  summary: { flex: 1, rowGap: 0 },
  changes: { paddingLeft: SPACING.sm, borderLeftWidth: 3 },
});
