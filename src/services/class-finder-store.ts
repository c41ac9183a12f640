import { z } from 'zod';

import { bikeDetailsSchema } from '@/domain/garage/bike';
import { STATE_CODES } from '@/domain/tracks/us-states';

import { createPersistedStore, type PersistedStore } from './persisted-store';
import type { Services } from './services';

const classFinderSchema = z.object({
  /** The selected garage bike. While it is null, `adHocBike` is selected. */
  bikeId: z.string().nullable(),
  adHocBike: bikeDetailsSchema.nullable(),
  /** Is null for all states. */
  state: z.enum(STATE_CODES).nullable(),
});

export type ClassFinderInputs = z.infer<typeof classFinderSchema>;

export function createClassFinderStore({ storage }: Services): PersistedStore<ClassFinderInputs> {
  return createPersistedStore<ClassFinderInputs>({
    storage,
    key: 'class-finder',
    schema: classFinderSchema,
    defaults: { bikeId: null, adHocBike: null, state: null },
  });
}
