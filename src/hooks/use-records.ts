import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import type { RecordKind } from '@/domain/records/record-kinds';
import type { RecordTables } from '@/domain/records/record-table';

import { useStores } from './use-stores';

/** Returns the records of `kind`, and renders again when one of them changes. */
export function useRecords<Kind extends RecordKind>(kind: Kind): RecordTables[Kind] {
  return useStore(useStores().journal.state, (state) => state.tables[kind]);
}

/**
 * Returns the records of every kind, and renders again when any of them changes. That render is
 * deferred, so a run of writes is shown once and the screens below an editor do not delay its save.
 */
export function useRecordTables(): RecordTables {
  return useDeferredValue(useStore(useStores().journal.state, (state) => state.tables));
}
