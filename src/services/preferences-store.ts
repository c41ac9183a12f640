import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from './persisted-store';
import type { Services } from './services';

const preferencesSchema = z.object({
  temperatureUnit: z.enum(['celsius', 'fahrenheit']),
  pressureUnit: z.enum(['psi', 'bar']),
  distanceUnit: z.enum(['km', 'mi']),
  appearance: z.enum(['system', 'light', 'dark']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore({ storage, locale }: Services): PersistedStore<Preferences> {
  const isMetric = locale.getMeasurementSystem() === 'metric';
  return createPersistedStore<Preferences>({
    storage,
    key: 'preferences',
    schema: preferencesSchema,
    defaults: {
      temperatureUnit: locale.isFahrenheit() ? 'fahrenheit' : 'celsius',
      pressureUnit: isMetric ? 'bar' : 'psi',
      distanceUnit: isMetric ? 'km' : 'mi',
      appearance: 'system',
    },
  });
}
