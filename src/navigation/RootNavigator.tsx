import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { FieldScope } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { BuildEditorScreen } from '@/screens/BuildEditorScreen';
import { CutListScreen } from '@/screens/CutListScreen';
import { CutStepsScreen } from '@/screens/CutStepsScreen';
import { OptimizeProjectScreen } from '@/screens/OptimizeProjectScreen';
import { PartDetailScreen } from '@/screens/PartDetailScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PlanEditorScreen } from '@/screens/PlanEditorScreen';
import { QuoteScreen } from '@/screens/QuoteScreen';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShareScreen } from '@/screens/ShareScreen';
import { SheetLayoutScreen } from '@/screens/SheetLayoutScreen';
import { SheetZoomScreen } from '@/screens/SheetZoomScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen';
import { ToolScreen } from '@/screens/ToolScreen';
import { useServices } from '@/stores/StoresProvider';

import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator() {
  const { crashReporter } = useServices();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, children }) => (
        <ErrorBoundary
          onError={crashReporter.recordError}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        >
          <FieldScope>{children}</FieldScope>
        </ErrorBoundary>
      )}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="CutList" component={CutListScreen} />
          <Stack.Screen name="PartDetail" component={PartDetailScreen} />
          <Stack.Screen name="OptimizeProject" component={OptimizeProjectScreen} />
          <Stack.Screen name="SheetLayout" component={SheetLayoutScreen} />
          <Stack.Screen name="CutSteps" component={CutStepsScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="Quote" component={QuoteScreen} />
          <Stack.Screen name="Tool" component={ToolScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          {/* On these screens a horizontal drag moves the view, so it must not go back. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
            <Stack.Screen name="BuildEditor" component={BuildEditorScreen} />
            <Stack.Screen name="SheetZoom" component={SheetZoomScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
