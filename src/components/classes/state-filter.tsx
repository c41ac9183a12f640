import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoicePill, GRID_PILL_INSET } from '@/components/ui/choice-pill';
import { STATE_CODES, STATE_NAMES } from '@/domain/tracks/us-states';
import { useClassFinder } from '@/hooks/use-class-finder';

const OPTIONS = [null, ...STATE_CODES];
const GROUP_SIZE = Math.ceil(OPTIONS.length / 2);
/** The options wrap as two halves, so that a narrow screen or large text gives two even rows. */
const OPTION_GROUPS = [OPTIONS.slice(0, GROUP_SIZE), OPTIONS.slice(GROUP_SIZE)];

export function StateFilter(): ReactNode {
  const { state, update } = useClassFinder();
  return (
    <View role="radiogroup" aria-label="State" style={styles.filter}>
      {OPTION_GROUPS.map((stateCodes, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {stateCodes.map((stateCode) => (
            <ChoicePill
              key={stateCode ?? 'all'}
              isInGrid
              label={stateCode ?? 'All'}
              accessibilityLabel={stateCode === null ? 'All states' : STATE_NAMES[stateCode]}
              isSelected={stateCode === state}
              onPress={() => update({ state: stateCode })}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_PILL_INSET },
  group: { flexDirection: 'row', flexGrow: 1 },
});
