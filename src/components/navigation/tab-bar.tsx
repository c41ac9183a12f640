import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { LineGlyph } from '@/components/ui/line-glyph';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { type Tab, TABS } from './tabs';

const TAB_BAR_HEIGHT = 58;

/** Replaces the router's bar, which renders each of its views again on every navigation. */
export function TabBar({
  state,
  emitter,
  navigateToTab,
  insets,
}: Readonly<BottomTabBarProps>): ReactNode {
  const colors = useColors();

  function pressTab(routeKey: string, isSelected: boolean): void {
    // The selected tab's stack returns to its first screen on this event.
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigateToTab(routeKey);
  }

  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const tab = TABS.find((candidate) => candidate.name === name);
        const isSelected = index === state.index;
        return (
          tab && (
            <TabButton
              key={name}
              tab={tab}
              isSelected={isSelected}
              onPress={() => pressTab(key, isSelected)}
            />
          )
        );
      })}
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: Readonly<TabButtonProps>): ReactNode {
  const colors = useColors();
  const color = isSelected ? 'link' : 'textMuted';
  return (
    <Touchable
      // VoiceOver has no trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={tab.title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      onPress={onPress}
      style={styles.button}
    >
      <LineGlyph path={tab.iconPath} size={24} color={colors[color]} />
      <Text variant="tick" color={color}>
        {tab.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: SIZES.divider },
  button: {
    flex: 1,
    height: TAB_BAR_HEIGHT - SIZES.divider,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
