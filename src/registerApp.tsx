import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

/** Starts the app on `services`. The production and dev entries differ only in what they pass. */
export function registerApp(services: Services): void {
  SplashScreen.preventAutoHideAsync().catch(services.crashReporter.recordError);
  const stores = createStores(services);
  registerRootComponent(() => <App services={services} stores={stores} />);
}
