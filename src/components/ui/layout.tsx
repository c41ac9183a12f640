import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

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
    <View
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Moves children to a new line when large text or a narrow screen leaves no room. */
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...viewProps
}: Readonly<RowProps>): ReactNode {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: SPACING[gap],
  };
  return <View style={[rowStyle, style]} {...viewProps} />;
}

export function Divider({ isVertical = false }: Readonly<{ isVertical?: boolean }>): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors.divider },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  horizontal: { height: SIZES.divider },
  vertical: { width: SIZES.divider, alignSelf: 'stretch' },
});
