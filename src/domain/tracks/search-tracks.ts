import { filterByQuery } from '@/utils/filter-by-query';

import type { Track } from './track';

const STATE_NAMES: Record<string, string> = {
  AZ: 'Arizona',
  CA: 'California',
  CO: 'Colorado',
  NM: 'New Mexico',
  OR: 'Oregon',
  UT: 'Utah',
  WA: 'Washington',
};

export function searchTracks(tracks: readonly Track[], query: string): readonly Track[] {
  return filterByQuery(tracks, query, ({ name, fullName, code, configuration, state }) =>
    [name, fullName, code, configuration, state, state && STATE_NAMES[state]].join(' '),
  );
}
