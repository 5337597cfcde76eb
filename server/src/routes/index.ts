import type { Dependencies } from '../dependencies';
import { createRateLimiters } from '../middleware/rateLimiters';
import { createAccountRoutes } from './account';
import { createAuthRoutes } from './auth';
import { createEntitlementRoutes } from './entitlement';
import { createHealthRoutes } from './health';
import { createPhotoRoutes } from './photos';
import { createProjectRoutes } from './projects';
import type { Route } from './route';
import { createShareRoutes } from './share';
import { createUsageRoutes } from './usage';

export function createRoutes(dependencies: Dependencies): Route[] {
  const rateLimiters = createRateLimiters(dependencies);
  return [
    ...createHealthRoutes(dependencies),
    ...createProjectRoutes(dependencies),
    ...createPhotoRoutes(dependencies),
    ...createShareRoutes(dependencies),
    ...createAuthRoutes(dependencies, rateLimiters),
    ...createAccountRoutes(dependencies, rateLimiters),
    ...createEntitlementRoutes(dependencies),
    ...createUsageRoutes(dependencies),
  ];
}
