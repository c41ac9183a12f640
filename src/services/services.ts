import type { ServerConnection } from './api/server-connection';
import type { AppActivity } from './app-activity';
import type { CameraService } from './camera';
import type { CrashReporter } from './crash-reporter';
import type { Documents } from './documents';
import type { FileStore } from './file-store';
import type { KeyValueStorage } from './key-value-storage';
import type { BluetoothTransport } from './lap-device/bluetooth-transport';
import type { LocationService } from './location';
import type { Network } from './network';
import type { SecureStorage } from './secure-storage';

export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
}

export interface DeviceLocale {
  isFahrenheit: () => boolean;
  getMeasurementSystem: () => 'metric' | 'us' | 'uk';
  /** Returns the phone's IANA time zone name. */
  getTimeZone: () => string;
}

/** Everything that the app takes from the phone. Each entry point supplies its own set. */
export interface Services {
  appActivity: AppActivity;
  appVersion: string;
  bluetooth: BluetoothTransport;
  camera: CameraService;
  crashReporter: CrashReporter;
  createId: () => string;
  documents: Documents;
  files: FileStore;
  haptics: Haptics;
  locale: DeviceLocale;
  location: LocationService;
  network: Network;
  openSystemSettings: () => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
  server: ServerConnection;
  setScreenAwake: (isAwake: boolean) => Promise<void>;
  storage: KeyValueStorage;
  tokenStorage: SecureStorage;
}
