import express, { type RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

import { MAX_PROJECT_BYTES } from '../../../core/project';
import { MAX_ANCESTOR_COUNT } from '../../../core/sync';
import { ApiError } from '../errors';

/** A UUID in a JSON array takes 39 bytes. The remainder covers the other sync fields. */
const MAX_SYNC_FIELD_BYTES = MAX_ANCESTOR_COUNT * 40;
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const parseJsonBody = express.json({ limit: MAX_PROJECT_BYTES + MAX_SYNC_FIELD_BYTES });

/** Reads the non-empty file in `fileField` into `request.file`. */
export function createPhotoParser(fileField: string): RequestHandler {
  const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 };
  const parseMultipartBody = multer({ limits }).single(fileField);
  return (request, response, next) => {
    void parseMultipartBody(request, response, (cause: unknown) => {
      if (cause instanceof MulterError && cause.code === 'LIMIT_FILE_SIZE') {
        next(new ApiError('photo_too_large'));
      } else if (cause || !request.file?.size) {
        next(new ApiError('invalid_photo', { cause }));
      } else {
        next();
      }
    });
  };
}
