import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';

// eslint-disable-next-line unicorn/prefer-module -- Metro collects the routes from this call.
const routeContext = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function Root({ services }: Readonly<{ services: Services }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
