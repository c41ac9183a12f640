import type { ComponentProps, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { DeferredContent } from './deferred-content';
import { type HeaderAction, HeaderBar } from './header-bar';
import { useKeyboardDismissal } from './use-keyboard-dismissal';

interface ModalScreenProps extends ComponentProps<typeof HeaderBar> {
  /** Ends the screen above the keyboard, for a ListContent. FormContent makes its own room. */
  isAboveKeyboard?: boolean;
  children: ReactNode;
}

/** The frame of a modal route or a Sheet. */
export function ModalScreen({
  isAboveKeyboard = false,
  children,
  ...headerProps
}: Readonly<ModalScreenProps>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar, and an Android modal covers the whole screen.
  const paddingTop = Platform.OS === 'ios' ? SPACING.sm : insets.top;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isAboveKeyboard && isVisible ? height : 0,
  );
  const paddingBottom = Math.max(insets.bottom, keyboardHeight);
  return (
    <View
      style={[styles.screen, { paddingTop, paddingBottom, backgroundColor: colors.background }]}
    >
      <HeaderBar {...headerProps} />
      {children}
    </View>
  );
}

interface SheetFrameProps {
  title: string;
  onRequestClose: () => void;
  /** iOS has already removed a swiped sheet when it asks to close, so a form must turn this off. */
  canSwipeAway?: boolean;
  /** A ModalScreen. */
  children: ReactNode;
}

export function SheetFrame({
  title,
  onRequestClose,
  canSwipeAway = true,
  children,
}: Readonly<SheetFrameProps>): ReactNode {
  const colors = useColors();
  useKeyboardDismissal();
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      backdropColor={colors.background}
      allowSwipeDismissal={canSwipeAway}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

interface SheetProps extends Pick<ModalScreenProps, 'isAboveKeyboard'> {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  action?: HeaderAction;
  children: ReactNode;
}

/** A picker or explanation over the current screen. It is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  closeLabel = 'Cancel',
  action,
  isAboveKeyboard,
  children,
}: Readonly<SheetProps>): ReactNode {
  return (
    <SheetFrame title={title} onRequestClose={onClose}>
      <ModalScreen
        title={title}
        leadingAction={{ label: closeLabel, onPress: onClose }}
        trailingAction={action}
        isAboveKeyboard={isAboveKeyboard}
      >
        <DeferredContent>{children}</DeferredContent>
      </ModalScreen>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
