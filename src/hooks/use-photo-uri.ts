import { useEffect, useState } from 'react';

import { useIsOnline } from './use-is-online';
import { useStores } from './use-stores';
import { useSyncState } from './use-sync-state';

/** Returns the photo's URI, undefined while it loads, or null while it cannot be downloaded. */
export function usePhotoUri(photoId: string): string | null | undefined {
  const { photos } = useStores();
  const isOnline = useIsOnline();
  const { lastSyncedAt } = useSyncState();
  const [result, setResult] = useState<{ photoId: string; uri: string | null }>();
  const uri = result?.photoId === photoId ? result.uri : undefined;
  const isLoaded = typeof uri === 'string';

  // A new connection or a finished sync is another chance for a failed download.
  useEffect(() => {
    if (isLoaded) return;
    let isCurrent = true;
    void photos.getUri(photoId).then((loadedUri) => {
      if (isCurrent) setResult({ photoId, uri: loadedUri });
    });
    return () => {
      isCurrent = false;
    };
  }, [photos, photoId, isLoaded, isOnline, lastSyncedAt]);

  return uri;
}
