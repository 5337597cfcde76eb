import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createPhoneServices } from '@/services/createPhoneServices';

import { consoleCrashReporter } from './consoleCrashReporter';
import { getDevApiUrl } from './devApiUrl';
import { createFakePlatformSignIn } from './fakePlatformSignIn';
import { startPreview } from './preview/startPreview';

registerApp({
  ...createPhoneServices({ apiUrl: getDevApiUrl() }),
  ...(Platform.OS === 'web' && startPreview()),
  crashReporter: consoleCrashReporter,
  platformSignIn: createFakePlatformSignIn(Platform.OS),
});
