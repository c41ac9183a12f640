import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Tone } from '@/constants/theme';
import type { SyncState } from '@/services/sync/sync-engine';
import type { SyncFailure } from '@/services/sync/sync-failure';
import { formatCount } from '@/utils/format-count';
import { MS_PER_MINUTE } from '@/utils/time-units';

interface SyncText {
  tone: Tone;
  label: string;
  headline: string;
  message?: string;
}

const FAILURE_TEXTS: Record<SyncFailure, Omit<SyncText, 'headline'>> = {
  offline: {
    tone: 'warning',
    label: 'Needs connection',
    message: 'Outlap can’t reach the server. Everything is saved here, and syncs when it can.',
  },
  server: {
    tone: 'danger',
    label: 'Sync failed',
    message: 'The server had a problem. Your journal is safe here, and Outlap keeps trying.',
  },
  storage: {
    tone: 'danger',
    label: 'Sync failed',
    message: 'This phone couldn’t save the update. Free some space and try again.',
  },
  quota: {
    tone: 'danger',
    label: 'Account full',
    message: 'What doesn’t fit stays on this phone. Export your journal to keep a copy.',
  },
  rejected: {
    tone: 'danger',
    label: 'Sync failed',
    message: 'The server refused some changes. They’re safe here, and updating Outlap may fix it.',
  },
  photo: {
    tone: 'danger',
    label: 'Upload failed',
    message: 'A tire photo wasn’t accepted. Retry or retake it in its session.',
  },
  outdatedApp: {
    tone: 'warning',
    label: 'Update Outlap',
    message: 'Part of your journal needs a newer version. It arrives after you update.',
  },
};

export function describePendingCount(pendingCount: number): string {
  return `${formatCount(pendingCount, 'change')} pending sync`;
}

export function describeSyncState(state: SyncState, isOnline: boolean): SyncText {
  const { isSyncing, pendingCount } = state;
  const pendingText = pendingCount > 0 ? describePendingCount(pendingCount) : null;
  const failure = isOnline ? state.failure : 'offline';
  if (failure) return { ...FAILURE_TEXTS[failure], headline: pendingText ?? 'No changes pending' };
  if (pendingText !== null || isSyncing) {
    return { tone: 'tooCold', label: 'Syncing', headline: pendingText ?? 'Checking for changes' };
  }
  return { tone: 'success', label: 'Backed up', headline: 'All synced' };
}

export function describeLastSync(lastSyncedAt: string | null, nowMs: number): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  if (nowMs - Date.parse(lastSyncedAt) < MS_PER_MINUTE) return 'Last synced just now';
  return `Last synced ${formatDistanceStrict(lastSyncedAt, nowMs)} ago`;
}
