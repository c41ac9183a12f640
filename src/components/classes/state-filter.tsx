import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoicePill } from '@/components/ui/choice-pill';
import { SPACING } from '@/constants/theme';
import { STATE_CODES, STATE_NAMES } from '@/domain/tracks/us-states';
import { useClassFinder } from '@/hooks/use-class-finder';

export function StateFilter(): ReactNode {
  const { state, update } = useClassFinder();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="State"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {[null, ...STATE_CODES].map((stateCode) => (
        <ChoicePill
          key={stateCode ?? 'all'}
          label={stateCode ?? 'All'}
          accessibilityLabel={stateCode === null ? 'All states' : STATE_NAMES[stateCode]}
          isSelected={stateCode === state}
          onPress={() => update({ state: stateCode })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The pills scroll through the screen's margins.
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  pills: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
