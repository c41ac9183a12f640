import { buildBike, buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { buildServices } from '@test/build-services';
import { getSeedEntries } from '@test/seed';

import { JournalStore } from './journal-store';

const getTables = (journal) => journal.state.getState().tables;

async function reloadJournal(services) {
  const journal = new JournalStore(services);
  await journal.load();
  return journal;
}

async function loadJournal(records = {}, entries = []) {
  const services = buildServices();
  await services.storage.setEntries([...getSeedEntries({ records }), ...entries]);
  return { services, journal: await reloadJournal(services) };
}

function buildDayWithSession() {
  const day = buildTrackDay();
  const session = buildSession({ trackDayId: day.id });
  return { trackDay: [day], session: [session], lapList: [buildLapList(session.id, [110_100])] };
}

afterEach(() => jest.restoreAllMocks());

describe('writes', () => {
  it('gives the tombstones of one deletion the same updatedAt', async () => {
    const records = buildDayWithSession();
    records.session[0].updatedAt = '2999-01-01T00:00:00.000Z';
    const { journal } = await loadJournal(records);

    await journal.remove('trackDay', records.trackDay[0].id);

    const tombstones = Object.keys(records).flatMap((kind) => journal.getAllStored(kind));
    expect(new Set(tombstones.map(({ record }) => record.updatedAt))).toEqual(
      new Set(['2999-01-01T00:00:00.001Z']),
    );
  });

  it('keeps a saved record, pending, after a restart', async () => {
    const { services, journal } = await loadJournal();

    await journal.save('bike', buildBike({ nickname: 'Blue' }));

    const restarted = await reloadJournal(services);
    expect(restarted.getPending('bike')).toMatchObject([
      { userId: null, record: { nickname: 'Blue' } },
    ]);
  });

  it('shows nothing of a failed write, and accepts the next one', async () => {
    const { services, journal } = await loadJournal();
    jest.spyOn(services.storage, 'setEntries').mockRejectedValueOnce(new Error('Disk is full.'));

    await expect(journal.save('bike', buildBike({ nickname: 'Lost' }))).rejects.toThrow();
    await journal.save('bike', buildBike({ nickname: 'Saved' }));

    expect(getTables(journal).bike.getAll()).toMatchObject([{ nickname: 'Saved' }]);
  });

  it('refuses a record that it could not read back', async () => {
    const { services, journal } = await loadJournal();

    await expect(journal.save('bike', buildBike({ year: Number.NaN }))).rejects.toThrow();

    expect(await services.storage.getKeys()).toEqual([]);
  });

  it('keeps both of two concurrent updates', async () => {
    const bike = buildBike();
    const { journal } = await loadJournal({ bike: [bike] });

    await Promise.all([
      journal.update('bike', bike.id, { nickname: 'Blue' }),
      journal.update('bike', bike.id, { notes: 'New chain' }),
    ]);

    expect(getTables(journal).bike.get(bike.id)).toMatchObject({
      nickname: 'Blue',
      notes: 'New chain',
    });
  });

  it('dates an edit after the version that it replaces when the clock is slow', async () => {
    const bike = buildBike({ updatedAt: '2026-05-09T16:00:00.000Z' });
    const { journal } = await loadJournal({ bike: [bike] });
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2020-01-01T00:00:00.000Z'));

    await journal.update('bike', bike.id, { nickname: 'Blue' });

    expect(getTables(journal).bike.get(bike.id).updatedAt).toBe('2026-05-09T16:00:00.001Z');
  });

  it('lists a moved session under its new day only', async () => {
    const [firstDay, secondDay] = [buildTrackDay(), buildTrackDay()];
    const session = buildSession({ trackDayId: firstDay.id });
    const { journal } = await loadJournal({ session: [session] });

    await journal.update('session', session.id, { trackDayId: secondDay.id });

    const sessions = getTables(journal).session;
    expect([firstDay, secondDay].map(({ id }) => sessions.getChildren(id).length)).toEqual([0, 1]);
  });
});

describe('deletion', () => {
  it('deletes a day with its sessions and laps, children first', async () => {
    const records = buildDayWithSession();
    const { journal } = await loadJournal({
      ...records,
      session: [...records.session, buildSession()],
    });
    const listener = jest.fn();
    journal.subscribeToWrites(listener);

    await journal.remove('trackDay', records.trackDay[0].id);

    expect(listener.mock.calls[0][0].map(({ kind, record }) => [kind, record.deleted])).toEqual([
      ['lapList', true],
      ['session', true],
      ['trackDay', true],
    ]);
    expect(getTables(journal).session.getAll()).toHaveLength(1);
  });

  it('keeps a deleted bike’s fields and its days', async () => {
    const bike = buildBike({ nickname: 'Blue' });
    const { journal } = await loadJournal({
      bike: [bike],
      trackDay: [buildTrackDay({ bikeId: bike.id })],
    });

    await journal.remove('bike', bike.id);

    const tables = getTables(journal);
    expect(tables.bike.get(bike.id)).toBeUndefined();
    expect(tables.bike.getIncludingDeleted(bike.id).nickname).toBe('Blue');
    expect(tables.trackDay.getAll()).toHaveLength(1);
  });

  it('erases records, also unreadable ones, and no other key', async () => {
    const { services, journal } = await loadJournal(buildDayWithSession(), [
      ['records/bike/damaged', '{'],
      ['preferences', '{}'],
    ]);

    await journal.erase();

    expect(await services.storage.getKeys()).toEqual(['preferences']);
    expect(journal.countPending('trackDay')).toBe(0);
  });
});

describe('unreadable records', () => {
  it.each([
    ['cut off', '{"schemaVersion":1,"kind":"bi'],
    ['invalid', '{"schemaVersion":1,"kind":"bike","record":{},"userId":null,"isPending":true}'],
    [
      'newer',
      JSON.stringify({
        schemaVersion: 2,
        kind: 'bike',
        record: buildBike(),
        userId: null,
        isPending: true,
      }),
    ],
  ])('counts, reports and keeps a value that is %s', async (_name, value) => {
    const entry = ['records/bike/damaged', value];

    const { services, journal } = await loadJournal({ bike: [buildBike()] }, [entry]);

    expect(journal.state.getState().unreadableCount).toBe(1);
    expect(getTables(journal).bike.getAll()).toHaveLength(1);
    expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
    expect(await services.storage.getEntries([entry[0]])).toEqual([entry]);
  });

  it('moves an unreadable value aside when a valid record takes its key', async () => {
    const bike = buildBike();
    const { services, journal } = await loadJournal({}, [[`records/bike/${bike.id}`, 'damaged']]);

    await journal.save('bike', bike);

    const entries = await services.storage.getEntries(await services.storage.getKeys());
    expect(entries.map(([, value]) => value)).toContain('damaged');
    const restarted = await reloadJournal(services);
    expect(restarted.state.getState().unreadableCount).toBe(1);
  });
});
