import type { BluetoothTransport } from '@/services/lap-device/bluetooth-transport';
import { LapDeviceError } from '@/services/lap-device/lap-device-error';

import { SimulatedDevice } from './simulated-device';
import { DEFAULT_SIMULATOR_SETTINGS, type SimulatorSettings } from './simulator-settings';

interface SimulatedTransport extends BluetoothTransport {
  /** The message ID of every command that the device has received. */
  commandIds: number[];
}

const SERIAL = '2231400187';
const ADVERTISING_INTERVAL_MS = 600;

/** Creates a Bluetooth transport with one simulated RaceBox in range. */
export function createSimulatedTransport(
  getOverrides: () => Partial<SimulatorSettings> = () => ({}),
): SimulatedTransport {
  const getSettings = (): SimulatorSettings => ({
    ...DEFAULT_SIMULATOR_SETTINGS,
    ...getOverrides(),
  });
  const commandIds: number[] = [];
  let connectionCount = 0;

  return {
    commandIds,
    getPermission: () =>
      Promise.resolve(getSettings().fault.endsWith('Denied') ? 'denied' : 'granted'),
    prepare() {
      const { fault } = getSettings();
      const isUnavailable =
        fault === 'bluetoothOff' ||
        fault === 'permissionDenied' ||
        fault === 'locationPermissionDenied';
      return isUnavailable ? Promise.reject(new LapDeviceError(fault)) : Promise.resolve();
    },
    scan(_profile, onAdvertisement, signal) {
      const timer = setInterval(() => {
        const { fault } = getSettings();
        const model = fault === 'plainMini' ? 'RaceBox Mini' : 'RaceBox Mini S';
        if (fault !== 'notFound') onAdvertisement({ id: SERIAL, name: `${model} ${SERIAL}` });
      }, ADVERTISING_INTERVAL_MS);
      return new Promise((resolve) => {
        signal.addEventListener('abort', () => {
          clearInterval(timer);
          resolve();
        });
      });
    },
    connect(_id, _profile, listener, signal) {
      const settings = getSettings();
      if (settings.fault === 'disconnecting' && connectionCount > 0) settings.fault = 'none';
      connectionCount++;
      const device = new SimulatedDevice(settings, listener);
      signal.addEventListener('abort', () => device.stop());
      return Promise.resolve((bytes) => {
        commandIds.push(...device.receiveBytes(bytes));
        return Promise.resolve();
      });
    },
  };
}
