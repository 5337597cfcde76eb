import type { Dependencies } from '../dependencies';
import { endpoints } from '../endpoints';
import type { RateLimiters } from '../middleware/rateLimiters';
import { changeDefaultUnit, deleteAccount } from '../services/account';
import { createRoute, type Route } from './route';

export function createAccountRoutes(
  dependencies: Dependencies,
  { limitDeletionAttempts }: RateLimiters,
): Route[] {
  return [
    createRoute(endpoints.getAccount, ({ session }) => session.user),
    createRoute(endpoints.updateAccount, ({ session, body }) =>
      changeDefaultUnit(dependencies, session.user, body.defaultUnit),
    ),
    createRoute(
      endpoints.deleteAccount,
      ({ session, body }) => deleteAccount(dependencies, session.user, body),
      [limitDeletionAttempts],
    ),
  ];
}
