import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { scaleWithFont } from '@/constants/scale-with-font';
import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { CardSection } from './card';

const STEPPER_CELL_WIDTH = 160;

interface SplitRowProps {
  minCellWidth?: number | 'auto';
  /** Set to false for children that bring their own padding, such as a ListRow. */
  isPadded?: boolean;
  children: ReactNode;
}

/** A Card section whose children sit side by side, or stack when narrower than `minCellWidth`. */
export function SplitRow({
  minCellWidth = STEPPER_CELL_WIDTH,
  isPadded = true,
  children,
}: Readonly<SplitRowProps>): ReactNode {
  const colors = useColors();
  const flexBasis = minCellWidth === 'auto' ? minCellWidth : scaleWithFont(minCellWidth);
  const cellStyle = { flexBasis, backgroundColor: colors.surface };
  // The row's color shows through the gaps as a divider, in either arrangement.
  return (
    <View style={[styles.row, { backgroundColor: colors.divider }]}>
      {Children.toArray(children)
        .filter((child) => isValidElement(child))
        .map((child) => (
          <View key={child.key} style={[styles.cell, cellStyle]}>
            {isPadded ? <CardSection style={styles.section}>{child}</CardSection> : child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZES.divider },
  cell: { flexGrow: 1, flexShrink: 1 },
  section: { paddingRight: SPACING.md },
});
