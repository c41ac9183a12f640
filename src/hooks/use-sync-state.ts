import { useStore } from 'zustand';

import type { SyncState } from '@/services/sync/sync-engine';

import { useStores } from './use-stores';

export function useSyncState(): SyncState & { lastSyncedAt: string | null } {
  const { account, sync } = useStores();
  const lastSyncedAt = useStore(account.owner.state, (owner) => owner.lastSyncedAt);
  return { ...useStore(sync.state), lastSyncedAt };
}
