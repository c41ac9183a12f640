import { type Axle, AXLES } from './axle';
import type { Pace } from './pace';

/** `DOT` covers every treaded tire, race or street. */
export type TireType = 'slick' | 'DOT';
type PsiRange = [min: number, max: number];

export interface TireSource {
  id: string;
  title: string;
  publisher: string;
  year: number | null;
  url: string;
  kind: 'manufacturer' | 'distributor' | 'press' | 'trackday_guidance';
  /** True for a third-party copy or a rider's chart. */
  isSecondarySource: boolean;
  caveat: string | null;
}

/** The provenance of one figure. */
export interface FigureBasis {
  /** `published` is stated by a source, `derived` is computed from one, `estimate` has none. */
  kind: 'published' | 'derived' | 'estimate';
  /** A phrase of a few words, shown beside the figure: "a copy of Pirelli’s table". */
  summary: string;
  note: string;
  sourceIds: string[];
  isSecondarySource: boolean;
  /** The fields of a sourced figure that are still estimates. */
  estimatedFields: string[];
  /** Related or conflicting sources. They are never cited as support for the figure. */
  contextSourceIds: string[];
}

export interface PressureBasis {
  coldPressure: FigureBasis;
  hotPressure: FigureBasis;
}

export interface SizeVariant {
  axle: Axle;
  size: string;
  bikeClass: 'lightweight' | 'middleweight' | 'open';
  coldPsi: number;
  coldPsiRange: PsiRange | null;
  hotPsi: number;
  hotPsiRange: PsiRange | null;
  basis: PressureBasis;
}

/** The span of asphalt temperatures in which a tire is a sensible choice. */
export interface TrackWindow {
  minTrackC: number;
  maxTrackC: number;
}

export interface TireCompound extends TrackWindow {
  id: string;
  maker: string;
  name: string;
  /** The name without the product family and the axle: "Superbike SC1". */
  shortName: string;
  /** The name within the product line: "SC1". It is null for a line's only compound. */
  compoundLabel: string | null;
  aliases: string[];
  productLine: string;
  /** The product line's editorial rank, the last tie-break between lines. */
  displayOrder: number;
  /** True for a compound that is listed with its line but never picked for a set. */
  isExcludedFromSets: boolean;
  type: TireType;
  position: Axle | 'both';
  softness: 'soft' | 'medium' | 'hard';
  /** The slowest pace that is likely to keep the tire hot. */
  minPace: Pace;
  warmersRequired: boolean;
  warmerC: number | null;
  warmerMinutes: number | null;
  coldPsiFront: number | null;
  coldPsiFrontRange: PsiRange | null;
  coldPsiRear: number | null;
  coldPsiRearRange: PsiRange | null;
  hotPsiFront: number | null;
  hotPsiFrontRange: PsiRange | null;
  hotPsiRear: number | null;
  hotPsiRearRange: PsiRange | null;
  hotPressureReference: 'off_track' | 'off_warmers' | 'unspecified';
  /** True when the pressures are unsourced or disputed, and so are never shown. */
  requiresVendorPressure: boolean;
  /** True when the maker states the cold pressure as a minimum, as Michelin does. */
  isColdPsiMinimum: boolean;
  /** The size, or the first and last size, that the source gives for the main pressures. */
  mainSizes: Record<Axle, string[]>;
  sizeVariants: SizeVariant[];
  /** From 1 (about one race) to 5 (several trackdays). */
  durabilityRating: number;
  note: string | null;
  basis: PressureBasis & Record<'window' | 'warmers' | 'durability', FigureBasis>;
  /** The sources behind the figures, and those that only discuss the product. */
  sourceIds: string[];
}

export interface TireCatalog {
  versionDate: string;
  sources: TireSource[];
  compounds: TireCompound[];
}

export const TIRE_TYPE_LABELS: Record<TireType, string> = { slick: 'Slick', DOT: 'DOT' };

export function findCompound(
  compounds: readonly TireCompound[],
  compoundId: string | null,
): TireCompound | undefined {
  return compounds.find((compound) => compound.id === compoundId);
}

export function fitsAxle(compound: TireCompound, axle: Axle): boolean {
  return compound.position === 'both' || compound.position === axle;
}

export function getCompoundAxles(compound: TireCompound): Axle[] {
  return AXLES.filter((axle) => fitsAxle(compound, axle));
}

/** Returns the maker and the short name: "Pirelli Superbike SC1". */
export function getCompoundName(compound: TireCompound): string {
  return `${compound.maker} ${compound.shortName}`;
}
