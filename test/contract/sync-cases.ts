import assert from 'node:assert/strict';

import { parseJson } from '@/utils/parse-json';
import {
  buildBike,
  buildCustomTrack,
  buildLapList,
  buildSession,
  buildTrackDay,
} from '@test/build-records';

import type { ContractCases, ContractClient } from './contract-client';

const EARLIER = '2026-06-01T10:00:00.000Z';
const LATER = '2026-06-01T11:00:00.000Z';

/** Opens `/events`, and returns a function that resolves to the next message or close code. */
function openEvents(client: ContractClient, accessToken: string): () => Promise<unknown> {
  const { readable, writable } = new TransformStream<unknown, unknown>();
  const [reader, writer] = [readable.getReader(), writable.getWriter()];
  const socket = client.connection.openSocket('/events', {
    onOpen: () => socket.send(JSON.stringify({ accessToken })),
    onMessage: (text) => void writer.write(parseJson(text)),
    onClose: (closeCode) => void writer.write({ closeCode }),
  });
  return () => reader.read().then(({ value }) => value);
}

export const SYNC_CASES: ContractCases = {
  async 'returns each kind of record as it was pushed'(client) {
    const tokens = await client.signIn();
    const session = buildSession({ coldPsiFront: 30.457_98, notes: 'Käfer "T5" 🏍️\n' });
    const pushed = {
      bike: [buildBike({ mods: ['exhaust'] })],
      customTrack: [buildCustomTrack()],
      trackDay: [buildTrackDay()],
      session: [session],
      lapList: [buildLapList(session.id, [112_300, 110_100])],
    };
    await client.sync(tokens, pushed);

    const { records } = await client.sync(tokens);

    assert.deepEqual(records, { ...pushed, wearPhoto: [], wearAnalysis: [] });
  },

  async 'neither echoes an accepted push nor counts it twice'(client) {
    const tokens = await client.signIn();
    const bike = buildBike();

    const first = await client.sync(tokens, { bike: [bike] });
    const repeated = await client.sync(tokens, { bike: [bike] }, first.cursor);

    assert.deepEqual([first.records.bike, repeated.records.bike], [[], []]);
    assert.deepEqual([first.cursor, repeated.cursor], [1, 1]);
  },

  async 'answers an earlier write with the stored version'(client) {
    const tokens = await client.signIn();
    const bike = buildBike({ updatedAt: LATER });
    const { cursor } = await client.sync(tokens, { bike: [bike] });

    const reply = await client.sync(tokens, { bike: [{ ...bike, updatedAt: EARLIER }] }, cursor);

    assert.deepEqual(reply.records.bike, [bike]);
  },

  async 'breaks a tie by deletion, then by content'(client) {
    const tokens = await client.signIn();
    const bike = buildBike({ nickname: 'B' });
    const pushAndRead = async (changes: object): Promise<unknown> => {
      await client.sync(tokens, { bike: [{ ...bike, ...changes }] });
      const { records } = await client.sync(tokens);
      return records.bike[0]?.nickname;
    };

    assert.equal(await pushAndRead({}), 'B');
    assert.equal(await pushAndRead({ nickname: 'A' }), 'B');
    assert.equal(await pushAndRead({ nickname: 'C' }), 'C');
    assert.equal(await pushAndRead({ nickname: 'A', deleted: true }), 'A');
  },

  async 'rejects a bad record and stores the others'(client) {
    const tokens = await client.signIn();
    const [invalid, valid] = [buildBike({ year: Number.NaN }), buildBike()];

    const { rejected } = await client.sync(tokens, { bike: [invalid, valid] });

    const rejections = rejected.map(({ kind, id, code }) => [kind, id, code]);
    assert.deepEqual(rejections, [['bike', invalid.id, 'invalid_record']]);
    const { records } = await client.sync(tokens);
    assert.deepEqual(records.bike, [valid]);
  },

  async 'corrects a far-future time'(client) {
    const bike = buildBike({ updatedAt: '2999-01-01T00:00:00.000Z' });

    const { records } = await client.sync(await client.signIn(), { bike: [bike] });

    assert.ok(Date.parse(records.bike[0]?.updatedAt ?? '') <= Date.now());
  },

  async 'pulls 501 records in two pages'(client) {
    const tokens = await client.signIn();
    await client.sync(tokens, { trackDay: Array.from({ length: 500 }, () => buildTrackDay()) });
    await client.sync(tokens, { trackDay: [buildTrackDay()] });

    const first = await client.sync(tokens);
    const second = await client.sync(tokens, {}, first.cursor);

    assert.deepEqual([first.records.trackDay.length, first.hasMore], [500, true]);
    assert.deepEqual([second.records.trackDay.length, second.hasMore], [1, false]);
  },

  async 'restores a deleted day for a session that was written later'(client) {
    const tokens = await client.signIn();
    const day = buildTrackDay({ deleted: true, updatedAt: EARLIER });
    const { cursor } = await client.sync(tokens, { trackDay: [day] });
    const session = buildSession({ trackDayId: day.id, updatedAt: LATER });

    const { records } = await client.sync(tokens, { session: [session] }, cursor);

    assert.deepEqual(records.trackDay, [{ ...day, deleted: false, updatedAt: LATER }]);
  },

  async 'deletes a session that was written before its day was deleted'(client) {
    const tokens = await client.signIn();
    const day = buildTrackDay({ deleted: true, updatedAt: LATER });
    const { cursor } = await client.sync(tokens, { trackDay: [day] });
    const session = buildSession({ trackDayId: day.id, updatedAt: EARLIER });

    const { records } = await client.sync(tokens, { session: [session] }, cursor);

    assert.deepEqual(records.session, [{ ...session, deleted: true, updatedAt: LATER }]);
  },

  async 'returns the laps of a session whose deletion loses to a later edit'(client) {
    const tokens = await client.signIn();
    const session = buildSession({ updatedAt: LATER });
    const { cursor } = await client.sync(tokens, { session: [session] });
    const lapList = buildLapList(session.id, [112_300]);
    const tombstone = { deleted: true, updatedAt: EARLIER };

    const { records } = await client.sync(
      tokens,
      { session: [{ ...session, ...tombstone }], lapList: [{ ...lapList, ...tombstone }] },
      cursor,
    );

    assert.deepEqual(records.lapList, [{ ...lapList, updatedAt: '2026-06-01T10:00:00.001Z' }]);
  },

  async 'refuses a cursor that is ahead of the account'(client) {
    const reply = client.sync(await client.signIn(), {}, 7);

    await assert.rejects(reply, { status: 409, code: 'cursor_ahead' });
  },

  async 'keeps two accounts apart, also for the same id'(client) {
    const [first, second] = [await client.signIn(), await client.signIn(`other-${client.email}`)];
    const bike = buildBike({ updatedAt: EARLIER });
    await client.sync(first, { bike: [bike] });

    const secondReply = await client.sync(second, { bike: [{ ...bike, updatedAt: LATER }] });

    const firstReply = await client.sync(first);
    assert.deepEqual([firstReply.records.bike, secondReply.records.bike], [[bike], []]);
  },

  async 'announces each change on the socket, and closes it on sign-out'(client) {
    const tokens = await client.signIn();
    const readEvent = openEvents(client, tokens.accessToken);
    assert.deepEqual(await readEvent(), { type: 'changed', cursor: 0 });

    await client.sync(tokens, { bike: [buildBike()] });
    assert.deepEqual(await readEvent(), { type: 'changed', cursor: 1 });

    await client.request('post', '/auth/sign-out', { body: { refreshToken: tokens.refreshToken } });
    assert.deepEqual(await readEvent(), { closeCode: 4401 });
  },
};
