import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Whether this platform's build was made with Firebase's configuration file. */
export function isFirebaseConfigured(): boolean {
  return Constants.expoConfig?.extra?.hasFirebaseFile?.[Platform.OS] === true;
}
