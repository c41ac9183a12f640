import { z } from 'zod';

import { AXLES } from '@/domain/tires/axle';
import { PRESSURE_CHECK_GUIDANCE, TIRE_CHOICE_GUIDANCE } from '@/domain/tires/guidance';
import { PACES } from '@/domain/tires/pace';
import { findSizePressures } from '@/domain/tires/size-pressures';
import { getCompoundAxles } from '@/domain/tires/tire-catalog';

import { TIRE_CATALOG } from './tires';

const { compounds, sources } = TIRE_CATALOG;

const rangeSchema = z.tuple([z.number(), z.number()]).nullable();
const basesSchema = z.record(
  z.string(),
  z.object({
    kind: z.enum(['published', 'derived', 'estimate']),
    summary: z.string().min(1),
    note: z.string().min(1),
  }),
);

/** Covers the enums and tuples that the JSON import widens. */
const catalogSchema = z.object({
  versionDate: z.iso.date(),
  sources: z.array(
    z.object({
      url: z.httpUrl(),
      kind: z.enum(['manufacturer', 'distributor', 'press', 'trackday_guidance']),
    }),
  ),
  compounds: z.array(
    z.object({
      type: z.enum(['slick', 'DOT']),
      position: z.enum([...AXLES, 'both']),
      softness: z.enum(['soft', 'medium', 'hard']),
      minPace: z.enum(PACES),
      hotPressureReference: z.enum(['off_track', 'off_warmers', 'unspecified']),
      durabilityRating: z.int().min(1).max(5),
      coldPsiFrontRange: rangeSchema,
      coldPsiRearRange: rangeSchema,
      hotPsiFrontRange: rangeSchema,
      hotPsiRearRange: rangeSchema,
      basis: basesSchema,
      sizeVariants: z.array(
        z.object({
          axle: z.enum(AXLES),
          bikeClass: z.enum(['lightweight', 'middleweight', 'open']),
          coldPsiRange: rangeSchema,
          hotPsiRange: rangeSchema,
          basis: basesSchema,
        }),
      ),
    }),
  ),
});

function listBases(compound) {
  return [compound, ...compound.sizeVariants].flatMap(({ basis }) => Object.values(basis));
}

function listPressures(compound) {
  const shownCompound = { ...compound, requiresVendorPressure: false };
  const mainPressures = getCompoundAxles(compound).map((axle) =>
    findSizePressures(shownCompound, axle, { displacementCc: null }),
  );
  return [...mainPressures, ...compound.sizeVariants];
}

function isInRange(psi, range) {
  return range === null || (psi >= range[0] && psi <= range[1]);
}

const allBases = compounds.flatMap(listBases);
const allPressures = compounds.flatMap(listPressures);

it('matches the catalog types', () => {
  expect(catalogSchema.safeParse(TIRE_CATALOG).error).toBeUndefined();
});

it('has unique ids', () => {
  const ids = [...compounds, ...sources].map(({ id }) => id);

  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

it('holds exactly the sources that a compound or the guidance refers to', () => {
  const citers = [...compounds, ...allBases, ...TIRE_CHOICE_GUIDANCE, ...PRESSURE_CHECK_GUIDANCE];
  const citedIds = citers.flatMap((citer) => [
    ...citer.sourceIds,
    ...(citer.contextSourceIds ?? []),
  ]);

  expect(new Set(citedIds)).toEqual(new Set(sources.map(({ id }) => id)));
});

it('gives each compound a source', () => {
  expect(compounds.filter(({ sourceIds }) => sourceIds.length === 0)).toEqual([]);
});

it('lists the source of every figure with its compound', () => {
  const unlistedIds = compounds.flatMap((compound) =>
    listBases(compound)
      .flatMap(({ sourceIds }) => sourceIds)
      .filter((id) => !compound.sourceIds.includes(id)),
  );

  expect(unlistedIds).toEqual([]);
});

it('cites a source for every figure but an estimate', () => {
  const mislabelledBases = allBases.filter(
    ({ kind, sourceIds }) => (kind === 'estimate') !== (sourceIds.length === 0),
  );

  expect(mislabelledBases).toEqual([]);
});

it('sets cold below hot in every size', () => {
  expect(allPressures.filter(({ coldPsi, hotPsi }) => coldPsi >= hotPsi)).toEqual([]);
});

it('keeps each starting pressure inside its range', () => {
  const outliers = allPressures.filter(
    (entry) =>
      !isInRange(entry.coldPsi, entry.coldPsiRange) || !isInRange(entry.hotPsi, entry.hotPsiRange),
  );

  expect(outliers).toEqual([]);
});

it('orders each window from cold to hot', () => {
  expect(compounds.filter(({ minTrackC, maxTrackC }) => minTrackC >= maxTrackC)).toEqual([]);
});

it('gives each product line a display order of its own', () => {
  const pairs = new Set(compounds.map((tire) => `${tire.productLine} ${tire.displayOrder}`));

  expect(pairs.size).toBe(26);
  expect(new Set(compounds.map(({ displayOrder }) => displayOrder)).size).toBe(26);
  expect(new Set(compounds.map(({ productLine }) => productLine)).size).toBe(26);
});

it('starts with the editorial order', () => {
  const sortedCompounds = compounds.toSorted(
    (first, second) => first.displayOrder - second.displayOrder,
  );

  expect([...new Set(sortedCompounds.map(({ productLine }) => productLine))].slice(0, 11)).toEqual([
    'Diablo Superbike',
    'V02',
    'Power Slick 2',
    'KR448/KR451',
    'Supercorsa SC',
    'R11',
    'Rosso IV Corsa',
    'S23',
    'Supercorsa SP',
    'Power Cup 2',
    'RS11',
  ]);
});

it('has no field name or source id in a text that riders read', () => {
  const texts = [
    ...compounds.map(({ note }) => note ?? ''),
    ...allBases.flatMap(({ summary, note }) => [summary, note]),
    ...sources.map(({ caveat }) => caveat ?? ''),
  ];
  const internalNames = ['TrackC', 'sizeVariants', ...sources.map(({ id }) => id)];

  expect(texts.filter((text) => internalNames.some((name) => text.includes(name)))).toEqual([]);
});
