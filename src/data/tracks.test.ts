import { z } from 'zod';

import { customTrackSchema } from '@/domain/tracks/custom-track';
import { isTimeZoneSupported } from '@/domain/tracks/local-time';

import { PRESET_TRACKS } from './tracks';

const presetSchema = customTrackSchema.omit({ updatedAt: true }).extend({
  id: z.string().regex(/^[a-z-]+$/),
  code: z.string().length(3),
  state: z.enum(['AZ', 'CA', 'CO', 'NM', 'OR', 'UT', 'WA']),
  lat: z.number(),
  lon: z.number(),
  lengthKm: z.number(),
  turns: z.int(),
  timeZone: z.string().refine(isTimeZoneSupported),
  startFinish: z.object({
    lat: z.number(),
    lon: z.number(),
    headingDeg: z.number().min(0).lt(360),
  }),
  outlineLengthKm: z.number().positive(),
  estimatedFields: z.array(z.enum(['lengthKm', 'turns', 'direction'])),
  sources: z.array(z.object({ title: z.string(), url: z.url() })).min(1),
});

it('gives each preset its figures, a time zone and a source', () => {
  expect(z.array(presetSchema).safeParse(PRESET_TRACKS).error).toBeUndefined();
});

it.each(['id', 'code', 'name'])('gives each preset its own %s', (field) => {
  expect(new Set(PRESET_TRACKS.map((track) => track[field])).size).toBe(20);
});

it('lists the eight main tracks first', () => {
  expect(PRESET_TRACKS.slice(0, 8).map((track) => track.name)).toEqual([
    'Buttonwillow Classic',
    'Buttonwillow The Circuit',
    'Chuckwalla',
    'Sonoma',
    'Laguna Seca',
    'Thunderhill East',
    'Thunderhill West',
    'The Ridge',
  ]);
});
