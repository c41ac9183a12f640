import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import type { DeviceSession } from '@/domain/laps/device-session';
import { findMissingTraces } from '@/domain/laps/find-missing-traces';
import { showNotice } from '@/hooks/notices';
import { useRecords } from '@/hooks/use-records';
import { useStores } from '@/hooks/use-stores';
import { useWrite } from '@/hooks/use-write';
import type { LapDevice } from '@/services/lap-device/lap-device';
import { refillTraces } from '@/services/traces/import-recordings';
import { formatCount } from '@/utils/format-count';

interface MissingTracesBannerProps {
  lapDevice: LapDevice;
  recordings: readonly DeviceSession[];
}

/** Offers the traces of imported sessions that lack one, as after a restore from an export. */
export function MissingTracesBanner({
  lapDevice,
  recordings,
}: Readonly<MissingTracesBannerProps>): ReactNode {
  const { traces } = useStores();
  const write = useWrite();
  const { entries } = useStore(traces.index.state);
  const sessions = useRecords('session').getAll();
  const [isSaving, setIsSaving] = useState(false);
  const missingTraces = findMissingTraces(sessions, recordings, new Set(Object.keys(entries)));
  if (missingTraces.length === 0) return null;
  const countText = formatCount(missingTraces.length, 'trace');

  async function addTraces(): Promise<void> {
    setIsSaving(true);
    const isSaved = await write(refillTraces(traces, lapDevice, missingTraces));
    setIsSaving(false);
    if (isSaved) showNotice('success', `Added ${countText}`);
  }

  if (isSaving) return <Banner tone="info" message={`Adding ${countText}…`} />;
  return (
    <Banner
      tone="info"
      title={`${formatCount(missingTraces.length, 'session')} without a trace`}
      message="This phone has the laps, and the lap timer still has the GPS trace."
      action={{ label: `Add ${countText}`, onPress: () => void addTraces() }}
    />
  );
}
