import { TIME_ZONE_COUNTRIES } from '@/data/time-zones';

import { isTimeZoneSupported } from './local-time';
import { getTimeZoneLabel, searchTimeZones } from './time-zones';

it('lists the current time zone first, then the US ones', () => {
  expect(searchTimeZones(TIME_ZONE_COUNTRIES, 'Europe/Rome', '').slice(0, 3)).toEqual([
    'Europe/Rome',
    'America/Los_Angeles',
    'America/Denver',
  ]);
});

it.each([
  ['italy', ['Europe/Rome']],
  ['Mountain', ['America/Denver']],
  ['são paulo', ['America/Sao_Paulo']],
])('finds "%s"', (query, expected) => {
  expect(searchTimeZones(TIME_ZONE_COUNTRIES, 'UTC', query)).toEqual(expected);
});

it.each([
  ['America/Los_Angeles', 'Pacific (Los Angeles)'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
])('labels %s', (timeZone, expected) => {
  expect(getTimeZoneLabel(timeZone)).toBe(expected);
});

it('bundles only valid time zones', () => {
  expect(Object.keys(TIME_ZONE_COUNTRIES).filter((name) => !isTimeZoneSupported(name))).toEqual([]);
});
