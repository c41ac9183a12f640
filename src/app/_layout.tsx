import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootStack } from '@/components/navigation/root-stack';
import { StartupGate } from '@/components/navigation/startup-gate';

export { AppErrorBoundary as ErrorBoundary } from '@/components/navigation/app-error-boundary';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <SafeAreaProvider>
      <StartupGate>
        <RootStack />
      </StartupGate>
    </SafeAreaProvider>
  );
}
