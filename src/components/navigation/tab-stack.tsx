import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The native stack inside one tab. Each screen draws its own header. */
export function TabStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
