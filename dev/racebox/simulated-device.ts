import { PRESET_TRACKS } from '@/data/tracks';
import type { GpsFix } from '@/domain/traces/trace-point';
import { getInstantMs, getLocalTime } from '@/domain/tracks/local-time';
import type { ByteChannelListener } from '@/services/lap-device/bluetooth-transport';
import { type Frame, FrameDecoder } from '@/services/lap-device/racebox-frames';
import { MESSAGE_IDS } from '@/services/lap-device/racebox-messages';

import {
  concatenateBytes,
  encodeDownloadStart,
  encodeRecord,
  encodeReply,
  encodeStateChange,
  encodeStatus,
  sendNotifications,
} from './encode-replies';
import { generateSession } from './generate-session';
import { SIMULATOR_SECURITY_CODE, type SimulatorSettings } from './simulator-settings';

type MemoryEntry = GpsFix | 'recording' | 'stopped';

const FIRST_SESSION_MINUTE = 9 * 60 + 20;
const TICK_INTERVAL_MS = 100;
const DISCONNECT_FRACTION = 0.7;
const LIVE_FIX: GpsFix = { t: 0, lat: 0, lon: 0, speedKmh: 0, headingDeg: 0 };

/** Returns hourly sessions at fixed times of day, so that a second import finds duplicates. */
function generateMemory({ fault, trackId, date, sessionCount }: SimulatorSettings): MemoryEntry[] {
  const track = PRESET_TRACKS.find(({ id }) => id === trackId);
  if (!track) throw new RangeError(`trackId=${trackId} is not a preset.`);
  if (fault === 'empty') return [];
  const localDate = date ?? getLocalTime(Date.now(), track.timeZone).date;
  const entries = Array.from({ length: sessionCount }, (_, index): MemoryEntry[] => {
    const minuteOfDay = FIRST_SESSION_MINUTE + 60 * index;
    const startMs = getInstantMs({ date: localDate, minuteOfDay }, track.timeZone);
    return ['recording', ...generateSession({ track, startMs, sessionIndex: index }), 'stopped'];
  }).flat();
  if (fault !== 'stillRecording') return entries;
  const openSession = generateSession({ track, startMs: Date.now() - 180_000, lapCount: 1 });
  return [...entries, 'recording', ...openSession];
}

/** The device's side of one connection. */
export class SimulatedDevice {
  private readonly decoder = new FrameDecoder();
  private readonly memory: MemoryEntry[];
  private readonly timer: ReturnType<typeof setInterval>;
  private isLocked: boolean;
  private downloadIndex: number | null = null;

  constructor(
    private readonly settings: SimulatorSettings,
    private readonly listener: ByteChannelListener,
  ) {
    this.memory = generateMemory(settings);
    this.isLocked = settings.fault === 'locked';
    this.timer = setInterval(() => this.sendTick(), TICK_INTERVAL_MS);
  }

  /** Returns the message IDs of the commands that `bytes` complete. */
  receiveBytes(bytes: Uint8Array): number[] {
    const frames = this.decoder.decodeChunk(bytes);
    if (this.settings.fault !== 'silent') this.send(frames.map((frame) => this.runCommand(frame)));
    return frames.map((frame) => frame.messageId);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private runCommand({ messageId, payload }: Frame): Uint8Array {
    if (messageId === MESSAGE_IDS.status) {
      const isRecording = this.settings.fault === 'stillRecording';
      return encodeStatus({
        isRecording,
        isLocked: this.isLocked,
        recordCount: this.memory.length,
      });
    }
    if (messageId === MESSAGE_IDS.unlock) {
      this.isLocked &&= payload.getUint32(0, true) !== SIMULATOR_SECURITY_CODE;
      return encodeReply(messageId, !this.isLocked);
    }
    if (messageId !== MESSAGE_IDS.download || this.isLocked) return encodeReply(messageId, false);
    const isCancel = payload.byteLength > 0;
    this.downloadIndex = isCancel ? null : 0;
    // The count includes the markers, so fewer records follow, as the protocol allows.
    return isCancel ? encodeReply(messageId, true) : encodeDownloadStart(this.memory.length);
  }

  private sendTick(): void {
    const { downloadIndex, memory, settings } = this;
    if (downloadIndex === null) {
      this.send([encodeRecord(LIVE_FIX, MESSAGE_IDS.liveData)]);
      return;
    }
    if (settings.fault === 'disconnecting' && downloadIndex > memory.length * DISCONNECT_FRACTION) {
      this.stop();
      this.listener.onDisconnect();
      return;
    }
    const endIndex =
      downloadIndex + Math.ceil((settings.recordsPerSecond * TICK_INTERVAL_MS) / 1000);
    const frames = memory
      .slice(downloadIndex, endIndex)
      .map((entry) => (typeof entry === 'string' ? encodeStateChange(entry) : encodeRecord(entry)));
    const isComplete = endIndex >= memory.length;
    this.downloadIndex = isComplete ? null : endIndex;
    this.send(isComplete ? [...frames, encodeReply(MESSAGE_IDS.download, true)] : frames);
  }

  private send(frames: readonly Uint8Array[]): void {
    sendNotifications(concatenateBytes(frames), this.listener.onBytes);
  }
}
