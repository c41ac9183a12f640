import { getTrackOutlines } from '@/domain/tracks/get-track-outlines';

import { useRecordTables } from './use-records';

/** Returns the outline of the rider's latest trace at each track, by track id. */
export function useTrackOutlines(): ReadonlyMap<string, string> {
  const { session, trackDay } = useRecordTables();
  return getTrackOutlines(session.getAll(), trackDay);
}
