/** Keeps photos on the device until they are uploaded. */
export interface PhotoFiles {
  /** Copies the JPEG at `sourceUri` to permanent storage and returns its `fileId`. */
  importFile(sourceUri: string): Promise<string>;
  getFileUri(fileId: string): string;
  /** Returns a multipart form part, or null if the file no longer exists. */
  readFile(fileId: string): Promise<Blob | null>;
  deleteFile(fileId: string): Promise<void>;
  /** Removes the cached copies of the photos that were loaded from the server. */
  clearDownloads(): Promise<void>;
}
