import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 64;

interface ScrollContentProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's scrolling body. A body that has text fields needs FormContent. */
export function ScrollContent({ children, contentStyle }: Readonly<ScrollContentProps>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

/** A scrolling body that centers a single card in the free height. */
export function CenteredContent({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return <ScrollContent contentStyle={styles.centered}>{children}</ScrollContent>;
}

/** A scrolling body that keeps the focused field above the keyboard. */
export function FormContent({ children, contentStyle }: Readonly<ScrollContentProps>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
