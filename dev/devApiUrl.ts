import Constants from 'expo-constants';

/** The dev server runs on the machine that serves the bundle. `localhost` would be the phone. */
export function getDevApiUrl(): string {
  const bundlerAddress = Constants.expoConfig?.hostUri ?? location.host;
  const { hostname } = new URL(`http://${bundlerAddress}`);
  return `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}
