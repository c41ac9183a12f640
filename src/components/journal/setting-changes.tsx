import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { findPreviousSession } from '@/domain/journal/journal-order';
import type { Session } from '@/domain/journal/session';
import {
  listSettingChanges,
  type SessionSettings,
  type SettingChange,
} from '@/domain/journal/session-changes';
import type { TrackDay } from '@/domain/journal/track-day';
import { useRecordTables } from '@/hooks/use-records';
import { useSettingFormats } from '@/hooks/use-setting-formats';

interface SettingChangeListProps {
  changes: readonly SettingChange[];
  note: string;
  isCompact?: boolean;
}

export function SettingChangeList({
  changes,
  note,
  isCompact = false,
}: Readonly<SettingChangeListProps>): ReactNode {
  const variant = isCompact ? 'caption' : 'body';
  return (
    <Column gap={isCompact ? undefined : 'xs'}>
      {changes.map(({ label, text }) => (
        <Row key={label} isWrapping justify="space-between" style={styles.change}>
          <Text variant={variant}>{label}</Text>
          <Text variant={`${variant}Bold`}>{text}</Text>
        </Row>
      ))}
      {note !== '' && (
        <Text variant={variant} color="textMuted" numberOfLines={isCompact ? 2 : undefined}>
          {note}
        </Text>
      )}
    </Column>
  );
}

interface SettingChangesCardProps {
  day: TrackDay;
  session: SessionSettings & Pick<Session, 'id' | 'number'>;
  note?: string;
}

/** What differs from the previous session, with the rider's own note about it. */
export function SettingChangesCard({
  day,
  session,
  note = '',
}: Readonly<SettingChangesCardProps>): ReactNode {
  const formats = useSettingFormats();
  const tables = useRecordTables();
  const previous = findPreviousSession(tables, day, session);
  const changes = previous ? listSettingChanges(previous, session, formats) : [];
  if (changes.length === 0 && note === '') return null;
  const since = previous?.trackDayId === day.id ? `session ${previous.number}` : 'last time out';
  return (
    <Card>
      <CardSection>
        <Text variant="label">Changed since {since}</Text>
        <SettingChangeList changes={changes} note={note} />
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { rowGap: 0 },
});
