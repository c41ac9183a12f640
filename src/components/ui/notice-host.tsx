import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import type { NoticeTone } from '@/hooks/notices';

import { Banner } from './banner';

const NOTICE_DURATION_MS = 4000;

/** Draws the messages of `showNotice`. */
export function NoticeHost(): ReactNode {
  return (
    <FlashMessage
      position="top"
      duration={NOTICE_DURATION_MS}
      animated={!useReducedMotion()}
      MessageComponent={Notice}
    />
  );
}

function Notice({
  message: { type, message, description },
}: Readonly<MessageComponentProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const texts = description === undefined ? { message } : { title: message, message: description };
  return (
    // The notice covers the header's buttons, so a tap removes it.
    <Pressable
      accessible={false}
      onPress={() => hideMessage()}
      style={[styles.notice, { marginTop: insets.top }]}
    >
      <Banner tone={type as NoticeTone} {...texts} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
