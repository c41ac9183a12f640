import { useEffect, useState } from 'react';

import { loadStores, type Stores } from '@/services/stores';

import { useServices } from './use-services';

interface StoreLoader {
  stores: Stores | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Loads the stores once at start, and again on `retry` after a failure. Then starts sync. */
export function useStoreLoader(): StoreLoader {
  const services = useServices();
  const [stores, setStores] = useState<Stores | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    loadStores(services).then(setStores, (error: unknown) => {
      services.crashReporter.reportError('stores.load', error);
      setHasFailed(true);
    });
  }, [services, hasFailed]);

  useEffect(() => stores?.sync.start(), [stores]);

  return { stores, hasFailed, retry: () => setHasFailed(false) };
}
