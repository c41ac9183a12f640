import { describeRecords, getKindNoun } from './describe-records';

it.each([
  [{}, null],
  [{ lapList: 3 }, null],
  [{ bike: 1 }, '1 bike'],
  [{ bike: 2, trackDay: 1, session: 6, lapList: 6 }, '2 bikes, 1 track day and 6 sessions'],
])('describes %j as %j', (counts, expectedText) => {
  expect(describeRecords((kind) => counts[kind] ?? 0)).toBe(expectedText);
});

it('names a kind that riders do not count as part of a session', () => {
  expect(getKindNoun('lapList')).toBe('session detail');
});
