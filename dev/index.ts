import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createPhoneServices } from '@/services/createPhoneServices';

import { consoleCrashReporter } from './consoleCrashReporter';
import { getDevApiUrl } from './devApiUrl';
import { createFakeBilling, parseFakeBillingState } from './fakeBilling';
import { createFakePlatformSignIn } from './fakePlatformSignIn';
import { startPreview } from './preview/startPreview';

const isPreview = Platform.OS === 'web';
const phoneServices = createPhoneServices({ apiUrl: getDevApiUrl() });
const billingParameter = isPreview ? new URLSearchParams(location.search).get('billing') : null;
const billingState = parseFakeBillingState(billingParameter ?? process.env.EXPO_PUBLIC_BILLING);

registerApp({
  ...phoneServices,
  ...(isPreview && startPreview()),
  billing: createFakeBilling(phoneServices, billingState),
  crashReporter: consoleCrashReporter,
  platformSignIn: createFakePlatformSignIn(Platform.OS),
});
