import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const MIN_CELL_WIDTH = 160;

/** Two divided cells of a Card, side by side, or stacked on a narrow screen. */
export function SplitRow({
  first,
  second,
}: Readonly<{ first: ReactNode; second: ReactNode }>): ReactNode {
  const colors = useColors();
  const cellStyle = [styles.cell, { backgroundColor: colors.surface }];
  // The row's color shows through the gap as a divider, in either arrangement.
  return (
    <View style={[styles.row, { backgroundColor: colors.divider }]}>
      <View style={cellStyle}>{first}</View>
      <View style={cellStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZES.divider },
  cell: { flexGrow: 1, flexBasis: MIN_CELL_WIDTH },
});
