import type { Bike } from './bike';

export const CYLINDER_COUNTS = [1, 2, 3, 4, 5, 6];

const CYLINDER_NOUNS: Record<number, string> = {
  1: 'single',
  2: 'twin',
  3: 'triple',
  4: 'four',
  5: 'five',
  6: 'six',
};

/** Returns the racers' noun for an engine with `cylinders`: "twin", "triple". */
export function getCylinderNoun(cylinders: number): string {
  return CYLINDER_NOUNS[cylinders] ?? `${cylinders}-cylinder`;
}

/** Returns the known figures, such as "599 cc four" or "249 cc two-stroke twin". */
export function formatEngine({
  displacementCc,
  cylinders,
  strokes,
}: Pick<Bike, 'displacementCc' | 'cylinders' | 'strokes'>): string {
  const words = [
    displacementCc !== null && `${displacementCc} cc`,
    strokes === 2 && 'two-stroke',
    cylinders !== null && getCylinderNoun(cylinders),
  ];
  return words.filter(Boolean).join(' ');
}
