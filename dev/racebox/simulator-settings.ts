export const SIMULATOR_STORAGE_KEY = 'racebox-simulator';
export const SIMULATOR_SECURITY_CODE = 123_456;

export interface SimulatorSettings {
  /** `disconnecting` drops the first download after 70%, and lets a retry succeed. */
  fault:
    | 'none'
    | 'bluetoothOff'
    | 'permissionDenied'
    | 'locationPermissionDenied'
    | 'notFound'
    | 'plainMini'
    | 'locked'
    | 'empty'
    | 'silent'
    | 'disconnecting'
    | 'stillRecording';
  /** The preset whose gate the generated circuit runs through. */
  trackId: string;
  /** The sessions' date at the track, as `yyyy-MM-dd`, or null for today. */
  date: string | null;
  sessionCount: number;
  /** A real device sends 400 to 650. */
  recordsPerSecond: number;
}

export const DEFAULT_SIMULATOR_SETTINGS: SimulatorSettings = {
  fault: 'none',
  trackId: 'thunderhill-east',
  date: null,
  sessionCount: 1,
  recordsPerSecond: 6000,
};
