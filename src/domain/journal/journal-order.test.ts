import { buildSession } from '@test/build-records';

import { planSessionInsertion } from './journal-order';

const buildSessions = (hoursByNumber) =>
  Object.entries(hoursByNumber).map(([number, hour]) =>
    buildSession({
      id: `s${number}`,
      number: Number(number),
      startTime: `2026-05-09T${hour}:00:00.000Z`,
    }),
  );

it.each([
  ['the first of the day', {}, 1, []],
  ['the latest', { 1: 16 }, 2, []],
  ['one in a gap of the numbers', { 1: 16, 3: 18 }, 2, []],
  ['one between two others', { 1: 16, 2: 18, 5: 19 }, 2, [{ id: 's2', number: 3 }]],
  ['the earliest', { 1: 18 }, 1, [{ id: 's1', number: 2 }]],
])('numbers %s in riding order', (_, hoursByNumber, number, renumbered) => {
  expect(planSessionInsertion(buildSessions(hoursByNumber), '2026-05-09T17:00:00.000Z')).toEqual({
    number,
    renumbered,
  });
});
