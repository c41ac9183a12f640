import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationService } from '@/services/location';

const MAX_POSITION_AGE_MS = 600_000;

export const deviceLocation: LocationService = {
  async getPermission() {
    const { status } = await getForegroundPermissionsAsync();
    return status;
  },
  async requestPermission() {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted;
  },
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
