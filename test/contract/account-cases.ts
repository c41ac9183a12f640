import assert from 'node:assert/strict';

import { decodeAccessToken } from '@/services/account/login';
import { buildBike, buildTrackDay } from '@test/build-records';

import type { ContractCases } from './contract-client';

const UNAUTHORIZED = { kind: 'unauthorized' };

const getWrongCode = (code: string): string => (code === '000000' ? '111111' : '000000');

export const ACCOUNT_CASES: ContractCases = {
  async 'ignores case and spaces in an address'(client) {
    const first = await client.signIn();

    const second = await client.signIn(` ${client.email.toUpperCase()} `);

    assert.equal(second.email, client.email);
    assert.equal(
      decodeAccessToken(second.accessToken).userId,
      decodeAccessToken(first.accessToken).userId,
    );
  },

  async 'accepts a code once'(client) {
    const code = await client.requestCode();
    await client.verifyCode(code);

    await assert.rejects(client.verifyCode(code), { status: 400, code: 'code_expired' });
  },

  async 'voids a code after five wrong attempts'(client) {
    const code = await client.requestCode();
    for (let attempt = 0; attempt < 5; attempt++) {
      await assert.rejects(client.verifyCode(getWrongCode(code)), { code: 'code_invalid' });
    }

    await assert.rejects(client.verifyCode(code), { code: 'code_expired' });
  },

  async 'answers a repeated refresh with the same refresh token'(client) {
    const tokens = await client.signIn();

    const first = await client.refresh(tokens);
    const repeated = await client.refresh(tokens);

    assert.notEqual(first.refreshToken, tokens.refreshToken);
    assert.equal(repeated.refreshToken, first.refreshToken);
  },

  async 'revokes a login whose older refresh token comes back'(client) {
    const oldest = await client.signIn();
    const current = await client.refresh(await client.refresh(oldest));

    await assert.rejects(client.refresh(oldest), UNAUTHORIZED);

    await assert.rejects(client.refresh(current), UNAUTHORIZED);
  },

  async 'voids both tokens on sign-out'(client) {
    const tokens = await client.signIn();

    await client.request('post', '/auth/sign-out', { body: { refreshToken: tokens.refreshToken } });

    await assert.rejects(client.sync(tokens), UNAUTHORIZED);
    await assert.rejects(client.refresh(tokens), UNAUTHORIZED);
  },

  async 'refuses sync, export and deletion without a token'(client) {
    const body = { cursor: 0, records: {} };

    await assert.rejects(client.request('post', '/sync', { body }), UNAUTHORIZED);
    await assert.rejects(client.request('get', '/export'), UNAUTHORIZED);
    await assert.rejects(client.request('delete', '/account'), UNAUTHORIZED);
  },

  async 'exports a deleted bike but not a deleted day'(client) {
    const tokens = await client.signIn();
    const [bike, day] = [buildBike({ deleted: true }), buildTrackDay()];
    await client.sync(tokens, { bike: [bike], trackDay: [day, buildTrackDay({ deleted: true })] });

    const file = await client.request('get', '/export', { accessToken: tokens.accessToken });

    assert.deepEqual([file.format, file.version], ['outlap-journal', 1]);
    assert.deepEqual([file.records.bike, file.records.trackDay], [[bike], [day]]);
  },

  async 'deletes an account with its records and tokens'(client) {
    const tokens = await client.signIn();
    await client.sync(tokens, { bike: [buildBike()] });

    await client.request('delete', '/account', { accessToken: tokens.accessToken });

    await assert.rejects(client.sync(tokens), UNAUTHORIZED);
    const { records } = await client.sync(await client.signIn());
    assert.deepEqual(records.bike, []);
  },
};
