import Constants from 'expo-constants';

/** The production server's address, which app.config.ts puts in `extra.apiUrl`. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || !apiUrl.startsWith('https://')) {
    throw new Error(`extra.apiUrl must be an https URL, got ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl;
}
