import { mapZones, ZONES } from '@/domain/wear/wear-photo';
import { serializeJournal } from '@/services/export/journal-export';
import { restoreJournal } from '@/services/export/restore-journal';
import { buildSession } from '@test/build-records';
import { RIDER_EMAIL } from '@test/build-signed-in-phone';
import { buildAnalysisRequest, CENTRE_GRAINING } from '@test/build-wear';
import { FakeHttpError } from '@test/fake-server/fake-route';
import { loadSignedInPhone, reloadPhone } from '@test/load-phone';

const session = buildSession();

beforeEach(() => jest.useFakeTimers());

const getTables = (phone) => phone.journal.state.getState().tables;
const getAnalysis = (phone) => getTables(phone).wearAnalysis.getChildren(session.id)[0];
const getPhoto = (phone, zone) =>
  getTables(phone)
    .wearPhoto.getAll()
    .find((photo) => photo.zone === zone);
const getUploadState = (phone, zone) =>
  phone.photos.index.state.getState().uploadStates[getPhoto(phone, zone).id];
const countRequests = (phone, path) =>
  phone.server.requests.filter((request) => request.path.startsWith(path)).length;

async function readFile(phone, photoId) {
  await jest.advanceTimersByTimeAsync(0);
  return phone.services.files.readText(`wear-photo-${photoId}.jpg`);
}

function addPhoto(phone, zone, uri = `file:///cache/${zone}.jpg`) {
  return phone.photos.addPhoto(
    { sessionId: session.id, tire: 'rear', zone },
    { uri, isSquare: true },
  );
}

/** Takes three photos and queues their analysis, without syncing. */
async function capture() {
  const phone = await loadSignedInPhone();
  await phone.journal.save('session', session);
  for (const zone of ZONES) await addPhoto(phone, zone);
  const request = buildAnalysisRequest(mapZones((zone) => getPhoto(phone, zone)));
  await phone.analysisQueue.addRequest(request);
  return { ...phone, request };
}

describe('photo files', () => {
  it('keeps the resized photo and deletes the original', async () => {
    const phone = await capture();

    expect(await readFile(phone, getPhoto(phone, 'left').id)).toBe(
      'file:///cache/left-resized.jpg',
    );
    expect(phone.services.files.deleteTemporaryFile).toHaveBeenCalledWith('file:///cache/left.jpg');
  });

  it('replaces the record and the file on a retake', async () => {
    const phone = await capture();
    const replacedId = getPhoto(phone, 'left').id;

    await addPhoto(phone, 'left', 'file:///cache/retake.jpg');

    expect(getTables(phone).wearPhoto.get(replacedId)).toBeUndefined();
    expect(await readFile(phone, replacedId)).toBeNull();
    expect(await readFile(phone, getPhoto(phone, 'left').id)).toBe(
      'file:///cache/retake-resized.jpg',
    );
  });

  it('keeps the earlier photo when a retake cannot be stored', async () => {
    const phone = await capture();
    jest
      .spyOn(phone.services.files, 'moveTemporaryFile')
      .mockRejectedValue(new Error('Disk full.'));

    await expect(addPhoto(phone, 'left', 'file:///cache/retake.jpg')).rejects.toThrow('Disk full.');

    expect(await readFile(phone, getPhoto(phone, 'left').id)).toBe(
      'file:///cache/left-resized.jpg',
    );
    expect(phone.photos.getUnsentIds()).toHaveLength(3);
  });

  it('deletes the files and the queued request with the session', async () => {
    const phone = await capture();

    await phone.journal.remove('session', session.id);

    expect(await readFile(phone, phone.request.photoIds.left)).toBeNull();
    expect(phone.analysisQueue.state.getState().pendingCount).toBe(0);
  });

  it('deletes the files when another phone deletes the session', async () => {
    const phone = await capture();
    await phone.sync.syncNow();
    const otherPhone = await loadSignedInPhone(phone.server);
    await otherPhone.sync.syncNow();
    await otherPhone.journal.remove('session', session.id);
    await otherPhone.sync.syncNow();

    await phone.sync.syncNow();

    expect(await readFile(phone, phone.request.photoIds.left)).toBeNull();
  });

  it('leaves nothing after the phone’s data is erased', async () => {
    const phone = await capture();

    await phone.accountActions.erasePhoneData();

    expect(await readFile(phone, phone.request.photoIds.left)).toBeNull();
    expect(await phone.services.storage.getKeys()).toEqual([]);
  });

  it('downloads a photo once on another phone, and never uploads it', async () => {
    const phone = await capture();
    await phone.sync.syncNow();
    const otherPhone = await loadSignedInPhone(phone.server);
    await otherPhone.sync.syncNow();

    await otherPhone.photos.getUri(phone.request.photoIds.left);
    await otherPhone.photos.getUri(phone.request.photoIds.left);

    expect(await readFile(otherPhone, phone.request.photoIds.left)).toBe('downloaded photo');
    expect(countRequests(phone, '/photos/')).toBe(1);
    expect(otherPhone.photos.getUnsentIds()).toEqual([]);
  });

  it('refreshes a refused token for a download', async () => {
    const phone = await capture();
    await phone.sync.syncNow();
    const otherPhone = await loadSignedInPhone(phone.server);
    await otherPhone.sync.syncNow();
    otherPhone.connection.failNextRequest(new FakeHttpError(401, 'unauthorized'), '/photos/');

    await otherPhone.photos.getUri(phone.request.photoIds.left);

    expect(await readFile(otherPhone, phone.request.photoIds.left)).toBe('downloaded photo');
  });

  it('has no URI for another phone’s photo while offline', async () => {
    const { request, server } = await capture();
    const otherPhone = await loadSignedInPhone(server);
    otherPhone.connection.setOnline(false);

    expect(await otherPhone.photos.getUri(request.photoIds.left)).toBeNull();
  });
});

