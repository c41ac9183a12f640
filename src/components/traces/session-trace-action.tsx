import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportButton } from '@/components/device-import/import-button';
import { Button } from '@/components/ui/button';
import type { Session } from '@/domain/journal/session';
import type { TrackDay } from '@/domain/journal/track-day';
import { listLapChoices } from '@/domain/traces/lap-choices';
import { useRecordTables } from '@/hooks/use-records';

interface SessionTraceActionProps {
  day: TrackDay;
  session: Session;
  selectedLapId: string | undefined;
}

/** Offers the lap comparison for a session with a trace, and a recording for one without. */
export function SessionTraceAction({
  day,
  session,
  selectedLapId = '',
}: Readonly<SessionTraceActionProps>): ReactNode {
  const tables = useRecordTables();
  if (session.traceOutline === null) return <ImportButton dayId={day.id} sessionId={session.id} />;
  if (listLapChoices(tables, day, session).length < 2) return null;
  const params = { sessionId: session.id, lapId: selectedLapId };
  return (
    <Button
      label="Compare two laps"
      variant="secondary"
      onPress={() => router.push({ pathname: '/journal/compare-laps', params })}
    />
  );
}
