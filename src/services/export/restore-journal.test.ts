import { JournalStore } from '@/services/journal/journal-store';
import { buildBike, buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { buildServices } from '@test/build-services';
import { getSeedEntries } from '@test/seed';

import { serializeJournal } from './journal-export';
import { restoreJournal } from './restore-journal';

const EARLIER = '2026-06-01T10:00:00.000Z';
const LATER = '2026-06-01T11:00:00.000Z';

async function loadJournal(records = {}) {
  const services = buildServices();
  await services.storage.setEntries(getSeedEntries({ records }));
  const journal = new JournalStore(services);
  await journal.load();
  return journal;
}

const buildFileText = (records, version = 1) =>
  JSON.stringify({ format: 'outlap-journal', version, records });
const restoreText = (journal, text, sizeBytes = text.length) =>
  restoreJournal(journal, { sizeBytes, readText: () => Promise.resolve(text) });
const getRecords = (journal, kind) => journal.getAllStored(kind).map(({ record }) => record);

describe('export', () => {
  it('holds live records and deleted bikes, without sync state', async () => {
    const [bike, day] = [buildBike({ deleted: true }), buildTrackDay()];
    const journal = await loadJournal({
      bike: [bike],
      trackDay: [day, buildTrackDay({ deleted: true })],
    });

    const file = JSON.parse(serializeJournal(journal, new Date(LATER)));

    expect(file).toMatchObject({ format: 'outlap-journal', version: 1, exportedAt: LATER });
    expect([file.records.bike, file.records.trackDay]).toEqual([[bike], [day]]);
  });

  it('restores on another phone as the same journal', async () => {
    const day = buildTrackDay({ notes: 'Käfer "T5" 🏍️\r\n' });
    const session = buildSession({ trackDayId: day.id });
    const lapList = buildLapList(session.id, [110_100]);
    const source = await loadJournal({ trackDay: [day], session: [session], lapList: [lapList] });
    const text = serializeJournal(source, new Date(LATER));
    const target = await loadJournal();

    await restoreText(target, text);

    expect(serializeJournal(target, new Date(LATER))).toBe(text);
  });
});

describe('merge', () => {
  it('keeps the later version of each record', async () => {
    const [first, second] = [buildBike({ updatedAt: EARLIER }), buildBike({ updatedAt: LATER })];
    const journal = await loadJournal({ bike: [first, second] });
    const bike = [
      { ...first, nickname: 'From file', updatedAt: LATER },
      { ...second, nickname: 'From file', updatedAt: EARLIER },
    ];

    await restoreText(journal, buildFileText({ bike }));

    expect(getRecords(journal, 'bike').map(({ nickname }) => nickname)).toEqual(['From file', '']);
  });

  it('takes the later of two versions in one file', async () => {
    const bike = buildBike({ updatedAt: LATER });
    const journal = await loadJournal();

    await restoreText(journal, buildFileText({ bike: [bike, { ...bike, updatedAt: EARLIER }] }));

    expect(getRecords(journal, 'bike')).toEqual([bike]);
  });

  it('marks restored records for sync', async () => {
    const journal = await loadJournal();

    await restoreText(journal, buildFileText({ bike: [buildBike()] }));

    expect(journal.countPending('bike')).toBe(1);
  });

  it('writes nothing when it is repeated', async () => {
    const journal = await loadJournal();
    const text = buildFileText({ bike: [buildBike()] });
    await restoreText(journal, text);
    const listener = jest.fn();
    journal.subscribeToWrites(listener);

    expect(await restoreText(journal, text)).toEqual({
      restoredKinds: [],
      hasLaterDeletions: false,
    });
    expect(listener).not.toHaveBeenCalled();
  });

  it('leaves a day deleted, with its sessions, when the deletion is later', async () => {
    const day = buildTrackDay({ updatedAt: EARLIER });
    const session = buildSession({ trackDayId: day.id, updatedAt: EARLIER });
    const journal = await loadJournal({ trackDay: [{ ...day, deleted: true, updatedAt: LATER }] });

    const summary = await restoreText(
      journal,
      buildFileText({ trackDay: [day], session: [session] }),
    );

    expect(summary).toEqual({ restoredKinds: [], hasLaterDeletions: true });
    expect(getRecords(journal, 'session')).toMatchObject([{ deleted: true }]);
  });

  it('brings a deleted day back for a session that is later than the deletion', async () => {
    const day = buildTrackDay({ deleted: true, updatedAt: EARLIER });
    const journal = await loadJournal({ trackDay: [day] });
    const session = buildSession({ trackDayId: day.id, updatedAt: LATER });

    await restoreText(journal, buildFileText({ session: [session] }));

    expect(getRecords(journal, 'trackDay')).toMatchObject([{ deleted: false }]);
  });

  it('brings the laps back with a session that is later than its deletion', async () => {
    const session = buildSession({ updatedAt: LATER });
    const tombstone = { deleted: true, updatedAt: EARLIER };
    const journal = await loadJournal({
      session: [{ ...session, ...tombstone }],
      lapList: [{ ...buildLapList(session.id, [99_000]), ...tombstone }],
    });

    await restoreText(journal, buildFileText({ session: [session] }));

    expect(getRecords(journal, 'lapList')).toMatchObject([{ deleted: false }]);
  });
});

describe('files as people save them', () => {
  const bike = buildBike();
  const text = buildFileText({ bike: [bike] });
  const reversedBike = Object.fromEntries(Object.entries(bike).toReversed());

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    [
      'indentation and CRLF',
      `${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`,
    ],
    [
      'reordered keys',
      JSON.stringify({ records: { bike: [reversedBike] }, version: 1, format: 'outlap-journal' }),
    ],
    ['an empty list of an unknown kind', buildFileText({ bike: [bike], trailer: [] })],
  ])('reads a file with %s', async (_name, fileText) => {
    const journal = await loadJournal();

    await restoreText(journal, fileText);

    expect(getRecords(journal, 'bike')).toEqual([bike]);
  });

  it.each([
    ['is empty', '', { cause: 'notJson' }],
    ['is cut off', text.slice(0, -20), { cause: 'notJson' }],
    ['is a spreadsheet', 'Lap,Time\n1,1:50.100', { cause: 'notJson' }],
    ['is other JSON', '{"name": "outlap"}', { cause: 'notJournal' }],
    ['has no records', buildFileText(null), { cause: 'notJournal' }],
    ['has a newer version', buildFileText({ bike: [bike] }, 2), { cause: 'newerVersion' }],
    [
      'has an unknown kind',
      buildFileText({ bike: [bike], trailer: [{}] }),
      { cause: 'newerVersion' },
    ],
    [
      'has one bad record',
      buildFileText({ bike: [bike], session: [buildSession(), buildSession({ number: 0 })] }),
      { cause: 'invalidRecord', kind: 'session', index: 1 },
    ],
    [
      'has a malformed trace outline',
      buildFileText({ session: [buildSession({ traceOutline: 'M12.5 40L' })] }),
      { cause: 'invalidRecord', kind: 'session', index: 0 },
    ],
    [
      'has a record that no edit could follow',
      buildFileText({ bike: [buildBike({ updatedAt: '9999-12-31T23:59:59.999Z' })] }),
      { cause: 'invalidRecord', kind: 'bike', index: 0 },
    ],
  ])('refuses the whole of a file that %s', async (_name, fileText, refusal) => {
    const journal = await loadJournal();

    expect(await restoreText(journal, fileText)).toEqual(refusal);
    expect(getRecords(journal, 'bike')).toEqual([]);
  });

  it('refuses a file over 100 MB without reading it', async () => {
    const readText = jest.fn();

    const result = await restoreJournal(await loadJournal(), { sizeBytes: 100_000_001, readText });

    expect(result).toEqual({ cause: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });
});
