import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { NoSignalTile } from '@/components/drawings/no-signal-tile';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { ZONES } from '@/domain/wear/wear-photo';
import { useAccount } from '@/hooks/use-account';
import { useColors } from '@/hooks/use-colors';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStores } from '@/hooks/use-stores';
import { useSyncState } from '@/hooks/use-sync-state';
import type { TireWearControls } from '@/hooks/use-tire-wear';

const PENDING_BAND = { tone: 'warning', label: 'Analysis pending' } as const;

interface AnalysisStatusProps {
  controls: TireWearControls;
  onCapture: () => void;
}

/** Says why there are no suggestions yet, and offers the next step. */
export function AnalysisStatus({
  controls: { wear, analyze, retry },
  onCapture,
}: Readonly<AnalysisStatusProps>): ReactNode {
  const retryAction = { label: 'Retry', onPress: retry };
  switch (wear.status) {
    case 'done': {
      return null;
    }
    case 'pending': {
      return <PendingStatus />;
    }
    case 'incomplete': {
      return (
        <StatusCard
          band={{ tone: 'neutral', label: 'Photos missing' }}
          title="Take all three"
          message="The analysis needs both edges and the center."
          action={{ label: 'Take photos', onPress: onCapture }}
        />
      );
    }
    case 'unanalyzed': {
      return (
        <StatusCard
          band={{ tone: 'neutral', label: 'Photos saved' }}
          title="Ready to analyze"
          message="The photos are read together with this session’s pressures."
          action={{ label: 'Analyze', onPress: analyze }}
        />
      );
    }
    case 'uploadFailed': {
      const isOverQuota = ZONES.some((zone) => wear.zones[zone].uploadFailure === 'overQuota');
      return (
        <StatusCard
          band={{ tone: 'danger', label: 'Upload failed' }}
          title={isOverQuota ? 'Photo storage is full' : 'A photo wasn’t accepted'}
          message={
            isOverQuota
              ? 'Your account has no room for more photos. Delete old sessions that have some, then retry.'
              : 'Try again. If it still fails, retake that photo.'
          }
          action={retryAction}
        />
      );
    }
    case 'failed': {
      return (
        <StatusCard
          band={{ tone: 'danger', label: 'Analysis failed' }}
          title="Couldn’t read the photos"
          message="Try again. If it still fails, retake them."
          action={retryAction}
        />
      );
    }
  }
}

function PendingStatus(): ReactNode {
  const { sync } = useStores();
  const { status } = useAccount();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { failure, isSyncing } = useSyncState();

  if (status !== 'signedIn') {
    return (
      <StatusCard
        band={PENDING_BAND}
        title="Sign in to analyze"
        message="Your photos are saved on this phone. Reading them takes an account."
        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      />
    );
  }
  const tryAction = { label: 'Try now', isBusy: isSyncing, onPress: () => void sync.syncNow() };
  if (!isOnline || failure === 'offline') {
    return (
      <StatusCard
        band={PENDING_BAND}
        title="Needs connection"
        message="Your photos are saved. The analysis carries on when you have a signal."
        accessory={<NoSignalTile />}
        action={isOnline ? tryAction : undefined}
      />
    );
  }
  if (failure === 'server' || failure === 'storage') {
    return (
      <StatusCard
        band={PENDING_BAND}
        title="This is taking longer"
        message="Your photos are saved, and Outlap keeps trying."
        action={tryAction}
      />
    );
  }
  return (
    <StatusCard
      band={PENDING_BAND}
      title="Reading your tire"
      message="You can leave this screen. The result is saved to the session."
      accessory={<ActivityIndicator aria-hidden size="large" color={colors.text} />}
    />
  );
}

interface StatusCardProps {
  band: { tone: Tone; label: string };
  title: string;
  message: string;
  accessory?: ReactNode;
  action?: { label: string; isBusy?: boolean; onPress: () => void };
}

function StatusCard({
  band,
  title,
  message,
  accessory,
  action,
}: Readonly<StatusCardProps>): ReactNode {
  return (
    <>
      <Card band={band}>
        <CardSection aria-live="polite">
          <Row gap="md">
            <Column isFlexible gap="xs">
              <Text role="heading" variant="headline">
                {title}
              </Text>
              <Text variant="caption" color="textMuted">
                {message}
              </Text>
            </Column>
            {accessory}
          </Row>
        </CardSection>
      </Card>
      {action && <Button {...action} />}
    </>
  );
}
