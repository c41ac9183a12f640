import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Button } from './button';
import { Card, CardSection } from './card';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Further buttons, shown above the confirming one. */
  children?: ReactNode;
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
  children,
}: Readonly<ConfirmDialogProps>): ReactNode {
  const colors = useColors();
  return (
    <Modal
      transparent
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
            {children}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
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
