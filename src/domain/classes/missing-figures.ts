import { CYLINDER_COUNTS } from '@/domain/garage/engine';

import type { DisplacementLimit, RaceBike } from './race-class';

const ENGINE_FIGURES = ['displacementCc', 'cylinders', 'strokes', 'cooling'] as const;

type EngineFigure = (typeof ENGINE_FIGURES)[number];

const FIGURE_LABELS: Record<EngineFigure, string> = {
  displacementCc: 'displacement',
  cylinders: 'cylinder count',
  strokes: 'stroke count',
  cooling: 'cooling',
};

export function isFigureLimited(limit: DisplacementLimit, figure: EngineFigure): boolean {
  if (figure === 'displacementCc') return limit.ccMin > 0 || limit.ccMax !== null;
  if (figure === 'cylinders') return limit.cylinders.length < CYLINDER_COUNTS.length;
  return limit[figure] !== undefined;
}

/** Returns the names of the figures that one of `limits` reads and the bike lacks. */
export function getMissingFigures(bike: RaceBike, limits: readonly DisplacementLimit[]): string[] {
  return ENGINE_FIGURES.filter(
    (figure) => bike[figure] === null && limits.some((limit) => isFigureLimited(limit, figure)),
  ).map((figure) =>
    figure === 'displacementCc' && bike.mods.includes('displacement_change')
      ? 'new displacement'
      : FIGURE_LABELS[figure],
  );
}
