import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { addCalendarDays, getLocalTime } from '@/domain/tracks/local-time';
import { encodeStoredRecord } from '@/services/journal/stored-record';
import type { Services } from '@/services/services';

import { buildSampleSeason } from './build-sample-season';

const URL_PARAMETER = 'sample-season';

/** The season ends yesterday, which leaves today free for a new day. */
function storeSampleSeason({ storage, locale }: Services): Promise<void> {
  const today = getLocalTime(Date.now(), locale.getTimeZone()).date;
  const season = buildSampleSeason(addCalendarDays(today, -1));
  return storage.setEntries(
    (Object.keys(season) as (keyof typeof season)[]).flatMap((kind) =>
      season[kind].map((record) =>
        encodeStoredRecord({ kind, record, userId: null, isPending: true }),
      ),
    ),
  );
}

/** Loads the season when the page's address ends in `?sample-season`. */
export async function offerSampleSeasonByUrl(services: Services): Promise<void> {
  if (!new URLSearchParams(location.search).has(URL_PARAMETER)) return;
  await storeSampleSeason(services);
  location.replace('/journal');
}

/** Adds "Load sample season" to a development build's menu. */
export function offerSampleSeasonInDevMenu(services: Services): Promise<void> {
  return registerDevMenuItems([
    {
      name: 'Load sample season',
      callback: () => void storeSampleSeason(services).then(() => reloadAppAsync()),
    },
  ]);
}
