import type { PhotoFiles } from '@/services/photos/photoFiles';
import type { KeyValueStorage, StorageEntry, TokenStorage } from '@/services/storage/storage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** A read of a key that matches this pattern rejects. */
  failingReads: RegExp | null;
  /** A write or removal rejects when it reaches a key that matches this pattern. */
  failingWrites: RegExp | null;
}

export function createMemoryStorage(initialEntries: Iterable<StorageEntry> = []): MemoryStorage {
  const entries = new Map(initialEntries);

  function assertAccess(failingKeys: RegExp | null, key: string): void {
    if (failingKeys?.test(key)) throw new Error(`simulated I/O error at key "${key}"`);
  }

  const storage: MemoryStorage = {
    entries,
    failingReads: null,
    failingWrites: null,
    getKeys: async () => [...entries.keys()],
    getEntries: async (keys) =>
      keys.flatMap((key): StorageEntry[] => {
        assertAccess(storage.failingReads, key);
        const text = entries.get(key);
        return text === undefined ? [] : [[key, text]];
      }),
    async setEntries(newEntries) {
      for (const [key, text] of newEntries) {
        assertAccess(storage.failingWrites, key);
        entries.set(key, text);
      }
    },
    async removeEntries(keys) {
      for (const key of keys) {
        assertAccess(storage.failingWrites, key);
        entries.delete(key);
      }
    },
  };
  return storage;
}

export function createMemoryTokenStorage(initialText: string | null = null): TokenStorage {
  let text = initialText;
  return {
    readSession: async () => text,
    writeSession: async (newText) => void (text = newText),
    clearSession: async () => void (text = null),
  };
}

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

/** `files` maps each `fileId` to the URI that it was imported from, which is also its own URI. */
export function createMemoryPhotoFiles(): PhotoFiles & { files: Map<string, string> } {
  const files = new Map<string, string>();
  let importCount = 0;
  return {
    files,
    async importFile(sourceUri) {
      const fileId = `photo-${++importCount}`;
      files.set(fileId, sourceUri);
      return fileId;
    },
    getFileUri: (fileId) => files.get(fileId) ?? '',
    readFile: async (fileId) =>
      files.has(fileId) ? new Blob([JPEG_SIGNATURE], { type: 'image/jpeg' }) : null,
    deleteFile: async (fileId) => void files.delete(fileId),
    clearDownloads: () => Promise.resolve(),
  };
}
