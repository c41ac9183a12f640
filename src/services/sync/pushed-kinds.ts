import { RECORD_KINDS, type RecordKind } from '@/domain/records/record-kinds';
import type { ApiSchemas } from '@/services/api/api-types';

/** Is false for a kind that only the server writes. The API's types decide each value. */
const IS_PUSHED: Record<RecordKind, boolean> = {
  bike: true,
  customTrack: true,
  trackDay: true,
  session: true,
  lapList: true,
  wearPhoto: true,
  wearAnalysis: false,
} satisfies {
  [Kind in RecordKind]: Kind extends keyof ApiSchemas['PushedRecords'] ? true : false;
};

export const PUSHED_KINDS = RECORD_KINDS.filter((kind) => IS_PUSHED[kind]);
