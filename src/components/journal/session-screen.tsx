import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MissingScreen } from '@/components/navigation/missing-screen';
import { SessionTraceAction } from '@/components/traces/session-trace-action';
import { SessionTraceCard } from '@/components/traces/session-trace-card';
import { DeferredContent } from '@/components/ui/deferred-content';
import { DetailScreen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SessionWear } from '@/components/wear/session-wear';
import { getSessionLaps } from '@/domain/journal/best-lap';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { useDeletableRecord } from '@/hooks/use-deletable-record';
import { useRecordTables } from '@/hooks/use-records';
import { useStores } from '@/hooks/use-stores';
import { useWrite } from '@/hooks/use-write';
import { toggleSessionLap } from '@/services/toggle-session-lap';

import { DeleteButton } from './delete-button';
import { getDayHref } from './journal-links';
import { LapTable } from './lap-table';
import { NotesCard } from './notes-card';
import { SessionSetup } from './session-setup';
import { SessionSummaryCard } from './session-summary-card';
import { SettingChangesCard } from './setting-changes';

export function SessionScreen({ sessionId }: Readonly<{ sessionId: string }>): ReactNode {
  const { journal } = useStores();
  const write = useWrite();
  const tables = useRecordTables();
  const [session, deleteSession] = useDeletableRecord('session', sessionId);
  const [selectedLapId, setSelectedLapId] = useState<string>();
  const day = session && tables.trackDay.get(session.trackDayId);
  if (!session || !day) return <MissingScreen subject="session" />;

  const laps = getSessionLaps(tables, sessionId);
  const editSession = (): void =>
    router.push({ pathname: '/session-editor', params: { dayId: day.id, sessionId } });
  const saveToggledLap = (lapId: string): void =>
    void write(toggleSessionLap(journal, sessionId, lapId));
  // A trace takes the top, so that it stays in view beside the lap that is selected.
  const hasTrace = session.traceOutline !== null;
  const summary = <SessionSummaryCard day={day} session={session} onAddLaps={editSession} />;

  return (
    <DetailScreen
      title={`Session ${session.number}`}
      backLabel={formatCalendarDate(day.date, 'MMM d')}
      backLabelsByRoute={{ index: 'Journal', bests: 'Bests' }}
      backHref={getDayHref(day.id)}
      action={{ label: 'Edit', onPress: editSession }}
    >
      <ScrollContent>
        {!hasTrace && summary}
        <SessionTraceCard session={session} laps={laps} selectedLapId={selectedLapId} />
        {laps.length > 0 && (
          <LapTable
            laps={laps}
            selectedLapId={selectedLapId}
            onSelectLap={setSelectedLapId}
            onToggleLap={saveToggledLap}
          />
        )}
        {hasTrace && summary}
        <DeferredContent>
          <SessionTraceAction day={day} session={session} selectedLapId={selectedLapId} />
          <SettingChangesCard day={day} session={session} note={session.changes} />
          <SessionSetup day={day} session={session} />
          <SessionWear day={day} session={session} />
          <NotesCard notes={session.notes} />
          <DeleteButton
            subject="session"
            consequence="Its laps and photos go with it."
            onDelete={() => void deleteSession(getDayHref(day.id))}
          />
        </DeferredContent>
      </ScrollContent>
    </DetailScreen>
  );
}
