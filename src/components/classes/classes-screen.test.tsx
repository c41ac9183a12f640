import { screen } from '@testing-library/react-native';

import { buildCatalogBike } from '@test/build-catalog-bike';
import { renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const R6 = buildCatalogBike('yamaha-yzf-r6', { year: 2019 });

function getButton(name) {
  return screen.getByRole('button', { name });
}

function renderClasses(bike, state, url = '/classes') {
  return renderApp(url, { records: { bike: [bike] }, values: { 'class-finder': { state } } });
}

it('lists the classes that forbid a displacement change, and the mod as limiting', async () => {
  const bike = buildCatalogBike('suzuki-sv650', {
    mods: ['displacement_change'],
    displacementCc: 677,
  });
  await renderClasses(bike, 'WA');
  expect(screen.queryByText('600 Supersport')).not.toBeOnTheScreen();

  await pressControl(/you can’t enter/);

  expect(getButton(/^600 Supersport/)).toHaveTextContent(
    /Not allowed: displacement change\.Not eligible/,
  );
  expect(screen.getByText('Mods that limit you')).toBeOnTheScreen();
  expect(getButton(/^Displacement change/)).toHaveTextContent(/−3 classes/);
});

it('counts confirmed and likely classes apart, and shows the data version', async () => {
  await renderClasses(R6, null);

  expect(screen.getByText('9')).toBeOnTheScreen();
  expect(screen.getByText('66 more likely')).toBeOnTheScreen();
  expect(screen.getByText("Verify with the organization's rulebook")).toBeOnTheScreen();
  expect(screen.getByText('2026 season · data version Jan 10, 2027')).toBeOnTheScreen();
});

it('calls a class from an older rulebook or an estimate only likely', async () => {
  await renderClasses(R6, 'CA');

  expect(getButton(/^750 Superbike/)).toHaveTextContent(/Likely eligibleOlder rulebook, 2014/);
  expect(getButton(/^600 GT/)).toHaveTextContent(/Likely eligibleEstimate/);
  expect(screen.queryByText('Eligible')).not.toBeOnTheScreen();
});

it('filters by state, also after a restart', async () => {
  const services = await renderClasses(R6, 'WA');

  await pressControl('Utah', 'radio');
  await restartApp('/classes', services);

  expect(screen.getByRole('heading', { name: 'Utah · UtahSBA' })).toBeOnTheScreen();
  expect(screen.queryByText('Washington · WMRRA')).not.toBeOnTheScreen();
});

it('asks for a missing figure instead of guessing', async () => {
  await renderClasses({ ...R6, catalogId: null, cylinders: null }, 'WA');

  expect(getButton(/^600 Supersport/)).toHaveTextContent(/Ask the club/);
  expect(screen.getByText('Some answers depend on the bike’s cylinder count.')).toBeOnTheScreen();
});

it('checks an ad hoc bike and saves it on request', async () => {
  const services = await renderApp('/classes', { values: { 'class-finder': { state: 'WA' } } });

  await pressControl('Check a bike');
  await typeText('Year', '2023');
  await typeText('Model', 'r7');
  await pressControl(/Yamaha YZF-R7/);
  await pressControl('Find classes');
  expect(getButton(/^Middleweight Supersport/)).toHaveTextContent(/Admitted by name/);
  await pressControl('Save to garage');

  await restartApp('/garage', services);
  expect(screen.getByText('2023 Yamaha YZF-R7')).toBeOnTheScreen();
});

it('shows what a mod would cost without changing the bike', async () => {
  await renderClasses(R6, 'WA');
  await pressControl('What if');

  await pressControl('Aftermarket wheels', 'checkbox');

  expect(screen.getByText('You would lose')).toBeOnTheScreen();
  expect(screen.getByText('WMRRA: Open Supersport, 600 Supersport')).toBeOnTheScreen();
  await pressControl('Back to Classes');
  expect(screen.queryByText('Mods that limit you')).not.toBeOnTheScreen();
});

it('shows the classes that a planned displacement would gain', async () => {
  await renderClasses(buildCatalogBike('suzuki-sv650'), 'WA', '/classes/what-if');

  await pressControl('Displacement change', 'checkbox');
  await typeText('New displacement', '700');

  expect(screen.getByText('You would gain')).toBeOnTheScreen();
  expect(screen.getByText('WMRRA: Formula Ultra')).toBeOnTheScreen();
});

it('opens a class to its rules', async () => {
  await renderClasses(R6, 'WA');

  await pressControl(/^600 Supersport/);

  expect(screen.getByText('Up to 675 cc')).toBeOnTheScreen();
  expect(screen.getByText('Expert license')).toBeOnTheScreen();
  expect(screen.getByText(/smaller classes need the referee’s approval/)).toBeOnTheScreen();
  expect(screen.getByText(/A new 750 Supersport class/)).toBeOnTheScreen();
});

it('opens the rulebook from a class', async () => {
  const services = await renderClasses(R6, 'WA');
  await pressControl(/^600 Supersport/);

  await pressControl('Open the rulebook');

  expect(services.openWebPage).toHaveBeenCalledWith('https://wmrra.com/race/rulebook');
});

it('opens the source of a limit', async () => {
  const services = await renderApp('/classes/ccs-southwest-moto3');

  await pressControl(/^Limits/);
  await pressControl(/CCS Moto3 limits/, 'link');

  expect(services.openWebPage).toHaveBeenCalledWith('https://roadracingworld.com/?p=18554');
});
