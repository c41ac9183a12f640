import { TEMPERATURE_UNITS } from '@/utils/units';
import { buildForecastContext } from '@test/build-forecast';
import { buildSession, buildTrackDay } from '@test/build-records';
import { buildCompound } from '@test/build-tires';

import { describeVerdictBasis, getSessionVerdict } from './session-verdict';

const EDIT_TIME = '2027-05-08T21:00:00.000Z';

/** The air is 2 °C before noon and 18 °C after it, in clear sun. */
const forecastContext = buildForecastContext({
  getHour: (hour) => ({ ambientC: hour < 12 ? 2 : 18 }),
});

const buildAnalysis = (updatedAt) => ({ updatedAt, context: { verdict: 'recommended' } });

/** Rates a tire for 20 to 50 °C in a 2 PM session, on a day whose estimate is the morning's 7 °C. */
function getAfternoonVerdict({ sessionFields, dayFields, ...inputs } = {}) {
  return getSessionVerdict({
    session: buildSession({ startTime: EDIT_TIME, updatedAt: EDIT_TIME, ...sessionFields }),
    day: buildTrackDay({ date: '2027-05-08', trackC: 7, isTrackCEstimated: true, ...dayFields }),
    compound: buildCompound({ minTrackC: 20, maxTrackC: 50 }),
    forecastContext: null,
    ...inputs,
  });
}

it('prefers the forecast for the session’s hour to the day’s estimate', () => {
  expect(getAfternoonVerdict({ forecastContext })).toEqual({
    verdict: 'recommended',
    basis: { source: 'forecast', trackC: 33 },
  });
});

it.each([
  ['session', { sessionFields: { trackC: 7 } }],
  ['day', { dayFields: { isTrackCEstimated: false } }],
])('prefers the %s’s reading to the forecast', (source, inputs) => {
  expect(getAfternoonVerdict({ forecastContext, ...inputs }).basis).toEqual({ source, trackC: 7 });
});

it('uses the day’s estimate when the forecast does not cover the session', () => {
  const laterContext = buildForecastContext({ date: '2027-05-09' });

  expect(getAfternoonVerdict({ forecastContext: laterContext }).verdict).toBe('too_cold');
});

it('gives no verdict without a track temperature', () => {
  expect(getAfternoonVerdict({ dayFields: { trackC: null } }).verdict).toBe('unknown');
});

it('keeps the analysis’s verdict on a phone that has no forecast', () => {
  const analysis = buildAnalysis('2027-05-08T22:00:00.000Z');

  expect(getAfternoonVerdict({ analysis }).verdict).toBe('recommended');
});

it('drops the analysis’s verdict after an edit of the session', () => {
  const analysis = buildAnalysis('2027-05-08T20:00:00.000Z');

  expect(getAfternoonVerdict({ analysis }).verdict).toBe('too_cold');
});

it.each([
  [{ source: 'forecast', trackC: 33 }, 'the forecast for its hour: about 33°C.'],
  [{ source: 'day', trackC: 7 }, 'the day’s 7°C, which may be from another hour.'],
  [{ source: 'analysis' }, 'an estimate from when it was analyzed.'],
])('names the basis %j', (basis, expectedText) => {
  expect(describeVerdictBasis({ basis }, TEMPERATURE_UNITS.celsius)).toContain(expectedText);
});

it('names no basis for the session’s own reading', () => {
  const basis = { source: 'session', trackC: 33 };

  expect(describeVerdictBasis({ basis }, TEMPERATURE_UNITS.celsius)).toBeNull();
});
