import type { Bike } from '@/domain/garage/bike';
import type { Mod } from '@/domain/garage/mods';
import type { StateCode } from '@/domain/tracks/us-states';

/** The fields of a bike that class rules read. `displacementCc` is the figure as built. */
export type RaceBike = Pick<
  Bike,
  'catalogId' | 'year' | 'displacementCc' | 'cylinders' | 'strokes' | 'cooling' | 'mods'
>;

export interface Organization {
  id: string;
  name: string;
  shortName: string;
  state: StateCode;
  siteUrl: string;
  rulebookUrl: string | null;
  /** Is false when no source shows that the organization races in the catalog's season. */
  isSeasonConfirmed: boolean;
  note: string;
}

interface RuleSource {
  id: string;
  title: string;
  publisher: string;
  year: number | null;
  url: string;
}

export interface RuleBasis {
  kind: 'published' | 'derived' | 'estimate';
  sourceIds: string[];
  note: string;
}

/** The bounds are inclusive. An absent `strokes`, `cooling` or `maxYear` matches every bike. */
export interface DisplacementLimit {
  cylinders: number[];
  ccMin: number;
  ccMax: number | null;
  strokes?: NonNullable<Bike['strokes']>;
  cooling?: NonNullable<Bike['cooling']>;
  maxYear?: number;
}

/** docs/race-classes.md describes each field. */
export interface RaceClass {
  id: string;
  organizationId: string;
  state: StateCode;
  name: string;
  season: number;
  rulebookYear: number | null;
  minYear: number | null;
  maxYear: number | null;
  minAgeYears: number | null;
  displacementLimits: DisplacementLimit[];
  bikeListIds: string[];
  exceptionBikeIds: string[];
  excludedBikeIds: string[];
  unconfirmedBikeIds: string[];
  forbiddenMods: Mod[];
  riderRequirement: string | null;
  caveat: string | null;
  nextEditionChange: { year: number; sourceIds: string[]; note: string } | null;
  basis: { name: RuleBasis; displacement: RuleBasis; mods: RuleBasis; year?: RuleBasis };
}

export interface RaceClassCatalog {
  /** In the form `yyyy-MM-dd`. */
  versionDate: string;
  season: number;
  organizations: Organization[];
  sources: RuleSource[];
  classes: RaceClass[];
}

/** Returns the classes of `state`, or all of them when it is null. */
export function filterByState(classes: readonly RaceClass[], state: StateCode | null): RaceClass[] {
  return classes.filter((raceClass) => state === null || raceClass.state === state);
}
