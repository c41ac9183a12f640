/** A piece of general advice that the app acts on, with the sources that support it. */
export interface Guidance {
  title: string;
  text: string;
  sourceIds: readonly string[];
}

/** The generic starting range for a street tire. The cited passage names neither hot nor cold. */
export const GENERIC_START = {
  minPsi: 30,
  maxPsi: 32,
  sourceId: 'ama-pressure-tips',
  sourceName: 'AMA Pro Racing',
};

export const TIRE_CHOICE_GUIDANCE: readonly Guidance[] = [
  {
    title: 'Riding without warmers',
    text: 'Slicks and DOT race tires depend on heat to be safe, so choose a tire that is made to run without warmers. Build heat by braking and accelerating upright. The extra cold pressure that Outlap adds is its own rule, and doesn’t replace warmers.',
    sourceIds: ['cycleworld-cold-tires', 'rw-no-warmer-list'],
  },
  {
    title: 'A first trackday',
    text: 'Stock tires are enough for a first trackday.',
    sourceIds: ['rw-trackday-or-race'],
  },
  {
    title: 'Pace',
    text: 'A race tire that is ridden too slowly cools and loses grip. The pace that each tire needs is Outlap’s estimate.',
    sourceIds: ['rw-trackday-or-race', 'mcnews-s23', 'michelin-track-pressure'],
  },
  {
    title: 'Cold days',
    text: 'An underheated race tire lets go abruptly, and an overheated one gradually. Don’t let air out just because the day is cold.',
    sourceIds: ['speedweek-dunlop-heat', 'motori-compound-pressure'],
  },
  {
    title: 'A wet track',
    text: 'Slicks are for the dry. Spray or standing water calls for rain tires, though road tires cope at a reduced pace.',
    sourceIds: ['motoamerica-weather', 'lifeatlean-wet'],
  },
  {
    title: 'The generic starting pressure',
    text: 'Where a street tire has no known track pressure, Outlap quotes a generic starting range. It isn’t specific to your tire, and it is given without saying hot or cold, so don’t let air out of a hot tire to reach it. The source puts the trackside tire vendor’s advice first.',
    sourceIds: [GENERIC_START.sourceId],
  },
];

export const PRESSURE_CHECK_GUIDANCE: readonly Guidance[] = [
  {
    title: 'Aim for the hot pressure',
    text: 'Read it as soon as you come in, after at least two laps on warmers or four without, and move the cold pressure to reach it. The size of each step is Outlap’s own limit.',
    sourceIds: ['apexwizard-pressure', 'bostonmoto-pressure', 'cyclenews-pressure'],
  },
  {
    title: 'The rise from cold to hot',
    text: 'A large rise suggests that the tire started too low and is overheating, so letting air out would make it worse. A very small rise suggests that it isn’t getting hot. Sources differ on what is normal, and both limits are Outlap’s estimates.',
    sourceIds: ['40tude-wear-guide', 'ksrc-pressure-rise'],
  },
  {
    title: 'The lowest cold pressure',
    text: 'Michelin’s cold figure is a minimum. For other tires Outlap stops at the bottom of the cold range, or a little under the starting pressure where there is no range.',
    sourceIds: ['sendit-tables'],
  },
];
