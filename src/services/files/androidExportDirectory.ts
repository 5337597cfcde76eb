import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory } from 'expo-file-system';

import { hasErrorCode } from '../device/hasErrorCode';

const DIRECTORY_URI_KEY = 'exportDirectoryUri';
const CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

async function pickDirectory(): Promise<Directory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    await AsyncStorage.setItem(DIRECTORY_URI_KEY, directory.uri);
    return directory;
  } catch (error) {
    if (hasErrorCode(error, CANCELLED_CODE)) return null;
    throw error;
  }
}

/**
 * The directory that the user granted, or null when they cancel the picker. The picker opens on
 * first use, and again when the directory was deleted or its grant revoked.
 */
export async function getExportDirectory(): Promise<Directory | null> {
  const storedUri = await AsyncStorage.getItem(DIRECTORY_URI_KEY);
  const storedDirectory = storedUri === null ? null : new Directory(storedUri);
  return storedDirectory?.exists ? storedDirectory : pickDirectory();
}

export function clearExportDirectory(): Promise<void> {
  return AsyncStorage.removeItem(DIRECTORY_URI_KEY);
}
