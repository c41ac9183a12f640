import Constants from 'expo-constants';

export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new TypeError('extra.apiUrl is not set in the app config.');
  return apiUrl;
}
