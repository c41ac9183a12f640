import { buildBike, buildSession, buildTrackDay } from '@test/build-records';
import { buildTables } from '@test/build-tables';

import { getBikeTireChanges, getGarageTireChanges } from './tire-changes';

describe('a tire fitted in the garage', () => {
  const previous = buildSession({ startTime: '2026-05-09T16:00:00.000Z', tireRearName: 'Old' });
  const getChanges = (updatedAt, fittedTireRearName = 'New') =>
    getGarageTireChanges(
      buildBike({ updatedAt, fittedTireRearName }),
      previous,
      '2026-05-09T18:00:00.000Z',
    );

  it('replaces the previous session’s tire and its cold pressure', () => {
    expect(getChanges('2026-05-09T17:00:00.000Z')).toEqual({
      tireRearId: null,
      tireRearName: 'New',
      coldPsiRear: null,
      hotPsiRear: null,
    });
  });

  it.each([
    ['before the previous session', '2026-05-09T15:00:00.000Z', 'New'],
    ['after the new session', '2026-05-09T19:00:00.000Z', 'New'],
    ['as the same tire', '2026-05-09T17:00:00.000Z', 'Old'],
  ])('changes nothing when it was saved %s', (_, updatedAt, name) => {
    expect(getChanges(updatedAt, name)).toEqual({});
  });
});

describe('a tire entered in a session', () => {
  const bike = buildBike({ fittedTireFrontName: 'Front', fittedTireRearName: 'Old' });
  const day = buildTrackDay({ bikeId: bike.id, date: '2026-05-09' });
  const session = buildSession({ trackDayId: day.id, tireRearName: 'New' });
  const getChanges = (storedSessions, today = '2026-05-09') =>
    getBikeTireChanges(buildTables({ bike: [bike], session: storedSessions }), {
      day,
      session,
      today,
    });

  it('is fitted to the bike, and an axle left blank keeps its tire', () => {
    expect(getChanges([])).toMatchObject({
      fittedTireFrontName: 'Front',
      fittedTireRearName: 'New',
    });
  });

  it('is not fitted from a past day', () => {
    expect(getChanges([], '2026-05-10')).toBeNull();
  });

  it('is not fitted when a later session exists', () => {
    expect(getChanges([buildSession({ trackDayId: day.id, number: 2 })])).toBeNull();
  });

  it('is not fitted again by an edit of another field', () => {
    expect(getChanges([session])).toBeNull();
  });
});
