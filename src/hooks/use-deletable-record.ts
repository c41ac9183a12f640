import { type Href, router } from 'expo-router';
import { useState } from 'react';

import type { RecordKind, RecordsByKind } from '@/domain/records/record-kinds';

import { useRecords } from './use-records';
import { useStores } from './use-stores';
import { useWrite } from './use-write';

/**
 * Returns the record that a screen shows, and a function that deletes it and leaves the screen.
 * The record stays available while the screen slides away.
 */
export function useDeletableRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
): [record: RecordsByKind[Kind] | undefined, deleteRecord: (parentHref: Href) => Promise<void>] {
  const { journal } = useStores();
  const write = useWrite();
  const table = useRecords(kind);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteRecord(parentHref: Href): Promise<void> {
    setIsDeleting(true);
    if (!(await write(journal.remove(kind, id)))) setIsDeleting(false);
    else if (router.canDismiss()) router.back();
    else router.replace(parentHref);
  }

  return [isDeleting ? table.getIncludingDeleted(id) : table.get(id), deleteRecord];
}
