import { type DeviceSession, summarizeSession } from '@/domain/laps/device-session';
import { extendTrace } from '@/domain/traces/derive-motion';
import { removeOutliers } from '@/domain/traces/remove-outliers';
import { createEmptyTrace, type Trace } from '@/domain/traces/trace';
import type { GpsFix } from '@/domain/traces/trace-point';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import type { Advertisement, BluetoothTransport } from './bluetooth-transport';
import type {
  LapDevice,
  ListSessionsOptions,
  MemoryStatus,
  NearbyDevice,
  SessionListing,
} from './lap-device';
import { LapDeviceError } from './lap-device-error';
import { RACEBOX_UART, RaceBoxConnection } from './racebox-connection';
import { downloadMemory } from './racebox-download';
import { MESSAGE_IDS } from './racebox-messages';

const SCAN_TIMEOUT_MS = 15_000;
const REPLY_TIMEOUT_MS = 10_000;
const FIXES_PER_TASK = 2000;
const NAME_PATTERN = /^(RaceBox (?:Mini S|Micro|Mini)) (\d{10})$/;

function parseAdvertisement({ id, name }: Advertisement): NearbyDevice | null {
  const [, model, serial] = NAME_PATTERN.exec(name.trim()) ?? [];
  return model && serial ? { id, model, serial, hasMemory: model !== 'RaceBox Mini' } : null;
}

/** Reads the recordings of a RaceBox Mini S or Micro. */
export class RaceBoxClient implements LapDevice {
  private readonly devicesById = new Map<string, NearbyDevice>();
  private readonly fixesBySessionId = new Map<string, GpsFix[]>();
  private scanController = new AbortController();
  private connection = new RaceBoxConnection();
  private serial = '';
  private isRecording = false;
  private isDownloading = false;

  constructor(private readonly transport: BluetoothTransport) {}

  async scan(onDevice: (device: NearbyDevice) => void): Promise<void> {
    this.cancel();
    const controller = new AbortController();
    this.scanController = controller;
    // The time that the rider spends on the permission prompt is not part of the scan.
    await this.transport.prepare();
    if (controller.signal.aborted) return;

    this.devicesById.clear();
    const handleAdvertisement = (advertisement: Advertisement): void => {
      const device = parseAdvertisement(advertisement);
      if (!device || this.devicesById.has(device.id)) return;
      this.devicesById.set(device.id, device);
      onDevice(device);
    };
    const timer = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
    await this.transport
      .scan(RACEBOX_UART, handleAdvertisement, controller.signal)
      .finally(() => clearTimeout(timer));
  }

  async connect(id: string): Promise<MemoryStatus> {
    this.cancel();
    const device = this.devicesById.get(id);
    if (!device) throw new LapDeviceError('connectionFailed');
    if (!device.hasMemory) throw new LapDeviceError('noMemory');

    const connection = new RaceBoxConnection();
    this.connection = connection;
    await connection.open(this.transport, id);
    const status = await connection.request(
      { type: 'requestStatus' },
      REPLY_TIMEOUT_MS,
      (reply) => {
        if (reply.type === 'status') return reply.status;
        return reply.type === 'nack' && reply.commandId === MESSAGE_IDS.status ? null : undefined;
      },
    );
    if (!status) {
      connection.close('refused');
      throw new LapDeviceError('refused');
    }
    this.serial = device.serial;
    this.isRecording = status.isRecording;
    return status;
  }

  unlock(securityCode: number): Promise<boolean> {
    return this.connection.request({ type: 'unlock', securityCode }, REPLY_TIMEOUT_MS, (reply) =>
      'commandId' in reply && reply.commandId === MESSAGE_IDS.unlock
        ? reply.type === 'ack'
        : undefined,
    );
  }

  async listSessions(options: ListSessionsOptions): Promise<SessionListing> {
    const { connection, serial } = this;
    this.fixesBySessionId.clear();
    this.isDownloading = true;
    const download = await downloadMemory(connection, this.isRecording, options.onProgress);
    this.isDownloading = false;
    connection.close('disconnected');

    const sessions: DeviceSession[] = [];
    for (const recordedFixes of download.sessions) {
      await yieldToEventLoop();
      const fixes = removeOutliers(recordedFixes);
      const session = summarizeSession(serial, fixes, options.tracks, options.dayTrackId);
      if (!session || this.fixesBySessionId.has(session.id)) continue;
      this.fixesBySessionId.set(session.id, fixes);
      sessions.push(session);
    }
    return { ...download, sessions, corruptFrameCount: connection.corruptFrameCount };
  }

  async importSession(id: string, onProgress?: (fraction: number) => void): Promise<Trace> {
    const fixes = this.fixesBySessionId.get(id);
    if (!fixes) throw new RangeError('importSession requires an id that listSessions returned.');
    const trace = createEmptyTrace();
    while (trace.t.length < fixes.length) {
      extendTrace(trace, fixes, trace.t.length + FIXES_PER_TASK);
      onProgress?.(trace.t.length / fixes.length);
      await yieldToEventLoop();
    }
    return trace;
  }

  cancel(): void {
    this.scanController.abort();
    this.connection.close('canceled', this.isDownloading ? { type: 'cancelDownload' } : undefined);
  }
}
