import * as z from 'zod';

import {
  projectContentSchema,
  projectSettingsSchema,
  sceneItemSchema,
} from '../../../core/project';
import {
  duplicateRequestSchema,
  revisionRequestSchema,
  saveRequestSchema,
  timestampSchema,
  uuidSchema,
  type ProjectRow,
} from '../../../core/sync';
import type { Endpoints } from './endpoint';

// `meta` names a clone, so schemas that core/ nests inside others are named in place.
z.globalRegistry.add(sceneItemSchema, { id: 'SceneItem' });
z.globalRegistry.add(projectSettingsSchema, { id: 'ProjectSettings' });
z.globalRegistry.add(projectContentSchema, { id: 'ProjectContent' });

export const projectParamsSchema = z.object({ id: uuidSchema });

export const photoUrlSchema = z
  .string()
  .describe("Relative to the API's base URL, and new for each upload. It needs the session token.");

const projectSchema = z
  .intersection(
    projectContentSchema,
    z.object({
      id: uuidSchema,
      ownerId: uuidSchema,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      version: z.int(),
      revisionId: uuidSchema,
      deleted: z.boolean(),
      purged: z.literal(false),
      photoUrl: photoUrlSchema.nullable(),
      sourceProjectId: uuidSchema.nullable().describe('Set on duplicates and conflict copies.'),
      isConflictCopy: z.boolean(),
    }),
  )
  .meta({ id: 'Project' });

const tombstoneSchema = z
  .object({ id: uuidSchema, deleted: z.literal(true), purged: z.literal(true) })
  .meta({ id: 'ProjectTombstone' });

const projectRowSchema = z
  .union([projectSchema, tombstoneSchema])
  .meta({ id: 'ProjectRow' }) satisfies z.ZodType<ProjectRow>;

const projectPageSchema = z
  .object({
    projects: z.array(projectRowSchema),
    cursor: z.int().describe('The value of `since` for the next request.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'ProjectPage' });
export type ProjectPage = z.infer<typeof projectPageSchema>;

export const projectEndpoints = {
  pullProjects: {
    method: 'get',
    path: '/projects',
    summary: 'List the rows that changed after a cursor, oldest change first',
    query: z.object({ since: z.coerce.number().int().min(0).default(0) }),
    status: 200,
    response: projectPageSchema,
  },
  saveProject: {
    method: 'put',
    path: '/projects/:id',
    summary: 'Push a revision; returns the current row whether the revision won or lost',
    params: projectParamsSchema,
    body: saveRequestSchema.meta({ id: 'SaveProjectRequest' }),
    status: 200,
    response: projectRowSchema,
  },
  deleteProject: {
    method: 'delete',
    path: '/projects/:id',
    summary: 'Push a deletion; returns the current row whether the deletion won or lost',
    params: projectParamsSchema,
    body: revisionRequestSchema.meta({ id: 'DeleteProjectRequest' }),
    status: 200,
    response: projectRowSchema,
  },
  duplicateProject: {
    method: 'post',
    path: '/projects/:id/duplicate',
    summary: 'Copy a project and its photo; a retry returns the same copy',
    params: projectParamsSchema,
    body: duplicateRequestSchema.meta({ id: 'DuplicateProjectRequest' }),
    status: 201,
    response: projectSchema,
    errors: ['project_not_found', 'project_id_taken'],
  },
} satisfies Endpoints;
