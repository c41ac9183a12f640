import { buildServices } from '@test/build-services';
import { createMemoryStorage } from '@test/memory-storage';

import { createPreferencesStore } from './preferences-store';

async function loadPreferences(overrides) {
  const store = createPreferencesStore(buildServices(overrides));
  await store.load();
  return store.state.getState();
}

it.each([
  ['us', true, { temperatureUnit: 'fahrenheit', pressureUnit: 'psi', distanceUnit: 'mi' }],
  ['metric', false, { temperatureUnit: 'celsius', pressureUnit: 'bar', distanceUnit: 'km' }],
])('takes the default units from a %s locale', async (system, isFahrenheit, expected) => {
  const locale = { isFahrenheit: () => isFahrenheit, getMeasurementSystem: () => system };

  expect(await loadPreferences({ locale })).toMatchObject(expected);
});

it('fills the fields that a stored value lacks with the defaults', async () => {
  const storage = createMemoryStorage([['preferences', '{"appearance":"dark"}']]);

  expect(await loadPreferences({ storage })).toMatchObject({
    appearance: 'dark',
    pressureUnit: 'psi',
  });
});

it('uses the defaults when the stored value is not JSON', async () => {
  const storage = createMemoryStorage([['preferences', '{"appear']]);

  expect(await loadPreferences({ storage })).toMatchObject({ appearance: 'system' });
});
