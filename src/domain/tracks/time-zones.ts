import { filterByQuery } from '@/utils/filter-by-query';

const US_TIME_ZONE_NAMES: Record<string, string> = {
  'America/Los_Angeles': 'Pacific',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Chicago': 'Central',
  'America/New_York': 'Eastern',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

/** Returns "Pacific (Los Angeles)" for a main US time zone, and the city alone for any other. */
export function getTimeZoneLabel(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const usName = US_TIME_ZONE_NAMES[timeZone];
  return usName === undefined ? city : `${usName} (${city})`;
}

/** Matches by label and country. `currentTimeZone` comes first, then the main US time zones. */
export function searchTimeZones(
  countries: Readonly<Record<string, string>>,
  currentTimeZone: string,
  query: string,
): readonly string[] {
  const timeZones = new Set([
    currentTimeZone,
    ...Object.keys(US_TIME_ZONE_NAMES),
    ...Object.keys(countries),
  ]);
  return filterByQuery(
    [...timeZones],
    query,
    (timeZone) => `${getTimeZoneLabel(timeZone)} ${countries[timeZone] ?? ''}`,
  );
}
