import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { PRESET_TRACKS } from '@/data/tracks';
import { DownloadFlow, type DownloadState } from '@/services/lap-device/download-flow';
import { RaceBoxClient } from '@/services/lap-device/racebox-client';

import { useServices } from './use-services';

/** Scans for lap timers when the screen opens, and disconnects when it closes. */
export function useDownloadFlow(dayTrackId: string): [DownloadState, DownloadFlow] {
  const services = useServices();
  const [flow] = useState(
    () =>
      new DownloadFlow(new RaceBoxClient(services.bluetooth), services, {
        tracks: PRESET_TRACKS,
        dayTrackId,
      }),
  );

  useEffect(() => {
    void flow.scan();
    return () => flow.stop();
  }, [flow]);

  return [useStore(flow.state), flow];
}
