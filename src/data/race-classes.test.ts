import { z } from 'zod';

import { isRuleConfirmed } from '@/domain/classes/rulebook-basis';
import { COOLING_TYPES } from '@/domain/garage/bike';
import { CYLINDER_COUNTS } from '@/domain/garage/engine';
import { MODS } from '@/domain/garage/mods';
import { STATE_CODES } from '@/domain/tracks/us-states';

import { CATALOG_BIKES } from './bikes';
import { RACE_CLASS_CATALOG } from './race-classes';

const { organizations, sources, classes, season } = RACE_CLASS_CATALOG;

const getIds = (items) => items.map(({ id }) => id);

const textSchema = z.string().min(1);
const yearSchema = z.int().min(1900).max(2100);
const urlSchema = z.url({ protocol: /^https?$/ });
const sourceIdsSchema = z.array(z.enum(getIds(sources)));
const bikeIdsSchema = z.array(z.enum(getIds(CATALOG_BIKES)));

const basisSchema = z
  .strictObject({
    kind: z.enum(['published', 'derived', 'estimate']),
    sourceIds: sourceIdsSchema,
    note: textSchema,
  })
  .refine(({ kind, sourceIds }) => (kind === 'estimate') === (sourceIds.length === 0), {
    error: 'sourceIds must be empty exactly when kind is "estimate".',
  });

const limitSchema = z
  .strictObject({
    cylinders: z.array(z.literal(CYLINDER_COUNTS)).min(1),
    ccMin: z.int().min(0),
    ccMax: z.int().nullable(),
    strokes: z.literal([2, 4]).optional(),
    cooling: z.enum(COOLING_TYPES).optional(),
    maxYear: yearSchema.optional(),
  })
  .refine(({ ccMin, ccMax }) => ccMin < (ccMax ?? Infinity));

const classSchema = z.strictObject({
  id: textSchema,
  organizationId: z.enum(getIds(organizations)),
  state: z.enum(STATE_CODES),
  name: textSchema,
  season: z.literal(season),
  rulebookYear: yearSchema.max(season).nullable(),
  minYear: yearSchema.nullable(),
  maxYear: yearSchema.nullable(),
  minAgeYears: z.int().positive().nullable(),
  displacementLimits: z.array(limitSchema).min(1),
  bikeListIds: bikeIdsSchema,
  exceptionBikeIds: bikeIdsSchema,
  excludedBikeIds: bikeIdsSchema,
  unconfirmedBikeIds: bikeIdsSchema,
  forbiddenMods: z.array(z.enum(MODS)),
  riderRequirement: textSchema.nullable(),
  caveat: textSchema.nullable(),
  nextEditionChange: z
    .strictObject({
      year: yearSchema.gt(season),
      sourceIds: sourceIdsSchema.min(1),
      note: textSchema,
    })
    .nullable(),
  basis: z.strictObject({
    name: basisSchema,
    displacement: basisSchema,
    mods: basisSchema,
    year: basisSchema.optional(),
  }),
});

const organizationSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  shortName: textSchema,
  state: z.enum(STATE_CODES),
  siteUrl: urlSchema,
  rulebookUrl: urlSchema.nullable(),
  isSeasonConfirmed: z.boolean(),
  note: textSchema,
});

const sourceSchema = z.strictObject({
  id: textSchema,
  title: textSchema,
  publisher: textSchema,
  year: yearSchema.nullable(),
  url: urlSchema,
});

const catalogSchema = z.strictObject({
  versionDate: z.iso.date(),
  season: yearSchema,
  organizations: z.array(organizationSchema),
  sources: z.array(sourceSchema),
  classes: z.array(classSchema),
});

it('has the declared shape, and every id in it resolves', () => {
  expect(catalogSchema.safeParse(RACE_CLASS_CATALOG).error).toBeUndefined();
});

it.each(Object.entries({ organizations, sources, classes }))('has unique ids in %s', (_, items) => {
  expect(new Set(getIds(items)).size).toBe(items.length);
});

it('has classes in all seven states', () => {
  expect(new Set(classes.map(({ state }) => state))).toEqual(
    new Set(['WA', 'OR', 'CA', 'UT', 'NM', 'AZ', 'CO']),
  );
});

it('puts each class in the state of its organization', () => {
  const mismatches = classes.filter(({ organizationId, state }) =>
    organizations.some(({ id, state: homeState }) => id === organizationId && homeState !== state),
  );

  expect(getIds(mismatches)).toEqual([]);
});

it('bases no confirmed class on estimated limits or mods', () => {
  const estimatedClasses = classes.filter(
    ({ basis }) => basis.displacement.kind === 'estimate' || basis.mods.kind === 'estimate',
  );

  expect(getIds(estimatedClasses.filter(isRuleConfirmed))).toEqual([]);
});
