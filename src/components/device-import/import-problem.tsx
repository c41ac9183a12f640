import type { ReactNode } from 'react';

import { LapTimerDrawing, type LapTimerScene } from '@/components/drawings/lap-timer-drawing';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenFooter } from '@/components/ui/screen';
import { CenteredContent } from '@/components/ui/scroll-content';
import { goBack } from '@/hooks/go-back';
import { useOpenSystemSettings } from '@/hooks/use-open-system-settings';
import type { LapDeviceFailure } from '@/services/lap-device/lap-device-error';

export type ImportProblemKind = LapDeviceFailure | 'notFound' | 'empty' | 'stillRecording';

type Action = 'retry' | 'scan' | 'openSettings' | 'cancel';

interface Problem {
  scene: LapTimerScene;
  banner?: string;
  title: string;
  message: string;
  /** The first one is the main action. */
  actions: readonly Action[];
}

const ACTION_LABELS: Record<Action, string> = {
  retry: 'Retry',
  scan: 'Pick another device',
  openSettings: 'Open Settings',
  cancel: 'Cancel',
};

const PROBLEMS: Record<ImportProblemKind, Problem> = {
  bluetoothOff: {
    scene: 'bluetoothOff',
    banner: 'Bluetooth is off.',
    title: 'Turn on Bluetooth',
    message: 'Outlap reads your lap timer over Bluetooth. It needs no signal or Wi-Fi.',
    actions: ['retry', 'cancel'],
  },
  bluetoothUnsupported: {
    scene: 'bluetoothOff',
    title: 'This phone can’t connect',
    message: 'It doesn’t have Bluetooth Low Energy. You can still type your lap times.',
    actions: ['cancel'],
  },
  permissionDenied: {
    scene: 'denied',
    banner: 'Outlap isn’t allowed to use Bluetooth.',
    title: 'Allow Bluetooth',
    message: 'In Settings, allow Bluetooth for Outlap. Android calls it Nearby devices.',
    actions: ['openSettings', 'retry'],
  },
  locationPermissionDenied: {
    scene: 'denied',
    banner: 'Outlap isn’t allowed to search for Bluetooth devices.',
    title: 'Allow location',
    message: 'This version of Android needs the location permission to find Bluetooth devices.',
    actions: ['openSettings', 'retry'],
  },
  locationOff: {
    scene: 'denied',
    banner: 'Location is off.',
    title: 'Turn on location',
    message: 'This version of Android finds Bluetooth devices only while location is on.',
    actions: ['retry', 'cancel'],
  },
  scanFailed: {
    scene: 'notFound',
    title: 'Couldn’t search',
    message: 'Turn Bluetooth off and on, then try again.',
    actions: ['retry', 'cancel'],
  },
  notFound: {
    scene: 'notFound',
    title: 'No lap timer found',
    message:
      'Check that your RaceBox Mini S or Micro has power and is close by. Quit the RaceBox app: it takes the only connection.',
    actions: ['retry', 'cancel'],
  },
  connectionFailed: {
    scene: 'disconnected',
    title: 'Couldn’t connect',
    message: 'Move closer, and quit any other app that uses the lap timer.',
    actions: ['retry', 'scan', 'cancel'],
  },
  noMemory: {
    scene: 'empty',
    title: 'This RaceBox doesn’t store sessions',
    message: 'The plain Mini has no memory to import from. The Mini S and the Micro do.',
    actions: ['scan', 'cancel'],
  },
  empty: {
    scene: 'empty',
    title: 'No sessions on it yet',
    message: 'Turn on recording in the RaceBox app, then come back after your next session.',
    actions: ['retry', 'scan'],
  },
  stillRecording: {
    scene: 'silent',
    title: 'It’s still recording',
    message: 'Stop the recording, or leave the bike parked for 5 minutes, then try again.',
    actions: ['retry', 'cancel'],
  },
  refused: {
    scene: 'silent',
    title: 'The lap timer is busy',
    message: 'It turned down the download. Give it a moment, or restart it.',
    actions: ['retry', 'scan', 'cancel'],
  },
  timeout: {
    scene: 'silent',
    title: 'The lap timer isn’t answering',
    message: 'Restart it and try again. Your sessions are safe in its memory.',
    actions: ['retry', 'scan', 'cancel'],
  },
  disconnected: {
    scene: 'disconnected',
    title: 'Connection lost',
    message: 'Nothing was saved, and your sessions are safe on the lap timer. Move closer to it.',
    actions: ['retry', 'cancel'],
  },
  canceled: {
    scene: 'disconnected',
    title: 'Download canceled',
    message: 'Nothing was saved, and your sessions are safe on the lap timer.',
    actions: ['retry', 'scan'],
  },
};

interface ImportProblemProps {
  kind: ImportProblemKind;
  onRetry: () => void;
  onScan: () => void;
}

export function ImportProblem({ kind, onRetry, onScan }: Readonly<ImportProblemProps>): ReactNode {
  const openSystemSettings = useOpenSystemSettings();
  const { scene, banner, title, message, actions } = PROBLEMS[kind];
  const handlers: Record<Action, () => void> = {
    retry: onRetry,
    scan: onScan,
    openSettings: openSystemSettings,
    cancel: goBack,
  };
  return (
    <>
      <CenteredContent>
        {banner !== undefined && <Banner tone="warning" message={banner} />}
        <EmptyState drawing={<LapTimerDrawing scene={scene} />} title={title} message={message} />
      </CenteredContent>
      <ScreenFooter>
        {actions.map((action, index) => (
          <Button
            key={action}
            label={ACTION_LABELS[action]}
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={handlers[action]}
          />
        ))}
      </ScreenFooter>
    </>
  );
}
