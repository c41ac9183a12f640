/** Ordered from slowest to fastest. */
export const PACES = ['novice', 'intermediate', 'advanced', 'race'] as const;

export type Pace = (typeof PACES)[number];

const PACE_LABELS: Record<Pace, string> = {
  novice: 'Novice',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  race: 'Race',
};

export const PACE_OPTIONS = PACES.map((value) => ({ value, label: PACE_LABELS[value] }));
