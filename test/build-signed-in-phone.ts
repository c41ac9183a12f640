import { AccountStore } from '@/services/account/account-store';
import { createApiClient } from '@/services/api/api-client';
import type { Services } from '@/services/services';

import { buildServices } from './build-services';
import { FakeConnection } from './fake-server/fake-connection';
import type { FakeJournal } from './fake-server/fake-journal';
import { FakeServer } from './fake-server/fake-server';

export const RIDER_EMAIL = 'rider@example.com';

export interface SignedInPhone {
  /** For `renderApp` or `loadStores`. */
  services: Services;
  connection: FakeConnection;
  server: FakeServer;
  /** The account's records on the server. */
  serverJournal: FakeJournal;
}

/** Builds a phone with a stored login, on which the app starts signed in. */
export async function buildSignedInPhone(
  server = new FakeServer(),
  email = RIDER_EMAIL,
): Promise<SignedInPhone> {
  const connection = new FakeConnection(server);
  const services = buildServices(connection.services);
  const account = new AccountStore(services, createApiClient(services.server));
  await account.signIn(server.auth.createLogin(email));
  const serverJournal = server.getJournal(server.auth.getUserId(email));
  return { services, connection, server, serverJournal };
}
