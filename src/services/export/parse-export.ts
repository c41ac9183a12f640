import { z } from 'zod';

import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordsByKind,
} from '@/domain/records/record-kinds';
import { parseJson } from '@/utils/parse-json';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import { EXPORT_FORMAT, EXPORT_VERSION } from './journal-export';

/** An edit must be later than the version it replaces, and instants end with the year 9999. */
const MAX_UPDATED_AT = '9000';
const RECORDS_PER_TASK = 250;

export interface ExportedRecord {
  kind: RecordKind;
  record: RecordsByKind[RecordKind];
}

export type RestoreRefusal =
  | { cause: 'tooLarge' | 'notJson' | 'notJournal' | 'newerVersion' }
  | { cause: 'invalidRecord'; kind: RecordKind; index: number };

type ParsedExport = { records: ExportedRecord[] } | RestoreRefusal;

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int().min(1) });
const bodySchema = z.object({ records: z.record(z.string(), z.array(z.unknown())) });

/** Returns every record of an export file, or the reason to refuse the whole file. */
export async function parseExport(text: string): Promise<ParsedExport> {
  // `trim` also removes a byte order mark, which JSON.parse refuses.
  const json = parseJson(text.trim());
  if (json === undefined) return { cause: 'notJson' };
  const header = headerSchema.safeParse(json).data;
  if (!header) return { cause: 'notJournal' };
  if (header.version > EXPORT_VERSION) return { cause: 'newerVersion' };
  const valuesByKind = bodySchema.safeParse(json).data?.records;
  if (!valuesByKind) return { cause: 'notJournal' };

  const hasUnknownKind = Object.entries(valuesByKind).some(
    ([kind, values]) => values.length > 0 && !Object.hasOwn(RECORD_SCHEMAS, kind),
  );
  return hasUnknownKind ? { cause: 'newerVersion' } : parseRecords(valuesByKind);
}

async function parseRecords(valuesByKind: Record<string, unknown[]>): Promise<ParsedExport> {
  const records: ExportedRecord[] = [];
  for (const kind of RECORD_KINDS) {
    for (const [index, value] of (valuesByKind[kind] ?? []).entries()) {
      const record = RECORD_SCHEMAS[kind].safeParse(value).data;
      if (!record || record.updatedAt > MAX_UPDATED_AT)
        return { cause: 'invalidRecord', kind, index };
      records.push({ kind, record });
      if (records.length % RECORDS_PER_TASK === 0) await yieldToEventLoop();
    }
  }
  return { records };
}
