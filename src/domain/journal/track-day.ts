import { z } from 'zod';

import { ambientCSchema, trackCSchema } from '@/domain/records/measurements';
import {
  nameSchema,
  notesSchema,
  recordFieldsSchema,
  referenceIdSchema,
} from '@/domain/records/record-fields';
import { DIRECTIONS } from '@/domain/tracks/custom-track';

export const trackDaySchema = recordFieldsSchema.extend({
  /** The calendar date at the track, as `yyyy-MM-dd`. */
  date: z.iso.date(),
  trackId: referenceIdSchema,
  bikeId: z.uuid(),
  direction: z.enum(DIRECTIONS),
  ambientC: ambientCSchema.nullable(),
  trackC: trackCSchema.nullable(),
  isTrackCEstimated: z.boolean(),
  isWet: z.boolean(),
  weatherSummary: nameSchema,
  notes: notesSchema,
});

export type TrackDay = z.infer<typeof trackDaySchema>;

export function getYear(day: TrackDay): string {
  return day.date.slice(0, 'yyyy'.length);
}
