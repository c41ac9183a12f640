import { buildLapList, buildSession, buildTrackDay } from '@test/build-records';
import { buildTables } from '@test/build-tables';

import { listLapChoices, selectLapPair } from './lap-choices';

const day = buildTrackDay();
const session = buildSession({ trackDayId: day.id, traceOutline: 'M0 0' });
const otherSession = buildSession({ trackDayId: day.id, number: 2, traceOutline: 'M0 0' });

function buildRecordedLaps(sessionId, lapTimesMs) {
  const lapList = buildLapList(sessionId, lapTimesMs);
  const laps = lapList.laps.map((lap) => ({ ...lap, traceStartMs: 0, valid: lap.timeMs < 99_000 }));
  return { ...lapList, laps };
}

function listChoices(lapTimesMs, otherLapList) {
  const lapList = [buildRecordedLaps(session.id, lapTimesMs), otherLapList];
  const tables = buildTables({ trackDay: [day], session: [session, otherSession], lapList });
  return listLapChoices(tables, day, session);
}

const getTimes = (choices) => Object.values(choices).map((choice) => choice.timeMs);
const personalBestLaps = buildRecordedLaps(otherSession.id, [65_000, 59_000]);
const choices = listChoices([62_000, 99_000, 60_000], personalBestLaps);

it('lists the valid laps and the personal best of another session', () => {
  expect(getTimes(choices)).toEqual([62_000, 60_000, 59_000]);
});

it('leaves out a personal best that was typed', () => {
  expect(getTimes(listChoices([60_000], buildLapList(otherSession.id, [59_000])))).toEqual([
    60_000,
  ]);
});

it('compares the session’s best lap with the personal best by default', () => {
  expect(getTimes(selectLapPair(choices))).toEqual([60_000, 59_000]);
});

it('compares another lap with the session’s best by default', () => {
  expect(getTimes(selectLapPair(choices, choices[0].id))).toEqual([62_000, 60_000]);
});

it('uses the chosen reference', () => {
  expect(getTimes(selectLapPair(choices, choices[0].id, choices[2].id))).toEqual([62_000, 59_000]);
});

it('has no pair with one lap', () => {
  expect(selectLapPair(choices.slice(0, 1))).toBeNull();
});
