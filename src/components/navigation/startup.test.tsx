import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@test/memory-storage';
import { renderApp } from '@test/render-app';

function createStorageThatFailsOnce() {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getKeys').mockRejectedValueOnce(new Error('Database is locked.'));
  return storage;
}

it('says so when the storage cannot be read', async () => {
  await renderApp('/settings', { services: { storage: createStorageThatFailsOnce() } });

  expect(screen.getByText('Couldn’t open your journal')).toBeOnTheScreen();
});

it('opens the app when a retry can read the storage', async () => {
  await renderApp('/settings', { services: { storage: createStorageThatFailsOnce() } });

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('offers a way back from an unknown link', async () => {
  await renderApp('/no-such-page');

  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});
