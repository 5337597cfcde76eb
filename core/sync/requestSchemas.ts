import * as z from 'zod';

import { nameSchema, projectContentSchema } from '../project';

export const MAX_ANCESTOR_COUNT = 10_000;

/** Lower-cased, because PostgreSQL returns UUIDs that way and ids are compared as strings. */
export const uuidSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });

/** Identifies one save or deletion. It is the whole body of `DELETE /projects/:id`. */
export const revisionRequestSchema = z.object({
  version: z.int32().min(1),
  updatedAt: timestampSchema,
  revisionId: uuidSchema,
  ancestorIds: z
    .array(uuidSchema)
    .max(MAX_ANCESTOR_COUNT)
    .describe('The last synced revision, and every local revision since.'),
});
export type RevisionRequest = z.infer<typeof revisionRequestSchema>;

/** An intersection, so that the sync fields do not count toward the content's byte limit. */
export const saveRequestSchema = z.intersection(
  projectContentSchema,
  z.object({
    ...revisionRequestSchema.shape,
    createdAt: timestampSchema,
    sourceProjectId: uuidSchema.nullable().optional().describe('Read for a new project only.'),
    isConflictCopy: z.boolean().optional().describe('Omit it to keep the stored value.'),
  }),
);
export type SaveRequest = z.infer<typeof saveRequestSchema>;

export const duplicateRequestSchema = z.object({
  id: uuidSchema.describe('The id of the new project.'),
  name: nameSchema.optional().describe('Defaults to "Name (copy)".'),
});
export type DuplicateRequest = z.infer<typeof duplicateRequestSchema>;
