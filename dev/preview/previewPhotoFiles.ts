import { createRandomId } from '@/services/device/phoneDevice';
import type { PhotoFiles } from '@/services/photos/photoFiles';

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A browser has no file system, so each file is a data URL in localStorage. */
export const previewPhotoFiles: PhotoFiles = {
  async importFile(sourceUri) {
    const fileId = `photos/${createRandomId()}`;
    localStorage.setItem(fileId, await readAsDataUrl(await fetchBlob(sourceUri)));
    return fileId;
  },
  getFileUri: (fileId) => localStorage.getItem(fileId) ?? '',
  async readFile(fileId) {
    const dataUrl = localStorage.getItem(fileId);
    return dataUrl === null ? null : fetchBlob(dataUrl);
  },
  deleteFile: async (fileId) => localStorage.removeItem(fileId),
  // A page cannot clear the browser's cache.
  clearDownloads: () => Promise.resolve(),
};
