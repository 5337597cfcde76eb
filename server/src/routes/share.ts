import compression from 'compression';

import type { Dependencies } from '../dependencies';
import { endpoints } from '../endpoints';
import { getSharedDesign, respondToDesign } from '../services/sharedDesigns';
import { createShareLink, listShareLinks, revokeShareLink } from '../services/shareLinks';
import { createRoute, type Route } from './route';

export function createShareRoutes(dependencies: Dependencies): Route[] {
  return [
    createRoute(endpoints.createShareLink, ({ session, body }) =>
      createShareLink(dependencies, session.user.id, body),
    ),
    createRoute(endpoints.listShareLinks, async ({ session }) => ({
      links: await listShareLinks(dependencies, session.user.id),
    })),
    createRoute(endpoints.revokeShareLink, ({ session, params }) =>
      revokeShareLink(dependencies, session.user.id, params.id),
    ),
    createRoute(
      endpoints.getSharedDesign,
      ({ params }) => getSharedDesign(dependencies, params.token),
      [compression()],
    ),
    createRoute(endpoints.respondToDesign, ({ params, body }) =>
      respondToDesign(dependencies, params.token, body),
    ),
  ];
}
