import type { Dependencies } from '../dependencies';
import { endpoints } from '../endpoints';
import { getEntitlement, redeemReceipt } from '../services/entitlements';
import { createRoute, type Route } from './route';

export function createEntitlementRoutes(dependencies: Dependencies): Route[] {
  return [
    createRoute(endpoints.getEntitlement, ({ session }) =>
      getEntitlement(dependencies, session.user.id),
    ),
    createRoute(endpoints.redeemReceipt, ({ session, body }) =>
      redeemReceipt(dependencies, session.user.id, body.receipt),
    ),
  ];
}
