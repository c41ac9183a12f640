import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { usePreviousRouteName } from '@/hooks/use-previous-route-name';

import { DeferredContent } from './deferred-content';
import { type HeaderAction, HeaderBar } from './header-bar';
import { Row } from './layout';
import { Text } from './text';

/** The page color, clear of the status bar. */
export function Screen({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}

interface TabScreenProps {
  title: string;
  /** Shown beside the title, such as the button that adds an item. */
  action?: ReactNode;
  /** A ScrollContent or a ListContent. */
  children: ReactNode;
}

/** The first screen of a tab, with a large title. */
export function TabScreen({ title, action, children }: Readonly<TabScreenProps>): ReactNode {
  return (
    <Screen>
      <Row justify="space-between" style={styles.largeTitle}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {action}
      </Row>
      <DeferredContent>{children}</DeferredContent>
    </Screen>
  );
}

interface DetailScreenProps {
  title: string;
  backLabel: string;
  /** Replaces `backLabel` above one of these routes, by route name. */
  backLabelsByRoute?: Partial<Record<string, string>>;
  /** Where Back leads when a link opened this screen with no history. */
  backHref: Href;
  action?: HeaderAction;
  /** A ScrollContent or a ListContent. */
  children: ReactNode;
}

/** A screen that is pushed inside a tab. It starts to slide in before its body has mounted. */
export function DetailScreen({
  title,
  backLabel,
  backLabelsByRoute = {},
  backHref,
  action,
  children,
}: Readonly<DetailScreenProps>): ReactNode {
  const label = backLabelsByRoute[usePreviousRouteName() ?? ''] ?? backLabel;
  const goBack = (): void => (router.canDismiss() ? router.back() : router.replace(backHref));
  return (
    <Screen>
      <HeaderBar
        title={title}
        leadingAction={{ label, isBack: true, onPress: goBack }}
        trailingAction={action}
      />
      <DeferredContent>{children}</DeferredContent>
    </Screen>
  );
}

/** Pins a screen's main action below its scrolling body, in thumb reach. */
export function ScreenFooter({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  largeTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
