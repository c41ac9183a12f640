import tireData from '@/data/tires.json';
import { buildCompound, buildConditions, buildVendorTarget } from '@test/build-tires';

import { rankTireSets } from './rank-tire-sets';

function rankIds(conditionOverrides, ...compoundOverrides) {
  const compounds = compoundOverrides.map((overrides) => buildCompound(overrides));
  return rankTireSets(buildConditions(conditionOverrides), compounds).map(({ id }) => id);
}

function buildLine(...compoundOverrides) {
  return compoundOverrides.map((overrides) => buildCompound({ productLine: 'line', ...overrides }));
}

const rankCatalog = (overrides) => rankTireSets(buildConditions(overrides), tireData.compounds);

describe('sets', () => {
  const front = { id: 'front', position: 'front' };

  it('takes the worse of the two verdicts', () => {
    const compounds = buildLine(front, { id: 'rear', position: 'rear', maxTrackC: 25 });

    expect(rankTireSets(buildConditions(), compounds)).toMatchObject([
      { verdict: 'too_hot', front: { verdict: 'recommended' }, rear: { verdict: 'too_hot' } },
    ]);
  });

  it('makes a compound for both axles its own set', () => {
    const compounds = buildLine(front, { id: 'rear', position: 'rear' }, { id: 'both' });

    expect(rankTireSets(buildConditions(), compounds).map(({ id }) => id)).toEqual([
      'line',
      'both',
    ]);
  });

  it('leaves out a line that lacks an axle', () => {
    expect(rankTireSets(buildConditions(), buildLine(front))).toEqual([]);
  });

  it.each([
    ['its verdict', { minPace: 'race', minTrackC: 30, maxTrackC: 40 }, { maxTrackC: 33 }],
    ['known pressures', { requiresVendorPressure: true }, { maxTrackC: 33 }],
    ['its score', { minTrackC: 32, maxTrackC: 34 }, { maxTrackC: 70 }],
    ['nearness to the middle of its window', { maxTrackC: 60 }, { maxTrackC: 52 }],
  ])('picks a line’s rear by %s', (_, worseRear, betterRear) => {
    const compounds = buildLine(
      front,
      { id: 'worse', position: 'rear', ...worseRear },
      { id: 'better', position: 'rear', ...betterRear },
    );

    expect(rankTireSets(buildConditions(), compounds)[0].rear.compoundId).toBe('better');
  });

  it.each([
    ['slick', ['slick']],
    ['DOT', ['dot']],
    ['both', ['slick', 'dot']],
  ])('filters by tire type %s', (tireType, expectedIds) => {
    expect(rankIds({ tireType }, { id: 'slick', type: 'slick' }, { id: 'dot' })).toEqual(
      expectedIds,
    );
  });
});

