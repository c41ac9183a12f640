import { buildSession } from '@test/build-records';

import { formatStartTime, getNextStartTime, moveStartTime, parseTimeOfDay } from './session-time';

const PACIFIC = 'America/Los_Angeles';
const SATURDAY = { date: '2026-05-09', timeZone: PACIFIC };
const SATURDAY_1720 = '2026-05-10T00:20:00.000Z';

it('shows the time on the track’s clock', () => {
  expect(formatStartTime(SATURDAY_1720, PACIFIC)).toBe('5:20 PM');
});

it.each([
  ['5:20', 'PM', 1040],
  ['5.20', 'PM', 1040],
  ['520', 'PM', 1040],
  ['120', 'PM', 800],
  ['1720', 'AM', 1040],
  [' 5:20 pm', 'AM', 1040],
  ['9', 'AM', 540],
  ['12:05', 'PM', 725],
  ['12:05', 'AM', 5],
  ['5:75', 'PM', null],
  ['25:00', 'PM', null],
  ['', 'AM', null],
])('reads "%s" with %s as minute %s', (text, period, expected) => {
  expect(parseTimeOfDay(text, period)).toBe(expected);
});

describe('getNextStartTime', () => {
  const laterMs = Date.parse('2026-06-01T00:00:00Z');
  const sessions = [buildSession({ startTime: '2026-05-09T17:20:00.000Z' })];

  it.each([[[]], [sessions]])('is the current time on the day itself', (daySessions) => {
    expect(getNextStartTime(SATURDAY, daySessions, Date.parse(SATURDAY_1720))).toBe(SATURDAY_1720);
  });

  it('is 9:00 for the first session of another day', () => {
    expect(getNextStartTime(SATURDAY, [], laterMs)).toBe('2026-05-09T16:00:00.000Z');
  });

  it('is an hour after the latest session of another day', () => {
    expect(getNextStartTime(SATURDAY, sessions, laterMs)).toBe('2026-05-09T18:20:00.000Z');
  });

  it('stays on the day’s date', () => {
    const lateSession = buildSession({ startTime: '2026-05-10T06:30:00.000Z' });

    expect(getNextStartTime(SATURDAY, [lateSession], laterMs)).toBe('2026-05-10T06:59:00.000Z');
  });
});

it.each([
  [{ date: '2026-12-05', timeZone: PACIFIC }, '2026-12-06T01:20:00.000Z'],
  [{ date: '2026-05-09', timeZone: 'America/Denver' }, '2026-05-09T23:20:00.000Z'],
])('keeps the clock time when the day moves to %j', (target, expected) => {
  expect(moveStartTime(SATURDAY_1720, PACIFIC, target)).toBe(expected);
});
