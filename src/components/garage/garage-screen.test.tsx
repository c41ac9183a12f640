import { fireEvent, screen } from '@testing-library/react-native';

import { buildCatalogBike } from '@test/build-catalog-bike';
import { buildTrackDay } from '@test/build-records';
import { renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

async function openEditor(bike) {
  const services = await renderApp('/garage', { records: { bike: [bike] } });
  await pressControl(`Edit ${bike.model}`);
  return services;
}

it('lists an added bike, also after a restart', async () => {
  const services = await renderApp('/garage');
  expect(screen.getByText('Your garage is empty')).toBeOnTheScreen();

  await pressControl('Add a bike');
  await typeText('Year', '2021');
  await typeText('Make', 'Fantic');
  await typeText('Model', 'Caballero');
  await pressControl('Save bike');

  expect(screen.getByText('2021 Fantic Caballero')).toBeOnTheScreen();
  await restartApp('/garage', services);
  expect(screen.getByText('2021 Fantic Caballero')).toBeOnTheScreen();
});

it('blocks the save until the year, make and model are valid', async () => {
  await renderApp('/bike-editor');

  await typeText('Year', '21');
  await pressControl('Save bike');

  expect(screen.getByText('Enter a year like 2021.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the make.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the model.')).toBeOnTheScreen();
});

it('fills the figures from a selected match', async () => {
  await renderApp('/bike-editor');

  await typeText('Model', 'gixxer 600');
  await pressControl(/Suzuki GSX-R600/);

  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Suzuki');
  expect(screen.getByLabelText('Displacement')).toHaveDisplayValue('599');
  expect(screen.getByLabelText('Rear size')).toHaveDisplayValue('180/55-17');
  expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
  expect(screen.getByText('Sizes estimated: check yours')).toBeOnTheScreen();
});

it('changes the generation with the year', async () => {
  await openEditor(buildCatalogBike('kawasaki-zx-6r-2013'));

  await typeText('Year', '2009');

  expect(screen.getByLabelText('Displacement')).toHaveDisplayValue('599');
});

it('asks to check the figures for a year that the catalog does not list', async () => {
  await openEditor(buildCatalogBike('yamaha-yzf-r6'));

  await typeText('Year', '2021');

  expect(screen.getByText(/We don’t list a 2021 YZF-R6/)).toBeOnTheScreen();
});

it('drops the match and its figures when the model is edited away from it', async () => {
  await openEditor(buildCatalogBike('yamaha-yzf-r1'));

  await typeText('Model', 'YZF-R125');

  expect(screen.queryByText(/^Matched/)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Displacement')).toHaveDisplayValue('');
});

it('saves a displacement change with its new figure', async () => {
  await openEditor(buildCatalogBike('suzuki-sv650'));

  await pressControl('Displacement change', 'checkbox');
  await typeText('New displacement', '677');
  await pressControl('Save bike');

  expect(screen.getByText('677 cc twin · 1 mod')).toBeOnTheScreen();
});

it('saves a fitted tire from the tire catalog', async () => {
  await openEditor(buildCatalogBike('suzuki-sv650'));

  await pressControl('Rear tire, not set');
  await fireEvent.press(screen.getAllByText(/KR451/)[0]);
  await pressControl('Save bike');

  expect(screen.getByText(/^Rear: Dunlop KR451/)).toBeOnTheScreen();
});

it('keeps the form when the write fails', async () => {
  const services = await openEditor(buildCatalogBike('suzuki-sv650'));
  jest.spyOn(services.storage, 'setEntries').mockRejectedValue(new Error('Disk is full.'));

  await typeText('Nickname', 'Twin');
  await pressControl('Save bike');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Twin');
});

it('deletes a bike after saying that its track days stay', async () => {
  const bike = buildCatalogBike('suzuki-sv650');
  await renderApp('/garage', {
    records: { bike: [bike], trackDay: [buildTrackDay({ bikeId: bike.id })] },
  });

  await pressControl('Delete SV650');
  expect(screen.getByText(/Your journal keeps its 1 track day/)).toBeOnTheScreen();
  await pressControl('Delete bike');

  expect(screen.getByText('Your garage is empty')).toBeOnTheScreen();
});

it('keeps the bike when the deletion is canceled', async () => {
  await renderApp('/garage', { records: { bike: [buildCatalogBike('suzuki-sv650')] } });

  await pressControl('Delete SV650');
  await pressControl('Cancel');

  expect(screen.getByText('1999 Suzuki SV650')).toBeOnTheScreen();
});