describe('analysis queue', () => {
  it('sends the photos and the request after a restart, and pulls the result', async () => {
    const phone = await reloadPhone(await capture());
    phone.server.wear.findings = CENTRE_GRAINING;

    await phone.sync.syncNow();
    expect(getAnalysis(phone).status).toBe('pending');
    await jest.advanceTimersByTimeAsync(1000);
    await phone.sync.syncNow();

    expect(getAnalysis(phone).findings.map(({ condition }) => condition)).toEqual([
      'even_wear',
      'graining',
      'even_wear',
    ]);
    expect(phone.analysisQueue.state.getState().pendingCount).toBe(0);
  });

  it.each([
    ['a lost reply to an upload', 'dropReply', '/photos'],
    ['a lost reply to the request', 'dropReply', '/analysis'],
    ['a rate limit', new FakeHttpError(429, 'rate_limited'), '/photos'],
    ['a server error', new FakeHttpError(500, 'internal_error'), '/analysis'],
  ])('carries on by itself after %s', async (_description, fault, path) => {
    const phone = await capture();
    phone.connection.failNextRequest(fault, path);

    await phone.sync.syncNow();
    await phone.sync.syncNow();

    expect(phone.serverJournal.getAll('wearAnalysis')).toHaveLength(1);
    expect(phone.analysisQueue.state.getState().pendingCount).toBe(0);
  });

  it('keeps the request queued after a timeout of 15 s', async () => {
    const phone = await capture();
    phone.connection.failNextRequest('timeout', '/analysis');

    void phone.sync.syncNow();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(phone.sync.state.getState().failure).toBe('offline');
    expect(phone.analysisQueue.state.getState().pendingCount).toBe(1);
  });

  it.each([
    ['failed', new FakeHttpError(422, 'invalid_request')],
    ['overQuota', new FakeHttpError(403, 'quota_exceeded')],
  ])('marks a refused photo %s, and holds the request back', async (expectedState, fault) => {
    const phone = await capture();
    phone.connection.failNextRequest(fault, '/photos');

    await phone.sync.syncNow();
    await phone.sync.syncNow();

    expect(ZONES.map((zone) => getUploadState(phone, zone))).toEqual([
      expectedState,
      'uploaded',
      'uploaded',
    ]);
    expect(countRequests(phone, '/analysis')).toBe(0);
  });

  it.each([
    ['photo', new FakeHttpError(422, 'invalid_request')],
    ['quota', new FakeHttpError(403, 'quota_exceeded')],
  ])('reports the sync failure %s while a refused photo waits', async (failure, fault) => {
    const phone = await capture();
    phone.connection.failNextRequest(fault, '/photos');
    await phone.sync.syncNow();

    await phone.sync.syncNow();

    expect(phone.sync.state.getState().failure).toBe(failure);
  });

  it('marks a photo failed when its file is missing', async () => {
    const phone = await capture();
    await phone.services.files.deleteFile(`wear-photo-${phone.request.photoIds.right}.jpg`);

    await phone.sync.syncNow();

    expect(getUploadState(phone, 'right')).toBe('failed');
  });

  it('uploads again on a retry when the server has lost the photos', async () => {
    const phone = await capture();
    phone.connection.failNextRequest('dropRequest', '/analysis');
    await phone.sync.syncNow();
    phone.server.wear.photoKeys.clear();
    await phone.sync.syncNow();
    expect(getAnalysis(phone)).toBeUndefined();

    await phone.analysisQueue.retryRequest(phone.request);
    await phone.sync.syncNow();

    expect(getAnalysis(phone).status).toBe('pending');
  });

  it('drops a request whose photo was retaken', async () => {
    const phone = await capture();
    await addPhoto(phone, 'left');

    await phone.sync.syncNow();

    expect(countRequests(phone, '/analysis')).toBe(0);
    expect(phone.analysisQueue.queue.state.getState().requestsByTire).toEqual({});
  });
});

