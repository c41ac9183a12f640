import { rankTireSets } from '@/domain/tires/rank-tire-sets';
import { buildCompound, buildConditions } from '@test/build-tires';

import { describeDay, getHourAdvice } from './day-advice';
import { describeCoverage, getSetPairName } from './describe-day-set';
import { findDaySet, getSetVerdict } from './find-day-set';

const WINDOW = { minTrackC: 20, maxTrackC: 50 };
const COOL_TO_WARM_C = [10, 12, 24, 28, 32, 36, 38, 38, 36, 24];
const CONDITIONS = buildConditions();

const WARM_TIRE = buildCompound({ id: 'warm', minTrackC: 30 });
const WIDE_TIRE = buildCompound({ id: 'wide', minTrackC: 10, displayOrder: 2 });

const buildHours = (temperaturesC, wetHours = []) =>
  temperaturesC.map((trackC, index) => ({
    hour: 8 + index,
    ambientC: 20,
    trackC,
    isWet: wetHours.includes(8 + index),
  }));
const buildSet = (...compounds) => rankTireSets(CONDITIONS, compounds)[0];

it.each([
  [[20, 25, 30, 35, 40, 45, 50, 45, 40, 35], [], 'Dry and inside the window all day.'],
  [
    [10, 15, 30, 35, 40, 45, 50, 45, 40, 35],
    [],
    'Too cold before 9 AM. On the cold side from 9 AM to 10 AM.',
  ],
  [[30, 35, 40, 45, 50, 56, 58, 50, 45, 40], [], 'Too hot from 1 PM to 3 PM.'],
  [[10, 10, 30, 30, 30, 30, 30, 30, 30, 30], [8, 9, 17], 'Wet before 10 AM and from 5 PM.'],
])('describes the day %j with rain at %j', (temperaturesC, wetHours, expected) => {
  expect(describeDay(buildHours(temperaturesC, wetHours), WINDOW)).toBe(expected);
});

describe('findDaySet', () => {
  const hours = buildHours(COOL_TO_WARM_C);

  it('names the set with the most recommended hours over the top set', () => {
    const daySet = findDaySet(buildSet(WARM_TIRE), hours, CONDITIONS, [WARM_TIRE, WIDE_TIRE]);

    expect(daySet).toMatchObject({ set: { id: 'wide' }, recommendedHourCount: 10 });
  });

  it('keeps the top set in a tie', () => {
    const otherTire = buildCompound({ id: 'other', minTrackC: 10 });

    expect(findDaySet(buildSet(WIDE_TIRE), hours, CONDITIONS, [otherTire, WIDE_TIRE]).set.id).toBe(
      'wide',
    );
  });

  it('counts one pair of compounds, not the best of a line at each hour', () => {
    const line = [
      buildCompound({ id: 'front', productLine: 'line', position: 'front', minTrackC: 10 }),
      buildCompound({
        id: 'cool-rear',
        productLine: 'line',
        position: 'rear',
        minTrackC: 10,
        maxTrackC: 20,
      }),
      buildCompound({ id: 'warm-rear', productLine: 'line', position: 'rear', minTrackC: 24 }),
    ];

    expect(findDaySet(null, hours, CONDITIONS, line)).toMatchObject({
      set: { rear: { compoundId: 'warm-rear' } },
      recommendedHourCount: 8,
    });
  });

  it('never names a set that needs warmers the rider lacks', () => {
    const slick = buildCompound({ minTrackC: 10, warmersRequired: true });

    expect(findDaySet(null, hours, buildConditions({ hasWarmers: false }), [slick])).toBeNull();
  });

  it('names no set when none is usable at any hour', () => {
    expect(findDaySet(null, buildHours([0, 1, 2]), CONDITIONS, [WARM_TIRE])).toBeNull();
  });
});

it('judges a set under the conditions of another hour', () => {
  expect(getSetVerdict(buildSet(WARM_TIRE), buildConditions({ trackC: 12 }))).toBe('too_cold');
});

it.each([
  [12, { set: { verdict: 'too_cold' }, betterSet: { id: 'wide' } }],
  [35, { set: { verdict: 'recommended' }, betterSet: null }],
])('offers a better set only when there is one, at %d °C', (trackC, expected) => {
  expect(
    getHourAdvice(buildSet(WARM_TIRE), buildConditions({ trackC }), [WARM_TIRE, WIDE_TIRE]),
  ).toMatchObject(expected);
});

it("names a set with its line's compounds", () => {
  const set = buildSet(
    buildCompound({ id: 'front', productLine: 'Slick', position: 'front', compoundLabel: 'SC1' }),
    buildCompound({ id: 'rear', productLine: 'Slick', position: 'rear', compoundLabel: 'SC2' }),
  );

  expect(getSetPairName(set)).toBe('Testmaker Slick SC1/SC2');
});

it.each([
  [10, 0, 'Recommended all day'],
  [7, 2, 'Recommended for 7 of 10 hours, marginal for 2'],
  [0, 10, 'Only marginal, all day'],
])(
  'describes %d recommended and %d marginal hours',
  (recommendedHourCount, marginalHourCount, expected) => {
    expect(describeCoverage({ recommendedHourCount, marginalHourCount }, 10)).toBe(expected);
  },
);
