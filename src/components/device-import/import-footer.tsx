import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenFooter } from '@/components/ui/screen';
import type { Session } from '@/domain/journal/session';
import type { ImportCandidate } from '@/domain/laps/plan-import';
import { SAVE_FAILURE_MESSAGE, SAVE_FAILURE_TITLE } from '@/hooks/notices';
import type { RecordingImporter } from '@/hooks/use-recording-import';
import { useRecords } from '@/hooks/use-records';
import { formatCount } from '@/utils/format-count';

interface ImportFooterProps {
  selected: readonly ImportCandidate[];
  hasNewRecordings: boolean;
  session: Session | undefined;
  importer: RecordingImporter;
  onImport: () => void;
}

function listWarnings(selected: readonly ImportCandidate[], typedLapCount: number): string[] {
  const warnings: string[] = [];
  if (selected.some(({ isSameTrack }) => !isSameTrack)) {
    warnings.push('Laps from another track would count toward your bests at this one.');
  }
  if (selected.some(({ isSameTrack, isReversed }) => isSameTrack && isReversed)) {
    warnings.push('Laps ridden the other way would count toward your best in this direction.');
  }
  if (typedLapCount > 0 && selected.some(({ recording }) => recording.laps.length > 0)) {
    warnings.push(`This replaces the ${formatCount(typedLapCount, 'lap')} that you typed.`);
  }
  return warnings;
}

function getImportLabel(selectedCount: number, session: Session | undefined): string {
  if (session) return `Attach to Session ${session.number}`;
  return selectedCount === 0 ? 'Import' : `Import ${formatCount(selectedCount, 'session')}`;
}

export function ImportFooter({
  selected,
  hasNewRecordings,
  session,
  importer: { editor, fraction },
  onImport,
}: Readonly<ImportFooterProps>): ReactNode {
  const lapLists = useRecords('lapList');
  const warnings = listWarnings(selected, (session && lapLists.get(session.id))?.laps.length ?? 0);

  if (editor.isSaving) {
    return (
      <ScreenFooter>
        <ProgressBar label="Import" fraction={fraction} />
        <Button label="Importing" isBusy onPress={onImport} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {editor.hasFailed && (
        <Banner tone="danger" title={SAVE_FAILURE_TITLE} message={SAVE_FAILURE_MESSAGE} />
      )}
      {warnings.length > 0 && <Banner tone="warning" message={warnings.join(' ')} />}
      {hasNewRecordings ? (
        <Button
          label={getImportLabel(selected.length, session)}
          isDisabled={selected.length === 0}
          onPress={onImport}
        />
      ) : (
        <Button label="Done" onPress={editor.cancel} />
      )}
    </ScreenFooter>
  );
}
