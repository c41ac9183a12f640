import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewBestScreen } from '@/components/journal/new-best-screen';
import { MissingScreen } from '@/components/navigation/missing-screen';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ModalScreen } from '@/components/ui/modal-screen';
import type { Session } from '@/domain/journal/session';
import type { TrackDay } from '@/domain/journal/track-day';
import { isPreselected, planImport } from '@/domain/laps/plan-import';
import { useDayContext } from '@/hooks/use-day-context';
import { useDownloadFlow } from '@/hooks/use-download-flow';
import { useRecordingImport } from '@/hooks/use-recording-import';
import { useRecordTables } from '@/hooks/use-records';

import { DownloadStep } from './download-step';
import { RecordingList } from './recording-list';

export function DeviceImportScreen(): ReactNode {
  const { dayId, sessionId } = useLocalSearchParams<{ dayId: string; sessionId?: string }>();
  const tables = useRecordTables();
  const day = tables.trackDay.get(dayId);
  if (!day) return <MissingScreen subject="track day" />;
  const session = sessionId === undefined ? undefined : tables.session.get(sessionId);
  if (sessionId !== undefined && !session) return <MissingScreen subject="session" />;
  return <DeviceImport day={day} session={session} />;
}

function DeviceImport({
  day,
  session,
}: Readonly<{ day: TrackDay; session: Session | undefined }>): ReactNode {
  const tables = useRecordTables();
  const { track, timeZone } = useDayContext(day);
  const [state, flow] = useDownloadFlow(day.trackId);
  const recordings = state.step === 'listed' ? state.listing.sessions : [];
  const candidates = planImport(tables, recordings, { day, track, timeZone });
  const hasUnsavedDownload = state.step === 'downloading' || candidates.some(isPreselected);
  const importer = useRecordingImport(flow.lapDevice, day, hasUnsavedDownload);
  const { editor, newBest } = importer;
  if (newBest) return <NewBestScreen newBest={newBest} onClose={editor.cancel} />;

  return (
    <ModalScreen
      title={session ? 'Attach laps' : 'Import laps'}
      leadingAction={{ label: 'Close', onPress: editor.cancel, isDisabled: editor.isSaving }}
    >
      {state.step === 'listed' && candidates.length > 0 ? (
        <RecordingList
          // The preselection depends on the direction.
          key={day.direction}
          day={day}
          lapDevice={flow.lapDevice}
          download={state}
          candidates={candidates}
          session={session}
          importer={importer}
          onRetry={() => void flow.retry()}
        />
      ) : (
        <DownloadStep state={state} flow={flow} />
      )}
      {editor.discardPrompt && (
        <ConfirmDialog
          title="Leave without importing?"
          message="Your sessions stay on the lap timer, but the download would start over."
          confirmLabel="Leave"
          cancelLabel="Stay"
          {...editor.discardPrompt}
        />
      )}
    </ModalScreen>
  );
}
