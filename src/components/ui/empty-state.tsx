import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card, CardSection } from './card';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  /** Fills the card's width, as a DrawingFrame does. */
  drawing: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** The card of an empty, denied, offline or failed state. */
export function EmptyState({
  drawing,
  title,
  message,
  children,
}: Readonly<EmptyStateProps>): ReactNode {
  return (
    <Card>
      <Column>
        {drawing}
        <CardSection gap="md" style={styles.body}>
          <Column gap="xs">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Column>
          {children}
        </CardSection>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: SPACING.lg },
});
