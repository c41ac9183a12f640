import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { NavigationAwareActivity } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** How far beyond the screen rows are rendered, in points. */
const DRAW_DISTANCE = 250;

/**
 * A screen's body as a virtualized list, with the margins and gaps of ScrollContent. After its first
 * layout, which a preloaded tab needs, it pauses while its screen is not focused.
 */
export function ListContent<Item>(listProps: Readonly<FlashListProps<Item>>): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <NavigationAwareActivity hideWhenNestedAtLevel={isLoaded ? 1 : Infinity}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        drawDistance={DRAW_DISTANCE}
        // FlashList would otherwise scroll to hide a row that is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={ItemGap}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponentStyle={styles.footer}
        onLoad={() => setIsLoaded(true)}
        {...listProps}
      />
    </NavigationAwareActivity>
  );
}

function ItemGap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  footer: { gap: SPACING.md, marginTop: SPACING.md },
  gap: { height: SPACING.md },
});
