import { z } from 'zod';

import { SCHEMA_VERSION } from '@/domain/records/record-fields';
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordsByKind,
} from '@/domain/records/record-kinds';
import type { StorageEntry } from '@/services/key-value-storage';
import { parseJson } from '@/utils/parse-json';

export const RECORD_KEY_PREFIX = 'records/';

/** A record with its sync state, as one storage key holds it. */
export interface StoredRecord<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  record: RecordsByKind[Kind];
  /** The account that the record was last synced with, or null before its first sync. */
  userId: string | null;
  isPending: boolean;
}

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  kind: z.enum(RECORD_KINDS),
  record: z.unknown(),
  userId: z.string().nullable(),
  isPending: z.boolean(),
});

export function getRecordKey(kind: RecordKind, id: string): string {
  return `${RECORD_KEY_PREFIX}${kind}/${id}`;
}

export function encodeStoredRecord(stored: StoredRecord): StorageEntry {
  const value = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...stored });
  return [getRecordKey(stored.kind, stored.record.id), value];
}

/** Returns null when `value` is not a valid record of the current schema version. */
export function decodeStoredRecord(value: string): StoredRecord | null {
  const envelope = envelopeSchema.safeParse(parseJson(value)).data;
  if (!envelope) return null;
  const { kind, userId, isPending } = envelope;
  const record = RECORD_SCHEMAS[kind].safeParse(envelope.record).data;
  return record ? { kind, record, userId, isPending } : null;
}
