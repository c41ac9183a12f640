import { z } from 'zod';

/** The version of the stored record format. A change to any record's shape needs a migration. */
export const SCHEMA_VERSION = 1;

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 4000;

export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);

/** The id of a bundled item (compound, catalog bike, preset track) or the UUID of a custom one. */
export const referenceIdSchema = z.string().min(1).max(MAX_NAME_LENGTH);

/** A UTC instant in the format of `Date.prototype.toISOString`, so instants sort as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** The fields that every record has on the phone, in an export file and in a sync message. */
export const recordFieldsSchema = z.object({
  id: z.uuid(),
  updatedAt: instantSchema,
  deleted: z.boolean(),
});

export type RecordFields = z.infer<typeof recordFieldsSchema>;
