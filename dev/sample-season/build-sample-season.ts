import type { Bike } from '@/domain/garage/bike';
import type { LapList } from '@/domain/journal/lap-list';
import type { Session } from '@/domain/journal/session';
import { getStartTime } from '@/domain/journal/session-time';
import type { TrackDay } from '@/domain/journal/track-day';
import type { RecordFields } from '@/domain/records/record-fields';
import { addCalendarDays } from '@/domain/tracks/local-time';
import { SUN_OFFSET_C } from '@/domain/weather/estimate-track-temperature';
import { MINUTES_PER_HOUR } from '@/utils/time-units';

import { SAMPLE_DAYS, SAMPLE_LAP_GAPS_MS, SAMPLE_SESSIONS, type SampleDay } from './sample-days';

const TIME_ZONE = 'America/Los_Angeles';
const CREATED_AT = '2026-01-01T00:00:00.000Z';
const FIRST_SESSION_MINUTE = 9 * MINUTES_PER_HOUR + 20;
const DAYS_PER_WEEK = 7;
const FRONT_TIRE_ID = 'pirelli-superbike-sc1-front';
const REAR_TIRE_ID = 'pirelli-superbike-sc1-rear';

export interface SampleSeason {
  bike: Bike[];
  trackDay: TrackDay[];
  session: Session[];
  lapList: LapList[];
}

/** Ids depend only on `indexes`, so that loading the season twice does not duplicate it. */
function createSampleId(...indexes: number[]): string {
  const digits = indexes.map((index) => String(index + 1).padStart(2, '0')).join('');
  return `5a3b1e00-0000-4000-8000-${digits.padStart(12, '0')}`;
}

function createRecordFields(...indexes: number[]): RecordFields {
  return { id: createSampleId(...indexes), updatedAt: CREATED_AT, deleted: false };
}

const SUPERSPORT: Bike = {
  ...createRecordFields(0),
  createdAt: CREATED_AT,
  nickname: 'R6',
  year: 2021,
  make: 'Yamaha',
  model: 'YZF-R6',
  color: 'blue',
  catalogId: 'yamaha-yzf-r6',
  displacementCc: 599,
  stockDisplacementCc: 599,
  cylinders: 4,
  strokes: 4,
  cooling: 'liquid',
  mods: ['exhaust', 'bodywork', 'suspension'],
  frontTireSize: '120/70-17',
  rearTireSize: '180/55-17',
  fittedTireFrontId: FRONT_TIRE_ID,
  fittedTireFrontName: '',
  fittedTireRearId: REAR_TIRE_ID,
  fittedTireRearName: '',
  vendorTargets: [],
  notes: '',
};

const SOLD_TWIN: Bike = {
  ...SUPERSPORT,
  ...createRecordFields(1),
  deleted: true,
  nickname: '',
  year: 2017,
  make: 'Suzuki',
  model: 'SV650',
  color: 'red',
  catalogId: 'suzuki-sv650',
  displacementCc: 645,
  stockDisplacementCc: 645,
  cylinders: 2,
  rearTireSize: '160/60-17',
};

function buildDay(sample: SampleDay, dayIndex: number, lastDate: string): TrackDay {
  const { trackId, direction, ambientC, weatherSummary, notes } = sample;
  return {
    ...createRecordFields(0, dayIndex),
    date: addCalendarDays(lastDate, -sample.weeksAgo * DAYS_PER_WEEK),
    trackId,
    bikeId: (sample.bike === 'supersport' ? SUPERSPORT : SOLD_TWIN).id,
    direction,
    ambientC,
    trackC: ambientC + SUN_OFFSET_C,
    isTrackCEstimated: true,
    isWet: false,
    weatherSummary,
    notes,
  };
}

function buildSession(
  { coldPsiRear, hotPsiRear, rearReboundClicks, changes, notes }: (typeof SAMPLE_SESSIONS)[number],
  day: TrackDay,
  dayIndex: number,
  sessionIndex: number,
): Session {
  const minuteOfDay = FIRST_SESSION_MINUTE + sessionIndex * MINUTES_PER_HOUR;
  return {
    ...createRecordFields(0, dayIndex, sessionIndex),
    trackDayId: day.id,
    number: sessionIndex + 1,
    startTime: getStartTime({ date: day.date, timeZone: TIME_ZONE }, minuteOfDay),
    tireFrontId: FRONT_TIRE_ID,
    tireFrontName: '',
    tireRearId: REAR_TIRE_ID,
    tireRearName: '',
    coldPsiFront: 31,
    coldPsiRear,
    hotPsiFront: 34,
    hotPsiRear,
    hasWarmers: true,
    pace: 'advanced',
    trackC: null,
    suspension: {
      fPreload: { value: 6.5, unit: 'turns' },
      fComp: { value: 14, unit: 'clicks' },
      fReb: { value: 11, unit: 'clicks' },
      rPreload: { value: 8, unit: 'turns' },
      rComp: { value: 12, unit: 'clicks' },
      rReb: { value: rearReboundClicks, unit: 'clicks' },
    },
    changes,
    notes,
    source: 'manual',
    deviceSerial: null,
    recordingStartTime: null,
    traceOutline: null,
  };
}

function buildLapList(bestLapMs: number, dayIndex: number, sessionIndex: number): LapList {
  return {
    ...createRecordFields(0, dayIndex, sessionIndex),
    laps: SAMPLE_LAP_GAPS_MS.map((gapMs, lapIndex) => ({
      id: createSampleId(0, dayIndex, sessionIndex, lapIndex),
      timeMs: bestLapMs + gapMs,
      valid: true,
      traceStartMs: null,
    })),
  };
}

/** Returns a made-up season that ends on `lastDate`. It also serves as a test seed's `records`. */
export function buildSampleSeason(lastDate: string): SampleSeason {
  const season: SampleSeason = {
    bike: [SUPERSPORT, SOLD_TWIN],
    trackDay: [],
    session: [],
    lapList: [],
  };
  for (const [dayIndex, sampleDay] of SAMPLE_DAYS.entries()) {
    const day = buildDay(sampleDay, dayIndex, lastDate);
    season.trackDay.push(day);
    for (const [sessionIndex, sample] of SAMPLE_SESSIONS.slice(
      0,
      sampleDay.sessionCount,
    ).entries()) {
      season.session.push(buildSession(sample, day, dayIndex, sessionIndex));
      season.lapList.push(buildLapList(sampleDay.bestLapMs + sample.gapMs, dayIndex, sessionIndex));
    }
  }
  return season;
}
