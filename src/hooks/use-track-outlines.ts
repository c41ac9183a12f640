import { getTrackOutlines } from '@/domain/tracks/get-track-outlines';

import { useRecords } from './use-records';

/** Returns the outline of the rider's latest trace at each track, by track id. */
export function useTrackOutlines(): ReadonlyMap<string, string> {
  return getTrackOutlines(useRecords('session').getAll(), useRecords('trackDay'));
}
