import type { PhotoPickResult, PhotoSource, Pickers } from '@/services/pickers/pickers';

export interface MemoryPickers extends Pickers {
  photoResult: PhotoPickResult;
  /** The content of the next picked file. null cancels the picker. */
  fileText: string | null;
  requestedSources: PhotoSource[];
  hasOpenedAppSettings: boolean;
}

export function createMemoryPickers(): MemoryPickers {
  const pickers: MemoryPickers = {
    photoResult: { status: 'picked', jpegUri: 'file:///photo.jpg' },
    fileText: null,
    requestedSources: [],
    hasOpenedAppSettings: false,
    async pickPhoto(source) {
      pickers.requestedSources.push(source);
      return pickers.photoResult;
    },
    async pickFile() {
      if (pickers.fileText === null) return null;
      const bytes = new TextEncoder().encode(pickers.fileText);
      return { sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    async openAppSettings() {
      pickers.hasOpenedAppSettings = true;
    },
  };
  return pickers;
}
