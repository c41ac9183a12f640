import * as fc from 'fast-check';

import { buildBike, buildSession, buildTrackDay } from '@test/build-records';
import { FakeServer } from '@test/fake-server/fake-server';
import { loadSignedInPhone, reloadPhone } from '@test/load-phone';

const KINDS = ['bike', 'trackDay', 'session'];
const START_MS = Date.parse('2026-06-01T16:00:00.000Z');
const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;
/** The server corrects the time of a write from a clock that is further ahead than this. */
const MAX_SKEW_MS = 5 * MINUTE_MS;

const SYNC_FAULTS = ['none', 'dropRequest', 'dropReply', 'partialWrite', 'editInFlight'];

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.constantFrom(
    'create',
    'create',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'restart',
    'skew',
  ),
  kind: fc.constantFrom(...KINDS),
  recordIndex: fc.nat(3),
  fault: fc.constantFrom(...SYNC_FAULTS),
  skewMs: fc.constantFrom(0, -YEAR_MS, -2 * MINUTE_MS, 2 * MINUTE_MS, YEAR_MS),
  // Zero makes writes tie, and 20 minutes outlasts an access token.
  elapsedMs: fc.constantFrom(0, 0, 1, MINUTE_MS, 20 * MINUTE_MS),
});

/** Three phones on one account, and a log of what their riders did. */
class Simulation {
  nowMs = START_MS;
  skewsMs = [0, 0, 0];
  phones = [];
  writes = [];
  deletedIds = new Set();
  server = new FakeServer();

  async start() {
    this.server.getNowMs = () => this.nowMs;
    for (let index = 0; index < 3; index++) this.phones.push(await loadSignedInPhone(this.server));
  }

  async runStep(step) {
    this.nowMs += step.elapsedMs;
    Date.now.mockReturnValue(this.nowMs + this.skewsMs[step.phoneIndex]);
    await this[step.action](this.phones[step.phoneIndex], step);
  }

  async create(phone, { kind, recordIndex }) {
    const day = pickRecord(phone, 'trackDay', recordIndex);
    if (kind === 'session' && !day) return;
    const builders = { bike: buildBike, trackDay: buildTrackDay, session: buildSession };
    const record = builders[kind](kind === 'session' ? { trackDayId: day.id } : {});
    await phone.journal.save(kind, record);
    this.logWrite(phone, kind, record.id);
  }

  async edit(phone, { kind, recordIndex }) {
    const record = pickRecord(phone, kind, recordIndex);
    if (!record) return;
    await phone.journal.update(kind, record.id, { notes: `Edit ${this.writes.length}` });
    this.logWrite(phone, kind, record.id);
  }

  async delete(phone, { kind, recordIndex }) {
    const record = pickRecord(phone, kind, recordIndex);
    if (!record) return;
    await phone.journal.remove(kind, record.id);
    this.deletedIds.add(record.id);
    this.logWrite(phone, kind, record.id);
  }

  async sync(phone, step) {
    const { storage } = phone.services;
    const { setEntries } = storage;
    let edit;
    if (step.fault.startsWith('drop')) phone.connection.failNextRequest(step.fault);
    if (step.fault === 'partialWrite') {
      storage.setEntries = async (entries) => {
        await setEntries(entries.slice(0, Math.floor(entries.length / 2)));
        throw new Error('Disk is full.');
      };
    }
    if (step.fault === 'editInFlight') {
      this.server.handleRequest = (request) => {
        edit ??= this.edit(phone, step);
        return FakeServer.prototype.handleRequest.call(this.server, request);
      };
    }
    await phone.sync.syncNow();
    await edit;
    storage.setEntries = setEntries;
    delete this.server.handleRequest;
  }

  async restart(phone, { phoneIndex }) {
    this.phones[phoneIndex] = await reloadPhone(phone);
  }

  skew(_phone, { phoneIndex, skewMs }) {
    this.skewsMs[phoneIndex] = skewMs;
  }

  logWrite(phone, kind, id) {
    const { record } = phone.journal.getStored(kind, id);
    const isFarFuture = Date.parse(record.updatedAt) > this.nowMs + MAX_SKEW_MS;
    this.writes.push({ kind, record, isFarFuture });
  }
}

function pickRecord(phone, kind, index) {
  const records = phone.journal.state.getState().tables[kind].getAll();
  return records[index % records.length];
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function expectConverged({ phones }) {
  const serverRecords = indexById(KINDS.flatMap((kind) => phones[0].serverJournal.getAll(kind)));
  for (const { journal } of phones) {
    const stored = KINDS.flatMap((kind) => journal.getAllStored(kind));
    expect(indexById(stored.map(({ record }) => record))).toEqual(serverRecords);
    expect(stored.filter(({ isPending }) => isPending)).toEqual([]);
  }
}

function expectNothingLost({ phones: [{ serverJournal }], writes, deletedIds }) {
  for (const { kind, record } of writes) {
    const final = serverJournal.get(kind, record.id);
    const wasDeleted = deletedIds.has(record.id) || deletedIds.has(record.trackDayId);
    const recordWrites = writes.filter((write) => write.record.id === record.id);
    expect(final.deleted && !wasDeleted).toBe(false);
    if (!final.deleted && kind === 'session') {
      expect(serverJournal.get('trackDay', final.trackDayId).deleted).toBe(false);
    }
    if (recordWrites.some(({ isFarFuture }) => isFarFuture)) continue;
    expect(final.updatedAt >= record.updatedAt).toBe(true);
    if (!wasDeleted) expect(recordWrites.map((write) => write.record)).toContainEqual(final);
  }
}

afterEach(() => jest.restoreAllMocks());

it('brings three phones to the same journal, with no lost record, after any history', async () => {
  jest.spyOn(Date, 'now');
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' }),
    async (steps) => {
      const simulation = new Simulation();
      await simulation.start();
      for (const step of steps) await simulation.runStep(step);
      for (const phoneIndex of [0, 1, 2, 0, 1]) {
        await simulation.runStep({ phoneIndex, action: 'sync', fault: 'none', elapsedMs: 1 });
      }

      expectConverged(simulation);
      expectNothingLost(simulation);
    },
  );

  await fc.assert(property, { seed: 20_260_509, numRuns: 200 });
});
