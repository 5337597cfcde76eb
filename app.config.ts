import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.kerfbench.app';
// Expo's config loader does not compile imported TypeScript, so these repeat core/theme.
const ACCENT_COLOR = '#2563EB';
const PAGE_COLOR = '#F2F2F7';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const usesAppleSignIn = process.env.APPLE_SIGN_IN === 'true';
const googleIosClientId = process.env.GOOGLE_IOS_CLIENT_ID;
const firebaseFiles = {
  android: process.env.GOOGLE_SERVICES_JSON,
  ios: process.env.GOOGLE_SERVICES_PLIST,
};

function getGoogleSignInPlugins(): Plugins {
  if (!googleIosClientId) return [];
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Firebase's plugins throw when its configuration files are missing. */
function getFirebasePlugins(): Plugins {
  if (!firebaseFiles.android && !firebaseFiles.ios) return [];
  return [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
  ];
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
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebaseFiles.android,
    // Libraries and Expo's template add these. WRITE_EXTERNAL_STORAGE stays, because the image
    // picker refuses to open the camera without it on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    // The app is in English. Android would mirror it on a phone set to a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    './plugins/withAsyncStorageSize',
    ...(usesAppleSignIn ? [] : ['./plugins/withoutAppleSignIn']),
    ...getGoogleSignInPlugins(),
    ...getFirebasePlugins(),
  ],
  extra: {
    apiUrl: process.env.API_URL,
    usesAppleSignIn,
    googleIosClientId,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
    hasFirebaseFile: { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) },
  },
};

export default config;
