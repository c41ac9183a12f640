import type { TrackDay } from '@/domain/journal/track-day';

export interface SampleDay extends Pick<
  TrackDay,
  'trackId' | 'direction' | 'weatherSummary' | 'notes'
> {
  /** How many weeks before the season's last day this one is. */
  weeksAgo: number;
  bike: 'supersport' | 'soldTwin';
  ambientC: number;
  sessionCount: number;
  bestLapMs: number;
}

/** Made-up days, oldest first. */
export const SAMPLE_DAYS: readonly SampleDay[] = [
  {
    weeksAgo: 30,
    trackId: 'laguna-seca',
    direction: 'ccw',
    bike: 'soldTwin',
    ambientC: 15,
    sessionCount: 4,
    bestLapMs: 106_830,
    weatherSummary: 'Fog until ten',
    notes: 'Last day on the SV.',
  },
  {
    weeksAgo: 9,
    trackId: 'thunderhill-east',
    direction: 'ccw',
    bike: 'supersport',
    ambientC: 15,
    sessionCount: 7,
    bestLapMs: 124_615,
    weatherSummary: 'Overcast',
    notes: 'First day on the R6.',
  },
  {
    weeksAgo: 8,
    trackId: 'chuckwalla',
    direction: 'cw',
    bike: 'supersport',
    ambientC: 25,
    sessionCount: 5,
    bestLapMs: 119_274,
    weatherSummary: 'Clear',
    notes: '',
  },
  {
    weeksAgo: 7,
    trackId: 'thunderhill-east',
    direction: 'ccw',
    bike: 'supersport',
    ambientC: 15,
    sessionCount: 6,
    bestLapMs: 122_481,
    weatherSummary: 'Windy',
    notes: '',
  },
  {
    weeksAgo: 6,
    trackId: 'chuckwalla',
    direction: 'ccw',
    bike: 'supersport',
    ambientC: 30,
    sessionCount: 5,
    bestLapMs: 120_958,
    weatherSummary: 'Clear',
    notes: '',
  },
  {
    weeksAgo: 5,
    trackId: 'thunderhill-east',
    direction: 'ccw',
    bike: 'supersport',
    ambientC: 20,
    sessionCount: 6,
    bestLapMs: 121_906,
    weatherSummary: 'Clear',
    notes: '',
  },
  {
    weeksAgo: 4,
    trackId: 'thunderhill-east',
    direction: 'ccw',
    bike: 'supersport',
    ambientC: 20,
    sessionCount: 5,
    bestLapMs: 119_650,
    weatherSummary: 'Clear',
    notes: '',
  },
  {
    weeksAgo: 3,
    trackId: 'sonoma',
    direction: 'cw',
    bike: 'supersport',
    ambientC: 20,
    sessionCount: 5,
    bestLapMs: 110_100,
    weatherSummary: 'Breezy',
    notes: '',
  },
  {
    weeksAgo: 0,
    trackId: 'thunderhill-east',
    direction: 'ccw',
    bike: 'supersport',
    ambientC: 20,
    sessionCount: 6,
    bestLapMs: 118_412,
    weatherSummary: 'Clear, light wind',
    notes: 'Under 1:59 at last. Brake later into 14, and stay wide through 2.',
  },
];

/** Each session's gap to the day's best lap, and its setup. A day uses the first few. */
export const SAMPLE_SESSIONS = [
  {
    gapMs: 5870,
    coldPsiRear: 24,
    hotPsiRear: 27.5,
    rearReboundClicks: 12,
    changes: '',
    notes: 'Cold track. Took it easy.',
  },
  {
    gapMs: 2315,
    coldPsiRear: 23,
    hotPsiRear: 26,
    rearReboundClicks: 12,
    changes: '',
    notes: 'Rear packs down over the bumps.',
  },
  {
    gapMs: 0,
    coldPsiRear: 23,
    hotPsiRear: 25,
    rearReboundClicks: 10,
    changes: '',
    notes: 'Drives off the corners much better.',
  },
  {
    gapMs: 1126,
    coldPsiRear: 23,
    hotPsiRear: 25,
    rearReboundClicks: 10,
    changes: 'One tooth up on the rear sprocket.',
    notes: '',
  },
  { gapMs: 642, coldPsiRear: 23, hotPsiRear: 25, rearReboundClicks: 10, changes: '', notes: '' },
  {
    gapMs: 2048,
    coldPsiRear: 23,
    hotPsiRear: 25,
    rearReboundClicks: 10,
    changes: '',
    notes: 'Tired. Called it a day.',
  },
  { gapMs: 3390, coldPsiRear: 23, hotPsiRear: 25, rearReboundClicks: 10, changes: '', notes: '' },
];

/** Each lap's gap to its session's best lap. */
export const SAMPLE_LAP_GAPS_MS = [5706, 1828, 0, 594, 1273, 3411, 862, 2150];
