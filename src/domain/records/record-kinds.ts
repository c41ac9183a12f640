import type { z } from 'zod';

import { bikeSchema } from '@/domain/garage/bike';
import { lapListSchema } from '@/domain/journal/lap-list';
import { sessionSchema } from '@/domain/journal/session';
import { trackDaySchema } from '@/domain/journal/track-day';
import { customTrackSchema } from '@/domain/tracks/custom-track';
import { wearAnalysisSchema } from '@/domain/wear/wear-analysis';
import { wearPhotoSchema } from '@/domain/wear/wear-photo';

const SCHEMAS = {
  bike: bikeSchema,
  customTrack: customTrackSchema,
  trackDay: trackDaySchema,
  session: sessionSchema,
  lapList: lapListSchema,
  wearPhoto: wearPhotoSchema,
  wearAnalysis: wearAnalysisSchema,
};

export type RecordKind = keyof typeof SCHEMAS;

export type RecordsByKind = { [Kind in RecordKind]: z.infer<(typeof SCHEMAS)[Kind]> };

/** The fields that an editor supplies. The journal store sets the others. */
export type RecordInput<Kind extends RecordKind> = Omit<
  RecordsByKind[Kind],
  'updatedAt' | 'deleted'
>;

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordsByKind[Kind]> } = SCHEMAS;

/** Parents come before their children. */
export const RECORD_KINDS = Object.keys(SCHEMAS) as RecordKind[];

interface ParentLink<Kind extends RecordKind> {
  kind: RecordKind;
  getId: (record: RecordsByKind[Kind]) => string;
}

/** A record is deleted with its parent. A bike or track is no parent: its history outlives it. */
export const PARENT_LINKS: { [Kind in RecordKind]?: ParentLink<Kind> } = {
  session: { kind: 'trackDay', getId: (session) => session.trackDayId },
  lapList: { kind: 'session', getId: (lapList) => lapList.id },
  wearPhoto: { kind: 'session', getId: (photo) => photo.sessionId },
  wearAnalysis: { kind: 'session', getId: (analysis) => analysis.sessionId },
};
