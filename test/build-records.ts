import { randomUUID } from 'node:crypto';

import type { Bike } from '@/domain/garage/bike';
import type { LapList } from '@/domain/journal/lap-list';
import type { Session } from '@/domain/journal/session';
import type { TrackDay } from '@/domain/journal/track-day';
import type { RecordFields } from '@/domain/records/record-fields';
import type { CustomTrack } from '@/domain/tracks/custom-track';

const INSTANT = '2026-05-09T16:00:00.000Z';

export function buildRecordFields(): RecordFields {
  return { id: randomUUID(), updatedAt: INSTANT, deleted: false };
}

export function buildBike(overrides: Partial<Bike> = {}): Bike {
  return {
    ...buildRecordFields(),
    createdAt: INSTANT,
    nickname: '',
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
    mods: [],
    frontTireSize: '120/70-17',
    rearTireSize: '180/55-17',
    fittedTireFrontId: null,
    fittedTireFrontName: '',
    fittedTireRearId: null,
    fittedTireRearName: '',
    vendorTargets: [],
    notes: '',
    ...overrides,
  };
}

export function buildCustomTrack(overrides: Partial<CustomTrack> = {}): CustomTrack {
  return {
    ...buildRecordFields(),
    name: 'Airfield Circuit',
    configuration: '',
    lengthKm: 2.5,
    turns: 9,
    direction: 'cw',
    runsBothDirections: false,
    lat: null,
    lon: null,
    timeZone: 'America/Los_Angeles',
    ...overrides,
  };
}

export function buildTrackDay(overrides: Partial<TrackDay> = {}): TrackDay {
  return {
    ...buildRecordFields(),
    date: '2026-05-09',
    trackId: 'thunderhill-east',
    bikeId: randomUUID(),
    direction: 'ccw',
    ambientC: 22,
    trackC: 37,
    isTrackCEstimated: false,
    isWet: false,
    weatherSummary: '',
    notes: '',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    ...buildRecordFields(),
    trackDayId: randomUUID(),
    number: 1,
    startTime: INSTANT,
    tireFrontId: null,
    tireFrontName: '',
    tireRearId: null,
    tireRearName: '',
    coldPsiFront: null,
    coldPsiRear: null,
    hotPsiFront: null,
    hotPsiRear: null,
    hasWarmers: true,
    pace: 'advanced',
    trackC: null,
    suspension: {
      fPreload: null,
      fComp: null,
      fReb: null,
      rPreload: null,
      rComp: null,
      rReb: null,
    },
    changes: '',
    notes: '',
    source: 'manual',
    deviceSerial: null,
    recordingStartTime: null,
    traceOutline: null,
    ...overrides,
  };
}

export function buildLapList(sessionId: string, lapTimesMs: readonly number[]): LapList {
  return {
    ...buildRecordFields(),
    id: sessionId,
    laps: lapTimesMs.map((timeMs) => ({
      id: randomUUID(),
      timeMs,
      valid: true,
      traceStartMs: null,
    })),
  };
}
