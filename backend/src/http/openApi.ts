import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorResponseSchema } from '../errors/apiError.js';
import { clientEvents } from '../realtime/clientEvents.js';
import { serverEventsSchema } from '../realtime/serverEvents.js';
import { routes } from '../routes/index.js';
import type { Route } from './route.js';

type RequestBody = NonNullable<RouteConfig['request']>['body'];

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, fileLimits }: Route): RequestBody {
  if (fileLimits) {
    const { maxMegabytes, minSeconds, maxSeconds } = fileLimits;
    const fields = body instanceof z.ZodObject ? body : z.object({});
    const file = binarySchema.meta({
      'x-max-megabytes': maxMegabytes,
      'x-min-seconds': minSeconds,
      'x-max-seconds': maxSeconds,
    });
    const schema = fields.safeExtend({ file });
    return {
      required: true,
      description: `file is at most ${maxMegabytes} MB.`,
      content: { 'multipart/form-data': { schema } },
    };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, isDownload }: Route): RouteConfig['responses'] {
  const description = 'Success';
  if (isDownload) {
    return {
      200: { description, content: { 'application/octet-stream': { schema: binarySchema } } },
    };
  }
  if (!response) return { 204: { description } };
  return { 200: { description, content: { 'application/json': { schema: response } } } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    security: route.roles ? [{ accessToken: [] }] : [],
    'x-roles': route.roles,
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Failure',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  const clientEventsSchema = z
    .object(
      Object.fromEntries(
        clientEvents.map(({ name, payload, result }) => [name, z.object({ payload, result })]),
      ),
    )
    .meta({ id: 'ClientEvents' });

  const generator = new OpenApiGeneratorV31([
    ...registry.definitions,
    serverEventsSchema,
    clientEventsSchema,
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Rahle API', version: '1' },
  });
}
