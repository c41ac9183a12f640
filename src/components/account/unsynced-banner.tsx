import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useSyncState } from '@/hooks/use-sync-state';
import { formatCount } from '@/utils/format-count';

/** Warns, before the journal leaves the phone, of changes that its account does not have. */
export function UnsyncedBanner(): ReactNode {
  const { pendingCount } = useSyncState();
  if (pendingCount === 0) return null;
  return (
    <Banner
      tone="danger"
      title={`${formatCount(pendingCount, 'change')} never synced`}
      message="Export a copy to keep what hasn’t synced."
    />
  );
}
