export type LapDeviceFailure =
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'permissionDenied'
  | 'locationPermissionDenied'
  | 'locationOff'
  | 'scanFailed'
  | 'connectionFailed'
  | 'noMemory'
  | 'refused'
  | 'timeout'
  | 'disconnected'
  | 'canceled';

export class LapDeviceError extends Error {
  override readonly name = 'LapDeviceError';

  constructor(
    readonly failure: LapDeviceFailure,
    options?: ErrorOptions,
  ) {
    super(`The lap timer operation failed: failure=${failure}.`, options);
  }
}

export function getLapDeviceFailure(error: unknown): LapDeviceFailure {
  return error instanceof LapDeviceError ? error.failure : 'connectionFailed';
}
