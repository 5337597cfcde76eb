import type { Dependencies } from '../dependencies';
import { endpoints } from '../endpoints';
import type { RateLimiters } from '../middleware/rateLimiters';
import { logIn, logInWithPlatform, signUp } from '../services/auth';
import { confirmPasswordReset, requestPasswordReset } from '../services/passwordReset';
import { endSession } from '../services/sessions';
import { createRoute, type Route } from './route';

export function createAuthRoutes(
  dependencies: Dependencies,
  { limitAuthRequests, limitFailedLogins, limitResetMails, limitResetAttempts }: RateLimiters,
): Route[] {
  return [
    createRoute(endpoints.signUp, ({ body }) => signUp(dependencies, body), [limitAuthRequests]),
    createRoute(endpoints.logIn, ({ body }) => logIn(dependencies, body), [
      limitAuthRequests,
      limitFailedLogins,
    ]),
    createRoute(endpoints.logOut, ({ session }) => endSession(dependencies, session)),
    createRoute(endpoints.listProviders, () => ({
      providers: dependencies.identityVerifier.providers,
    })),
    createRoute(endpoints.logInWithPlatform, ({ body }) => logInWithPlatform(dependencies, body), [
      limitAuthRequests,
    ]),
    createRoute(
      endpoints.requestPasswordReset,
      ({ body }) => requestPasswordReset(dependencies, body.email),
      [limitAuthRequests, limitResetMails],
    ),
    createRoute(
      endpoints.confirmPasswordReset,
      ({ body }) => confirmPasswordReset(dependencies, body),
      [limitAuthRequests, limitResetAttempts],
    ),
  ];
}
