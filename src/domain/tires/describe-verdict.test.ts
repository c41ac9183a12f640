import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildBasis, buildCompound, buildConditions } from '@test/build-tires';

import { describeVerdict } from './describe-verdict';

const { celsius, fahrenheit } = TEMPERATURE_UNITS;

function describeRear(compoundOverrides, conditionOverrides, unit = celsius) {
  const tires = [{ axle: 'rear', compound: buildCompound(compoundOverrides) }];
  return describeVerdict(tires, buildConditions(conditionOverrides), unit);
}

function describePair(frontOverrides, rearOverrides, conditionOverrides) {
  const tires = [
    { axle: 'front', compound: buildCompound(frontOverrides) },
    { axle: 'rear', compound: buildCompound(rearOverrides) },
  ];
  return describeVerdict(tires, buildConditions(conditionOverrides), celsius);
}

it.each([
  [35, '35°C is mid-window (20–50°C). The rear would tear below 15° and grease off above 55°.'],
  [
    21,
    '21°C is at the cold end of its window (20–50°C). The rear would tear below 15° and grease off above 55°.',
  ],
  [
    49,
    '49°C is at the hot end of its window (20–50°C). The rear would tear below 15° and grease off above 55°.',
  ],
  [
    17,
    '17°C is 3° below its window (20–50°C). The rear will be slow to warm up, and would tear below 15°.',
  ],
  [
    50.2,
    '50°C is just above its window (20–50°C). The rear may fade late in a session, and would grease off above 55°.',
  ],
  [
    10,
    'The track is too cold: 10°C is 10° below its window (20–50°C). The rear will tear and spin on corner exits.',
  ],
  [
    60,
    'The track is too hot: 60°C is 10° above its window (20–50°C). The rear will grease off and spin on corner exits.',
  ],
])('names the figures and the consequence at %d °C', (trackC, expectedReason) => {
  expect(describeRear({}, { trackC })).toBe(expectedReason);
});

it('converts temperatures and differences to the rider’s unit', () => {
  expect(describeRear({}, { trackC: 10 }, fahrenheit)).toContain(
    '50°F is 18° below its window (68–122°F)',
  );
});

it('labels an estimated window', () => {
  const basis = { ...buildCompound().basis, window: buildBasis({ kind: 'estimate' }) };

  expect(describeRear({ basis }, {})).toContain('(20–50°C, estimated)');
});

it('gives the same reason whatever the softness', () => {
  expect(describeRear({ softness: 'soft' }, { trackC: 58 })).toBe(
    describeRear({ softness: 'hard' }, { trackC: 58 }),
  );
});

it.each([{}, { trackC: 0 }, { isWet: true }, { pace: 'novice' }])(
  'leads with missing warmers in %j',
  (overrides) => {
    const compound = { warmersRequired: true, minPace: 'advanced' };

    expect(describeRear(compound, { hasWarmers: false, ...overrides })).toMatch(/^Needs warmers/);
  },
);

it('says why a slow pace lowers the verdict', () => {
  expect(describeRear({ minPace: 'advanced' }, { pace: 'novice' })).toMatch(
    /^Needs advanced pace to stay hot, and cools off at novice pace\./,
  );
});

it('says why a race tire is marginal just below its window', () => {
  expect(describeRear({ warmersRequired: true }, { trackC: 18 })).toContain(
    'The rear will cool on track and lose grip',
  );
});

it.each([
  [{ type: 'slick', minPace: 'advanced' }, 'A slick can’t clear water'],
  [{ minPace: 'advanced' }, 'A race tire has too little tread'],
  [{ minPace: 'novice' }, 'only at a reduced pace'],
])('says why a wet track lowers the verdict of %j', (compound, expectedText) => {
  expect(describeRear(compound, { isWet: true })).toContain(expectedText);
});

it('never asks for more pace on a wet track', () => {
  expect(describeRear({ minPace: 'race' }, { isWet: true, pace: 'novice' })).not.toContain(
    'race pace',
  );
});

describe('for a front and a rear', () => {
  it('names the axle that sets each limit', () => {
    expect(describePair({ maxTrackC: 45 }, { minTrackC: 25 }, {})).toBe(
      '35°C is mid-window (25–45°C). The rear would tear below 20° and the front would grease off above 50°.',
    );
  });

  it('names only the axle that fails', () => {
    expect(describePair({ maxTrackC: 40 }, {}, { trackC: 52 })).toContain(
      'The front will grease off and push wide in corners.',
    );
  });

  it('names the axle that needs warmers', () => {
    expect(describePair({}, { warmersRequired: true }, { hasWarmers: false })).toMatch(
      /^The rear needs warmers/,
    );
  });

  it('names the faster of two required paces', () => {
    expect(
      describePair({ minPace: 'advanced' }, { minPace: 'intermediate' }, { pace: 'novice' }),
    ).toMatch(/^Needs advanced pace/);
  });
});
