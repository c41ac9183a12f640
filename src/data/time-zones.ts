import timeZoneData from './time-zones.json';

/** The country of each IANA time zone, ordered by city. Hermes cannot list its time zones. */
export const TIME_ZONE_COUNTRIES: Readonly<Record<string, string>> = timeZoneData.countries;
