import { filterByQuery } from '@/utils/filter-by-query';

import type { Track } from './track';
import { STATE_CODES, STATE_NAMES } from './us-states';

function getStateName(state: string | null): string | undefined {
  const stateCode = STATE_CODES.find((code) => code === state);
  return stateCode && STATE_NAMES[stateCode];
}

export function searchTracks(tracks: readonly Track[], query: string): readonly Track[] {
  return filterByQuery(tracks, query, ({ name, fullName, code, configuration, state }) =>
    [name, fullName, code, configuration, state, getStateName(state)].join(' '),
  );
}
