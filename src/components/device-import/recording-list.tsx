import { type ReactElement, type ReactNode, useState } from 'react';

import { ListContent } from '@/components/ui/list-content';
import type { Session } from '@/domain/journal/session';
import type { TrackDay } from '@/domain/journal/track-day';
import {
  findNearestCandidate,
  type ImportCandidate,
  isPreselected,
} from '@/domain/laps/plan-import';
import type { RecordingImporter } from '@/hooks/use-recording-import';
import type { ListedState } from '@/services/lap-device/download-flow';
import type { LapDevice } from '@/services/lap-device/lap-device';
import { toggleItem } from '@/utils/toggle-item';

import { DirectionBanner } from './direction-banner';
import { DownloadSummary } from './download-summary';
import { ImportFooter } from './import-footer';
import { MissingTracesBanner } from './missing-traces-banner';
import { RecordingCard } from './recording-card';

interface RecordingListProps {
  day: TrackDay;
  lapDevice: LapDevice;
  download: ListedState;
  candidates: readonly ImportCandidate[];
  /** The session to attach one recording to. Without it, any number can be imported. */
  session: Session | undefined;
  importer: RecordingImporter;
  onRetry: () => void;
}

function getInitialIds(
  candidates: readonly ImportCandidate[],
  session: Session | undefined,
): string[] {
  const preselected = candidates.filter(isPreselected);
  const nearest = session && findNearestCandidate(preselected, session);
  return (nearest ? [nearest] : preselected).map(({ recording }) => recording.id);
}

export function RecordingList({
  day,
  lapDevice,
  download,
  candidates,
  session,
  importer,
  onRetry,
}: Readonly<RecordingListProps>): ReactNode {
  const [selectedIds, setSelectedIds] = useState(() => getInitialIds(candidates, session));
  const [separateIds, setSeparateIds] = useState<string[]>([]);
  const selected = candidates.filter(
    ({ recording, isImported }) => !isImported && selectedIds.includes(recording.id),
  );
  const choices = selected.map(({ recording, loggedSession }) => ({
    recording,
    sessionId: session?.id ?? (separateIds.includes(recording.id) ? undefined : loggedSession?.id),
  }));

  // The memory can hold weeks of riding, and the latest is what the rider came for.
  const newestFirst = candidates.toReversed();

  function renderCandidate({ item }: { item: ImportCandidate }): ReactElement {
    const { id } = item.recording;
    const loggedSession = session ? undefined : item.loggedSession;
    return (
      <RecordingCard
        candidate={item}
        role={session ? 'radio' : 'checkbox'}
        isSelected={selected.includes(item)}
        onToggle={() => setSelectedIds(session ? [id] : toggleItem(selectedIds, id))}
        merge={
          loggedSession && {
            sessionNumber: loggedSession.number,
            isEnabled: !separateIds.includes(id),
            onChange: () => setSeparateIds(toggleItem(separateIds, id)),
          }
        }
      />
    );
  }

  return (
    <>
      <ListContent
        data={newestFirst}
        keyExtractor={({ recording }) => recording.id}
        renderItem={renderCandidate}
        ListHeaderComponent={
          <>
            <DownloadSummary download={download} onRetry={onRetry} />
            <DirectionBanner day={day} candidates={candidates} />
            <MissingTracesBanner lapDevice={lapDevice} recordings={download.listing.sessions} />
          </>
        }
      />
      <ImportFooter
        selected={selected}
        hasNewRecordings={candidates.some(({ isImported }) => !isImported)}
        session={session}
        importer={importer}
        onImport={() => importer.importChoices(choices)}
      />
    </>
  );
}
