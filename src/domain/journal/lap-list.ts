import { z } from 'zod';

import { recordFieldsSchema } from '@/domain/records/record-fields';

export const MAX_LAP_COUNT = 500;

/** A recorded lap that includes a pit stop can exceed the limit for a valid lap. */
const MAX_STORED_LAP_MS = 86_400_000;

export const lapSchema = z.object({
  id: z.uuid(),
  timeMs: z.int().min(1).max(MAX_STORED_LAP_MS),
  valid: z.boolean(),
  /** The trace time `t` at which the lap starts, or null for a typed lap. */
  traceStartMs: z.number().min(0).nullable(),
});

/**
 * The laps of one session, in riding order. Its `id` is the session's id. It is a separate record
 * so that a note edited on one phone cannot erase laps added on another.
 */
export const lapListSchema = recordFieldsSchema.extend({
  laps: z.array(lapSchema).max(MAX_LAP_COUNT),
});

export type Lap = z.infer<typeof lapSchema>;
export type LapList = z.infer<typeof lapListSchema>;
