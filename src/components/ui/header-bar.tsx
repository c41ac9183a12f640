import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { scaleWithFont } from '@/constants/scale-with-font';
import { MAX_HEADER_FONT_SCALE, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface HeaderAction {
  label: string;
  onPress: () => void;
  isBack?: boolean;
  isEmphasized?: boolean;
  isDisabled?: boolean;
}

interface HeaderBarProps {
  title: string;
  leadingAction?: HeaderAction;
  trailingAction?: HeaderAction;
}

export function HeaderBar({
  title,
  leadingAction,
  trailingAction,
}: Readonly<HeaderBarProps>): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const isTitleSmall = isNarrow && title.length > MAX_NARROW_TITLE_LENGTH;
  return (
    <Row role="toolbar" style={[styles.bar, isNarrow && narrowStyles.bar]}>
      <View style={[styles.leading, isNarrow && narrowStyles.leading]}>
        {leadingAction && <HeaderButton {...leadingAction} />}
      </View>
      <Text
        role="heading"
        variant="subheading"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={[styles.title, isTitleSmall && narrowStyles.title]}
      >
        {title}
      </Text>
      <View style={[styles.trailing, isNarrow && narrowStyles.trailing]}>
        {trailingAction && <HeaderButton {...trailingAction} />}
      </View>
    </Row>
  );
}

function HeaderButton({
  label,
  onPress,
  isBack,
  isEmphasized,
  isDisabled,
}: Readonly<HeaderAction>): ReactNode {
  return (
    <Touchable
      aria-label={isBack ? `Back to ${label}` : undefined}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, !isBack && styles.textOnly]}
    >
      {isBack && <Icon name="back" color="link" size={18} />}
      <Text
        variant={isEmphasized ? 'bodyBold' : 'body'}
        color="link"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const MIN_ACTION_WIDTH = 90;
/** A longer title fits one line of a narrow screen only in a smaller size. */
const MAX_NARROW_TITLE_LENGTH = 15;

const styles = StyleSheet.create({
  bar: { minHeight: 48, paddingHorizontal: SPACING.md, gap: SPACING.xs },
  leading: { flex: 1, minWidth: MIN_ACTION_WIDTH, flexDirection: 'row' },
  trailing: {
    flex: 1,
    minWidth: MIN_ACTION_WIDTH,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  title: { textAlign: 'center' },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  textOnly: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
});

const narrowStyles = StyleSheet.create({
  bar: { gap: 0 },
  leading: { minWidth: scaleWithFont(64, MAX_HEADER_FONT_SCALE) },
  trailing: { minWidth: scaleWithFont(78, MAX_HEADER_FONT_SCALE) },
  title: { fontSize: TEXT_STYLES.body.fontSize },
});
