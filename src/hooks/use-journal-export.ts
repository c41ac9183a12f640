import { format } from 'date-fns/format';
import { useState } from 'react';

import { serializeJournal } from '@/services/export/journal-export';

import { useAsyncAction } from './use-async-action';
import { useServices } from './use-services';
import { useStores } from './use-stores';

interface JournalExport {
  isExporting: boolean;
  /** Is set after a failed export, until the next attempt. */
  errorMessage: string | undefined;
  exportJournal: () => void;
}

/** Shares the phone's journal as a JSON file. It needs no account and no connection. */
export function useJournalExport(): JournalExport {
  const { crashReporter, documents } = useServices();
  const { journal } = useStores();
  const { isRunning, run } = useAsyncAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function shareJournal(): Promise<void> {
    setErrorMessage(undefined);
    const now = new Date();
    const fileName = `outlap-journal-${format(now, 'yyyy-MM-dd')}.json`;
    await documents.shareJsonFile(fileName, serializeJournal(journal, now));
  }

  function handleError(error: unknown): void {
    crashReporter.reportError('journal.export', error);
    setErrorMessage('Couldn’t export. Free some space on your phone and try again.');
  }

  return {
    isExporting: isRunning,
    errorMessage,
    exportJournal: () => run(shareJournal, handleError),
  };
}
