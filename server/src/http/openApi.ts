import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { problemSchema } from './ApiError';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from './errorCodes';
import type { Route } from './route';

function listErrorCodes(route: Route): ErrorCode[] {
  const errorCodes = new Set<ErrorCode>(route.errorCodes).add('internal_error');
  if (!route.isPublic) {
    errorCodes.add('unauthorized');
  }
  if (route.params) {
    errorCodes.add('not_found');
  }
  if (route.query || route.body) {
    errorCodes.add('validation_failed');
  }
  if (route.body) {
    errorCodes.add('malformed_request').add('payload_too_large');
  }
  return [...errorCodes];
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const { successStatus = 200, responseMediaType = 'application/json' } = route;
  const responses: RouteConfig['responses'] = {
    [successStatus]: {
      description: 'Success',
      content:
        successStatus === 204 ? undefined : { [responseMediaType]: { schema: route.response } },
    },
  };
  const errorCodes = listErrorCodes(route);
  for (const status of errorCodes.map(code => STATUS_BY_ERROR_CODE[code])) {
    responses[status] = {
      description: errorCodes.filter(code => STATUS_BY_ERROR_CODE[code] === status).join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

function describeRoute(route: Route): RouteConfig {
  const bodyMediaType = route.multipartParser ? 'multipart/form-data' : 'application/json';
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    security: route.isPublic ? [] : [{ sessionToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: { [bodyMediaType]: { schema: route.body } } },
    },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tilim API', version: '1.0.0' },
  });
}
