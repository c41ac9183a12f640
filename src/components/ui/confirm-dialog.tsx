import { type ReactNode, useState } from 'react';
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Button } from './button';
import { Card, CardSection } from './card';
import { Text } from './text';
import { useKeyboardDismissal } from './use-keyboard-dismissal';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Must unmount the dialog. On iOS it is called once the dialog has left the screen. */
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question over the current screen. It is open for as long as it is rendered. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onCancel,
}: Readonly<ConfirmDialogProps>): ReactNode {
  const colors = useColors();
  // iOS can ignore the dismissal of a modal route while a Modal above it is being dismissed.
  const [isDismissing, setIsDismissing] = useState(false);
  useKeyboardDismissal();
  return (
    <Modal
      transparent
      visible={!isDismissing}
      onDismiss={isDismissing ? onConfirm : undefined}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.content}>
        <Card>
          <CardSection gap="md" style={styles.body}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={Platform.OS === 'ios' ? () => setIsDismissing(true) : onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </CardSection>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
  body: { paddingVertical: SPACING.lg },
});
