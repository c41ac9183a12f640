import { loadStores, type Stores } from '@/services/stores';

import { buildSignedInPhone, type SignedInPhone } from './build-signed-in-phone';
import type { FakeServer } from './fake-server/fake-server';

export type Phone = SignedInPhone & Stores;

/** Loads the stores of a signed-in phone. It syncs only on `syncNow`, until `sync.start()`. */
export async function loadSignedInPhone(server?: FakeServer, email?: string): Promise<Phone> {
  return reloadPhone(await buildSignedInPhone(server, email));
}

/** Loads new stores from the phone's storage, as a restart does. */
export async function reloadPhone(phone: SignedInPhone): Promise<Phone> {
  return { ...phone, ...(await loadStores(phone.services)) };
}
