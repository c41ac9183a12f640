import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { scaleWithFont } from '@/constants/scale-with-font';
import { type ColorName, SIZES, SPACING, type TextVariant } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type AccessibilityProps = Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
>;

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** A small caption above the title. */
  label?: string;
  subtitle?: string;
  /** A caption below everything else, across the row's whole width. */
  footnote?: string;
  leading?: ReactNode;
  /** A value or chip. It moves below the title when both do not fit on one line. */
  trailing?: ReactNode;
  /** A control's indicator, which stays at the end of the row. */
  accessory?: ReactNode;
  icon?: IconName;
  onPress?: () => void;
}

/** One row of a Card. It is a button when it has `onPress`. */
export function ListRow({
  title,
  titleVariant = 'subheading',
  titleColor,
  label,
  subtitle,
  footnote,
  leading,
  trailing,
  accessory,
  icon,
  onPress,
  ...accessibilityProps
}: Readonly<ListRowProps>): ReactNode {
  const content = (
    <>
      {leading}
      <Row isWrapping gap="xs" style={styles.body}>
        <View style={styles.texts}>
          {label !== undefined && <Text variant="label">{label}</Text>}
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </Row>
      {accessory}
      {icon && <Icon name={icon} color="textMuted" size={18} />}
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </>
  );
  const rowStyle = [styles.row, footnote !== undefined && styles.withFootnote];
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const MIN_TEXT_WIDTH = scaleWithFont(120);

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  withFootnote: { flexWrap: 'wrap', rowGap: SPACING.xs },
  footnote: { width: '100%' },
  body: { flex: 1, columnGap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH, gap: 2 },
});