describe('order', () => {
  it('follows the verdict first', () => {
    const ids = rankIds(
      { pace: 'novice', hasWarmers: false },
      { id: 'too-cold', minTrackC: 45 },
      { id: 'too-hot', maxTrackC: 25 },
      { id: 'not-recommended', warmersRequired: true, maxTrackC: 31 },
      { id: 'marginal', minPace: 'race' },
      { id: 'recommended', requiresVendorPressure: true, displayOrder: 9 },
    );

    expect(ids).toEqual(['recommended', 'marginal', 'not-recommended', 'too-hot', 'too-cold']);
  });

  it('puts a tire that lacks warmers last within its verdict', () => {
    const ids = rankIds(
      { pace: 'novice', hasWarmers: false },
      { id: 'needs-warmers', warmersRequired: true },
      { id: 'too-fast', minPace: 'race', type: 'slick', requiresVendorPressure: true },
    );

    expect(ids).toEqual(['too-fast', 'needs-warmers']);
  });

  it('prefers known pressures to the suitable type', () => {
    const unknownSlick = { id: 'slick', type: 'slick', requiresVendorPressure: true };

    expect(rankIds({}, unknownSlick, { id: 'dot' })).toEqual(['dot', 'slick']);
  });

  it.each([
    ['race', true, 'slick'],
    ['advanced', true, 'slick'],
    ['advanced', false, 'dot'],
    ['intermediate', true, 'dot'],
    ['novice', true, 'dot'],
  ])('at %s pace with warmers %s prefers the %s to a higher score', (pace, hasWarmers, id) => {
    const tires = [{ id: 'slick', type: 'slick' }, { id: 'dot' }].map((tire) =>
      tire.id === id ? { ...tire, maxTrackC: 33 } : tire,
    );

    expect(rankIds({ pace, hasWarmers }, ...tires)[0]).toBe(id);
  });

  it.each([
    [14.9, false, 'novice'],
    [15, false, 'intermediate'],
    [14.9, true, 'intermediate'],
  ])('at %d °C with warmers %s puts the %s tire first', (ambientC, hasWarmers, expectedId) => {
    const ids = rankIds(
      { ambientC, hasWarmers },
      { id: 'intermediate', minPace: 'intermediate' },
      { id: 'novice', maxTrackC: 33 },
    );

    expect(ids[0]).toBe(expectedId);
  });

  it('prefers the suitable type to a novice tire on a cold day', () => {
    const ids = rankIds(
      { ambientC: 10, hasWarmers: false },
      { id: 'novice-slick', type: 'slick' },
      { id: 'dot', minPace: 'intermediate' },
    );

    expect(ids[0]).toBe('dot');
  });

  it('prefers the score to the display order', () => {
    const ids = rankIds({}, { id: 'first', maxTrackC: 34 }, { id: 'second', displayOrder: 2 });

    expect(ids).toEqual(['second', 'first']);
  });

  it('prefers the display order to nearness to the middle of the window', () => {
    const ids = rankIds({}, { id: 'centered', displayOrder: 2 }, { id: 'first', maxTrackC: 35 });

    expect(ids).toEqual(['first', 'centered']);
  });

  it('counts a vendor’s target as a known pressure', () => {
    const compounds = [
      buildCompound({ id: 'other', displayOrder: 2 }),
      buildCompound({ requiresVendorPressure: true }),
    ];
    const vendorTargets = [buildVendorTarget({ axle: 'front' }), buildVendorTarget()];

    const [topSet] = rankTireSets(buildConditions(), compounds, { vendorTargets });

    expect(topSet.rear).toMatchObject({ compoundId: 'test-tire', hotPsi: 28, coldPsi: 25 });
  });
});

describe('with the bundled catalog', () => {
  it('picks Diablo Superbike slicks for an advanced rider on a mild day', () => {
    expect(rankCatalog({ trackC: 37 })[0]).toMatchObject({
      verdict: 'recommended',
      front: { compoundId: 'pirelli-superbike-sc2-front', score: 100, coldPsi: 31, hotPsi: 34 },
      rear: { compoundId: 'pirelli-superbike-sc1-rear', score: 100, coldPsi: 23, hotPsi: 25 },
    });
  });

  it('picks a street tire on a cold morning without warmers', () => {
    expect(rankCatalog({ ambientC: 8, trackC: 10, hasWarmers: false })[0].name).toBe(
      'Rosso IV Corsa',
    );
  });

  it('picks the softer Pirelli rear for a hot track, and never the SCX', () => {
    const set = rankCatalog({ trackC: 58, pace: 'race' }).find(
      ({ id }) => id === 'Diablo Superbike',
    );

    expect(set.rear.compoundId).toBe('pirelli-superbike-sc0-rear');
  });

  it('keeps the US and European Dunlop slicks in separate sets', () => {
    const names = rankCatalog({}).map(({ name }) => name);

    expect(names.filter((name) => name.startsWith('KR'))).toEqual(['KR448/KR451', 'KR106/108/109']);
  });

  it('gives a novice on a 400 no big-bike pressure', () => {
    const [topSet] = rankCatalog({ pace: 'novice', hasWarmers: false, displacementCc: 399 });

    expect(topSet.rear).toMatchObject({
      coldPsi: null,
      hotPsi: null,
      missingPressureNote: expect.stringContaining('30–32 psi'),
    });
  });

  it('recommends nothing on a wet track', () => {
    expect(rankCatalog({ isWet: true })[0].verdict).toBe('marginal');
  });
});
