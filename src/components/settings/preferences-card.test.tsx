import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@test/render-app';

it('keeps the pressure unit after a restart', async () => {
  const services = await renderApp('/settings');

  await fireEvent.press(screen.getByRole('radio', { name: 'bar' }));
  await restartApp('/settings', services);

  expect(screen.getByRole('radio', { name: 'bar' })).toBeChecked();
});

it('says so when a preference cannot be stored', async () => {
  const services = await renderApp('/settings');
  jest.spyOn(services.storage, 'setEntries').mockRejectedValue(new Error('Disk is full.'));

  await fireEvent.press(screen.getByRole('radio', { name: 'bar' }));

  expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
});
