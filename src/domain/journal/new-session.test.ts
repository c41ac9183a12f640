import { buildBike, buildSession, buildTrackDay } from '@test/build-records';
import { buildTables } from '@test/build-tables';

import { findPreviousSession } from './journal-order';
import { buildNewSession } from './new-session';

const bike = buildBike({ fittedTireRearId: 'pirelli-superbike-sc2-rear' });
const day = buildTrackDay({ bikeId: bike.id, date: '2026-05-09' });
const lastDay = buildTrackDay({ bikeId: bike.id, date: '2026-04-04' });

function buildNextSession(session, otherDays = []) {
  return buildNewSession(
    buildTables({ bike: [bike], trackDay: [day, lastDay, ...otherDays], session }),
    {
      id: 'new',
      day,
      startTime: '2026-05-09T18:00:00.000Z',
      ridingStyle: { hasWarmers: false, pace: 'novice' },
    },
  );
}

it('starts from the previous session’s tires, cold pressures and suspension', () => {
  const suspension = { ...buildSession().suspension, rReb: { value: 1.25, unit: 'turns' } };
  const setup = { tireRearName: 'Take-off', coldPsiRear: 23, suspension };

  const session = buildNextSession([buildSession({ trackDayId: day.id, number: 2, ...setup })]);

  expect(session).toMatchObject({ number: 3, ...setup });
});

it('does not carry readings or notes over', () => {
  const previous = buildSession({
    trackDayId: day.id,
    hotPsiRear: 26,
    trackC: 40,
    changes: 'Gearing',
    notes: 'Good',
  });

  expect(buildNextSession([previous])).toMatchObject({
    hotPsiRear: null,
    trackC: null,
    changes: '',
    notes: '',
  });
});

it('starts a day from the last session of the bike’s last ridden day', () => {
  const emptyDay = buildTrackDay({ bikeId: bike.id, date: '2026-05-01' });
  const otherBikeDay = buildTrackDay({ date: '2026-05-02' });
  const laterDay = buildTrackDay({ bikeId: bike.id, date: '2026-06-01' });
  const sessions = [
    buildSession({ trackDayId: lastDay.id, number: 2, coldPsiRear: 22 }),
    buildSession({ trackDayId: lastDay.id, number: 1, coldPsiRear: 24 }),
    buildSession({ trackDayId: otherBikeDay.id, coldPsiRear: 30 }),
    buildSession({ trackDayId: laterDay.id, coldPsiRear: 31 }),
  ];

  expect(buildNextSession(sessions, [emptyDay, otherBikeDay, laterDay])).toMatchObject({
    number: 1,
    coldPsiRear: 22,
  });
});

it('does not take the setup of a session that starts later', () => {
  const sessions = [
    buildSession({ trackDayId: day.id, number: 1, coldPsiRear: 24 }),
    buildSession({
      trackDayId: day.id,
      number: 2,
      coldPsiRear: 22,
      startTime: '2026-05-09T20:00:00.000Z',
    }),
  ];

  expect(buildNextSession(sessions).coldPsiRear).toBe(24);
});

it('starts a bike’s first session from its fitted tires', () => {
  expect(buildNextSession([])).toMatchObject({
    tireRearId: 'pirelli-superbike-sc2-rear',
    coldPsiRear: null,
    pace: 'novice',
  });
});

it('finds the previous session across a gap in the numbers', () => {
  const session = [1, 2, 4].map((number) => buildSession({ trackDayId: day.id, number }));

  expect(findPreviousSession(buildTables({ session }), day, session[2]).number).toBe(2);
});
