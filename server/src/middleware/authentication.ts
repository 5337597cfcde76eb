import type { RequestHandler } from 'express';

import type { ActiveSession } from '../db/sessions';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { resumeSession } from '../services/sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    session?: ActiveSession;
  }
}

export function createAuthenticator(dependencies: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new ApiError('unauthenticated');
    response.locals.session = await resumeSession(dependencies, token);
    next();
  };
}
