import { z } from 'zod';

import type { Bike } from '@/domain/garage/bike';
import { ambientCSchema, trackCSchema } from '@/domain/records/measurements';
import { PACES } from '@/domain/tires/pace';

/** The track and riding date that were selected when the rider entered a value. */
const entryScopeSchema = z.object({ trackId: z.string().nullable(), date: z.iso.date() });

/** What the Tire Selector remembers. */
export const adviceInputsSchema = z.object({
  bikeId: z.string().nullable(),
  /** The newest bike's `createdAt` when `bikeId` was chosen. A newer bike replaces the choice. */
  newestBikeCreatedAt: z.string().nullable(),
  trackId: z.string().nullable(),
  /** A coming day. Null and a past date both mean today. */
  date: z.iso.date().nullable(),
  /** The remembered weather, which applies whenever no forecast does. */
  ambientC: ambientCSchema,
  isClear: z.boolean(),
  isWet: z.boolean(),
  measuredTrackC: trackCSchema.nullable(),
  /** An entry overrides the forecast only within its scope. A fetched value has none. */
  ambientScope: entryScopeSchema.nullable(),
  wetScope: entryScopeSchema.nullable(),
  measuredScope: entryScopeSchema.nullable(),
  hasWarmers: z.boolean(),
  pace: z.enum(PACES),
  tireType: z.enum(['slick', 'DOT', 'both']),
});

export type AdviceInputs = z.infer<typeof adviceInputsSchema>;
export type EntryScope = z.infer<typeof entryScopeSchema>;

export const DEFAULT_ADVICE_INPUTS: AdviceInputs = {
  bikeId: null,
  newestBikeCreatedAt: null,
  trackId: null,
  date: null,
  ambientC: 20,
  isClear: false,
  isWet: false,
  measuredTrackC: null,
  ambientScope: null,
  wetScope: null,
  measuredScope: null,
  hasWarmers: false,
  // The slowest pace is the safe default, because it never recommends a race tire.
  pace: 'novice',
  tireType: 'both',
};

/** Returns the chosen bike, or the newest if it was added since. `bikes` is ordered oldest first. */
export function getSelectedBike(inputs: AdviceInputs, bikes: readonly Bike[]): Bike | undefined {
  const newestBike = bikes.at(-1);
  const { bikeId, newestBikeCreatedAt } = inputs;
  if (newestBike && newestBikeCreatedAt !== null && newestBike.createdAt > newestBikeCreatedAt) {
    return newestBike;
  }
  return bikes.find((bike) => bike.id === bikeId) ?? newestBike;
}

export function getRidingDate(inputs: AdviceInputs, today: string): string {
  return inputs.date !== null && inputs.date > today ? inputs.date : today;
}
