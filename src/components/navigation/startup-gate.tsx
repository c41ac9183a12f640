import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppFonts } from '@/hooks/use-app-fonts';
import { useStoreLoader } from '@/hooks/use-store-loader';
import { StoresContext } from '@/hooks/use-stores';

import { AppTheme } from './app-theme';
import { FailureScreen } from './failure-screen';

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
export function StartupGate({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const areFontsSettled = useAppFonts();
  const { stores, hasFailed, retry } = useStoreLoader();
  const isSettled = areFontsSettled && (stores !== null || hasFailed);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (!stores) {
    return (
      <AppTheme appearance="system">
        <FailureScreen
          title="Couldn’t open your journal"
          message="Outlap couldn’t read this phone’s storage. Nothing was changed."
          actionLabel="Try again"
          onAction={retry}
        />
      </AppTheme>
    );
  }
  return (
    <StoresContext value={stores}>
      <GestureHandlerRootView>
        <KeyboardProvider>{children}</KeyboardProvider>
      </GestureHandlerRootView>
    </StoresContext>
  );
}
