import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { TraceFailure } from '@/services/traces/trace-store';

const OUTLINE_HEIGHT = 210;

const FAILURE_TEXTS: Record<TraceFailure, { title: string; message: string }> = {
  offline: {
    title: 'Needs connection',
    message: 'This trace isn’t on this phone yet. It downloads once you’re back online.',
  },
  signedOut: {
    title: 'This trace isn’t on this phone',
    message:
      'If it was synced, sign in to get it. If it’s still on your lap timer, import it again from the track day.',
  },
  notUploaded: {
    title: 'This trace isn’t in your account',
    message:
      'Sync the phone that imported it. If it’s still on your lap timer, import it again from the track day.',
  },
  failed: { title: 'Couldn’t load the trace', message: 'Your lap times aren’t affected.' },
};

interface TracePlaceholderProps {
  status: TraceFailure | 'loading';
  /** The session's `traceOutline`, which syncs with the session itself. */
  outline: string | null;
  onRetry: () => void;
}

/** Shows the circuit's outline while its trace loads, or after that failed. */
export function TracePlaceholder({
  status,
  outline,
  onRetry,
}: Readonly<TracePlaceholderProps>): ReactNode {
  const colors = useColors();
  return (
    <Card>
      <View aria-hidden style={styles.outline}>
        <Svg width="100%" height={OUTLINE_HEIGHT} viewBox="-4 -4 108 108">
          <Path
            d={outline ?? ''}
            fill="none"
            stroke={colors.divider}
            strokeWidth={5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {status === 'loading' ? (
        <Row justify="center" gap="md" style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.textMuted} />
          <Text color="textMuted">Loading the trace…</Text>
        </Row>
      ) : (
        <CardSection gap="sm">
          <Text variant="heading">{FAILURE_TEXTS[status].title}</Text>
          <Text color="textMuted">{FAILURE_TEXTS[status].message}</Text>
          {status === 'signedOut' ? (
            <Button label="Sign in" variant="secondary" onPress={() => router.push('/sign-in')} />
          ) : (
            <Button label="Retry" variant="secondary" onPress={onRetry} />
          )}
        </CardSection>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  outline: { padding: SPACING.lg },
  // With the outline, this is as tall as the loaded card, so the lap table below does not move.
  loading: { minHeight: 76 },
});
