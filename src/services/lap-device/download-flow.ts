import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import type {
  DownloadProgress,
  LapDevice,
  ListSessionsOptions,
  MemoryStatus,
  NearbyDevice,
  SessionListing,
} from './lap-device';
import { getLapDeviceFailure, LapDeviceError, type LapDeviceFailure } from './lap-device-error';

export type UnlockAttempt = 'none' | 'pending' | 'rejected';

export interface ListedState {
  step: 'listed';
  device: NearbyDevice;
  listing: SessionListing;
  usedPercent: number;
}

export type DownloadState =
  | { step: 'scanning'; devices: NearbyDevice[]; isFinished: boolean }
  | { step: 'connecting'; device: NearbyDevice }
  | { step: 'locked'; device: NearbyDevice; attempt: UnlockAttempt }
  | { step: 'downloading'; device: NearbyDevice; progress: DownloadProgress }
  | ListedState
  | { step: 'failed'; failure: LapDeviceFailure };

type Update = (state: DownloadState) => void;
type FlowServices = Pick<Services, 'crashReporter' | 'setScreenAwake'>;

const EMPTY_LISTING: SessionListing = {
  sessions: [],
  interruption: null,
  hasOpenSession: false,
  corruptFrameCount: 0,
};

/** These are the rider's choices or the phone's settings, not faults. */
const UNREPORTED_FAILURES = new Set<LapDeviceFailure>([
  'bluetoothOff',
  'permissionDenied',
  'locationPermissionDenied',
  'locationOff',
  'noMemory',
  'canceled',
]);

function createInitialState(): DownloadState {
  return { step: 'scanning', devices: [], isFinished: false };
}

/** Takes the rider from a scan to the list of a lap timer's sessions. */
export class DownloadFlow {
  readonly state = createStore(createInitialState);

  private operationCount = 0;
  private device: NearbyDevice | null = null;
  private usedPercent = 0;

  constructor(
    readonly lapDevice: LapDevice,
    private readonly services: FlowServices,
    private readonly timingOptions: Omit<ListSessionsOptions, 'onProgress'>,
  ) {}

  scan(): Promise<void> {
    this.device = null;
    return this.runOperation(async (update) => {
      let devices: NearbyDevice[] = [];
      update({ step: 'scanning', devices, isFinished: false });
      await this.lapDevice.scan((device) => {
        devices = [...devices, device];
        update({ step: 'scanning', devices, isFinished: false });
      });
      update({ step: 'scanning', devices, isFinished: true });
    });
  }

  connect(device: NearbyDevice): Promise<void> {
    this.device = device;
    return this.runOperation(async (update) => {
      update({ step: 'connecting', device });
      await this.handleStatus(device, await this.lapDevice.connect(device.id), update);
    });
  }

  unlock(device: NearbyDevice, securityCode: number): Promise<void> {
    return this.runOperation(async (update) => {
      update({ step: 'locked', device, attempt: 'pending' });
      if (await this.lapDevice.unlock(securityCode)) await this.download(device, update);
      else update({ step: 'locked', device, attempt: 'rejected' });
    });
  }

  /** Connects to the same device again, or scans when none was chosen. */
  retry(): Promise<void> {
    return this.device ? this.connect(this.device) : this.scan();
  }

  /** Disconnects, and ignores whatever the operation in progress still reports. */
  stop(): void {
    this.operationCount++;
    this.lapDevice.cancel();
  }

  private async handleStatus(
    device: NearbyDevice,
    { isLocked, recordCount, usedPercent }: MemoryStatus,
    update: Update,
  ): Promise<void> {
    this.usedPercent = usedPercent;
    if (recordCount === 0) {
      this.lapDevice.cancel();
      update({ step: 'listed', device, listing: EMPTY_LISTING, usedPercent });
    } else if (isLocked) {
      update({ step: 'locked', device, attempt: 'none' });
    } else {
      await this.download(device, update);
    }
  }

  private async download(device: NearbyDevice, update: Update): Promise<void> {
    const onProgress = (progress: DownloadProgress): void =>
      update({ step: 'downloading', device, progress });
    onProgress({ fraction: 0, remainingMs: null });
    this.setScreenAwake(true);
    const listing = await this.lapDevice
      .listSessions({ ...this.timingOptions, onProgress })
      .finally(() => this.setScreenAwake(false));

    if (listing.interruption)
      this.reportFailure(listing.interruption, new LapDeviceError(listing.interruption));
    if (listing.corruptFrameCount > 0) {
      const error = new RangeError(`corruptFrameCount=${listing.corruptFrameCount}`);
      this.services.crashReporter.reportError('import.corruptFrames', error);
    }
    update({ step: 'listed', device, listing, usedPercent: this.usedPercent });
  }

  /** Runs `operation` with an update function that has no effect once a later one has started. */
  private async runOperation(operation: (update: Update) => Promise<void>): Promise<void> {
    const operationNumber = ++this.operationCount;
    const isCurrent = (): boolean => operationNumber === this.operationCount;
    const update: Update = (state) => {
      if (isCurrent()) this.state.setState(state, true);
    };
    try {
      await operation(update);
    } catch (error) {
      const failure = getLapDeviceFailure(error);
      if (isCurrent()) this.reportFailure(failure, error);
      update({ step: 'failed', failure });
    }
  }

  private reportFailure(failure: LapDeviceFailure, error: unknown): void {
    if (UNREPORTED_FAILURES.has(failure)) return;
    this.services.crashReporter.reportError(`import.${failure}`, error);
  }

  private setScreenAwake(isAwake: boolean): void {
    // The download works without it, for as long as the rider keeps the screen on.
    this.services.setScreenAwake(isAwake).catch(() => null);
  }
}
