import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { Pickers } from './pickers';

const MAX_PHOTO_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encoding converts iOS's HEIC, and drops the GPS tags that Android keeps. */
async function encodeJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, so the size comes from the decoded image.
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return jpeg.uri;
}

export const phonePickers: Pickers = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const photo = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!photo) return { status: 'cancelled' };
    return { status: 'picked', jpegUri: await encodeJpeg(photo.uri) };
  },

  async pickFile() {
    // Android can label a .json file as application/octet-stream, so no type is filtered out.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  openAppSettings: () => Linking.openSettings(),
};
