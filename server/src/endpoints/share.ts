import * as z from 'zod';

import {
  createLinkRequestSchema,
  designHashSchema,
  RESPONSE_STATUSES,
  responseRequestSchema,
  shareLinkSchema,
} from '../../../core/share';
import { timestampSchema, uuidSchema } from '../../../core/sync';
import { UNITS } from '../../../core/types';
import type { Endpoints } from './endpoint';

const linkSchema = shareLinkSchema.meta({ id: 'ShareLink' });

/** Any text, so that a truncated link gets the same 404 as an unknown one. */
const tokenParamsSchema = z.object({ token: z.string() });

const snapshotSchema = z
  .object({
    name: z.string(),
    design: z.unknown().describe('The room and the generated items: `Design` in core/types.'),
    total: z.object({ amountMinor: z.int(), currencyCode: z.string() }).nullable(),
  })
  .meta({ id: 'DesignSnapshot' });

const sharedDesignSchema = z
  .object({
    snapshot: snapshotSchema,
    designHash: designHashSchema,
    unit: z.enum(UNITS),
    status: z.enum(['pending', ...RESPONSE_STATUSES]),
    clientComment: z.string().nullable(),
    respondedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'SharedDesign' });

const clientResponseSchema = z
  .object({
    status: z.enum(RESPONSE_STATUSES),
    clientComment: z.string().nullable(),
    respondedAt: timestampSchema,
  })
  .meta({ id: 'ClientResponse' });

export const shareEndpoints = {
  createShareLink: {
    method: 'post',
    path: '/share',
    summary: "Create a project's client link, or return its live one",
    body: createLinkRequestSchema.meta({ id: 'CreateShareLinkRequest' }),
    status: 201,
    response: linkSchema,
    errors: ['project_not_found', 'design_not_shareable'],
  },
  listShareLinks: {
    method: 'get',
    path: '/share',
    summary: "List the links of the user's projects: live ones first, then newest first",
    status: 200,
    response: z.object({ links: z.array(linkSchema) }).meta({ id: 'ShareLinkList' }),
  },
  revokeShareLink: {
    method: 'delete',
    path: '/share/:id',
    summary: 'Revoke a link permanently',
    params: z.object({ id: uuidSchema }),
    status: 204,
    errors: ['share_link_not_found'],
  },
  getSharedDesign: {
    method: 'get',
    path: '/share/:token',
    summary: "Get the client's view of a design",
    isPublic: true,
    params: tokenParamsSchema,
    status: 200,
    response: sharedDesignSchema,
    errors: ['share_link_not_found'],
  },
  respondToDesign: {
    method: 'post',
    path: '/share/:token/respond',
    summary: 'Approve a pending design or request changes to it',
    isPublic: true,
    params: tokenParamsSchema,
    body: responseRequestSchema.meta({ id: 'ClientResponseRequest' }),
    status: 200,
    response: clientResponseSchema,
    errors: ['share_link_not_found', 'design_changed', 'already_answered'],
  },
} satisfies Endpoints;
