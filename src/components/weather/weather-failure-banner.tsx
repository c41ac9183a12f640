import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useOpenSystemSettings } from '@/hooks/use-open-system-settings';
import type { WeatherFailure } from '@/hooks/use-weather-fetch';

const FAILURE_TEXTS: Record<WeatherFailure, { title: string; message: string }> = {
  offline: {
    title: 'Needs connection',
    message: 'Enter the temperatures yourself, or try again with a signal.',
  },
  unavailable: {
    title: 'Needs connection',
    message: 'The weather service didn’t answer. Enter the temperatures, or try again later.',
  },
  locationDenied: {
    title: 'Location access is off',
    message: 'Allow it in Settings, choose a track, or enter the temperatures yourself.',
  },
  locationUnavailable: {
    title: 'Couldn’t find your location',
    message: 'Check that location is on, choose a track, or enter the temperatures yourself.',
  },
  dateNotCovered: {
    title: 'No forecast for that day',
    message: 'The forecast covers today and the next six days. Enter the temperatures yourself.',
  },
};

const SAVED_FORECAST_MESSAGE =
  'The forecast on your phone still applies. Update it once you have a signal.';

interface WeatherFailureBannerProps {
  failure: WeatherFailure;
  /** Is true when the temperatures on the screen come from a stored forecast. */
  isForecastInUse?: boolean;
}

export function WeatherFailureBanner({
  failure,
  isForecastInUse = false,
}: Readonly<WeatherFailureBannerProps>): ReactNode {
  const openSystemSettings = useOpenSystemSettings();
  const { title, message } = FAILURE_TEXTS[failure];
  const action = { label: 'Open Settings', onPress: openSystemSettings };
  return (
    <Banner
      tone="warning"
      title={title}
      message={isForecastInUse && failure === 'offline' ? SAVED_FORECAST_MESSAGE : message}
      action={failure === 'locationDenied' ? action : undefined}
    />
  );
}
