import * as z from 'zod';

import type { Endpoints } from './endpoint';

export const healthEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the server can query its database',
    isPublic: true,
    status: 200,
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    errors: ['database_unavailable'],
  },
} satisfies Endpoints;
