import type { ReactNode } from 'react';

import type { DownloadFlow, DownloadState } from '@/services/lap-device/download-flow';
import type { SessionListing } from '@/services/lap-device/lap-device';

import { DeviceList } from './device-list';
import { DownloadProgressCard } from './download-progress-card';
import { ImportProblem, type ImportProblemKind } from './import-problem';
import { UnlockCard } from './unlock-card';

function explainEmptyListing({ interruption, hasOpenSession }: SessionListing): ImportProblemKind {
  return interruption ?? (hasOpenSession ? 'stillRecording' : 'empty');
}

/** Every step of the import before there are sessions to choose from. */
export function DownloadStep({
  state,
  flow,
}: Readonly<{ state: DownloadState; flow: DownloadFlow }>): ReactNode {
  const scan = (): void => void flow.scan();
  const problemProps = { onRetry: () => void flow.retry(), onScan: scan };
  switch (state.step) {
    case 'scanning': {
      if (state.isFinished && state.devices.length === 0) {
        return <ImportProblem kind="notFound" {...problemProps} />;
      }
      return (
        <DeviceList {...state} onSelect={(device) => void flow.connect(device)} onScan={scan} />
      );
    }
    case 'connecting': {
      return <DownloadProgressCard device={state.device} onCancel={scan} />;
    }
    case 'locked': {
      return <UnlockCard {...state} onUnlock={(code) => void flow.unlock(state.device, code)} />;
    }
    case 'downloading': {
      return <DownloadProgressCard {...state} onCancel={() => flow.lapDevice.cancel()} />;
    }
    case 'listed': {
      return <ImportProblem kind={explainEmptyListing(state.listing)} {...problemProps} />;
    }
    case 'failed': {
      return <ImportProblem kind={state.failure} {...problemProps} />;
    }
  }
}
