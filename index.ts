import { getApiUrl } from '@/config/apiUrl';
import { isFirebaseConfigured } from '@/config/crashReports';
import { getPlatformSignInConfig } from '@/config/platformSignIn';
import { registerApp } from '@/registerApp';
import { unconnectedBilling } from '@/services/billing/unconnectedBilling';
import { createFirebaseCrashReporter } from '@/services/crashReporter/firebaseCrashReporter';
import { createPhoneServices } from '@/services/createPhoneServices';
import { createPhonePlatformSignIn } from '@/services/platformSignIn/phonePlatformSignIn';

registerApp({
  ...createPhoneServices({ apiUrl: getApiUrl() }),
  billing: unconnectedBilling,
  platformSignIn: createPhonePlatformSignIn(getPlatformSignInConfig()),
  crashReporter: createFirebaseCrashReporter({
    isConfigured: isFirebaseConfigured(),
    loadCrashlytics: () => import('@react-native-firebase/crashlytics'),
  }),
});
