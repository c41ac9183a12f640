import { RECORD_KINDS } from '@/domain/records/record-kinds';
import type { JournalStore } from '@/services/journal/journal-store';

import type { FileSync } from './file-sync';

/** Marks every record and file as never synced, so that the next sync uploads all of them. */
export async function requeueJournal(
  journal: JournalStore,
  fileSyncs: readonly FileSync[],
): Promise<void> {
  await journal.write(() =>
    RECORD_KINDS.flatMap((kind) => journal.getAllStored(kind)).map((stored) => ({
      ...stored,
      userId: null,
      isPending: true,
    })),
  );
  for (const fileSync of fileSyncs) await fileSync.requeueUploads();
}
