import { ApiError } from '@/services/api/api-error';

import type { RejectionCode } from './sync-records';

/** Why the last sync did not finish. */
export type SyncFailure =
  'offline' | 'server' | 'storage' | 'quota' | 'rejected' | 'photo' | 'outdatedApp';

export function classifyError(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  if (error.kind === 'offline') return 'offline';
  return error.code === 'quota_exceeded' ? 'quota' : 'server';
}

/** Returns what a sync without an error has left undone, or null if it is complete. */
export function classifyOutcome(
  rejectionCodes: readonly RejectionCode[],
  hasUnreadableRecords: boolean,
): SyncFailure | null {
  if (rejectionCodes.includes('quota_exceeded')) return 'quota';
  if (rejectionCodes.length > 0) return 'rejected';
  return hasUnreadableRecords ? 'outdatedApp' : null;
}
