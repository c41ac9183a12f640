import type { DeviceSession } from '@/domain/laps/device-session';
import type { GatedTrack } from '@/domain/laps/time-session';
import type { Trace } from '@/domain/traces/trace';

import type { LapDeviceFailure } from './lap-device-error';

export interface NearbyDevice {
  id: string;
  model: string;
  serial: string;
  hasMemory: boolean;
}

export interface MemoryStatus {
  isRecording: boolean;
  isLocked: boolean;
  usedPercent: number;
  recordCount: number;
}

export interface DownloadProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Is null until the transfer rate is known. */
  remainingMs: number | null;
}

export interface ListSessionsOptions {
  tracks: readonly GatedTrack[];
  dayTrackId: string;
  onProgress: (progress: DownloadProgress) => void;
}

export interface SessionListing {
  /** The sessions that were received whole, in recording order. */
  sessions: DeviceSession[];
  /** Why the download ended early, or null when it is complete. */
  interruption: LapDeviceFailure | null;
  /** The last session is still being recorded, so it is not among `sessions`. */
  hasOpenSession: boolean;
  corruptFrameCount: number;
}

/** A lap timer that stores its recordings. Its promises reject with a LapDeviceError. */
export interface LapDevice {
  /** Reports each supported device once, and resolves when the scan times out or is canceled. */
  scan: (onDevice: (device: NearbyDevice) => void) => Promise<void>;
  /** Connects to a device that `scan` has reported. */
  connect: (id: string) => Promise<MemoryStatus>;
  /** Resolves to whether the device accepted `securityCode`. */
  unlock: (securityCode: number) => Promise<boolean>;
  /** Downloads the whole memory, which is the only way to learn its sessions, and disconnects. */
  listSessions: (options: ListSessionsOptions) => Promise<SessionListing>;
  /** Builds the trace of a listed session. `onProgress` receives a fraction from 0 to 1. */
  importSession: (id: string, onProgress?: (fraction: number) => void) => Promise<Trace>;
  /** Stops the scan, connection attempt or download in progress, and disconnects. */
  cancel: () => void;
}
