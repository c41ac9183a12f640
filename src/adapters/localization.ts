import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/services';

export const deviceLocale: DeviceLocale = {
  isFahrenheit: () => getLocales()[0].temperatureUnit === 'fahrenheit',
  getMeasurementSystem() {
    const { measurementSystem, regionCode } = getLocales()[0];
    return measurementSystem ?? (regionCode === 'US' ? 'us' : 'metric');
  },
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
