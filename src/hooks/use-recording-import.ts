import { useState } from 'react';

import { findNewBest, findPersonalBest, type NewBest } from '@/domain/journal/personal-bests';
import type { TrackDay } from '@/domain/journal/track-day';
import type { LapDevice } from '@/services/lap-device/lap-device';
import { importRecordings } from '@/services/traces/import-recordings';
import type { RecordingImport } from '@/services/traces/save-recording';
import { formatCount } from '@/utils/format-count';

import { goBack } from './go-back';
import { showNotice } from './notices';
import { type Editor, useEditor } from './use-editor';
import { useServices } from './use-services';
import { useStores } from './use-stores';

type RecordingChoice = Pick<RecordingImport, 'recording' | 'sessionId'>;

export interface RecordingImporter {
  editor: Editor;
  /** From 0 to 1, while `editor.isSaving`. */
  fraction: number;
  /** Is set after an import that beat the personal best, which leaves the screen open to show it. */
  newBest: NewBest | null;
  importChoices: (choices: readonly RecordingChoice[]) => void;
}

function announceImport(importedCount: number, skippedCount: number): void {
  const skippedText = `Skipped ${skippedCount} already in your journal.`;
  showNotice(
    'success',
    `Imported ${formatCount(importedCount, 'session')}`,
    skippedCount > 0 ? skippedText : undefined,
  );
}

/** Saves recordings into `day`. While `hasUnsavedDownload`, leaving the screen asks first. */
export function useRecordingImport(
  lapDevice: LapDevice,
  day: TrackDay,
  hasUnsavedDownload: boolean,
): RecordingImporter {
  const { createId, storage } = useServices();
  const { adviceInputs, journal, traces } = useStores();
  const editor = useEditor(hasUnsavedDownload);
  const [fraction, setFraction] = useState(0);
  const [newBest, setNewBest] = useState<NewBest | null>(null);

  function importChoices(choices: readonly RecordingChoice[]): void {
    const previousBest = findPersonalBest(journal.state.getState().tables, day);
    const ridingStyle = adviceInputs.state.getState();
    const imports = choices.map((choice) => ({ ...choice, dayId: day.id, ridingStyle }));
    const stores = { createId, storage, journal, traces };
    let importedCount = 0;
    setFraction(0);
    void editor.commit(
      async () => {
        importedCount = await importRecordings(stores, lapDevice, imports, setFraction);
      },
      () => {
        const best = findNewBest(journal.state.getState().tables, day, previousBest);
        if (best) {
          setNewBest(best);
          return;
        }
        goBack();
        announceImport(importedCount, choices.length - importedCount);
      },
    );
  }

  return { editor, fraction, newBest, importChoices };
}
