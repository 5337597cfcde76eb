import type { ExportContent, Files, SavedFile } from '@/services/files/files';

export function createMemoryFiles() {
  const files = {
    /** Keyed by file name. */
    saved: new Map<string, ExportContent>(),
    sharedFileNames: [] as string[],
    failsToSave: false,
    failsToShare: false,
    cancelsDirectoryPicker: false,

    async saveFile(fileName: string, content: ExportContent): Promise<SavedFile> {
      if (files.failsToSave) throw new Error('no space left on device');
      const isInDeviceFiles = !files.cancelsDirectoryPicker;
      if (isInDeviceFiles) files.saved.set(fileName, content);
      return { uri: fileName, format: content.format, isInDeviceFiles };
    },
    async shareFile({ uri }: SavedFile): Promise<void> {
      if (files.failsToShare) throw new Error('another share request is in progress');
      files.sharedFileNames.push(uri);
    },
  };
  return files satisfies Files;
}
