import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  BleError,
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  ScanMode,
  State,
} from 'react-native-ble-plx';

import type { KeyValueStorage } from '@/services/key-value-storage';
import type { BluetoothTransport } from '@/services/lap-device/bluetooth-transport';
import { LapDeviceError, type LapDeviceFailure } from '@/services/lap-device/lap-device-error';

import {
  getBluetoothPermission,
  rememberPermission,
  requestAndroidPermissions,
} from './bluetooth-permission';

const CONNECTION_TIMEOUT_MS = 15_000;
const MAX_MTU = 512;

const FAILURES_BY_STATE: Partial<Record<State, LapDeviceFailure>> = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'bluetoothUnsupported',
};

const FAILURES_BY_ERROR_CODE: Partial<Record<BleErrorCode, LapDeviceFailure>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

function convertError(error: unknown, defaultFailure: LapDeviceFailure): LapDeviceError {
  const failure = error instanceof BleError ? FAILURES_BY_ERROR_CODE[error.errorCode] : undefined;
  return new LapDeviceError(failure ?? defaultFailure, { cause: error });
}

function ignoreError(): void {
  // The operation is optional, or its target is already gone.
}

/** The constructor returns one shared manager. Its first call shows the iOS permission prompt. */
function getManager(): BleManager {
  return new BleManager();
}

/** The state is Unknown until iOS has started Bluetooth and the rider has answered its prompt. */
function waitForKnownState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

const scan: BluetoothTransport['scan'] = async ({ serviceUuid }, onAdvertisement, signal) => {
  const manager = getManager();
  const stopScan = (): void => void manager.stopDeviceScan().catch(ignoreError);
  await new Promise<void>((resolve, reject) => {
    const handleAbort = (): void => {
      stopScan();
      resolve();
    };
    const handleError = (error: unknown): void => {
      signal.removeEventListener('abort', handleAbort);
      stopScan();
      reject(convertError(error, 'scanFailed'));
    };
    signal.addEventListener('abort', handleAbort);
    manager
      .startDeviceScan([serviceUuid], { scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) handleError(error);
        if (!device) return;
        // `name` can come from the system's cache, and `localName` from the advertisement.
        for (const name of [device.localName, device.name]) {
          if (name) onAdvertisement({ id: device.id, name });
        }
      })
      .catch(handleError);
  });
};

const connect: BluetoothTransport['connect'] = async (id, profile, listener, signal) => {
  const manager = getManager();
  const { serviceUuid, notifyUuid, writeUuid } = profile;
  signal.addEventListener(
    'abort',
    () => void manager.cancelDeviceConnection(id).catch(ignoreError),
  );
  try {
    await manager.connectToDevice(id, { timeout: CONNECTION_TIMEOUT_MS });
    // iOS negotiates both itself. Without them the download is slower but still works.
    if (Platform.OS === 'android') {
      await manager.requestMTUForDevice(id, MAX_MTU).catch(ignoreError);
      await manager
        .requestConnectionPriorityForDevice(id, ConnectionPriority.High)
        .catch(ignoreError);
    }
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  } catch (error) {
    throw convertError(error, 'connectionFailed');
  }
  if (signal.aborted) throw new LapDeviceError('canceled');

  const subscriptions = [
    manager.onDeviceDisconnected(id, listener.onDisconnect),
    manager.monitorCharacteristicForDevice(id, serviceUuid, notifyUuid, (error, characteristic) => {
      if (error) listener.onDisconnect();
      else if (characteristic?.value) listener.onBytes(toByteArray(characteristic.value));
    }),
  ];
  signal.addEventListener('abort', () => {
    for (const subscription of subscriptions) subscription.remove();
  });
  return async (bytes) => {
    await manager
      .writeCharacteristicWithResponseForDevice(id, serviceUuid, writeUuid, fromByteArray(bytes))
      .catch((error: unknown) => {
        throw convertError(error, 'disconnected');
      });
  };
};

export function createBleTransport(storage: KeyValueStorage): BluetoothTransport {
  async function prepare(): Promise<void> {
    if (Platform.OS === 'android') await requestAndroidPermissions(storage);
    const state = await waitForKnownState();
    rememberPermission(storage, state !== State.Unauthorized);
    const failure = FAILURES_BY_STATE[state];
    if (failure) throw new LapDeviceError(failure);
  }

  return { getPermission: () => getBluetoothPermission(storage), prepare, scan, connect };
}
