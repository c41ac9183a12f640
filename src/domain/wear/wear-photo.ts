import { z } from 'zod';

import { instantSchema, recordFieldsSchema } from '@/domain/records/record-fields';
import { AXLES } from '@/domain/tires/axle';

/** From left to right, as seen from the saddle. */
export const ZONES = ['left', 'centre', 'right'] as const;

export type Zone = (typeof ZONES)[number];

export const ZONE_LABELS: Record<Zone, string> = {
  left: 'Left edge',
  centre: 'Center',
  right: 'Right edge',
};

/** The image of an id never changes: a retake is a new record. */
export const wearPhotoSchema = recordFieldsSchema.extend({
  sessionId: z.uuid(),
  tire: z.enum(AXLES),
  zone: z.enum(ZONES),
  takenAt: instantSchema,
});

export type WearPhoto = z.infer<typeof wearPhotoSchema>;

export function mapZones<Value>(getValue: (zone: Zone) => Value): Record<Zone, Value> {
  return { left: getValue('left'), centre: getValue('centre'), right: getValue('right') };
}
