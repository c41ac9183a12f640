import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** How far beyond the screen rows are rendered, in points. */
const DRAW_DISTANCE = 250;

/** A screen's body as a virtualized list, with the margins and gaps of ScrollContent. */
export function ListContent<Item>(listProps: Readonly<FlashListProps<Item>>): ReactNode {
  return (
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
      {...listProps}
    />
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
