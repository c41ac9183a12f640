import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { NoticeHost } from '@/components/ui/notice-host';
import { useSignInPrompt } from '@/hooks/use-sign-in-prompt';
import { useStores } from '@/hooks/use-stores';

import { AppTheme } from './app-theme';

/** Holds the tabs, and presents each route of the (modals) group as a sheet over them. */
export function RootStack(): ReactNode {
  const appearance = useStore(useStores().preferences.state, (state) => state.appearance);
  useSignInPrompt();
  return (
    <AppTheme appearance={appearance}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: route.name.startsWith('(modals)') ? 'modal' : 'card',
        })}
      />
      <NoticeHost />
    </AppTheme>
  );
}
