import { createConnectivitySource } from '@/services/device/connectivitySource';
import type { Connectivity } from '@/services/device/device';

/** In Chromium, NetInfo listens to `navigator.connection` and not to these two events. */
export function createPreviewConnectivity(): Connectivity {
  const connectivity = createConnectivitySource();
  const updateStatus = () => connectivity.setOnline(navigator.onLine);
  window.addEventListener('online', updateStatus);
  window.addEventListener('offline', updateStatus);
  updateStatus();
  return connectivity;
}
