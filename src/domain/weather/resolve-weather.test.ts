import { DEFAULT_ADVICE_INPUTS } from './advice-inputs';
import { getFetchedInputs, resolveWeather } from './resolve-weather';

const SCOPE = { trackId: 'sonoma', date: '2027-05-08' };
const YESTERDAY = { ...SCOPE, date: '2027-05-07' };
const OTHER_TRACK = { ...SCOPE, trackId: 'chuckwalla' };
const FORECAST = { ambientC: 10, isClear: true, isWet: false };

const buildInputs = (overrides) => ({ ...DEFAULT_ADVICE_INPUTS, ...overrides });
const resolveAtNoon = (overrides, forecast) =>
  resolveWeather(buildInputs(overrides), SCOPE, 720, forecast);

describe('resolveWeather', () => {
  it('estimates the track from the remembered air and sun without a forecast', () => {
    expect(resolveAtNoon({ ambientC: 22, isClear: true }, null).trackC).toBe(37);
  });

  it('keeps remembered entries from another day without a forecast', () => {
    const weather = resolveAtNoon(
      { measuredTrackC: 45, measuredScope: YESTERDAY, isWet: true, wetScope: YESTERDAY },
      null,
    );

    expect(weather).toMatchObject({ trackC: 45, isTrackMeasured: true, isWet: true });
  });

  it("estimates the track from today's typed air and the forecast's sun", () => {
    expect(resolveAtNoon({ ambientC: 18, ambientScope: SCOPE }, FORECAST)).toMatchObject({
      trackC: 33,
      isAmbientFromForecast: false,
    });
  });

  it("keeps today's track reading over the forecast", () => {
    expect(resolveAtNoon({ measuredTrackC: 45, measuredScope: SCOPE }, FORECAST)).toMatchObject({
      trackC: 45,
      estimatedTrackC: 25,
    });
  });

  it.each([YESTERDAY, OTHER_TRACK])('prefers the forecast to entries made for %j', (scope) => {
    const entries = {
      ambientC: 30,
      ambientScope: scope,
      measuredTrackC: 45,
      measuredScope: scope,
      isWet: true,
      wetScope: scope,
    };

    expect(resolveAtNoon(entries, FORECAST)).toMatchObject({
      ambientC: 10,
      trackC: 25,
      isWet: false,
    });
  });

  it('is wet in forecast rain', () => {
    expect(resolveAtNoon({}, { ...FORECAST, isWet: true }).isWet).toBe(true);
  });

  it('lets the rider overrule forecast rain', () => {
    expect(
      resolveAtNoon({ isWet: false, wetScope: SCOPE }, { ...FORECAST, isWet: true }).isWet,
    ).toBe(false);
  });
});

describe('getFetchedInputs', () => {
  it('hands the air and the wet switch back to the forecast, and never the track reading', () => {
    const inputs = buildInputs({ ambientScope: SCOPE, wetScope: SCOPE, measuredTrackC: 45 });

    expect(getFetchedInputs(inputs, SCOPE, { ...FORECAST, isWet: true })).toEqual({
      ambientC: 10,
      isClear: true,
      isWet: false,
      ambientScope: null,
      wetScope: null,
    });
  });

  it('keeps a wet track that the rider reported today', () => {
    const inputs = buildInputs({ isWet: true, wetScope: SCOPE });

    expect(getFetchedInputs(inputs, SCOPE, FORECAST)).not.toHaveProperty('isWet');
  });
});
