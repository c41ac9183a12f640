import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Metric } from '@/components/ui/metric';
import { SplitRow } from '@/components/ui/split-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { findBestLap } from '@/domain/journal/best-lap';
import { formatLapTime } from '@/domain/journal/lap-time';
import type { ImportCandidate } from '@/domain/laps/plan-import';
import { formatCalendarDate, formatTimeOfDay } from '@/domain/tracks/local-time';
import { useTracks } from '@/hooks/use-tracks';
import { MS_PER_MINUTE } from '@/utils/time-units';

interface RecordingCardProps {
  candidate: ImportCandidate;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onToggle: () => void;
  /** Is undefined when the recording cannot go into a session that was logged by hand. */
  merge?: { sessionNumber: number; isEnabled: boolean; onChange: (isEnabled: boolean) => void };
}

function getWarning({
  isImported,
  isSameTrack,
  isSameDate,
  isReversed,
}: ImportCandidate): string | null {
  if (isImported) return null;
  if (!isSameTrack) return 'From another track';
  if (!isSameDate) return 'From another day';
  return isReversed ? 'Ridden the other way' : null;
}

function getNote({ isImported, recording }: ImportCandidate): string | null {
  if (isImported) return 'Already in your journal, so it’s skipped.';
  if (recording.laps.length === 0) return 'No full laps in this one.';
  return recording.trackId === null
    ? 'Timed from the fastest straight, since this track’s start/finish line isn’t known.'
    : null;
}

export function RecordingCard({
  candidate,
  role,
  isSelected,
  onToggle,
  merge,
}: Readonly<RecordingCardProps>): ReactNode {
  const { recording, localStart, isImported } = candidate;
  const track = useTracks().getTrack(recording.trackId);
  const bestLap = findBestLap(recording.laps);
  const warning = getWarning(candidate);
  const note = getNote(candidate);
  const rowProps = {
    title: `${formatCalendarDate(localStart.date)} · ${formatTimeOfDay(localStart.minuteOfDay)}`,
    subtitle: track?.name,
  };
  return (
    <Card band={warning === null ? undefined : { tone: 'warning', label: warning }}>
      {isImported ? (
        <ListRow {...rowProps} trailing={<Chip tone="success" label="Imported" />} />
      ) : (
        <CheckRow {...rowProps} role={role} isChecked={isSelected} onPress={onToggle} />
      )}
      <SplitRow minCellWidth="auto">
        <Metric label="Best lap" value={bestLap ? formatLapTime(bestLap.timeMs) : '–'} />
        <Metric label="Laps" value={String(recording.laps.length)} />
        <Metric
          label="Time"
          value={String(Math.round(recording.durationMs / MS_PER_MINUTE))}
          unit="min"
        />
      </SplitRow>
      {note !== null && (
        <CardSection>
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        </CardSection>
      )}
      {merge && isSelected && (
        <SwitchRow
          label={`Add to Session ${merge.sessionNumber}`}
          description="Keeps the setup that you logged."
          value={merge.isEnabled}
          onChange={merge.onChange}
        />
      )}
    </Card>
  );
}
