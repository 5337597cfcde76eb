import type { Dependencies } from '../dependencies';
import { endpoints } from '../endpoints';
import { recordUsage } from '../services/usage';
import { createRoute, type Route } from './route';

export function createUsageRoutes(dependencies: Dependencies): Route[] {
  return [
    createRoute(endpoints.recordUsage, ({ session, body }) =>
      recordUsage(dependencies, session.user.id, body.events),
    ),
  ];
}
