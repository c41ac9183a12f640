import type { GpsFix } from '@/domain/traces/trace-point';
import type { MemoryStatus } from '@/services/lap-device/lap-device';
import { encodeFrame, RACEBOX_CLASS } from '@/services/lap-device/racebox-frames';
import {
  DATA_PAYLOAD_LENGTH,
  KMH_PER_MM_PER_SECOND,
  MESSAGE_IDS,
  RECORDING_STATES,
} from '@/services/lap-device/racebox-messages';

export const MEMORY_CAPACITY = 196_608;

const NOTIFICATION_LENGTH = 244;

function encodeFields(
  messageId: number,
  payloadLength: number,
  setFields: (payload: DataView) => void,
): Uint8Array {
  const payload = new Uint8Array(payloadLength);
  setFields(new DataView(payload.buffer));
  return encodeFrame(messageId, payload);
}

export function encodeRecord(fix: GpsFix, messageId: number = MESSAGE_IDS.historyData): Uint8Array {
  const date = new Date(fix.t);
  return encodeFields(messageId, DATA_PAYLOAD_LENGTH, (payload) => {
    payload.setUint16(4, date.getUTCFullYear(), true);
    payload.setUint8(6, date.getUTCMonth() + 1);
    payload.setUint8(7, date.getUTCDate());
    payload.setUint8(8, date.getUTCHours());
    payload.setUint8(9, date.getUTCMinutes());
    payload.setUint8(10, date.getUTCSeconds());
    payload.setUint8(11, 0b111); // The date and time are valid and resolved.
    payload.setInt32(16, date.getUTCMilliseconds() * 1e6, true);
    payload.setUint8(20, 3); // A 3D fix.
    payload.setUint8(21, 1); // The fix is valid.
    payload.setInt32(24, Math.round(fix.lon * 1e7), true);
    payload.setInt32(28, Math.round(fix.lat * 1e7), true);
    payload.setInt32(48, Math.round(fix.speedKmh / KMH_PER_MM_PER_SECOND), true);
    payload.setInt32(52, Math.round(fix.headingDeg * 1e5), true);
  });
}

export function encodeStatus(status: Omit<MemoryStatus, 'usedPercent'>): Uint8Array {
  return encodeFields(MESSAGE_IDS.status, 12, (payload) => {
    payload.setUint8(0, Number(status.isRecording));
    payload.setUint8(1, Math.round((100 * status.recordCount) / MEMORY_CAPACITY));
    payload.setUint8(2, Number(status.isLocked));
    payload.setUint32(4, status.recordCount, true);
    payload.setUint32(8, MEMORY_CAPACITY, true);
  });
}

export function encodeDownloadStart(maxRecordCount: number): Uint8Array {
  return encodeFields(MESSAGE_IDS.download, 4, (payload) =>
    payload.setUint32(0, maxRecordCount, true),
  );
}

export function encodeStateChange(state: (typeof RECORDING_STATES)[number]): Uint8Array {
  return encodeFields(MESSAGE_IDS.stateChange, 12, (payload) =>
    payload.setUint8(0, RECORDING_STATES.indexOf(state)),
  );
}

export function encodeReply(commandId: number, isAccepted: boolean): Uint8Array {
  return encodeFrame(isAccepted ? MESSAGE_IDS.ack : MESSAGE_IDS.nack, [RACEBOX_CLASS, commandId]);
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function sendNotifications(bytes: Uint8Array, onBytes: (bytes: Uint8Array) => void): void {
  for (let offset = 0; offset < bytes.length; offset += NOTIFICATION_LENGTH) {
    onBytes(bytes.subarray(offset, offset + NOTIFICATION_LENGTH));
  }
}
