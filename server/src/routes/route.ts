import type { IRouter, Request, RequestHandler, Response } from 'express';
import * as z from 'zod';

import type { ActiveSession } from '../db/sessions';
import type { Dependencies } from '../dependencies';
import type { Endpoint } from '../endpoints/endpoint';
import { ApiError } from '../errors';
import { createAuthenticator } from '../middleware/authentication';
import { createPhotoParser, parseJsonBody } from '../middleware/bodyParsers';

/** The parts of a request that endpoint `E` declares, validated. */
interface RouteInput<E extends Endpoint> {
  params: z.output<E['params']>;
  query: z.output<E['query']>;
  body: z.output<E['body']>;
  file: E extends { fileField: string } ? Buffer : undefined;
  session: E extends { isPublic: true } ? undefined : ActiveSession;
}

type RouteOutput<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']> | Promise<z.output<E['response']>>
  : E extends { responseMediaType: string }
    ? Promise<Buffer>
    : Promise<void>;

export interface Route {
  endpoint: Endpoint;
  handlers: RequestHandler[];
}

/** `middleware` runs after authentication and body parsing, and before validation. */
export function createRoute<E extends Endpoint>(
  endpoint: E,
  handleInput: (input: RouteInput<E>) => RouteOutput<E>,
  middleware: RequestHandler[] = [],
): Route {
  async function handleRequest(request: Request, response: Response) {
    const output = await handleInput({
      params: endpoint.params && parseInput(endpoint.params, request.params),
      query: endpoint.query && parseInput(endpoint.query, request.query),
      body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
      file: request.file?.buffer,
      session: response.locals.session,
    } as RouteInput<E>);

    if (endpoint.responseMediaType) response.type(endpoint.responseMediaType);
    response.status(endpoint.status).send(output);
  }
  return { endpoint, handlers: [...middleware, handleRequest] };
}

/** Authentication comes first, so that no body is read for a caller without a session. */
export function mountRoute(
  router: IRouter,
  { endpoint, handlers }: Route,
  dependencies: Dependencies,
): void {
  const middleware: RequestHandler[] = [];
  if (!endpoint.isPublic) middleware.push(createAuthenticator(dependencies));
  if (endpoint.body) middleware.push(parseJsonBody);
  if (endpoint.fileField) middleware.push(createPhotoParser(endpoint.fileField));
  router[endpoint.method](endpoint.path, ...middleware, ...handlers);
}

function parseInput(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  throw new ApiError('invalid_request', { message: result.error.issues[0]?.message });
}

/** Puts the field's path before zod's default message. A schema's own message bypasses this. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  const message = z.config().localeError?.(issue);
  return typeof message === 'string' ? `${issue.path?.join('.') || 'body'}: ${message}` : undefined;
}
