import { expect, test } from '@playwright/test';

import { createServerConnection } from '@/adapters/server-connection';
import { ACCOUNT_CASES } from '@test/contract/account-cases';
import { ContractClient } from '@test/contract/contract-client';
import { SYNC_CASES } from '@test/contract/sync-cases';

import { API_URL } from '../support/addresses';
import { getSignInCode } from '../support/sign-in';

// test/contract/fake-server.test.ts runs the same cases against the fake server.
for (const [title, runCase] of Object.entries({ ...ACCOUNT_CASES, ...SYNC_CASES })) {
  test(`the server ${title}`, async () => {
    const client = new ContractClient(createServerConnection(API_URL), getSignInCode);

    await expect(runCase(client)).resolves.toBeUndefined();
  });
}
