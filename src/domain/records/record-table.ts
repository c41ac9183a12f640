import type { RecordKind, RecordsByKind } from './record-kinds';

/** A read-only view of one kind of record. A change to the kind replaces the view. */
export interface RecordTable<JournalRecord> {
  /** Returns the record unless it is deleted. */
  get: (id: string) => JournalRecord | undefined;
  /** Also returns a deleted record, for the history that names it. */
  getIncludingDeleted: (id: string) => JournalRecord | undefined;
  /** Returns the records that are not deleted, in no particular order. */
  getAll: () => readonly JournalRecord[];
  /** Returns the records under `parentId` that are not deleted, in no particular order. */
  getChildren: (parentId: string) => readonly JournalRecord[];
}

export type RecordTables = { [Kind in RecordKind]: RecordTable<RecordsByKind[Kind]> };
