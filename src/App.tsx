import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { OfflineFrame } from '@/components/app/OfflineFrame';
import { ToastHost } from '@/components/app/ToastHost';
import { AppNavigation, type AppNavigationProps } from '@/navigation/AppNavigation';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/createStores';
import { StoresProvider } from '@/stores/StoresProvider';

interface AppProps extends AppNavigationProps {
  services: Services;
  stores: Stores;
}

export function App({ services, stores, navigationRef }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ErrorBoundary onError={services.crashReporter.recordError}>
          <StoresProvider services={services} stores={stores}>
            <OfflineFrame>
              <AppNavigation navigationRef={navigationRef} />
              <ToastHost />
            </OfflineFrame>
          </StoresProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
