import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { CardSection } from './card';
import { Row } from './layout';

const STEPPER_CELL_WIDTH = 170;

/** A Card section whose children sit side by side, or stack when narrower than `minCellWidth`. */
export function SplitRow({
  minCellWidth = STEPPER_CELL_WIDTH,
  children,
}: Readonly<{ minCellWidth?: number | 'auto'; children: ReactNode }>): ReactNode {
  const cellStyle = { flexBasis: minCellWidth, borderColor: useColors().divider };
  return (
    <Row isWrapping align="stretch" style={styles.row}>
      {Children.toArray(children)
        .filter((child) => isValidElement(child))
        .map((child) => (
          <CardSection key={child.key} style={[styles.cell, cellStyle]}>
            {child}
          </CardSection>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The card clips the border of the first cell in each line.
  row: { gap: 0, marginLeft: -SIZES.divider },
  cell: { flexGrow: 1, paddingRight: SPACING.sm, borderLeftWidth: SIZES.divider },
});
