import Constants from 'expo-constants';

/** Serves a development build without OUTLAP_API_URL. A release cannot be built without it. */
const LOCAL_API_URL = 'http://localhost:8000';

export const appVersion = Constants.expoConfig?.version ?? '';

export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  return typeof apiUrl === 'string' ? apiUrl : LOCAL_API_URL;
}
