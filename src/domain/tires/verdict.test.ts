import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildCompound, buildConditions } from '@test/build-tires';

import { calculateScore, getVerdict } from './verdict';

const STREET_TIRE = buildCompound({ minTrackC: 20, maxTrackC: 50 });
const SOFT_TIRE = buildCompound({ softness: 'soft' });
const RACE_TIRE = buildCompound({ warmersRequired: true, minPace: 'advanced' });

describe('calculateScore', () => {
  it.each([
    [20, 100],
    [50, 100],
    [17, 88],
    [52.5, 90],
    [-10, -20],
  ])('scores a %d °C track as %d', (trackC, expectedScore) => {
    expect(calculateScore(STREET_TIRE, buildConditions({ trackC }))).toBe(expectedScore);
  });

  it('subtracts 40 when required warmers are missing', () => {
    expect(calculateScore(RACE_TIRE, buildConditions({ hasWarmers: false }))).toBe(60);
  });

  it('subtracts nothing when optional warmers are missing', () => {
    expect(calculateScore(STREET_TIRE, buildConditions({ hasWarmers: false }))).toBe(100);
  });

  it('adds 5 for a soft compound at race pace inside its window', () => {
    expect(calculateScore(SOFT_TIRE, buildConditions({ pace: 'race', trackC: 50 }))).toBe(105);
  });

  it.each([
    ['outside the window', SOFT_TIRE, { pace: 'race', trackC: 51 }, 96],
    ['at advanced pace', SOFT_TIRE, { pace: 'advanced' }, 100],
    ['for a medium compound', STREET_TIRE, { pace: 'race' }, 100],
  ])('adds no bonus %s', (_, compound, overrides, expectedScore) => {
    expect(calculateScore(compound, buildConditions(overrides))).toBe(expectedScore);
  });

  it('leaves the score alone when a guard applies', () => {
    expect(calculateScore(RACE_TIRE, buildConditions({ pace: 'novice', isWet: true }))).toBe(100);
  });
});

describe('getVerdict', () => {
  it.each([
    [14.9, 'too_cold'],
    [15, 'recommended'],
    [55, 'recommended'],
    [55.1, 'too_hot'],
  ])('rates a %d °C track against a 20–50 °C window as %s', (trackC, expectedVerdict) => {
    expect(getVerdict(STREET_TIRE, buildConditions({ trackC }))).toBe(expectedVerdict);
  });

  it.each([
    [50, 'marginal'],
    [52.5, 'marginal'],
    [52.6, 'not_recommended'],
    [55, 'not_recommended'],
    [55.1, 'too_hot'],
  ])('rates a race tire without warmers at %d °C as %s', (trackC, expectedVerdict) => {
    expect(getVerdict(RACE_TIRE, buildConditions({ trackC, hasWarmers: false }))).toBe(
      expectedVerdict,
    );
  });

  it('treats exactly 5 °C outside the window the same when it was typed in °F', () => {
    const compound = buildCompound({ maxTrackC: 46 });
    const trackC = TEMPERATURE_UNITS.fahrenheit.toStored(123.8) + 1e-12;

    expect(getVerdict(compound, buildConditions({ trackC }))).toBe('recommended');
  });

  it.each([
    ['intermediate', 'marginal'],
    ['advanced', 'recommended'],
    ['race', 'recommended'],
  ])('rates a tire for advanced pace at %s pace as %s', (pace, expectedVerdict) => {
    expect(getVerdict(RACE_TIRE, buildConditions({ pace }))).toBe(expectedVerdict);
  });

  it.each([
    [19.9, 'marginal'],
    [20, 'recommended'],
    [54, 'recommended'],
  ])('rates a race tire on warmers at %d °C as %s', (trackC, expectedVerdict) => {
    expect(getVerdict(RACE_TIRE, buildConditions({ trackC }))).toBe(expectedVerdict);
  });

  it.each([
    ['novice', 'marginal'],
    ['intermediate', 'not_recommended'],
    ['race', 'not_recommended'],
  ])('rates a tire for %s pace on a wet track as %s', (minPace, expectedVerdict) => {
    const conditions = buildConditions({ isWet: true, pace: 'race' });

    expect(getVerdict(buildCompound({ minPace }), conditions)).toBe(expectedVerdict);
  });

  it.each([
    [{ isWet: true, trackC: 5 }, 'too_cold'],
    [{ pace: 'novice', trackC: 60 }, 'too_hot'],
    [{ pace: 'novice', trackC: 16, hasWarmers: false }, 'not_recommended'],
  ])('never raises a verdict with a guard: %j', (overrides, expectedVerdict) => {
    expect(getVerdict(RACE_TIRE, buildConditions(overrides))).toBe(expectedVerdict);
  });
});
