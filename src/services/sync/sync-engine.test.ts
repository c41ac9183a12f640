import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/services/api/api-error';
import { buildBike } from '@test/build-records';
import { FakeHttpError } from '@test/fake-server/fake-route';
import { loadSignedInPhone } from '@test/load-phone';

import { SyncEngine } from './sync-engine';

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const countSyncs = ({ server }) => server.requests.filter(({ path }) => path === '/sync').length;
const createServerError = () => new FakeHttpError(503, 'database_unavailable');

async function startPhone(fileSyncs = []) {
  const phone = await loadSignedInPhone();
  const sync = new SyncEngine({ ...phone, fileSyncs });
  const stop = sync.start();
  await advanceTime(0);
  phone.server.requests.length = 0;
  return { ...phone, sync, stop };
}

function createFileSync() {
  const state = createStore(() => ({ pendingCount: 0 }));
  return { state, upload: jest.fn(async () => state.setState({ pendingCount: 0 })) };
}

beforeEach(() => {
  jest.useFakeTimers();
  // Removes the jitter from the backoff.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('triggers', () => {
  it('sends a burst of changes in one request, and ignores the event that it causes', async () => {
    const phone = await startPhone();

    await phone.journal.save('bike', buildBike());
    await phone.journal.save('bike', buildBike());
    await advanceTime(60_000);

    expect(phone.serverJournal.getAll('bike')).toHaveLength(2);
    expect(countSyncs(phone)).toBe(1);
  });

  it('pulls when the socket announces a change', async () => {
    const phone = await startPhone();

    phone.serverJournal.put('bike', buildBike());
    await advanceTime(0);

    expect(phone.journal.getAllStored('bike')).toHaveLength(1);
  });

  it('syncs at once on reconnecting', async () => {
    const phone = await startPhone();
    phone.connection.setOnline(false);
    await phone.journal.save('bike', buildBike());
    await advanceTime(600_000);
    expect(phone.sync.state.getState()).toMatchObject({ pendingCount: 1, failure: 'offline' });

    phone.connection.setOnline(true);
    await advanceTime(0);

    expect(phone.sync.state.getState()).toMatchObject({ pendingCount: 0, failure: null });
  });

  it('closes the socket in the background, and syncs on foreground', async () => {
    const phone = await startPhone();
    phone.services.appActivity.setState({ isInForeground: false });
    expect(phone.server.events.openSocketCount).toBe(0);

    phone.services.appActivity.setState({ isInForeground: true });
    await advanceTime(0);

    expect(countSyncs(phone)).toBe(1);
  });

  it('sends pending changes at once when the app leaves the foreground', async () => {
    const phone = await startPhone();
    await phone.journal.save('bike', buildBike());

    phone.services.appActivity.setState({ isInForeground: false });
    await advanceTime(0);

    expect(phone.serverJournal.getAll('bike')).toHaveLength(1);
  });

  it('sends nothing after sign-out', async () => {
    const phone = await startPhone();
    await phone.account.signOut();

    await phone.journal.save('bike', buildBike());
    await advanceTime(60_000);

    expect(countSyncs(phone)).toBe(0);
    expect(phone.sync.state.getState().pendingCount).toBe(1);
  });

  it('leaves no timer or socket after it is stopped', async () => {
    const phone = await startPhone();
    await phone.journal.save('bike', buildBike());

    phone.stop();
    await advanceTime(0);

    expect([jest.getTimerCount(), phone.server.events.openSocketCount]).toEqual([0, 0]);
  });
});

describe('failures', () => {
  it('retries after 2, 4 and 8 seconds', async () => {
    const phone = await startPhone();
    const startMs = Date.now();
    const attemptTimesMs = [];
    jest.spyOn(phone.server, 'handleRequest').mockImplementation(() => {
      attemptTimesMs.push(Date.now() - startMs);
      throw createServerError();
    });

    await phone.sync.syncNow();
    await advanceTime(20_000);

    expect(attemptTimesMs).toEqual([0, 2000, 6000, 14_000]);
  });

  it('waits for as long as Retry-After says', async () => {
    const phone = await startPhone();
    phone.connection.failNextRequest(new FakeHttpError(429, 'rate_limited', 40));
    await phone.sync.syncNow();

    await advanceTime(39_999);
    expect(countSyncs(phone)).toBe(0);
    await advanceTime(1);

    expect(countSyncs(phone)).toBe(1);
  });

  it('keeps a change pending after the 15-second timeout', async () => {
    const phone = await startPhone();
    phone.connection.failNextRequest('timeout');
    await phone.journal.save('bike', buildBike());

    await advanceTime(15_500);

    expect(phone.sync.state.getState()).toEqual({
      isSyncing: false,
      pendingCount: 1,
      failure: 'offline',
    });
  });

  it('reports a repeated failure once, without journal content or a token', async () => {
    const phone = await startPhone();
    phone.connection.failNextRequest(createServerError());
    phone.connection.failNextRequest(createServerError());
    await phone.journal.save('bike', buildBike({ notes: 'Private note' }));

    await advanceTime(60_000);

    const reports = phone.services.crashReporter.reportError.mock.calls;
    expect(reports.map(([operation, error]) => [operation, { ...error }])).toEqual([
      [
        'sync.server',
        { name: 'ApiError(503)', kind: 'server', status: 503, code: 'database_unavailable' },
      ],
    ]);
  });

  it('does not report a lack of signal', async () => {
    const phone = await startPhone();
    phone.connection.setOnline(false);

    await phone.sync.syncNow();

    expect(phone.services.crashReporter.reportError).not.toHaveBeenCalled();
  });
});

describe('socket', () => {
  it('catches up on a change that it missed while the socket was down', async () => {
    const phone = await startPhone();
    phone.connection.dropSockets();
    phone.serverJournal.put('bike', buildBike());

    await advanceTime(2000);

    expect(phone.journal.getAllStored('bike')).toHaveLength(1);
  });

  it('reconnects with a new token when the server closes it for an expired one', async () => {
    const phone = await startPhone();

    phone.server.auth.expireAccessTokens();
    await advanceTime(2000);

    expect(phone.server.requests.map(({ path }) => path)).toEqual(['/auth/refresh']);
    expect(phone.server.events.openSocketCount).toBe(1);
  });

  it('asks for sign-in and stops when the login is revoked', async () => {
    const phone = await startPhone();

    phone.server.auth.revokeAllLogins();
    await advanceTime(2000);

    expect(phone.account.state.getState().status).toBe('expired');
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('files', () => {
  it('counts a waiting file as pending, and uploads it', async () => {
    const fileSync = createFileSync();
    const phone = await startPhone([fileSync]);

    fileSync.state.setState({ pendingCount: 2 });
    expect(phone.sync.state.getState().pendingCount).toBe(2);
    await advanceTime(500);

    expect(phone.sync.state.getState().pendingCount).toBe(0);
  });

  it('uploads the other files when one upload fails, and retries that one', async () => {
    const [failing, other] = [createFileSync(), createFileSync()];
    const phone = await startPhone([failing, other]);
    failing.upload.mockRejectedValueOnce(new ApiError('offline'));
    for (const { state } of [failing, other]) state.setState({ pendingCount: 1 });

    await advanceTime(500);
    expect(phone.sync.state.getState()).toMatchObject({ pendingCount: 1, failure: 'offline' });
    await advanceTime(2000);

    expect(phone.sync.state.getState()).toMatchObject({ pendingCount: 0, failure: null });
  });
});
