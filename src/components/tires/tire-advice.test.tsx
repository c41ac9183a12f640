import { screen } from '@testing-library/react-native';

import { buildBike } from '@test/build-records';
import { buildCompound, buildVendorTarget } from '@test/build-tires';
import { renderApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const MILD_DAY = { ambientC: 22, measuredTrackC: 37, hasWarmers: true, pace: 'advanced' };
const DUNLOP_BIKE = buildBike({
  nickname: 'R6',
  fittedTireFrontId: 'dunlop-kr448-front',
  fittedTireRearId: 'dunlop-kr451-rear',
});

function renderAdvice(url, { inputs, bike, compounds, preferences = {} } = {}) {
  return renderApp(url, {
    compounds,
    records: { bike: bike ? [bike] : [] },
    values: { 'advice-inputs': { ...MILD_DAY, ...inputs }, preferences },
  });
}

describe('Tire Result', () => {
  it('marks a race slick with a 40 °C minimum as tearing on a 20 °C track, and says why', async () => {
    const slick = buildCompound({
      type: 'slick',
      minTrackC: 40,
      maxTrackC: 60,
      warmersRequired: true,
    });

    await renderAdvice('/result', {
      inputs: { measuredTrackC: 20, hasWarmers: false },
      compounds: [slick],
    });

    expect(screen.getByText('Will blister/cold tear')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Needs warmers.*The track is too cold: 20°C is 20° below its window/),
    ).toBeOnTheScreen();
  });

  it('marks a soft compound with a 25–45 °C window as greasing off at 55 °C', async () => {
    const softTire = buildCompound({ softness: 'soft', minTrackC: 25, maxTrackC: 45 });

    await renderAdvice('/result', { inputs: { measuredTrackC: 55 }, compounds: [softTire] });

    expect(screen.getByText('Will grease off')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Nothing is recommended' })).toBeOnTheScreen();
    expect(screen.getByText('Waiting for the track to cool to 45°C')).toBeOnTheScreen();
  });

  it('answers with the set, its warmer setting and the meaning of hot', async () => {
    await renderAdvice('/result');

    expect(screen.getByRole('heading', { name: 'Diablo Superbike' })).toBeOnTheScreen();
    expect(screen.getByText(/^Warmers: 80°C for 50 min/)).toBeOnTheScreen();
    expect(screen.getByText('Hot means straight off the track.')).toBeOnTheScreen();
    expect(screen.getByText(/^Superbike SC3, V02, Power Slick 2/)).toBeOnTheScreen();
  });

  it('rates the fitted tires although the filter excludes them', async () => {
    await renderAdvice('/result', {
      inputs: { tireType: 'DOT', measuredTrackC: 12 },
      bike: DUNLOP_BIKE,
    });

    expect(screen.getByText('On your R6')).toBeOnTheScreen();
    expect(screen.getByText('Rear: Dunlop KR451')).toBeOnTheScreen();
    expect(screen.getByText(/^The track is too cold: 12°C is 8° below/)).toBeOnTheScreen();
  });

  it('says on the top card that the bike has other tires', async () => {
    await renderAdvice('/result', { bike: DUNLOP_BIKE });

    expect(screen.getByText(/^Your R6 has other tires/)).toBeOnTheScreen();
  });

  it('marks the top card instead of repeating it when its tires are fitted', async () => {
    const bike = buildBike({
      nickname: 'R6',
      fittedTireFrontId: 'test-tire',
      fittedTireRearId: 'test-tire',
    });

    await renderAdvice('/result', { bike, compounds: [buildCompound()] });

    expect(screen.getByText('On your R6')).toBeOnTheScreen();
    expect(screen.getAllByText('Recommended')).toHaveLength(1);
  });

  it('shows the cold-day note and labels the extra psi as the app’s rule', async () => {
    await renderAdvice('/result', { inputs: { ambientC: 10, hasWarmers: false } });

    expect(screen.getByText(/^Hot targets stay the same/)).toBeOnTheScreen();
    expect(
      screen.getByText('Cold includes 1 psi extra for no warmers. That is Outlap’s rule.'),
    ).toBeOnTheScreen();
  });

  it('gives a novice on a small bike only the generic range, with its source', async () => {
    const services = await renderAdvice('/result', {
      inputs: { pace: 'novice' },
      bike: buildBike({
        displacementCc: 399,
        frontTireSize: '110/70-17',
        rearTireSize: '150/60-17',
      }),
    });

    await pressControl('AMA Pro Racing');

    expect(screen.getByText('Ask your tire vendor')).toBeOnTheScreen();
    expect(screen.getByText('30–32')).toBeOnTheScreen();
    expect(services.openWebPage).toHaveBeenCalledWith(
      expect.stringContaining('ultimatemotorcycling'),
    );
  });

  it('keeps the generic range off a race tire that is fitted beside a street tire', async () => {
    const bike = { ...DUNLOP_BIKE, displacementCc: 399, fittedTireFrontId: 'dunlop-q3-plus' };

    await renderAdvice('/result', { bike });

    expect(screen.getByText('Generic street-tire start, front only')).toBeOnTheScreen();
  });

  it('shows no pressure on a wet track', async () => {
    await renderAdvice('/result', { inputs: { isWet: true }, bike: DUNLOP_BIKE });

    expect(screen.getByRole('heading', { name: 'Nothing is recommended' })).toBeOnTheScreen();
    expect(screen.queryByText(/psi/)).not.toBeOnTheScreen();
  });

  it('shows reasons and pressures in the rider’s units', async () => {
    await renderAdvice('/result', {
      compounds: [buildCompound()],
      preferences: { temperatureUnit: 'fahrenheit', pressureUnit: 'bar' },
    });

    expect(screen.getByText(/^99°F is mid-window \(68–122°F\)/)).toBeOnTheScreen();
    expect(screen.getByText('2.34')).toBeOnTheScreen();
  });
});

it.each([
  ['/result', '27.3'],
  ['/tire-set?id=test-tire', '27.3'],
  ['/compare', '27.3 psi'],
  ['/pressure-check', 'Aim for 26.3–28.3 psi'],
])('shows the vendor’s target on %s', async (url, expectedText) => {
  const vendorTargets = [buildVendorTarget({ hotPsi: 27.3 })];
  const bike = buildBike({
    fittedTireFrontId: 'test-tire',
    fittedTireRearId: 'test-tire',
    vendorTargets,
  });

  await renderAdvice(url, { bike, compounds: [buildCompound()] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a set', () => {
  it('lists every compound of its line, including the one that is never picked', async () => {
    await renderAdvice('/result');

    await pressControl('Details of Diablo Superbike');

    expect(screen.getAllByText(/^Superbike SC[0-3X]$/)).toHaveLength(7);
    expect(screen.getByText(/advises against the SCX/)).toBeOnTheScreen();
  });

  it('says so when the link names no set', async () => {
    await renderAdvice('/tire-set?id=unknown');

    expect(screen.getByText('This tire isn’t here')).toBeOnTheScreen();
  });
});

describe('Sources', () => {
  it('lists a citation for each compound of the result', async () => {
    await renderAdvice('/result');

    await pressControl(/sources for Diablo Superbike/);

    expect(screen.getByRole('heading', { name: 'Diablo Superbike SC2 front' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Diablo Superbike SC1 rear' })).toBeOnTheScreen();
    expect(
      screen.getAllByRole('link', { name: /^Hot pressure · Cold pressure · Warmers/ }),
    ).toHaveLength(2);
  });

  it('opens a citation in the browser', async () => {
    const services = await renderAdvice('/sources?ids=pirelli-superbike-sc1-front');

    await pressControl(/Il Giornale Motori/, 'link');

    expect(services.openWebPage).toHaveBeenCalledWith('https://motori.ilgiornale.it/19128-2');
  });
});

describe('Compare', () => {
  it('marks the fitted tire beside the best ones', async () => {
    await renderAdvice('/compare', { bike: DUNLOP_BIKE });

    expect(screen.getByText('On your bike')).toBeOnTheScreen();
    expect(screen.getByText('KR451')).toBeOnTheScreen();
    expect(screen.getByText('Superbike SC1')).toBeOnTheScreen();
  });

  it('switches to the fronts', async () => {
    await renderAdvice('/compare', { bike: DUNLOP_BIKE });

    await pressControl('Fronts', 'radio');

    expect(screen.getByText('KR448')).toBeOnTheScreen();
  });

  it('adds a fourth column', async () => {
    await renderAdvice('/compare');

    await pressControl('Edit');
    await typeText('Search tires', 'r11 soft');
    await pressControl(/Bridgestone R11 Soft/, 'checkbox');
    await pressControl('Done');

    expect(screen.getAllByRole('button', { name: /sources for/ })).toHaveLength(4);
  });

  it('refuses a fifth column', async () => {
    await renderAdvice('/compare');

    await pressControl('Edit');
    await typeText('Search tires', 'r11');
    await pressControl(/Bridgestone R11 Soft/, 'checkbox');
    await pressControl(/Bridgestone R11 Medium/, 'checkbox');

    expect(screen.getByText(/^Only 4 tires fit/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('refuses a single column', async () => {
    await renderAdvice('/compare');

    await pressControl('Edit');
    await pressControl('Superbike SC1', 'checkbox');
    await pressControl('V02 Soft', 'checkbox');

    expect(screen.getByText('Choose at least 2 tires.')).toBeOnTheScreen();
  });
});
