import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

import { AppTheme } from './app-theme';
import { FailureScreen } from './failure-screen';

export function AppErrorBoundary({ error, retry }: Readonly<ErrorBoundaryProps>): ReactNode {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.reportError('screen.render', error);
    SplashScreen.hide();
  }, [crashReporter, error]);

  return (
    <AppTheme appearance="system">
      <FailureScreen
        title="Red flag"
        message="Something went wrong on this screen. Everything you saved is still on your phone."
        actionLabel="Try again"
        onAction={() => void retry()}
      />
    </AppTheme>
  );
}
