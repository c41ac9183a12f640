import { buildRide } from '@test/build-trace-points';

import { SessionSplitter } from './session-splitter';

const STINT = { laps: 2, lapSeconds: 60 };

function addRide(stages, filterFix = () => true) {
  const splitter = new SessionSplitter();
  for (const fix of buildRide(stages, { rateHz: 1 }).filter(filterFix)) splitter.addFix(fix);
  return splitter;
}

function getSpans(splitter) {
  splitter.endSession();
  return splitter.sessions.map((fixes) => [fixes[0].t / 1000, fixes.at(-1).t / 1000]);
}

it('trims the standing time before and after a session', () => {
  expect(getSpans(addRide([{ parkSeconds: 30 }, STINT, { parkSeconds: 30 }]))).toEqual([[30, 149]]);
});

it('keeps a 4-minute pit stop inside one session', () => {
  expect(getSpans(addRide([STINT, { parkSeconds: 240 }, STINT]))).toEqual([[0, 479]]);
});

it.each([
  ['recorded', () => true],
  ['unrecorded', (fix) => fix.speedKmh > 0],
])('splits at a %s stop of 6 minutes', (_, filterFix) => {
  expect(getSpans(addRide([STINT, { parkSeconds: 360 }, STINT], filterFix))).toEqual([
    [0, 119],
    [480, 599],
  ]);
});

it('drops a move of less than a minute', () => {
  expect(getSpans(addRide([{ laps: 0.5, lapSeconds: 60 }]))).toEqual([]);
});

it.each([
  [419_000, true],
  [420_000, false],
])('at %i ms reports that the session can continue: %s', (nowMs, canContinue) => {
  expect(addRide([STINT]).canSessionContinue(nowMs)).toBe(canContinue);
});
