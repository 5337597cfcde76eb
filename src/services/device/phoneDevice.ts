import NetInfo from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { createConnectivitySource } from './connectivitySource';
import type { AppLifecycle, Connectivity, DeviceLocale } from './device';

const UUID_BYTE_COUNT = 16;

export function createRandomId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}

export function createPhoneConnectivity(): Connectivity {
  const connectivity = createConnectivitySource();
  // NetInfo's reachability test polls a third party, which says nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => connectivity.setOnline(isConnected !== false));
  // iOS sends no network events to an app in the background.
  phoneAppLifecycle.subscribeToForeground(() => void NetInfo.refresh());
  return connectivity;
}

export const phoneAppLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

export function getPhoneLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator, measurementSystem }] =
    getLocales();
  const usesInches = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    languageTag,
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator ?? '.',
    defaultUnit: usesInches ? 'in' : 'mm',
  };
}
