import { getDocumentAsync } from 'expo-document-picker';

import { phonePickers } from '@/services/pickers/phonePickers';
import type { Pickers } from '@/services/pickers/pickers';

/** Expo's pickers work in a browser, but expo-file-system cannot read the picked file there. */
export const previewPickers: Pickers = {
  ...phonePickers,
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
