import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { CompoundAdvice } from '@/domain/tires/advise-compound';
import { VERDICT_LABELS } from '@/domain/tires/verdict';
import { useColors } from '@/hooks/use-colors';
import { useLayoutWidth } from '@/hooks/use-layout-width';

import { COMPARE_ROWS, NameCell, WideColumnsContext } from './compare-cells';

/** A column this many times its minimum width has room for the larger type. */
const WIDE_COLUMN_RATIO = 1.56;
const NARROW_CELL_PADDING = 1;
const ESTIMATED_WORD_WIDTH = 71;

interface CompareTableProps {
  columns: readonly CompoundAdvice[];
  trackC: number;
  fittedId: string | null;
}

/**
 * Four columns fit the narrowest phone. No column is narrower than the longest word that a cell can
 * hold, so with large text the table scrolls sideways instead of breaking words.
 */
export function CompareTable({
  columns,
  trackC,
  fittedId,
}: Readonly<CompareTableProps>): ReactNode {
  const colors = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [tableWidth, onTableLayout] = useLayoutWidth(windowWidth - 2 * SPACING.lg);
  const [wordWidth, onWordLayout] = useLayoutWidth(ESTIMATED_WORD_WIDTH * fontScale);
  const minColumnWidth = wordWidth + 2 * NARROW_CELL_PADDING;
  const columnWidth = Math.max(tableWidth / columns.length, minColumnWidth);
  const isWide = columnWidth >= minColumnWidth * WIDE_COLUMN_RATIO;
  const cellStyle = [styles.cell, isWide && styles.wideCell];
  const fittedIndex = columns.findIndex(({ compoundId }) => compoundId === fittedId);
  const highlightStyle = {
    left: fittedIndex * columnWidth,
    width: columnWidth,
    backgroundColor: colors.warningSurface,
  };

  return (
    <Card>
      <View onLayout={onTableLayout}>
        <Text aria-hidden variant="dense" onLayout={onWordLayout} style={styles.measuredWord}>
          {VERDICT_LABELS.recommended}
        </Text>
        <ScrollView horizontal bounces={false}>
          <WideColumnsContext value={isWide}>
            <View style={{ width: columnWidth * columns.length }}>
              {fittedIndex !== -1 && <View style={[styles.highlight, highlightStyle]} />}
              <View style={[styles.row, styles.header]}>
                {columns.map((advice) => (
                  <View key={advice.compoundId} accessible style={cellStyle}>
                    <NameCell advice={advice} isFitted={advice.compoundId === fittedId} />
                  </View>
                ))}
              </View>
              {COMPARE_ROWS.map(({ label, Cell }) => (
                <Fragment key={label}>
                  <Divider />
                  <Text role="heading" variant="label" style={styles.rowLabel}>
                    {label}
                  </Text>
                  <View style={styles.row}>
                    {columns.map((advice) => (
                      <View key={advice.compoundId} style={cellStyle}>
                        <Cell advice={advice} trackC={trackC} />
                      </View>
                    ))}
                  </View>
                </Fragment>
              ))}
            </View>
          </WideColumnsContext>
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  measuredWord: { position: 'absolute', opacity: 0 },
  highlight: { position: 'absolute', top: 0, bottom: 0 },
  header: { paddingTop: SPACING.md, alignItems: 'flex-end' },
  row: { flexDirection: 'row', paddingBottom: SPACING.md },
  rowLabel: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: NARROW_CELL_PADDING },
  wideCell: { alignItems: 'flex-start', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
});
