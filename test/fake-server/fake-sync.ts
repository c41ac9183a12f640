import { getNextUpdatedAt } from '@/domain/records/get-next-updated-at';
import { RECORD_SCHEMAS, type RecordKind } from '@/domain/records/record-kinds';
import { resolveOrphans } from '@/domain/records/resolve-orphans';
import type { ApiSchemas } from '@/services/api/api-types';
import { PUSHED_KINDS } from '@/services/sync/pushed-kinds';

import { type FakeJournal, type FakeRow, groupRowsByKind } from './fake-journal';
import { defineRoute, FakeHttpError, type FakeRoute } from './fake-route';
import type { FakeServer } from './fake-server';

const PAGE_SIZE = 500;
const MAX_CLOCK_SKEW_MS = 300_000;

type JournalRecord = FakeRow['record'];
type Rejection = ApiSchemas['RejectedRecord'];

export class FakeSync {
  maxRecordCount = Number.POSITIVE_INFINITY;

  constructor(private readonly server: FakeServer) {}

  readonly routes: FakeRoute[] = [
    defineRoute('post', '/sync', ({ body, accessToken }) =>
      this.syncRecords(this.server.getJournal(this.server.auth.authorize(accessToken)), body),
    ),
  ];

  private syncRecords(
    journal: FakeJournal,
    { cursor, records }: ApiSchemas['SyncRequest'],
  ): ApiSchemas['SyncResponse'] {
    const valuesByKind: Partial<Record<RecordKind, JournalRecord[]>> = records;
    const pushed = PUSHED_KINDS.flatMap((kind) =>
      (valuesByKind[kind] ?? []).map((record) => ({ kind, record })),
    );
    if (pushed.length > PAGE_SIZE) throw new FakeHttpError(422, 'invalid_request');
    const revisionBeforePush = journal.revision;
    if (cursor > revisionBeforePush) throw new FakeHttpError(409, 'cursor_ahead');

    const replaced = pushed.flatMap(({ kind, record }) => {
      const stored = journal.get(kind, record.id);
      return stored ? [{ kind, record: stored }] : [];
    });
    const rejected = pushed.flatMap(({ kind, record }) => this.pushRecord(journal, kind, record));
    const lostTombstones = [...pushed, ...replaced].filter(
      ({ kind, record }) => record.deleted && journal.get(kind, record.id)?.deleted === false,
    );
    resolveOrphans(journal, PUSHED_KINDS, lostTombstones);
    resendAnalyses(journal, records.session ?? []);

    const pushedById = new Map(pushed.map(({ kind, record }) => [kind + record.id, record]));
    const isCorrection = ({ kind, record, revision }: FakeRow): boolean => {
      const pushedRecord = pushedById.get(kind + record.id);
      if (!pushedRecord) return revision > revisionBeforePush;
      return stringifySorted(pushedRecord) !== stringifySorted(record);
    };
    const rows = journal.getRows();
    const changes = rows.filter(
      (row) => row.revision > cursor && row.revision <= revisionBeforePush,
    );
    const pageEnd = changes.length > PAGE_SIZE ? changes[PAGE_SIZE - 1]?.revision : undefined;
    const returnedRows = new Set([...changes.slice(0, PAGE_SIZE), ...rows.filter(isCorrection)]);
    return {
      cursor: pageEnd ?? journal.revision,
      hasMore: pageEnd !== undefined,
      records: groupRowsByKind([...returnedRows]),
      rejected,
    };
  }

  private pushRecord(journal: FakeJournal, kind: RecordKind, value: JournalRecord): Rejection[] {
    const rejection = { kind, id: value.id, message: 'The fake server rejected the record.' };
    const record = RECORD_SCHEMAS[kind].safeParse(value).data;
    if (!record) return [{ ...rejection, code: 'invalid_record' }];
    const stored = journal.get(kind, record.id);
    if (!stored && journal.size >= this.maxRecordCount) {
      return [{ ...rejection, code: 'quota_exceeded' }];
    }
    const nowMs = this.server.getNowMs();
    if (Date.parse(record.updatedAt) > nowMs + MAX_CLOCK_SKEW_MS) {
      record.updatedAt = getNextUpdatedAt(stored?.updatedAt, nowMs);
    }
    if (!stored || getWriteOrderKey(record) > getWriteOrderKey(stored)) journal.put(kind, record);
    return [];
  }
}

/** A new revision replaces the phone's tombstones for the analyses of a deletion that lost. */
function resendAnalyses(journal: FakeJournal, pushedSessions: readonly JournalRecord[]): void {
  const deletedIds = new Set(pushedSessions.filter(({ deleted }) => deleted).map(({ id }) => id));
  for (const analysis of journal.getAll('wearAnalysis')) {
    if (deletedIds.has(analysis.sessionId) && !analysis.deleted)
      journal.put('wearAnalysis', analysis);
  }
}

/** Orders versions by time, then a tombstone over a live record, then by content. */
function getWriteOrderKey(record: JournalRecord): string {
  return `${record.updatedAt} ${Number(record.deleted)} ${stringifySorted(record)}`;
}

function stringifySorted(record: JournalRecord): string {
  return JSON.stringify(record, (_key, value: unknown) =>
    value === null || typeof value !== 'object' || Array.isArray(value)
      ? value
      : Object.fromEntries(
          Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
        ),
  );
}
