import type * as z from 'zod';

import type { ErrorCode } from '../../../core/sync';

/** One operation of the API. The same object validates requests and generates openapi.json. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express route pattern, such as `/projects/:id`. */
  path: string;
  summary: string;
  /** An endpoint requires a session token unless it sets this. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON request body. */
  body?: z.ZodType;
  /** The field of a multipart request body that holds its one file. */
  fileField?: string;
  status: 200 | 201 | 204;
  /** The JSON response body. */
  response?: z.ZodType;
  /** The media type of a binary response body. */
  responseMediaType?: string;
  /** Codes beyond those that authentication and validation return. */
  errors?: ErrorCode[];
}

/** Keyed by OpenAPI `operationId`. */
export type Endpoints = Record<string, Endpoint>;
