import { ZodError } from 'zod';

import type { paths } from '@/services/api/schema';
import { API_ERRORS, uuidSchema } from '@core/sync';

import {
  RequestRefusal,
  type HandlerInput,
  type Handlers,
  type Schemas,
  type ServerState,
} from './state';

type RouteKey = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

const ROUTES: [key: RouteKey, operationId: keyof Handlers, status: number][] = [
  ['GET /health', 'getHealth', 200],
  ['POST /auth/signup', 'signUp', 201],
  ['POST /auth/login', 'logIn', 200],
  ['POST /auth/logout', 'logOut', 204],
  ['GET /auth/providers', 'listProviders', 200],
  ['POST /auth/platform', 'logInWithPlatform', 200],
  ['POST /auth/password-reset', 'requestPasswordReset', 204],
  ['POST /auth/password-reset/confirm', 'confirmPasswordReset', 200],
  ['GET /account', 'getAccount', 200],
  ['PATCH /account', 'updateAccount', 200],
  ['DELETE /account', 'deleteAccount', 204],
  ['GET /projects', 'pullProjects', 200],
  ['PUT /projects/{id}', 'saveProject', 200],
  ['DELETE /projects/{id}', 'deleteProject', 200],
  ['POST /projects/{id}/duplicate', 'duplicateProject', 201],
  ['POST /projects/{id}/photo', 'uploadPhoto', 201],
  ['GET /projects/{id}/photo', 'getPhoto', 200],
  ['DELETE /projects/{id}/photo', 'deletePhoto', 204],
  ['POST /share', 'createShareLink', 201],
  ['GET /share', 'listShareLinks', 200],
  ['DELETE /share/{id}', 'revokeShareLink', 204],
  ['GET /share/{token}', 'getSharedDesign', 200],
  ['POST /share/{token}/respond', 'respondToDesign', 200],
  ['GET /entitlement', 'getEntitlement', 200],
  ['POST /entitlement', 'redeemReceipt', 200],
  ['POST /usage', 'recordUsage', 200],
];

/** No route has more than one path parameter. */
function matchRoute(method: string, pathname: string) {
  for (const [key, operationId, status] of ROUTES) {
    const match = new RegExp(`^${key.replace(/\{\w+\}/, '([^/]+)')}$`).exec(
      `${method} ${pathname}`,
    );
    if (!match) continue;
    const pathParam = key.includes('{id}') ? uuidSchema.parse(match[1]) : (match[1] ?? '');
    return { operationId, status, pathParam };
  }
  throw new RequestRefusal('route_not_found');
}

function createResponse(status: number, body: unknown): Response {
  if (body === undefined) return new Response(null, { status });
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

function createErrorResponse(
  code: Schemas['ErrorCode'],
  message: string = API_ERRORS[code].message,
) {
  return createResponse(API_ERRORS[code].status, { code, message });
}

export async function routeRequest(
  request: Request,
  handlers: Handlers,
  state: ServerState,
): Promise<Response> {
  const { pathname, searchParams: query } = new URL(request.url);
  const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  const isJson = request.headers.get('Content-Type') === 'application/json';
  const body = JSON.parse((isJson && (await request.text())) || '{}') as never;

  function getAccount() {
    const account = state.sessions.get(token);
    if (!account) throw new RequestRefusal('unauthenticated');
    return account;
  }

  try {
    const { operationId, status, pathParam } = matchRoute(request.method, pathname);
    const handleInput: (input: HandlerInput<never>) => unknown = handlers[operationId];
    return createResponse(status, handleInput({ body, pathParam, query, token, getAccount }));
  } catch (error) {
    if (error instanceof RequestRefusal) return createErrorResponse(error.code);
    if (error instanceof ZodError)
      return createErrorResponse('invalid_request', error.issues[0]?.message);
    throw error;
  }
}
