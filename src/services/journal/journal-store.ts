import { createStore, type StoreApi } from 'zustand/vanilla';

import { getNextUpdatedAt } from '@/domain/records/get-next-updated-at';
import {
  PARENT_LINKS,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordInput,
  type RecordKind,
  type RecordsByKind,
} from '@/domain/records/record-kinds';
import type { RecordTables } from '@/domain/records/record-table';
import type { CrashReporter } from '@/services/crash-reporter';
import type { Services } from '@/services/services';
import { createTaskQueue } from '@/utils/create-task-queue';

import { RecordIndex } from './record-index';
import { RecordStorage } from './record-storage';
import type { StoredRecord } from './stored-record';

interface JournalState {
  tables: RecordTables;
  /** The number of stored values that could not be read. They stay on disk. */
  unreadableCount: number;
}

type RecordIndexes = { [Kind in RecordKind]: RecordIndex<Kind> };
type RecordUpdate = {
  [Kind in RecordKind]: { kind: Kind; id: string; changes: Partial<RecordInput<Kind>> };
}[RecordKind];
type WriteListener = (records: readonly StoredRecord[]) => void;

function createIndexes(): RecordIndexes {
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, new RecordIndex(kind)]),
  ) as RecordIndexes;
}

/** The rider's records. A change becomes visible only after it has been written to storage. */
export class JournalStore {
  readonly state: StoreApi<JournalState>;

  private readonly recordStorage: RecordStorage;
  private readonly crashReporter: CrashReporter;
  private readonly enqueue = createTaskQueue();
  private readonly writeListeners = new Set<WriteListener>();
  private indexes = createIndexes();

  constructor({ storage, crashReporter }: Pick<Services, 'storage' | 'crashReporter'>) {
    this.recordStorage = new RecordStorage(storage);
    this.crashReporter = crashReporter;
    this.state = createStore<JournalState>(() => ({
      tables: this.createTables(RECORD_KINDS) as RecordTables,
      unreadableCount: 0,
    }));
  }

  async load(): Promise<void> {
    const { records, unreadableCount } = await this.recordStorage.readRecords();
    if (unreadableCount > 0) {
      this.crashReporter.reportError('journal.read', new TypeError('A stored record is invalid.'));
    }
    this.replaceAll(records, unreadableCount);
  }

  /** Creates the record, or replaces all of its fields. */
  save<Kind extends RecordKind>(kind: Kind, input: RecordInput<Kind>): Promise<void> {
    return this.write(() => [this.createEdit(kind, input.id, { ...input, deleted: false })]);
  }

  /** Changes the given fields of the record's latest version. */
  update<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    changes: Partial<RecordInput<Kind>>,
  ): Promise<void> {
    return this.write(() => [this.createEdit(kind, id, changes)]);
  }

  /** Changes several records in one storage write. */
  updateAll(updates: readonly RecordUpdate[]): Promise<void> {
    return this.write(() =>
      updates.map(({ kind, id, changes }) => this.createEdit(kind, id, changes)),
    );
  }

  /**
   * Replaces the record and its descendants with tombstones, which keep their fields. They share one
   * `updatedAt`, by which they are restored together if the deletion loses to a later edit.
   */
  remove(kind: RecordKind, id: string): Promise<void> {
    return this.write(() => {
      const tombstones = this.createTombstones(kind, id);
      const latestMs = Math.max(...tombstones.map(({ record }) => Date.parse(record.updatedAt)));
      const updatedAt = new Date(latestMs).toISOString();
      return tombstones.map((stored) => ({ ...stored, record: { ...stored.record, updatedAt } }));
    });
  }

  /**
   * Writes the records that `getRecords` returns. It runs after all earlier writes have finished,
   * so it can decide from the current records without a race.
   */
  write(getRecords: () => readonly StoredRecord[]): Promise<void> {
    return this.enqueue(async () => {
      const records = getRecords();
      if (records.length === 0) return;
      await this.recordStorage.writeRecords(records);
      this.publish(records);
      for (const listener of this.writeListeners) listener(records);
    });
  }

  /** Removes every record from the phone, without leaving tombstones. */
  erase(): Promise<void> {
    return this.enqueue(async () => {
      await this.recordStorage.removeAllRecords();
      this.replaceAll([], 0);
    });
  }

  getStored<Kind extends RecordKind>(kind: Kind, id: string): StoredRecord<Kind> | undefined {
    return this.indexes[kind].getStored(id);
  }

  /** Includes tombstones. */
  getAllStored<Kind extends RecordKind>(kind: Kind): StoredRecord<Kind>[] {
    return this.indexes[kind].getAllStored();
  }

  /** Returns the records, tombstones included, that the server does not have yet. */
  getPending<Kind extends RecordKind>(kind: Kind): StoredRecord<Kind>[] {
    return this.indexes[kind].getPending();
  }

  countPending(kind: RecordKind): number {
    return this.indexes[kind].countPending();
  }

  /** Calls `listener` after each write, whether local or from sync. Returns its unsubscriber. */
  subscribeToWrites(listener: WriteListener): () => void {
    this.writeListeners.add(listener);
    return () => this.writeListeners.delete(listener);
  }

  /** Returns the record's next version, for a `write` of several records at once. */
  createEdit<Kind extends RecordKind>(kind: Kind, id: string, changes: object): StoredRecord<Kind> {
    const previous = this.getStored(kind, id);
    const updatedAt = getNextUpdatedAt(previous?.record.updatedAt, Date.now());
    const record: RecordsByKind[Kind] = RECORD_SCHEMAS[kind].parse({
      ...previous?.record,
      ...changes,
      updatedAt,
    });
    return { kind, record, userId: previous?.userId ?? null, isPending: true };
  }

  /** Lists children first, so that an interrupted deletion leaves a parent to delete again. */
  private createTombstones(kind: RecordKind, id: string): StoredRecord[] {
    const { tables } = this.state.getState();
    const childTombstones = RECORD_KINDS.filter(
      (childKind) => PARENT_LINKS[childKind]?.kind === kind,
    ).flatMap((childKind) =>
      tables[childKind]
        .getChildren(id)
        .flatMap((child) => this.createTombstones(childKind, child.id)),
    );
    return [...childTombstones, this.createEdit(kind, id, { deleted: true })];
  }

  private replaceAll(records: readonly StoredRecord[], unreadableCount: number): void {
    this.indexes = createIndexes();
    for (const stored of records) this.putInIndex(stored);
    this.state.setState({
      tables: this.createTables(RECORD_KINDS) as RecordTables,
      unreadableCount,
    });
  }

  private publish(records: readonly StoredRecord[]): void {
    for (const stored of records) this.putInIndex(stored);
    const changedKinds = [...new Set(records.map((stored) => stored.kind))];
    this.state.setState(({ tables }) => ({
      tables: { ...tables, ...this.createTables(changedKinds) },
    }));
  }

  private putInIndex<Kind extends RecordKind>(stored: StoredRecord<Kind>): void {
    this.indexes[stored.kind].put(stored);
  }

  private createTables(kinds: readonly RecordKind[]): Partial<RecordTables> {
    return Object.fromEntries(kinds.map((kind) => [kind, this.indexes[kind].createTable()]));
  }
}
