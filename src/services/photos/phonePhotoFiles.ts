import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from './photoFiles';
import { createRandomId } from '../device/phoneDevice';

/** A `fileId` is a file name, because iOS moves the document directory on each app update. */
function getFile(fileId: string): File {
  return new File(Paths.document, '.pending-photos', fileId);
}

export const phonePhotoFiles: PhotoFiles = {
  async importFile(sourceUri) {
    const file = getFile(`${createRandomId()}.jpg`);
    file.parentDirectory.create({ idempotent: true });
    await new File(sourceUri).copy(file);
    return file.name;
  },
  getFileUri: (fileId) => getFile(fileId).uri,
  async readFile(fileId) {
    const file = getFile(fileId);
    return file.exists ? file : null;
  },
  async deleteFile(fileId) {
    const file = getFile(fileId);
    if (file.exists) file.delete();
  },
  async clearDownloads() {
    await Image.clearDiskCache();
  },
};
