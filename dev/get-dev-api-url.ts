import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { API_PORT_STORAGE_KEY } from './api-port';

const DEFAULT_API_PORT = '8000';

/** Returns the dev server's address, on the computer that serves the app's bundle. */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  if (Platform.OS === 'web') {
    return `http://${location.hostname}:${localStorage.getItem(API_PORT_STORAGE_KEY) ?? port}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${port}`;
}
