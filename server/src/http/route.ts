import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { requireFound } from './ApiError';
import type { ErrorCode } from './errorCodes';
import { parseInput } from './validation';

/** A response that is streamed as a file. */
export class Download {
  constructor(
    readonly fileName: string,
    readonly content: Readable,
  ) {}
}

export const downloadSchema = z.instanceof(Download).meta({ type: 'string', format: 'binary' });

/** One operation of the API. Validation, handler types and the OpenAPI file derive from it. */
interface RouteContract<Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax, such as `/sales/{saleId}`. */
  path: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Reads a multipart body into `request.body`. Without it the body is JSON. */
  multipartParser?: RequestHandler;
  successStatus?: 200 | 201 | 204;
  /** Also an allowlist: fields of the handler's result that it does not name are not sent. */
  response: Result;
  responseMediaType?: 'text/csv' | 'application/pdf';
  errorCodes?: readonly ErrorCode[];
}

interface HandlerInput<Params, Query, Body> {
  dependencies: Dependencies;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  response: Response;
}

interface RouteDefinition<Params, Query, Body, Result, Caller> extends RouteContract<
  Params,
  Query,
  Body,
  Result
> {
  handleRequest(input: HandlerInput<Params, Query, Body> & Caller): Promise<z.input<Result>>;
}

export interface Route extends RouteContract<z.ZodObject, z.ZodObject, z.ZodType, z.ZodType> {
  isPublic: boolean;
  serveRequest(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

interface AccessPolicy<Caller> {
  isPublic: boolean;
  identifyCaller(dependencies: Dependencies, request: Request): Promise<Caller>;
}

type RouteFactory<Caller> = <
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  definition: RouteDefinition<Params, Query, Body, Result, Caller>,
) => Route;

async function sendResult(response: Response, result: unknown): Promise<void> {
  if (result instanceof Download) {
    await pipeline(result.content, response.attachment(result.fileName));
  } else {
    response.json(result);
  }
}

/** Returns the function that defines routes under `accessPolicy`. */
export function createRouteFactory<Caller>(
  accessPolicy: AccessPolicy<Caller>,
): RouteFactory<Caller> {
  return definition => ({
    ...definition,
    isPublic: accessPolicy.isPublic,
    serveRequest: async (dependencies, request, response) => {
      const { params, query, body, multipartParser } = definition;
      const caller = await accessPolicy.identifyCaller(dependencies, request);
      if (multipartParser) {
        await promisify(multipartParser)(request, response);
      }
      const input = {
        dependencies,
        request,
        response,
        params: params && requireFound(params.safeParse(request.params).data, 'the resource'),
        query: query && parseInput(query, request.query),
        body: body && parseInput(body, request.body),
        // On Node 20, each property that follows a leading spread takes a microsecond.
        ...caller,
      } as Parameters<typeof definition.handleRequest>[0];
      const result = definition.response.parse(await definition.handleRequest(input));
      await sendResult(response.status(definition.successStatus ?? 200), result);
    },
  });
}

export const definePublicRoute = createRouteFactory<object>({
  isPublic: true,
  identifyCaller: async () => ({}),
});

export function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}
