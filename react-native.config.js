// Crashlytics has a build step that fails without Firebase's configuration file, so a platform
// links Firebase only when its file is set. `null` turns autolinking off for that platform.
const firebaseLinking = {
  platforms: {
    ...(!process.env.GOOGLE_SERVICES_JSON && { android: null }),
    ...(!process.env.GOOGLE_SERVICES_PLIST && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
