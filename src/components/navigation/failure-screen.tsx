import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FlagDrawing } from '@/components/drawings/flag-drawing';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Replaces a screen that cannot be shown. */
export function FailureScreen({
  title,
  message,
  actionLabel,
  onAction,
}: Readonly<FailureScreenProps>): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState drawing={<FlagDrawing color="red" />} title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
