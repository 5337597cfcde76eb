import type { ReadableFile } from '@core/projectFile';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; jpegUri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

/**
 * The system's photo and file pickers. iOS cannot present one while a modal is being dismissed, so
 * keep a modal that calls them open until they resolve.
 */
export interface Pickers {
  /** The photo is a new JPEG that is small enough to upload and has no metadata. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /** Opens the app's page in the system settings, where a permission can be granted. */
  openAppSettings(): Promise<void>;
}
