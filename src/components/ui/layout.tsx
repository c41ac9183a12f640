import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SIZES, type SPACING } from '@/constants/theme';
import { GAP_STYLES } from '@/constants/theme-styles';
import { useColorStyles } from '@/hooks/use-colors';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that the siblings in a Row leave. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  isFlexible = false,
  style,
  ...viewProps
}: Readonly<ColumnProps>): ReactNode {
  return (
    <View style={[gap && GAP_STYLES[gap], isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** The default is "center". */
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Moves children to a new line when large text or a narrow screen leaves no room. */
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  align,
  justify,
  isWrapping = false,
  style,
  ...viewProps
}: Readonly<RowProps>): ReactNode {
  const rowStyle = [
    styles.row,
    GAP_STYLES[gap],
    isWrapping && styles.wrapping,
    align && { alignItems: align },
    justify && { justifyContent: justify },
  ];
  return <View style={[rowStyle, style]} {...viewProps} />;
}

export function Divider(): ReactNode {
  const colorStyles = useColorStyles();
  return <View style={[styles.divider, colorStyles.fill.divider]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  divider: { height: SIZES.divider },
});
