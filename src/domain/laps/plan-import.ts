import { getSessionLaps, type JournalTables } from '@/domain/journal/best-lap';
import { getDaySessions } from '@/domain/journal/journal-order';
import type { Session } from '@/domain/journal/session';
import type { TrackDay } from '@/domain/journal/track-day';
import { getDistanceM } from '@/domain/traces/geometry';
import { getLocalTime, type LocalTime } from '@/domain/tracks/local-time';
import { getTrackCoordinates, type Track } from '@/domain/tracks/track';
import { MS_PER_MINUTE } from '@/utils/time-units';

import { countValidLaps } from './detect-laps';
import { type DeviceSession, getRecordingId } from './device-session';

/** A recording, and how it relates to the track day that it would be imported into. */
export interface ImportCandidate {
  recording: DeviceSession;
  /** The start on the clock of the day's track. */
  localStart: LocalTime;
  isImported: boolean;
  isSameDate: boolean;
  isSameTrack: boolean;
  /** The track runs both ways, and the laps were ridden against the day's direction. */
  isReversed: boolean;
  /** A session that was logged by hand for about the same time and has no laps. */
  loggedSession: Session | undefined;
}

interface ImportTarget {
  day: TrackDay;
  track: Track | undefined;
  timeZone: string;
}

const MAX_TRACK_DISTANCE_M = 10_000;

/** Riders log the setup before they go out, or the pressures after they come in. */
const MAX_LOGGING_OFFSET_MS = 15 * MS_PER_MINUTE;
/** Cold pressures are set and logged before the warmers go on, which is about an hour ahead. */
const MAX_LOGGING_LEAD_MS = 90 * MS_PER_MINUTE;

export function getImportedRecordingIds(tables: Pick<JournalTables, 'session'>): Set<string> {
  return new Set(tables.session.getAll().flatMap((session) => getRecordingId(session) ?? []));
}

/** A track without coordinates matches any recording that no preset claims. */
function isAtTrack({ trackId, startPosition }: DeviceSession, track: Track | undefined): boolean {
  if (trackId !== null) return trackId === track?.id;
  const coordinates = getTrackCoordinates(track);
  return !coordinates || getDistanceM(coordinates, startPosition) <= MAX_TRACK_DISTANCE_M;
}

/** Returns how long before or after the recording the session starts, or 0 during it. */
function getLoggingOffsetMs(session: Session, recording: DeviceSession): number {
  const sinceStartMs = Date.parse(session.startTime) - Date.parse(recording.recordingStartTime);
  return Math.max(-sinceStartMs, sinceStartMs - recording.durationMs, 0);
}

export function findNearestCandidate(
  candidates: readonly ImportCandidate[],
  session: Session,
): ImportCandidate | undefined {
  const getOffsetMs = ({ recording }: ImportCandidate): number =>
    getLoggingOffsetMs(session, recording);
  return [...candidates].sort((first, second) => getOffsetMs(first) - getOffsetMs(second))[0];
}

export function isPreselected(candidate: ImportCandidate): boolean {
  const { recording, isImported, isSameDate, isSameTrack, isReversed } = candidate;
  return (
    !isImported && isSameDate && isSameTrack && !isReversed && countValidLaps(recording.laps) > 0
  );
}

function isLoggedNearby(session: Session, recording: DeviceSession): boolean {
  return getLoggingOffsetMs(session, recording) <= MAX_LOGGING_OFFSET_MS;
}

function isLoggedAhead(session: Session, recording: DeviceSession): boolean {
  const leadMs = Date.parse(recording.recordingStartTime) - Date.parse(session.startTime);
  return leadMs > 0 && leadMs <= MAX_LOGGING_LEAD_MS;
}

/** Sets each unmatched session as the `loggedSession` of the nearest free candidate that it matches. */
function matchSessions(
  candidates: readonly ImportCandidate[],
  sessions: readonly Session[],
  isMatch: (session: Session, recording: DeviceSession) => boolean,
): void {
  for (const session of sessions) {
    if (candidates.some(({ loggedSession }) => loggedSession === session)) continue;
    const matches = candidates.filter(
      (each) => isPreselected(each) && !each.loggedSession && isMatch(session, each.recording),
    );
    const nearest = findNearestCandidate(matches, session);
    if (nearest) nearest.loggedSession = session;
  }
}

/** Returns a candidate for each of `recordings`, oldest first. */
export function planImport(
  tables: JournalTables,
  recordings: readonly DeviceSession[],
  { day, track, timeZone }: ImportTarget,
): ImportCandidate[] {
  const importedIds = getImportedRecordingIds(tables);
  const candidates = recordings
    .map((recording): ImportCandidate => {
      const localStart = getLocalTime(Date.parse(recording.recordingStartTime), timeZone);
      return {
        recording,
        localStart,
        isImported: importedIds.has(recording.id),
        isSameDate: localStart.date === day.date,
        isSameTrack: isAtTrack(recording, track),
        isReversed:
          track?.runsBothDirections === true &&
          (recording.direction ?? day.direction) !== day.direction,
        loggedSession: undefined,
      };
    })
    .sort(
      (first, second) =>
        Date.parse(first.recording.recordingStartTime) -
        Date.parse(second.recording.recordingStartTime),
    );

  const sessions = getDaySessions(tables, day.id).filter(
    (session) =>
      getRecordingId(session) === null && getSessionLaps(tables, session.id).length === 0,
  );
  matchSessions(candidates, sessions, isLoggedNearby);
  matchSessions(candidates, sessions.toReversed(), isLoggedAhead);
  return candidates;
}
