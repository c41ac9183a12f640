import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useColors } from '@/hooks/use-colors';
import { useJournalExport } from '@/hooks/use-journal-export';
import { useServices } from '@/hooks/use-services';
import { useStores } from '@/hooks/use-stores';
import { restoreJournal } from '@/services/export/restore-journal';
import { formatCount } from '@/utils/format-count';

import { describeRestore, RESTORE_FAILURE_TEXT, type RestoreText } from './describe-restore';

export function JournalDataCard(): ReactNode {
  const { crashReporter, documents } = useServices();
  const { journal } = useStores();
  const unreadableCount = useStore(journal.state, (state) => state.unreadableCount);
  const { isExporting, errorMessage, exportJournal } = useJournalExport();
  const { isRunning: isRestoring, run } = useAsyncAction();
  const [restoreText, setRestoreText] = useState<RestoreText | null>(null);
  const spinner = <ActivityIndicator aria-hidden color={useColors().text} />;

  async function restoreFromFile(): Promise<void> {
    setRestoreText(null);
    const file = await documents.pickJsonFile();
    if (file) setRestoreText(describeRestore(await restoreJournal(journal, file)));
  }

  function handleRestoreError(error: unknown): void {
    crashReporter.reportError('journal.restore', error);
    setRestoreText(RESTORE_FAILURE_TEXT);
  }

  return (
    <>
      <Card>
        <ListRow
          title="Export journal"
          subtitle="Every record in one JSON file. GPS traces and photos aren’t included."
          leading={isExporting ? spinner : <Icon name="share" />}
          onPress={exportJournal}
        />
        <ListRow
          title="Restore from a file"
          subtitle="Merges an export into this phone. The newer version of each record wins."
          leading={isRestoring ? spinner : <Icon name="download" />}
          onPress={() => run(restoreFromFile, handleRestoreError)}
        />
      </Card>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      {restoreText && <Banner {...restoreText} />}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, 'record')} couldn’t be read`}
          message="Outlap keeps what it can’t read on this phone, but can’t show, sync or export it."
        />
      )}
    </>
  );
}
