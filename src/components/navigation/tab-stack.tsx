import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

interface TabStackProps {
  /** A route with a long list. Its updates and effects pause while it is not focused. */
  listRouteName?: string;
}

/** The native stack inside one tab. Each screen draws its own header. */
export function TabStack({ listRouteName }: Readonly<TabStackProps>): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {listRouteName !== undefined && <Stack.Screen name={listRouteName} activityEnabled={1} />}
    </Stack>
  );
}
