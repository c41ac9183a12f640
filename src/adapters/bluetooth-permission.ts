import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { KeyValueStorage } from '@/services/key-value-storage';
import { LapDeviceError } from '@/services/lap-device/lap-device-error';
import type { PermissionState } from '@/services/permission-state';

const STORAGE_KEY = 'bluetooth-permission';
const ANDROID_12_API_LEVEL = 31;

function needsLocationPermission(): boolean {
  return Number(Platform.Version) < ANDROID_12_API_LEVEL;
}

function getAndroidPermissions(): Permission[] {
  return needsLocationPermission()
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
}

export function rememberPermission(storage: KeyValueStorage, isGranted: boolean): void {
  // A failed write only leaves the status in Settings out of date.
  storage.setEntries([[STORAGE_KEY, String(isGranted)]]).catch(() => null);
}

export async function requestAndroidPermissions(storage: KeyValueStorage): Promise<void> {
  const results = await PermissionsAndroid.requestMultiple(getAndroidPermissions());
  const isGranted = Object.values(results).every((result) => result === 'granted');
  rememberPermission(storage, isGranted);
  if (isGranted) return;
  throw new LapDeviceError(
    needsLocationPermission() ? 'locationPermissionDenied' : 'permissionDenied',
  );
}

/**
 * On iOS this is the answer at the last import: react-native-ble-plx can read the permission only
 * through its manager, and creating that prompts.
 */
export async function getBluetoothPermission(storage: KeyValueStorage): Promise<PermissionState> {
  const [entry] = await storage.getEntries([STORAGE_KEY]);
  const grants =
    Platform.OS === 'android'
      ? await Promise.all(getAndroidPermissions().map((name) => PermissionsAndroid.check(name)))
      : [entry?.[1] === 'true'];
  if (grants.every(Boolean)) return 'granted';
  return entry ? 'denied' : 'undetermined';
}
