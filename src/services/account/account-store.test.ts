import { buildBike } from '@test/build-records';
import { FakeHttpError } from '@test/fake-server/fake-route';
import { loadSignedInPhone, reloadPhone } from '@test/load-phone';

const getExport = ({ account }) => account.request('get', '/export');
const getStatus = ({ account }) => account.state.getState().status;
const getPaths = ({ server }) => server.requests.map(({ path }) => path);

afterEach(() => jest.restoreAllMocks());

describe('refresh', () => {
  it('shares one refresh between concurrent 401s', async () => {
    const phone = await loadSignedInPhone();
    phone.server.auth.expireAccessTokens();

    await Promise.all([getExport(phone), getExport(phone), getExport(phone)]);

    expect(getPaths(phone).filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('refreshes before sending a token that is about to expire', async () => {
    const phone = await loadSignedInPhone();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 890_000);

    await getExport(phone);

    expect(getPaths(phone)).toEqual(['/auth/refresh', '/export']);
  });

  it('refreshes only once on a phone whose clock is ahead', async () => {
    const phone = await loadSignedInPhone();
    const serverNowMs = Date.now();
    phone.server.getNowMs = () => serverNowMs;
    jest.spyOn(Date, 'now').mockReturnValue(serverNowMs + 86_400_000);

    await getExport(phone);
    await getExport(phone);

    expect(getPaths(phone)).toEqual(['/auth/refresh', '/export', '/export']);
  });

  it.each(['dropRequest', 'dropReply', new FakeHttpError(503, 'database_unavailable')])(
    'stays signed in after a refresh that fails with %s',
    async (fault) => {
      const phone = await loadSignedInPhone();
      phone.server.auth.expireAccessTokens();
      phone.connection.failNextRequest(fault, '/auth/refresh');
      await expect(getExport(phone)).rejects.toThrow();

      await expect(getExport(phone)).resolves.toMatchObject({ version: 1 });
    },
  );

  it('stays signed in when the new tokens cannot be stored', async () => {
    const phone = await loadSignedInPhone();
    phone.server.auth.expireAccessTokens();
    jest.spyOn(phone.services.tokenStorage, 'write').mockRejectedValueOnce(new Error('Locked.'));
    await expect(getExport(phone)).rejects.toThrow('Locked.');

    await expect(getExport(await reloadPhone(phone))).resolves.toMatchObject({ version: 1 });
  });

  it('asks for sign-in after a refused refresh, and keeps the records', async () => {
    const phone = await loadSignedInPhone();
    await phone.journal.save('bike', buildBike());
    phone.server.auth.revokeAllLogins();

    await phone.sync.syncNow();

    const restarted = await reloadPhone(phone);
    expect([getStatus(phone), getStatus(restarted)]).toEqual(['expired', 'expired']);
    expect(restarted.journal.countPending('bike')).toBe(1);
  });

  it('gives up after one refresh when the new token is refused too', async () => {
    const phone = await loadSignedInPhone();
    phone.connection.failNextRequest(new FakeHttpError(401, 'unauthorized'), '/export');
    phone.connection.failNextRequest(new FakeHttpError(401, 'unauthorized'), '/export');

    await expect(getExport(phone)).rejects.toMatchObject({ kind: 'unauthorized' });

    expect([getStatus(phone), getPaths(phone)]).toEqual(['expired', ['/auth/refresh']]);
  });
});

describe('sign-out', () => {
  it('revokes the login on the server', async () => {
    const phone = await loadSignedInPhone();
    const accessToken = await phone.account.getLogin().getAccessToken();

    await phone.account.signOut();

    expect(phone.server.auth.findUserId(accessToken)).toBeUndefined();
  });

  it('works offline, and removes the tokens', async () => {
    const phone = await loadSignedInPhone();
    phone.connection.setOnline(false);

    await phone.account.signOut();

    expect(getStatus(await reloadPhone(phone))).toBe('signedOut');
    expect(await phone.services.tokenStorage.read()).toBeNull();
  });

  it('withholds the reply to a request that was in flight', async () => {
    const phone = await loadSignedInPhone();
    jest.spyOn(phone.server, 'handleRequest').mockImplementationOnce(() => {
      void phone.account.signOut();
      return { version: 1 };
    });

    await expect(getExport(phone)).rejects.toMatchObject({ kind: 'unauthorized' });

    expect(getStatus(phone)).toBe('signedOut');
  });
});

describe('start', () => {
  it('keeps no token outside the secure storage', async () => {
    const { services, account } = await loadSignedInPhone();
    const accessToken = await account.getLogin().getAccessToken();

    const entries = await services.storage.getEntries(await services.storage.getKeys());

    expect(JSON.stringify(entries)).not.toContain(accessToken);
  });

  it('ignores tokens that the keychain kept from an earlier install', async () => {
    const phone = await loadSignedInPhone();
    await phone.services.storage.removeKeys(await phone.services.storage.getKeys());

    expect(getStatus(await reloadPhone(phone))).toBe('signedOut');
  });

  it('ignores the tokens of an account that does not own the journal', async () => {
    const phone = await loadSignedInPhone();
    const otherTokens = phone.server.auth.createLogin('other@example.com');
    await phone.services.tokenStorage.write(JSON.stringify(otherTokens));

    expect(getStatus(await reloadPhone(phone))).toBe('expired');
  });

  it('asks for sign-in when the keychain cannot be read', async () => {
    const phone = await loadSignedInPhone();
    jest.spyOn(phone.services.tokenStorage, 'read').mockRejectedValue(new Error('Keystore.'));

    expect(getStatus(await reloadPhone(phone))).toBe('expired');
  });
});

it('loads an owner that release 1.0.0 stored, without isLoginRefused', async () => {
  const phone = await loadSignedInPhone();
  const owner = {
    userId: phone.server.auth.getUserId('rider@example.com'),
    email: 'rider@example.com',
    isSignedIn: true,
    cursor: 7,
    unreadablePageCursor: null,
    lastSyncedAt: '2026-06-01T10:00:00.000Z',
  };
  await phone.services.storage.setEntries([['journal-owner', JSON.stringify(owner)]]);

  const { account } = await reloadPhone(phone);

  expect(account.owner.state.getState()).toEqual({ ...owner, isLoginRefused: false });
});
