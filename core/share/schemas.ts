import * as z from 'zod';

import { createTextSchema } from '../project';
import { timestampSchema, uuidSchema } from '../sync';
import { UNITS } from '../types';
import { MAX_COMMENT_LENGTH, RESPONSE_STATUSES, SHARE_STATUSES } from './types';

export const designHashSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const shareLinkSchema = z.object({
  id: uuidSchema,
  projectId: uuidSchema,
  projectRevisionId: uuidSchema.describe('The revision of the project that `status` is true of.'),
  token: z.string().describe("The client's page is `/view#<token>` under the API's base URL."),
  status: z.enum(SHARE_STATUSES),
  designHash: designHashSchema.nullable().describe('null while the link shows no design.'),
  lastResponseStatus: z
    .enum(RESPONSE_STATUSES)
    .nullable()
    .describe('Like `clientComment` and `respondedAt`, it outlasts a reset and a revocation.'),
  clientComment: z.string().nullable(),
  respondedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const createLinkRequestSchema = z.object({
  projectId: uuidSchema,
  unit: z.enum(UNITS).optional().describe("Omit it to follow the account's `defaultUnit`."),
});
export type CreateLinkRequest = z.infer<typeof createLinkRequestSchema>;

export const responseRequestSchema = z.object({
  status: z.enum(RESPONSE_STATUSES),
  designHash: designHashSchema.describe('The hash of the snapshot that the client saw.'),
  clientComment: createTextSchema(MAX_COMMENT_LENGTH).nullish(),
});
export type ResponseRequest = z.infer<typeof responseRequestSchema>;
