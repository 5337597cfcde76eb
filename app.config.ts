import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.kerfbench.app';
// Expo's config loader does not compile imported TypeScript, so these repeat core/theme.
const ACCENT_COLOR = '#2563EB';
const PAGE_COLOR = '#F2F2F7';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const {
  API_URL,
  APPLE_SIGN_IN,
  GOOGLE_IOS_CLIENT_ID,
  GOOGLE_WEB_CLIENT_ID,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;

const usesAppleSignIn = APPLE_SIGN_IN === 'true';

function getSignInPlugins(): Plugins {
  const plugins: Plugins = [];
  if (GOOGLE_IOS_CLIENT_ID) {
    const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return plugins;
}

const config: ExpoConfig = {
  name: 'Kerfbench',
  slug: 'kerfbench',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kerfbench uses the photo you choose as the picture of your project.',
        cameraPermission: 'Kerfbench uses the camera to take a picture for your project.',
        microphonePermission: false,
      },
    ],
    './plugins/withAsyncStorageSize',
    ...getSignInPlugins(),
  ],
  extra: {
    apiUrl: API_URL,
    usesAppleSignIn,
    googleIosClientId: GOOGLE_IOS_CLIENT_ID,
    googleWebClientId: GOOGLE_WEB_CLIENT_ID,
  },
};

export default config;
