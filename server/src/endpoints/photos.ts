import * as z from 'zod';

import type { Endpoints } from './endpoint';
import { photoUrlSchema, projectParamsSchema } from './projects';

export const photoEndpoints = {
  uploadPhoto: {
    method: 'post',
    path: '/projects/:id/photo',
    summary: "Replace a project's photo with a JPEG",
    params: projectParamsSchema,
    fileField: 'photo',
    status: 201,
    response: z.object({ photoUrl: photoUrlSchema }).meta({ id: 'UploadedPhoto' }),
    errors: ['invalid_photo', 'photo_too_large', 'project_not_found'],
  },
  getPhoto: {
    method: 'get',
    path: '/projects/:id/photo',
    summary: "Download a project's photo",
    params: projectParamsSchema,
    status: 200,
    responseMediaType: 'image/jpeg',
    errors: ['photo_not_found'],
  },
  deletePhoto: {
    method: 'delete',
    path: '/projects/:id/photo',
    summary: "Remove a project's photo",
    params: projectParamsSchema,
    status: 204,
    errors: ['project_not_found'],
  },
} satisfies Endpoints;
