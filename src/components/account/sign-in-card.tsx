import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useSyncState } from '@/hooks/use-sync-state';

import { describePendingCount } from './describe-sync-state';

export function SignInCard(): ReactNode {
  const { status, email } = useAccount();
  const { pendingCount } = useSyncState();
  const hasAccount = email !== '';
  return (
    <Card
      band={{
        tone: status === 'expired' ? 'danger' : 'warning',
        label: hasAccount ? 'Sync paused' : 'On this phone only',
      }}
    >
      <CardSection gap="md">
        <Column gap="xs">
          <Text role="heading" variant="headline">
            {getHeadline(status === 'expired', hasAccount)}
          </Text>
          <Text color="textMuted">
            {hasAccount
              ? `Your journal is still on this phone. Sign in as ${email} to keep it in sync.`
              : 'An account keeps it safe, syncs your phones and reads your tire photos.'}
          </Text>
          {pendingCount > 0 && <Text variant="bodyBold">{describePendingCount(pendingCount)}</Text>}
        </Column>
        <Button label="Sign in" onPress={() => router.push('/sign-in')} />
      </CardSection>
    </Card>
  );
}

function getHeadline(isExpired: boolean, hasAccount: boolean): string {
  if (isExpired) return 'Sign in again';
  return hasAccount ? 'You’re signed out' : 'Back up your journal';
}
