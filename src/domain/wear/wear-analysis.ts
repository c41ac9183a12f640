import { z } from 'zod';

import { instantSchema, recordFieldsSchema } from '@/domain/records/record-fields';
import { AXLES } from '@/domain/tires/axle';
import { VERDICTS } from '@/domain/tires/verdict';

import { ZONES } from './wear-photo';

/** A photo can show the first five. The rider finds the others by hand. */
const WEAR_PATTERNS = [
  'even_wear',
  'cold_tear',
  'hot_tear',
  'graining',
  'blistering',
  'rebound_too_slow',
  'rebound_too_fast',
  'geometry_narrow_band',
  'geometry_broad_band',
] as const;

export type WearPattern = (typeof WEAR_PATTERNS)[number];

const zoneSchema = z.enum(ZONES);
const patternSchema = z.enum(WEAR_PATTERNS);

const wearContextSchema = z.object({
  pressureCheck: z.object({
    result: z.enum([
      'keep',
      'add',
      'let_out',
      'low_start',
      'at_minimum',
      'queried',
      'no_target',
      'no_hot_reading',
    ]),
    hotPsi: z.number().nullable(),
    targetPsi: z.object({ min: z.number(), max: z.number() }).nullable(),
  }),
  verdict: z.enum([...VERDICTS, 'unknown']),
  hasWarmers: z.boolean(),
  warmersRequired: z.boolean(),
  pressureUnit: z.enum(['psi', 'bar']),
});

export const analysisRequestSchema = z.object({
  sessionId: z.uuid(),
  tire: z.enum(AXLES),
  photoIds: z.record(zoneSchema, z.uuid()),
  context: wearContextSchema,
  /** The rider's own reading of each zone. Null keeps the photo's finding. */
  corrections: z.record(zoneSchema, patternSchema.nullable()),
});

const findingSchema = z.object({
  zone: zoneSchema,
  /** Is null when the photo was rejected or is unclear. */
  condition: patternSchema.nullable(),
  /** An ordering and not a probability, so it is never shown. */
  confidence: z.number(),
  evidence: z.string(),
  problem: z.enum(['too_small', 'dark', 'glare', 'blurred', 'not_tire']).nullable(),
  isCorrected: z.boolean(),
});

const suggestionSchema = z.object({
  kind: z.enum(['stop', 'change', 'check', 'keep']),
  title: z.string(),
  detail: z.string(),
  sources: z.array(
    z.object({
      title: z.string(),
      publisher: z.string(),
      year: z.int().nullable(),
      url: z.url({ protocol: /^https?$/ }),
    }),
  ),
});

/** The latest request for one tire of one session, and its result. Only the server writes it. */
export const wearAnalysisSchema = recordFieldsSchema.extend({
  ...analysisRequestSchema.shape,
  createdAt: instantSchema,
  status: z.enum(['pending', 'done', 'failed']),
  /** The findings before corrections. */
  photoFindings: z.array(findingSchema),
  findings: z.array(findingSchema),
  /** The most important comes first. */
  suggestions: z.array(suggestionSchema),
});

export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;
export type WearAnalysis = z.infer<typeof wearAnalysisSchema>;
export type WearContext = z.infer<typeof wearContextSchema>;
export type WearFinding = z.infer<typeof findingSchema>;
export type WearSuggestion = z.infer<typeof suggestionSchema>;
