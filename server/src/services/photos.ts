import sharp from 'sharp';

import { deletePhoto, findPhoto, upsertPhoto } from '../db/photos';
import type { ProjectKey } from '../db/projects';
import { runWithUserLock } from '../db/users';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { getLiveProject } from './liveProject';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_STORED_SIDE_PX = 1600;

// Uploads reach libvips' JPEG decoder and no other.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });

/** Returns the new `photoUrl`. */
export async function replacePhoto(
  { pool }: Dependencies,
  key: ProjectKey,
  upload: Buffer,
): Promise<string> {
  const jpeg = await reencodePhoto(upload);
  return runWithUserLock(pool, key.ownerId, async (transaction) => {
    await getLiveProject(transaction, key);
    return upsertPhoto(transaction, key, jpeg);
  });
}

export async function getPhoto({ pool }: Dependencies, key: ProjectKey): Promise<Buffer> {
  const jpeg = await findPhoto(pool, key);
  if (!jpeg) throw new ApiError('photo_not_found');
  return jpeg;
}

export function removePhoto({ pool }: Dependencies, key: ProjectKey): Promise<void> {
  return runWithUserLock(pool, key.ownerId, async (transaction) => {
    await getLiveProject(transaction, key);
    await deletePhoto(transaction, key);
  });
}

/** Applies the EXIF orientation, and drops all metadata, the GPS position included. */
async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  // `metadata` reads the header only, so the size check below precedes any decoding.
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectInvalidPhoto);
  if (width * height > MAX_PIXEL_COUNT) throw new ApiError('photo_too_large');
  return image
    .resize(MAX_STORED_SIDE_PX, MAX_STORED_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(rejectInvalidPhoto);
}

function rejectInvalidPhoto(cause: unknown): never {
  throw new ApiError('invalid_photo', { cause });
}