describe('recovery', () => {
  it('uploads the photos again to a server that was restored from a backup', async () => {
    const phone = await capture();
    await phone.sync.syncNow();
    phone.server.journalsByUserId.clear();
    phone.server.wear.photoKeys.clear();

    await phone.sync.syncNow();

    expect(phone.server.wear.photoKeys.size).toBe(3);
  });

  it('holds a photo back while the server rejects its record', async () => {
    const phone = await capture();
    phone.server.sync.maxRecordCount = 1;

    await phone.sync.syncNow();

    expect(getUploadState(phone, 'left')).toBe('pending');
  });

  it('shows the photos and the analysis again when the deletion loses to a later edit', async () => {
    const phone = await capture();
    await phone.sync.syncNow();
    await phone.journal.remove('session', session.id);
    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    phone.serverJournal.put('session', { ...session, updatedAt });

    await phone.sync.syncNow();

    expect(getTables(phone).wearPhoto.getAll()).toHaveLength(3);
    expect(getAnalysis(phone)).toMatchObject({ deleted: false });
  });
});

function restoreEmptyDatabase({ server }) {
  server.journalsByUserId.clear();
  server.wear.photoKeys.clear();
}

async function moveToNewAccount({ accountActions, server, sync }) {
  server.auth.deleteUser(server.auth.getUserId(RIDER_EMAIL));
  await sync.syncNow();
  await accountActions.requestCode(RIDER_EMAIL);
  const code = server.auth.getCode(RIDER_EMAIL);
  const accountSwitch = await accountActions.verifyCode(RIDER_EMAIL, code);
  await accountSwitch.transferJournal();
}

async function finishAnalysis(phone) {
  await phone.sync.syncNow();
  await jest.advanceTimersByTimeAsync(1000);
  await phone.sync.syncNow();
}

/** Returns a phone of another account that has restored the export of `phone`, without its files. */
async function restoreExport(phone) {
  const text = serializeJournal(phone.journal, new Date());
  const otherPhone = await loadSignedInPhone();
  await restoreJournal(otherPhone.journal, { sizeBytes: text.length, readText: async () => text });
  return otherPhone;
}

describe('an analysis that the server lacks', () => {
  it.each([
    ['a database restore', restoreEmptyDatabase],
    ['a move to a new account', moveToNewAccount],
  ])('finishes when it was pending at %s', async (_, loseAnalysis) => {
    const phone = await capture();
    await phone.sync.syncNow();
    await phone.sync.syncNow();
    await loseAnalysis(phone);

    await finishAnalysis(phone);

    expect(getTables(phone).wearAnalysis.getAll()).toMatchObject([{ status: 'done' }]);
  });

  it('reaches the other phones again with its corrections', async () => {
    const phone = await capture();
    const corrections = { left: 'hot_tear', centre: null, right: null };
    await phone.analysisQueue.addRequest({ ...phone.request, corrections });
    await finishAnalysis(phone);
    restoreEmptyDatabase(phone);
    await finishAnalysis(phone);
    const otherPhone = await loadSignedInPhone(phone.server);

    await otherPhone.sync.syncNow();

    expect(getAnalysis(otherPhone)).toMatchObject({ status: 'done', corrections });
  });

  it('does not replace a correction that is still queued', async () => {
    const phone = await capture();
    await finishAnalysis(phone);
    const corrections = { left: 'hot_tear', centre: null, right: null };
    await phone.analysisQueue.addRequest({ ...phone.request, corrections });
    restoreEmptyDatabase(phone);

    await finishAnalysis(phone);

    expect(getAnalysis(phone).corrections).toEqual(corrections);
  });

  it('is refused once when it was pending in an export, which has no photos', async () => {
    const phone = await capture();
    await phone.sync.syncNow();
    const otherPhone = await restoreExport(phone);

    await finishAnalysis(otherPhone);

    const { requestsByTire } = otherPhone.analysisQueue.queue.state.getState();
    expect(Object.values(requestsByTire)).toMatchObject([{ isRefused: true }]);
    expect(countRequests(otherPhone, '/analysis')).toBe(1);
  });

  it('is not requested when it was done in an export', async () => {
    const phone = await capture();
    await finishAnalysis(phone);
    const otherPhone = await restoreExport(phone);

    await otherPhone.sync.syncNow();

    expect(countRequests(otherPhone, '/analysis')).toBe(0);
  });
});
