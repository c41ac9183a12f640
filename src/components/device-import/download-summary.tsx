import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ListedState } from '@/services/lap-device/download-flow';
import { formatCount } from '@/utils/format-count';

const NEARLY_FULL_PERCENT = 80;

interface DownloadSummaryProps {
  download: ListedState;
  onRetry: () => void;
}

export function DownloadSummary({ download, onRetry }: Readonly<DownloadSummaryProps>): ReactNode {
  const { device, listing, usedPercent } = download;
  return (
    <>
      <Column>
        <Text role="heading" variant="headline">
          {formatCount(listing.sessions.length, 'session')} found
        </Text>
        <Text variant="caption" color="textMuted">
          {device.model} · memory {usedPercent}% full
        </Text>
      </Column>
      <DownloadBanner download={download} onRetry={onRetry} />
    </>
  );
}

function DownloadBanner({ download, onRetry }: Readonly<DownloadSummaryProps>): ReactNode {
  const { interruption, hasOpenSession } = download.listing;
  const action = { label: 'Retry', onPress: onRetry };
  if (interruption) {
    return (
      <Banner
        tone="warning"
        title={interruption === 'canceled' ? 'Download canceled' : 'Connection lost'}
        message="These arrived whole and can be imported. Later sessions are still on the lap timer."
        action={action}
      />
    );
  }
  if (hasOpenSession) {
    return (
      <Banner
        tone="info"
        title="The latest session is still recording"
        message="Stop the recording, or leave the bike parked for 5 minutes, to import it too."
        action={action}
      />
    );
  }
  if (download.usedPercent < NEARLY_FULL_PERCENT) return null;
  return (
    <Banner
      tone="warning"
      title="Its memory is nearly full"
      message="Clear it in the RaceBox app after you import, or it may not record your next session."
    />
  );
}
