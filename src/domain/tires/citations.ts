import type { BikeSizes } from './riding-conditions';
import { findSizePressures } from './size-pressures';
import {
  type FigureBasis,
  getCompoundAxles,
  type TireCompound,
  type TireSource,
} from './tire-catalog';

interface FigureEntry {
  label: string;
  basis: FigureBasis;
}

interface Citation {
  source: TireSource;
  /** The figures that the source supports. It is empty when it only discusses the tire. */
  figureLabels: string[];
}

const SOURCE_KIND_LABELS: Record<TireSource['kind'], string> = {
  manufacturer: 'Tire maker',
  distributor: 'Tire dealer',
  press: 'Press',
  trackday_guidance: 'Trackday guide',
};

/** A second-hand source never gets the label of the source that it copies. */
export function getSourceKindLabel(source: TireSource): string {
  return source.isSecondarySource ? 'Second-hand' : SOURCE_KIND_LABELS[source.kind];
}

/** Returns the basis in one or two words, for a table cell. */
export function getBasisLabel(basis: FigureBasis): string {
  if (basis.kind === 'estimate') return 'Estimate';
  if (basis.estimatedFields.length > 0) return 'Partly estimated';
  if (basis.isSecondarySource) return 'Second-hand';
  return basis.kind === 'derived' ? 'From reports' : 'Reported';
}

export function findSources(
  sources: readonly TireSource[],
  sourceIds: readonly string[],
): TireSource[] {
  return sourceIds.flatMap((sourceId) => sources.find(({ id }) => id === sourceId) ?? []);
}

export function countSources(compounds: readonly TireCompound[]): number {
  return new Set(compounds.flatMap((compound) => compound.sourceIds)).size;
}

/** Returns the basis of each figure, with the pressures of the size that `bike` takes. */
export function listFigures(compound: TireCompound, bike: BikeSizes): FigureEntry[] {
  const pressureBases = getCompoundAxles(compound).map(
    (axle) => (findSizePressures(compound, axle, bike) ?? compound).basis,
  );
  const figures = [
    ...pressureBases.map(({ hotPressure }) => ({ label: 'Hot pressure', basis: hotPressure })),
    ...pressureBases.map(({ coldPressure }) => ({ label: 'Cold pressure', basis: coldPressure })),
    { label: 'Track window', basis: compound.basis.window },
    { label: 'Warmers', basis: compound.basis.warmers },
    { label: 'Durability', basis: compound.basis.durability },
  ];
  // The two axles of one compound usually share a basis.
  return [...new Map(figures.map((figure) => [figure.label + figure.basis.note, figure])).values()];
}

/** Returns one line for each figure. It names both bases when the two axles differ. */
export function summarizeFigures(
  figures: readonly FigureEntry[],
): { label: string; basisText: string }[] {
  return [...new Set(figures.map(({ label }) => label))].map((label) => {
    const basisLabels = figures
      .filter((figure) => figure.label === label)
      .map(({ basis }) => getBasisLabel(basis));
    return { label, basisText: [...new Set(basisLabels)].join(', ') };
  });
}

function supportsAnyPressure(compound: TireCompound, sourceId: string): boolean {
  return [compound, ...compound.sizeVariants].some(
    ({ basis }) =>
      basis.hotPressure.sourceIds.includes(sourceId) ||
      basis.coldPressure.sourceIds.includes(sourceId),
  );
}

/** Returns the compound's sources, those that support the most figures first. */
export function listCitations(
  compound: TireCompound,
  bike: BikeSizes,
  sources: readonly TireSource[],
): Citation[] {
  const figures = listFigures(compound, bike);
  const citations = findSources(sources, compound.sourceIds).map((source) => {
    const supportedFigures = figures.filter(({ basis }) => basis.sourceIds.includes(source.id));
    const figureLabels = [...new Set(supportedFigures.map(({ label }) => label))];
    const isForOtherSizes = figureLabels.length === 0 && supportsAnyPressure(compound, source.id);
    return { source, figureLabels: isForOtherSizes ? ['Pressures for other sizes'] : figureLabels };
  });
  citations.sort((first, second) => second.figureLabels.length - first.figureLabels.length);
  return citations;
}
