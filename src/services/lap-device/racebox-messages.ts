import type { GpsFix } from '@/domain/traces/trace-point';

import type { MemoryStatus } from './lap-device';
import { encodeFrame, type Frame, RACEBOX_CLASS } from './racebox-frames';

export const MESSAGE_IDS = {
  liveData: 0x01,
  ack: 0x02,
  nack: 0x03,
  historyData: 0x21,
  status: 0x22,
  download: 0x23,
  stateChange: 0x26,
  unlock: 0x30,
} as const;

/** The only messages that the app can send. None of them erases or configures the device. */
export type Command =
  | { type: 'requestStatus' | 'startDownload' | 'cancelDownload' }
  | { type: 'unlock'; securityCode: number };

export const RECORDING_STATES = ['stopped', 'recording', 'paused'] as const;

export type Message =
  | { type: 'ack' | 'nack'; commandId: number }
  | { type: 'status'; status: MemoryStatus }
  | { type: 'downloadStart'; maxRecordCount: number }
  | { type: 'record'; fix: GpsFix | null }
  | { type: 'stateChange'; state: (typeof RECORDING_STATES)[number] };

export const DATA_PAYLOAD_LENGTH = 80;
export const KMH_PER_MM_PER_SECOND = 0.0036;

const FIX_STATUS_3D = 3;
const DATE_AND_TIME_VALID = 0b11;
const SECURITY_ENABLED = 0b01;
const SECURITY_UNLOCKED = 0b10;

export function encodeCommand(command: Command): Uint8Array {
  switch (command.type) {
    case 'requestStatus': {
      return encodeFrame(MESSAGE_IDS.status);
    }
    case 'startDownload': {
      return encodeFrame(MESSAGE_IDS.download);
    }
    case 'cancelDownload': {
      return encodeFrame(MESSAGE_IDS.download, [0xff]);
    }
    case 'unlock': {
      const payload = new Uint8Array(4);
      new DataView(payload.buffer).setUint32(0, command.securityCode, true);
      return encodeFrame(MESSAGE_IDS.unlock, payload);
    }
  }
}

/** Returns null unless the record has a valid 3D fix, date and time. */
function decodeFix(payload: DataView): GpsFix | null {
  const isUsable =
    (payload.getUint8(11) & DATE_AND_TIME_VALID) === DATE_AND_TIME_VALID &&
    payload.getUint8(20) === FIX_STATUS_3D &&
    (payload.getUint8(21) & 1) === 1 &&
    (payload.getUint8(66) & 1) === 0;
  if (!isUsable) return null;
  // The calendar fields are used because the GPS time of week wraps on Saturday afternoons.
  const wholeSecondMs = Date.UTC(
    payload.getUint16(4, true),
    payload.getUint8(6) - 1,
    payload.getUint8(7),
    payload.getUint8(8),
    payload.getUint8(9),
    payload.getUint8(10),
  );
  return {
    t: wholeSecondMs + Math.round(payload.getInt32(16, true) / 1e6),
    lat: payload.getInt32(28, true) / 1e7,
    lon: payload.getInt32(24, true) / 1e7,
    speedKmh: payload.getInt32(48, true) * KMH_PER_MM_PER_SECOND,
    headingDeg: payload.getInt32(52, true) / 1e5,
  };
}

function decodeStatus(payload: DataView): MemoryStatus {
  return {
    isRecording: payload.getUint8(0) !== 0,
    usedPercent: payload.getUint8(1),
    isLocked: (payload.getUint8(2) & (SECURITY_ENABLED | SECURITY_UNLOCKED)) === SECURITY_ENABLED,
    recordCount: payload.getUint32(4, true),
  };
}

function decodeReply(type: 'ack' | 'nack', payload: DataView): Message | null {
  return payload.getUint8(0) === RACEBOX_CLASS ? { type, commandId: payload.getUint8(1) } : null;
}

function decodeStateChange(payload: DataView): Message | null {
  const state = RECORDING_STATES[payload.getUint8(0)];
  return state ? { type: 'stateChange', state } : null;
}

const DECODERS: Partial<
  Record<number, { payloadLength: number; decode: (payload: DataView) => Message | null }>
> = {
  [MESSAGE_IDS.ack]: { payloadLength: 2, decode: (payload) => decodeReply('ack', payload) },
  [MESSAGE_IDS.nack]: { payloadLength: 2, decode: (payload) => decodeReply('nack', payload) },
  [MESSAGE_IDS.historyData]: {
    payloadLength: DATA_PAYLOAD_LENGTH,
    decode: (payload) => ({ type: 'record', fix: decodeFix(payload) }),
  },
  [MESSAGE_IDS.status]: {
    payloadLength: 12,
    decode: (payload) => ({ type: 'status', status: decodeStatus(payload) }),
  },
  [MESSAGE_IDS.download]: {
    payloadLength: 4,
    decode: (payload) => ({ type: 'downloadStart', maxRecordCount: payload.getUint32(0, true) }),
  },
  [MESSAGE_IDS.stateChange]: { payloadLength: 12, decode: decodeStateChange },
};

/** Returns null for live data, and for any frame that is unknown or too short. */
export function decodeMessage({ classId, messageId, payload }: Frame): Message | null {
  const decoder = classId === RACEBOX_CLASS ? DECODERS[messageId] : undefined;
  return decoder && payload.byteLength >= decoder.payloadLength ? decoder.decode(payload) : null;
}
