import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import * as z from 'zod';

import { API_ERRORS, type ErrorCode } from '../../core/sync';
import packageJson from '../package.json';
import { endpoints } from '../src/endpoints';
import type { Endpoint } from '../src/endpoints/endpoint';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

const errorSchema = z
  .object({ code: z.enum(Object.keys(API_ERRORS)).meta({ id: 'ErrorCode' }), message: z.string() })
  .meta({ id: 'ApiError' });

function describeRequestBody({ body, fileField }: Endpoint): ZodRequestBody | undefined {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (!fileField) return undefined;
  return {
    required: true,
    content: {
      'multipart/form-data': {
        schema: {
          type: 'object',
          properties: { [fileField]: BINARY_SCHEMA },
          required: [fileField],
        },
      },
    },
  };
}

function describeSuccess({ response, responseMediaType }: Endpoint): ResponseConfig {
  return {
    description: 'Success',
    ...(response && { content: { 'application/json': { schema: response } } }),
    ...(responseMediaType && { content: { [responseMediaType]: { schema: BINARY_SCHEMA } } }),
  };
}

function describeErrors(endpoint: Endpoint): Record<number, ResponseConfig> {
  const codes: ErrorCode[] = [...(endpoint.errors ?? []), 'internal_error'];
  if (!endpoint.isPublic) codes.push('unauthenticated');
  if (endpoint.params || endpoint.query || endpoint.body) codes.push('invalid_request');
  if (endpoint.body) codes.push('body_too_large');

  const responses: Record<number, ResponseConfig> = {};
  for (const status of new Set(codes.map((code) => API_ERRORS[code].status))) {
    responses[status] = {
      description: codes.filter((code) => API_ERRORS[code].status === status).join(', '),
      content: { 'application/json': { schema: errorSchema } },
    };
  }
  return responses;
}

function describeEndpoint(operationId: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, isPublic, params, query, status } = endpoint;
  return {
    operationId,
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: isPublic ? [] : [{ sessionToken: [] }],
    request: { params, query, body: describeRequestBody(endpoint) },
    responses: { [status]: describeSuccess(endpoint), ...describeErrors(endpoint) },
  };
}

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const [operationId, endpoint] of Object.entries(endpoints)) {
    registry.registerPath(describeEndpoint(operationId, endpoint));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Kerfbench API', version: packageJson.version },
  });
}
