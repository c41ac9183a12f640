import type { JournalStore } from '@/services/journal/journal-store';
import type { StoredRecord } from '@/services/journal/stored-record';

import { PUSHED_KINDS } from './pushed-kinds';

const MAX_PAGE_RECORD_COUNT = 500;
/** Far below the server's limit, so that a page also fits the request timeout on a weak signal. */
const MAX_PAGE_JSON_LENGTH = 400_000;

/** Returns the pending records to push next, without those in `excluded`. */
export function selectPushPage(
  journal: JournalStore,
  excluded: ReadonlySet<StoredRecord>,
): StoredRecord[] {
  const page: StoredRecord[] = [];
  let jsonLength = 0;
  for (const stored of iteratePending(journal)) {
    if (excluded.has(stored)) continue;
    page.push(stored);
    jsonLength += JSON.stringify(stored.record).length;
    if (page.length === MAX_PAGE_RECORD_COUNT || jsonLength >= MAX_PAGE_JSON_LENGTH) break;
  }
  return page;
}

/**
 * Yields live records parents first, then tombstones children first. A page boundary then never
 * shows the server a live child under a deleted parent, which could make it restore the parent.
 */
function* iteratePending(journal: JournalStore): Generator<StoredRecord> {
  const tombstoneLists: StoredRecord[][] = [];
  for (const kind of PUSHED_KINDS) {
    const pending = journal.getPending(kind);
    yield* pending.filter(({ record }) => !record.deleted);
    tombstoneLists.unshift(pending.filter(({ record }) => record.deleted));
  }
  yield* tombstoneLists.flat();
}
