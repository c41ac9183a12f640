import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/use-account';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { useStores } from '@/hooks/use-stores';
import { useSyncState } from '@/hooks/use-sync-state';
import { useWrite } from '@/hooks/use-write';

import { describeLastSync, describePendingCount, describeSyncState } from './describe-sync-state';

export function SyncCard(): ReactNode {
  const { account, sync } = useStores();
  const { email } = useAccount();
  const syncState = useSyncState();
  const nowMs = useNow();
  const write = useWrite();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const { tone, label, headline, message } = describeSyncState(syncState, useIsOnline());
  const hasPending = syncState.pendingCount > 0;
  const signOut = (): void => void write(account.signOut());

  return (
    <>
      <Card band={{ tone, label }}>
        <CardSection>
          <Text variant="caption" color="textMuted">
            {email}
          </Text>
          <Text role="heading" aria-live="polite" variant="headline">
            {headline}
          </Text>
          {message !== undefined && <Text color="textMuted">{message}</Text>}
          <Text variant="captionBold">{describeLastSync(syncState.lastSyncedAt, nowMs)}</Text>
        </CardSection>
        <Row isWrapping justify="space-between" style={styles.actions}>
          <TextButton
            label="Sync now"
            isDisabled={syncState.isSyncing}
            onPress={() => void sync.syncNow()}
          />
          <TextButton
            label="Sign out"
            onPress={hasPending ? () => setIsConfirmingSignOut(true) : signOut}
          />
        </Row>
      </Card>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={hasPending ? describePendingCount(syncState.pendingCount) : 'Sign out?'}
          message="Your whole journal stays on this phone. What hasn’t synced goes up when you sign in again."
          confirmLabel="Sign out anyway"
          isDestructive={false}
          onConfirm={signOut}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
