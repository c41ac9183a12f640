import { randomUUID } from 'node:crypto';

import { loadStores } from '@/services/stores';
import { buildRecording } from '@test/build-recording';
import { buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { FakeHttpError } from '@test/fake-server/fake-route';
import { loadSignedInPhone, reloadPhone } from '@test/load-phone';

import { saveRecording } from './save-recording';

const day = buildTrackDay();
const { recording, trace } = buildRecording();
const ridingStyle = { hasWarmers: true, pace: 'race' };

async function loadPhoneWithDay(server) {
  const phone = await loadSignedInPhone(server);
  await phone.journal.save('trackDay', day);
  return phone;
}

const importRecording = (phone, sessionId) =>
  saveRecording(
    { ...phone.services, ...phone },
    { recording, trace, dayId: day.id, sessionId, ridingStyle },
  );
const getTables = (phone) => phone.journal.state.getState().tables;
const getSessions = (phone) => getTables(phone).session.getAll();
const getLapTimes = (phone, id) =>
  getTables(phone)
    .lapList.get(id)
    ?.laps.map((lap) => lap.timeMs);
const readFile = (phone, id) => phone.services.files.readText(`trace-${id}.json`);
const waitForFileTasks = () => new Promise((resolve) => setImmediate(resolve));

async function loadPhoneWithImport() {
  const phone = await loadPhoneWithDay();
  await importRecording(phone);
  return { phone, id: getSessions(phone)[0].id };
}

async function loadSyncedPhones() {
  const { phone, id } = await loadPhoneWithImport();
  await phone.sync.syncNow();
  const otherPhone = await loadSignedInPhone(phone.server);
  await otherPhone.sync.syncNow();
  return { phone, otherPhone, id };
}

async function addLoggedSession(phone) {
  const session = buildSession({ trackDayId: day.id, number: 4, hotPsiRear: 26, notes: 'Windy' });
  await phone.journal.save('session', session);
  await phone.journal.save('lapList', buildLapList(session.id, [99_000]));
  return session.id;
}

describe('import', () => {
  it('stores the session, its laps and its trace across a restart', async () => {
    const { phone, id } = await loadPhoneWithImport();

    const restarted = await reloadPhone(phone);

    expect(getSessions(restarted)).toMatchObject([
      {
        source: 'device',
        deviceSerial: '0000000001',
        recordingStartTime: '2026-05-09T16:20:00.000Z',
      },
    ]);
    expect(getLapTimes(restarted, id)).toEqual([62_000, 60_000, 61_000]);
    expect(await restarted.traces.getTrace(id, recording.id)).toMatchObject({
      trace: { t: trace.t },
    });
  });

  it('skips a duplicate, also when both imports run at once', async () => {
    const phone = await loadPhoneWithDay();

    expect(await Promise.all([importRecording(phone), importRecording(phone)])).toEqual([
      true,
      false,
    ]);
    expect(phone.traces.state.getState().pendingCount).toBe(1);
  });

  it('skips a recording that another phone has imported', async () => {
    const { otherPhone } = await loadSyncedPhones();

    expect(await importRecording(otherPhone)).toBe(false);
  });

  it('imports a recording again after its session was deleted', async () => {
    const { phone, id } = await loadPhoneWithImport();
    await phone.journal.remove('session', id);

    expect(await importRecording(phone)).toBe(true);
  });

  it('attaches to a logged session and keeps its setup', async () => {
    const phone = await loadPhoneWithDay();
    const id = await addLoggedSession(phone);

    await importRecording(phone, id);

    expect(getSessions(phone)).toMatchObject([
      { number: 4, hotPsiRear: 26, notes: 'Windy', source: 'device' },
    ]);
    expect(getLapTimes(phone, id)).toEqual([62_000, 60_000, 61_000]);
  });

  it('leaves nothing when the trace file cannot be written', async () => {
    const phone = await loadPhoneWithDay();
    phone.services.files.writeText = () => Promise.reject(new Error('ENOSPC'));

    await expect(importRecording(phone)).rejects.toThrow('ENOSPC');

    expect([getSessions(phone), getTables(phone).lapList.getAll()]).toEqual([[], []]);
  });
});

async function killImport(phone, sessionId) {
  const { storage } = phone.services;
  const { setEntries } = storage;
  await new Promise((resolve) => {
    storage.setEntries = async (entries) => {
      if (!entries[0][0].startsWith('records/lapList/')) return setEntries(entries);
      await setEntries(entries.slice(0, 1));
      resolve();
      await new Promise(jest.fn());
    };
    void importRecording(phone, sessionId);
  });
  storage.setEntries = setEntries;
  return { ...phone, ...(await loadStores(phone.services)) };
}

describe('an import that is killed between its laps and its session', () => {
  it('leaves no laps, session or file after the restart', async () => {
    const phone = await loadPhoneWithDay();
    const id = randomUUID();
    phone.services.createId = jest.fn(randomUUID).mockReturnValueOnce(id);

    const restarted = await killImport(phone);

    expect([getSessions(restarted), restarted.journal.getAllStored('lapList')]).toEqual([[], []]);
    expect(await readFile(restarted, id)).toBeNull();
  });

  it('gives a logged session its typed laps back', async () => {
    const phone = await loadPhoneWithDay();
    const id = await addLoggedSession(phone);

    expect(getLapTimes(await killImport(phone, id), id)).toEqual([99_000]);
  });
});

async function failImportAfterLaps(phone, sessionId) {
  const { storage } = phone.services;
  const { setEntries } = storage;
  storage.setEntries = async (entries) => {
    if (!entries[0][0].startsWith('records/lapList/')) return setEntries(entries);
    storage.setEntries = () => Promise.reject(new Error('ENOSPC'));
    await setEntries(entries.slice(0, 1));
    throw new Error('ENOSPC');
  };
  await expect(importRecording(phone, sessionId)).rejects.toThrow('ENOSPC');
  storage.setEntries = setEntries;
}

describe('an import whose undo also fails', () => {
  it('keeps laps that are typed before the next start', async () => {
    const phone = await loadPhoneWithDay();
    const id = await addLoggedSession(phone);
    await failImportAfterLaps(phone, id);

    await phone.journal.save('lapList', buildLapList(id, [99_000, 98_000]));

    expect(getLapTimes(await reloadPhone(phone), id)).toEqual([99_000, 98_000]);
  });

  it('is undone by the next import', async () => {
    const phone = await loadPhoneWithDay();
    const id = await addLoggedSession(phone);
    await failImportAfterLaps(phone, id);

    await importRecording(phone);

    expect(getLapTimes(await reloadPhone(phone), id)).toEqual([99_000]);
  });
});

describe('sync', () => {
  it('downloads the trace on a second phone once, and then reads it offline', async () => {
    const { otherPhone, id } = await loadSyncedPhones();
    await otherPhone.traces.getTrace(id, recording.id);
    otherPhone.connection.setOnline(false);

    expect(await otherPhone.traces.getTrace(id, recording.id)).toMatchObject({
      trace: { t: trace.t },
    });
  });

  it('uploads the trace again to a server that was restored from a backup', async () => {
    const { phone } = await loadSyncedPhones();
    phone.server.journalsByUserId.clear();

    await phone.sync.syncNow();

    expect(phone.server.requests.filter(({ method }) => method === 'put')).toHaveLength(2);
  });

  it('uploads a trace only once', async () => {
    const { phone } = await loadSyncedPhones();

    await phone.sync.syncNow();

    expect(phone.server.requests.filter(({ method }) => method === 'put')).toHaveLength(1);
  });

  it.each([
    ['a lost request', 'dropRequest', 1],
    ['a rate limit', new FakeHttpError(429, 'rate_limited'), 1],
    ['an unknown session', new FakeHttpError(404, 'not_found'), 1],
    ['a file that is too large', new FakeHttpError(413, 'body_too_large'), 0],
  ])('counts the uploads left after %s', async (_, fault, pendingCount) => {
    const { phone } = await loadPhoneWithImport();
    phone.connection.failNextRequest(fault, '/traces');

    await phone.sync.syncNow();

    expect(phone.traces.state.getState().pendingCount).toBe(pendingCount);
  });

  it.each([
    ['offline', (phone) => phone.connection.setOnline(false)],
    ['signedOut', (phone) => phone.account.signOut()],
    [
      'notUploaded',
      (phone) => phone.connection.failNextRequest(new FakeHttpError(404, 'not_found'), '/traces'),
    ],
    [
      'failed',
      (phone) =>
        phone.connection.failNextRequest(new FakeHttpError(500, 'internal_error'), '/traces'),
    ],
  ])('reports a download as %s', async (status, causeFailure) => {
    const { otherPhone, id } = await loadSyncedPhones();
    await causeFailure(otherPhone);

    expect(await otherPhone.traces.getTrace(id, recording.id)).toEqual({ status });
  });

  it('replaces a damaged file with the server’s copy', async () => {
    const { phone, id } = await loadSyncedPhones();
    await phone.services.files.writeText(`trace-${id}.json`, '{"version"');

    expect(await phone.traces.getTrace(id, recording.id)).toMatchObject({ status: 'loaded' });
  });
});

const getIndexedIds = (phone) => Object.keys(phone.traces.index.state.getState().entries);

/** Returns a phone that has a synced session, whose trace neither it nor the server has. */
async function loadPhoneWithoutTrace() {
  const { phone, id } = await loadPhoneWithImport();
  await phone.traces.reset();
  await phone.services.files.deleteAllFiles();
  await phone.sync.syncNow();
  return { phone, id };
}

describe('refill', () => {
  it('uploads the trace for the other phones', async () => {
    const { phone, id } = await loadPhoneWithoutTrace();

    await phone.traces.refillTrace(id, recording.id, trace);
    await phone.sync.syncNow();

    const otherPhone = await loadSignedInPhone(phone.server);
    expect(await otherPhone.traces.getTrace(id, recording.id)).toMatchObject({ status: 'loaded' });
  });

  it('still counts the trace as missing when its file cannot be written', async () => {
    const { phone, id } = await loadPhoneWithoutTrace();
    phone.services.files.writeText = () => Promise.reject(new Error('ENOSPC'));

    await expect(phone.traces.refillTrace(id, recording.id, trace)).rejects.toThrow('ENOSPC');

    expect(getIndexedIds(phone)).toEqual([]);
  });

  it('counts a trace as missing once its file is found damaged', async () => {
    const { phone, id } = await loadPhoneWithImport();
    await phone.services.files.writeText(`trace-${id}.json`, '{"version"');

    await phone.traces.getTrace(id, recording.id);

    expect(getIndexedIds(phone)).toEqual([]);
  });
});

describe('deletion', () => {
  it.each([
    ['its session', (phone, id) => phone.journal.remove('session', id)],
    ['its day', (phone) => phone.journal.remove('trackDay', day.id)],
    ['the account', (phone) => phone.accountActions.deleteAccount()],
  ])('deletes the file with %s', async (_, deleteOwner) => {
    const { phone, id } = await loadPhoneWithImport();
    expect(await readFile(phone, id)).not.toBeNull();

    await deleteOwner(phone, id);
    await waitForFileTasks();

    expect([await readFile(phone, id), phone.traces.state.getState().pendingCount]).toEqual([
      null,
      0,
    ]);
  });

  it('deletes the file when another phone deletes the session', async () => {
    const { phone, otherPhone, id } = await loadSyncedPhones();
    await otherPhone.journal.remove('session', id);
    await otherPhone.sync.syncNow();

    await phone.sync.syncNow();
    await waitForFileTasks();

    expect(await readFile(phone, id)).toBeNull();
  });

  it('keeps the file of a session record that cannot be read', async () => {
    const { phone, id } = await loadPhoneWithImport();
    await phone.services.storage.setEntries([[`records/session/${id}`, '{"schemaVersion":99}']]);

    expect(await readFile(await reloadPhone(phone), id)).not.toBeNull();
  });
});
