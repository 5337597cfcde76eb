import { getApiUrl } from '@/config/apiUrl';
import { isFirebaseConfigured } from '@/config/crashReports';
import { registerApp } from '@/registerApp';
import { createFirebaseCrashReporter } from '@/services/crashReporter/firebaseCrashReporter';
import { createPhoneServices } from '@/services/createPhoneServices';

registerApp({
  ...createPhoneServices({ apiUrl: getApiUrl() }),
  crashReporter: createFirebaseCrashReporter({
    isConfigured: isFirebaseConfigured(),
    loadCrashlytics: () => import('@react-native-firebase/crashlytics'),
  }),
});
