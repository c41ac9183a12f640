import { fireEvent, screen } from '@testing-library/react-native';

import { buildBike } from '@test/build-records';
import { advanceTime, renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const PIRELLI_BIKE = buildBike({
  nickname: 'R6',
  fittedTireFrontId: 'pirelli-superbike-sc1-front',
  fittedTireRearId: 'pirelli-superbike-sc1-rear',
});

function renderCheck(bike = PIRELLI_BIKE, values = {}) {
  return renderApp('/pressure-check', { records: { bike: bike ? [bike] : [] }, values });
}

it('is one tap from the Tires tab', async () => {
  await renderApp('/');

  await pressControl('Check pressure');

  expect(screen.getByRole('heading', { name: 'Pressure check' })).toBeOnTheScreen();
});

it('answers for each axle as the readings are typed', async () => {
  await renderCheck();

  await typeText('Front hot', '34');
  await typeText('Rear hot', ' 29,0 ');
  await typeText('Rear cold', '25');

  expect(screen.getByRole('heading', { name: 'Keep it there' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Let out 1 psi' })).toBeOnTheScreen();
  expect(screen.getByText('Next time, start at 24 psi cold.')).toBeOnTheScreen();
});

it('repeats the answer under the hot field, where the keyboard cannot cover it', async () => {
  await renderCheck();

  await typeText('Rear hot', '24');

  expect(screen.getAllByText('Add 1 psi', { includeHiddenElements: true })).toHaveLength(2);
});

it('reads and answers in bar', async () => {
  await renderCheck(PIRELLI_BIKE, { preferences: { pressureUnit: 'bar' } });

  await typeText('Rear hot', '1,6');

  expect(screen.getByRole('heading', { name: 'Add 0.14 bar' })).toBeOnTheScreen();
});

it('queries a bar reading typed as psi only once the field is left', async () => {
  await renderCheck();

  await fireEvent(screen.getByLabelText('Rear hot'), 'focus');
  await typeText('Rear hot', '2.1');
  expect(screen.queryByText('Check that reading')).not.toBeOnTheScreen();

  await fireEvent(screen.getByLabelText('Rear hot'), 'blur');
  expect(screen.getByText('Check that reading')).toBeOnTheScreen();
});

it('cites the target and the guidance', async () => {
  await renderCheck();
  await typeText('Rear hot', '26');

  await pressControl('Sources for the rear pressure');

  expect(screen.getByRole('link', { name: /Trackday Tuner/ })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Apex Wizard/ })).toBeOnTheScreen();
});

it('gives no advice on a wet track', async () => {
  await renderCheck(PIRELLI_BIKE, { 'advice-inputs': { isWet: true } });

  await typeText('Rear hot', '29');

  expect(screen.getByText('Wet track is on')).toBeOnTheScreen();
  expect(screen.queryByText(/Let out/)).not.toBeOnTheScreen();
});

it('works without a bike, and fills both axles from a tire made for both', async () => {
  await renderCheck(null);

  await pressControl('Front tire, not set');
  await typeText('Search or type a tire', 'power cup');
  await pressControl(/Michelin Power Cup 2/, 'radio');

  expect(screen.getByText('Aim for 23.7–25.7 psi')).toBeOnTheScreen();
});

it('saves a typed tire as fitted', async () => {
  const services = await renderCheck();

  await pressControl(/^Rear tire/);
  await typeText('Search or type a tire', ' Alpha  14 ');
  await pressControl(/^Use “Alpha 14”/);
  await pressControl('Save as fitted to your R6');
  await restartApp('/pressure-check', services);

  expect(screen.getByRole('button', { name: 'Rear tire, Alpha 14' })).toBeOnTheScreen();
});

it('checks an unlisted tire against a vendor’s target, which survives a restart', async () => {
  const services = await renderCheck(buildBike({ fittedTireRearName: 'Alpha 14' }));

  await pressControl('Enter your vendor’s target');
  await typeText('Rear hot target', '30');
  await pressControl('Save target');
  await advanceTime(0);
  await restartApp('/pressure-check', services);
  await typeText('Rear hot', '28');

  expect(screen.getByRole('heading', { name: 'Add 1 psi' })).toBeOnTheScreen();
  expect(screen.getByText(/^Your vendor’s target. The ±1 psi/)).toBeOnTheScreen();
});

it('warns about race tires without warmers', async () => {
  await renderCheck(PIRELLI_BIKE, { 'advice-inputs': { hasWarmers: false } });

  expect(screen.getByText('These tires need warmers')).toBeOnTheScreen();
});

it('gives the rise, and not the generic range, for a tire with no target', async () => {
  await renderCheck(buildBike({ fittedTireRearName: 'GPR-300' }));

  await typeText('Rear hot', '34');
  await typeText('Rear cold', '30');

  expect(screen.getByRole('heading', { name: 'Up 4 psi' })).toBeOnTheScreen();
  expect(screen.queryByText(/30–32/)).not.toBeOnTheScreen();
});

it('offers the typed front tire for the rear', async () => {
  await renderCheck(buildBike({ fittedTireFrontName: 'GPR-300' }));

  await pressControl('Rear tire, not set');
  await pressControl(/Same as the front/);

  expect(screen.getByRole('button', { name: 'Rear tire, GPR-300' })).toBeOnTheScreen();
});

it('does not offer a front compound for the rear', async () => {
  await renderCheck();

  await pressControl(/^Rear tire/);

  expect(screen.queryByText('Same as the front')).not.toBeOnTheScreen();
});
