import { FakeConnection } from '@test/fake-server/fake-connection';

import { ACCOUNT_CASES } from './account-cases';
import { ContractClient } from './contract-client';
import { SYNC_CASES } from './sync-cases';

// e2e/flows/contract.spec.ts runs the same cases against the real server.
it.each(Object.entries({ ...ACCOUNT_CASES, ...SYNC_CASES }))('%s', async (_title, runCase) => {
  const { services, server } = new FakeConnection();
  const getCode = (email) => Promise.resolve(server.auth.getCode(email));

  await expect(runCase(new ContractClient(services.server, getCode))).resolves.toBeUndefined();
});
