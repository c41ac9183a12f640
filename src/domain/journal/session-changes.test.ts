import { PRESSURE_UNITS, TEMPERATURE_UNITS } from '@/utils/units';
import { buildSession, buildTrackDay } from '@test/build-records';

import { describeSessionConditions } from './describe-conditions';
import { listSettingChanges } from './session-changes';

function listChanges(previous, current, pressureUnit = PRESSURE_UNITS.psi) {
  return listSettingChanges(buildSession(previous), buildSession(current), {
    pressureUnit,
    compounds: [],
  });
}

function buildRebound(value, unit) {
  return { suspension: { ...buildSession().suspension, rReb: { value, unit } } };
}

it.each([
  [buildRebound(12, 'clicks'), buildRebound(10, 'clicks'), 'Rear rebound', '12 → 10 clicks'],
  [buildRebound(12, 'clicks'), buildRebound(1, 'turns'), 'Rear rebound', '12 clicks → 1 turn'],
  [{ coldPsiFront: 31 }, { coldPsiFront: 30.5 }, 'Front cold pressure', '31 → 30.5 psi'],
  [{ tireRearName: 'Old' }, { tireRearName: 'New' }, 'Rear tire', 'Old → New'],
  [{ hasWarmers: true }, { hasWarmers: false }, 'Warmers', 'On → Off'],
])('lists change %#', (previous, current, label, text) => {
  expect(listChanges(previous, current)).toEqual([{ label, text }]);
});

it('does not list a setting that one session left blank', () => {
  expect(listChanges({ hotPsiRear: 26 }, { hotPsiFront: 34 })).toEqual([]);
});

it('does not list a difference too small to show', () => {
  expect(listChanges({ coldPsiRear: 29 }, { coldPsiRear: 29.0076 }, PRESSURE_UNITS.bar)).toEqual(
    [],
  );
});

it.each([
  [null, '37° track (day’s est.) · 22° air · Warmers'],
  [44, '44° track · 22° air · Warmers'],
])('describes a session whose own track temperature is %s', (trackC, expected) => {
  const day = buildTrackDay({ isTrackCEstimated: true });

  expect(describeSessionConditions(day, buildSession({ trackC }), TEMPERATURE_UNITS.celsius)).toBe(
    expected,
  );
});
