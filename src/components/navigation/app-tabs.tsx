import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LineGlyph } from '@/components/ui/line-glyph';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  {
    name: '(tires)',
    title: 'Tires',
    iconPath: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8',
  },
  { name: 'classes', title: 'Classes', iconPath: 'M5 21V4h15l-3 5 3 5H5' },
  {
    name: 'journal',
    title: 'Journal',
    iconPath: 'M12 7a7 7 0 1 0 0 14 7 7 0 0 0 0-14M12 11v3M9 3h6',
  },
  { name: 'garage', title: 'Garage', iconPath: 'M3 20V9l9-5 9 5v11M7.5 20v-8h9v8M7.5 16h9' },
  { name: 'settings', title: 'Settings', iconPath: 'M4 7h16M4 17h16M9 4v6M15 14v6' },
];

export function AppTabs(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  return (
    <Tabs
      screenListeners={{ tabPress: haptics.playSelection }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xs / 2,
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ name, title, iconPath }) => (
        <Tabs.Screen key={name} name={name} options={getTabOptions(title, iconPath)} />
      ))}
    </Tabs>
  );
}

function getTabOptions(title: string, iconPath: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <LineGlyph path={iconPath} size={24} color={color} />,
    tabBarLabel: ({ focused }) => (
      <Text variant="tick" color={focused ? 'link' : 'textMuted'}>
        {title}
      </Text>
    ),
  };
}
