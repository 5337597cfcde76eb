import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { Ref } from 'react';

import { useSession } from '@/hooks/useSession';
import { colors } from '@core/theme';

import { RootNavigator } from './RootNavigator';
import type { RootParamList } from './routes';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
};

export interface AppNavigationProps {
  navigationRef?: Ref<NavigationContainerRef<RootParamList>>;
}

/** Keeps the splash screen up until the stored session is read, then shows the first screen. */
export function AppNavigation({ navigationRef }: AppNavigationProps) {
  const isLoading = useSession((session) => session.status === 'loading');
  const userId = useSession((session) => session.user?.id);
  if (isLoading) return null;
  return (
    // The key unmounts every screen of the previous account.
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={SplashScreen.hide}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
