import { buildBike, buildSession, buildTrackDay } from '@test/build-records';
import { loadSignedInPhone, reloadPhone } from '@test/load-phone';

const getSyncBodies = ({ server }) =>
  server.requests.filter(({ path }) => path === '/sync').map(({ body }) => body);

const storePending = ({ journal }, kind, records) =>
  journal.write(() => records.map((record) => ({ kind, record, userId: null, isPending: true })));

it('carries an edit and a deletion to another phone', async () => {
  const first = await loadSignedInPhone();
  const second = await loadSignedInPhone(first.server);
  const [edited, deleted] = [buildBike(), buildBike()];
  await storePending(first, 'bike', [edited, deleted]);
  await first.sync.syncNow();
  await second.sync.syncNow();

  await second.journal.update('bike', edited.id, { nickname: 'Blue' });
  await second.journal.remove('bike', deleted.id);
  await second.sync.syncNow();
  await first.sync.syncNow();

  expect(first.journal.state.getState().tables.bike.getAll()).toMatchObject([{ nickname: 'Blue' }]);
});

it('marks a pushed record with its account', async () => {
  const phone = await loadSignedInPhone();
  const bike = buildBike();
  await phone.journal.save('bike', bike);

  await phone.sync.syncNow();

  expect(phone.journal.getStored('bike', bike.id)).toMatchObject({
    isPending: false,
    userId: phone.server.auth.getUserId('rider@example.com'),
  });
});

it('keeps a record pending when it is edited while its push is in flight', async () => {
  const phone = await loadSignedInPhone();
  const bike = buildBike();
  await phone.journal.save('bike', bike);
  const handleRequest = phone.server.handleRequest.bind(phone.server);
  jest.spyOn(phone.server, 'handleRequest').mockImplementationOnce((request) => {
    void phone.journal.update('bike', bike.id, { nickname: 'Edited in flight' });
    phone.connection.failNextRequest('dropRequest');
    return handleRequest(request);
  });

  await phone.sync.syncNow();

  expect(phone.journal.getPending('bike')).toMatchObject([
    { record: { nickname: 'Edited in flight' } },
  ]);
});

it('pushes and pulls 1,200 records in three pages each', async () => {
  const first = await loadSignedInPhone();
  await storePending(
    first,
    'trackDay',
    Array.from({ length: 1200 }, () => buildTrackDay()),
  );
  const second = await loadSignedInPhone(first.server);

  await first.sync.syncNow();
  await second.sync.syncNow();

  const pageSizes = getSyncBodies(first).map(({ records }) => records.trackDay.length);
  expect(pageSizes).toEqual([500, 500, 200, 0, 0, 0]);
  expect(second.journal.getAllStored('trackDay')).toHaveLength(1200);
});

it('pushes fewer records a page when they are large', async () => {
  const phone = await loadSignedInPhone();
  const notes = 'x'.repeat(4000);
  await storePending(
    phone,
    'trackDay',
    Array.from({ length: 100 }, () => buildTrackDay({ notes })),
  );

  await phone.sync.syncNow();

  expect(getSyncBodies(phone).map(({ records }) => records.trackDay.length)).toEqual([93, 7]);
});

it('deletes a day for good when its tombstones span two pages', async () => {
  const phone = await loadSignedInPhone();
  const day = buildTrackDay();
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  phone.serverJournal.put('trackDay', day);
  for (let index = 0; index < 500; index++) {
    phone.serverJournal.put('session', buildSession({ trackDayId: day.id, updatedAt }));
  }
  await phone.sync.syncNow();

  await phone.journal.remove('trackDay', day.id);
  await phone.sync.syncNow();

  expect(phone.serverJournal.get('trackDay', day.id).deleted).toBe(true);
});

it('syncs the other records when the server rejects one', async () => {
  const phone = await loadSignedInPhone();
  await storePending(phone, 'bike', [buildBike({ year: Number.NaN }), buildBike({ year: 2020 })]);

  await phone.sync.syncNow();

  expect(phone.serverJournal.getAll('bike')).toMatchObject([{ year: 2020 }]);
  expect(phone.journal.countPending('bike')).toBe(1);
  expect(phone.sync.state.getState().failure).toBe('rejected');
});

it('names a full account as the failure', async () => {
  const phone = await loadSignedInPhone();
  phone.server.sync.maxRecordCount = 0;
  await phone.journal.save('bike', buildBike());

  await phone.sync.syncNow();

  expect(phone.sync.state.getState().failure).toBe('quota');
});

it('takes the corrected time of a far-future record, so that later edits win', async () => {
  const first = await loadSignedInPhone();
  const second = await loadSignedInPhone(first.server);
  const bike = buildBike({ updatedAt: '2999-01-01T00:00:00.000Z' });
  await storePending(first, 'bike', [bike]);
  await first.sync.syncNow();
  await second.sync.syncNow();

  await second.journal.update('bike', bike.id, { nickname: 'Later' });
  await second.sync.syncNow();
  await first.sync.syncNow();

  expect(first.journal.getStored('bike', bike.id).record.nickname).toBe('Later');
});

it('pushes every record again to a server that was restored from a backup', async () => {
  const phone = await loadSignedInPhone();
  const userId = phone.server.auth.getUserId('rider@example.com');
  await phone.journal.save('bike', buildBike());
  await phone.sync.syncNow();
  phone.server.journalsByUserId.delete(userId);

  await phone.sync.syncNow();

  expect(phone.server.getJournal(userId).getAll('bike')).toHaveLength(1);
});

it('pulls a page again when its records could not be stored', async () => {
  const phone = await loadSignedInPhone();
  phone.serverJournal.put('bike', buildBike());
  jest.spyOn(phone.services.storage, 'setEntries').mockRejectedValueOnce(new Error('Disk full.'));
  await phone.sync.syncNow();
  expect(phone.sync.state.getState().failure).toBe('storage');

  await phone.sync.syncNow();

  expect(phone.journal.getAllStored('bike')).toHaveLength(1);
});

it('skips a record that it cannot read, and pulls it again at the next start', async () => {
  const phone = await loadSignedInPhone();
  const bike = buildBike({ color: 'teal' });
  phone.serverJournal.put('bike', bike);
  phone.serverJournal.put('trackDay', buildTrackDay());
  await phone.sync.syncNow();
  expect(phone.sync.state.getState().failure).toBe('outdatedApp');
  expect(phone.journal.getAllStored('trackDay')).toHaveLength(1);

  bike.color = 'blue';
  const restarted = await reloadPhone(phone);
  const stopSync = restarted.sync.start();
  await restarted.sync.waitUntilIdle();
  stopSync();

  expect(restarted.journal.getAllStored('bike')).toHaveLength(1);
  expect(restarted.sync.state.getState().failure).toBeNull();
});
