import type { PermissionState } from '@/services/permission-state';

export interface Advertisement {
  /** Identifies the peripheral on this phone only. */
  id: string;
  name: string;
}

/** The UUIDs of a serial port over Bluetooth LE. */
export interface UartProfile {
  serviceUuid: string;
  writeUuid: string;
  notifyUuid: string;
}

export interface ByteChannelListener {
  onBytes: (bytes: Uint8Array) => void;
  /** Can be called more than once, and after the connection was aborted. */
  onDisconnect: () => void;
}

export type ByteWriter = (bytes: Uint8Array) => Promise<void>;

/** Moves bytes to and from a Bluetooth LE peripheral. Its promises reject with a LapDeviceError. */
export interface BluetoothTransport {
  /** Never prompts. */
  getPermission: () => Promise<PermissionState>;
  /** Asks for permission if needed, and resolves once Bluetooth is ready to scan. */
  prepare: () => Promise<void>;
  /** Reports advertisements, with repeats, and resolves when `signal` aborts. */
  scan: (
    profile: UartProfile,
    onAdvertisement: (advertisement: Advertisement) => void,
    signal: AbortSignal,
  ) => Promise<void>;
  /** Connects, and disconnects when `signal` aborts. */
  connect: (
    id: string,
    profile: UartProfile,
    listener: ByteChannelListener,
    signal: AbortSignal,
  ) => Promise<ByteWriter>;
}
