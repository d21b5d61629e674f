import type { Request, Response } from 'express';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { CallerContext, Dependencies } from '../context.js';
import type { Role } from '../db/schema/users.js';
import { runAsCaller } from '../db/transaction.js';
import { ApiError } from '../errors/apiError.js';
import { verifyAccessToken, type AccessClaims } from '../services/sessions/accessTokens.js';
import type { Download, UploadedFile } from '../storage/fileStorage.js';
import { sendDownload, withUploadedFile } from './fileTransfer.js';
import { parseInput } from './parseInput.js';

type OptionalObject = z.ZodObject | undefined;
type OptionalSchema = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type Returned<Schema> = Promise<Schema extends z.ZodType ? z.input<Schema> : void>;

interface Operation<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/recitations/{recitationId}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Fields outside this schema are dropped. Without it the route answers 204. */
  response?: Result;
}

interface Input<Params, Query, Body> {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
}

/** The transfer enforces `maxMegabytes`. The route's own inspection enforces the duration. */
interface FileLimits {
  maxMegabytes: number;
  minSeconds?: number;
  maxSeconds?: number;
}

/** One declaration gives a route its validation, its handler's types and its OpenAPI entry. */
export interface Route extends Operation<
  OptionalObject,
  OptionalObject,
  OptionalSchema,
  OptionalSchema
> {
  /** Undefined for a public route. */
  roles?: readonly Role[];
  /** Defined for a multipart upload. */
  fileLimits?: FileLimits;
  isDownload?: boolean;
  serve(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

/** A JSON route for signed-in users. `handle` runs in one tenant transaction. */
export function defineRoute<
  Params extends OptionalObject = undefined,
  Query extends OptionalObject = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>(
  route: Operation<Params, Query, Body, Result> & {
    roles: readonly Role[];
    handle(context: CallerContext, input: Input<Params, Query, Body>): NoInfer<Returned<Result>>;
  },
): Route {
  const sendResult = createResultSender(route.response);
  return {
    ...route,
    async serve(dependencies, request, response) {
      const result = await runHandler(dependencies, route, request);
      sendResult(response, result);
    },
  };
}

/** A JSON route without a token. `handle` opens its own transactions. */
export function definePublicRoute<
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>(
  route: Operation<undefined, undefined, Body, Result> & {
    handle(dependencies: Dependencies, input: { body: Parsed<Body> }): NoInfer<Returned<Result>>;
  },
): Route {
  const sendResult = createResultSender(route.response);
  return {
    ...route,
    async serve(dependencies, request, response) {
      const result = await route.handle(dependencies, parseRequest(route, request));
      sendResult(response, result);
    },
  };
}

/**
 * An upload's transaction flushes the file to disk. Without a limit, a class that
 * uploads at once would hold every pooled connection, and other requests would wait.
 */
const queueUploadTransaction = pLimit(2);

/** A multipart route with one part named `file`; `body` describes the text fields. */
export function defineUploadRoute<
  Params extends OptionalObject = undefined,
  Body extends OptionalObject = undefined,
  Result extends OptionalSchema = undefined,
  ParsedFile = unknown,
>(
  route: Operation<Params, undefined, Body, Result> & {
    roles: readonly Role[];
    fileLimits: FileLimits;
    /** Slow work on the file, which runs before the transaction opens. */
    parseFile(file: UploadedFile): Promise<ParsedFile>;
    handle(
      context: CallerContext,
      input: Input<Params, undefined, Body> & { parsedFile: ParsedFile },
    ): NoInfer<Returned<Result>>;
  },
): Route {
  const sendResult = createResultSender(route.response);
  return {
    ...route,
    async serve(dependencies, request, response) {
      const claims = authorizeRequest(dependencies, request, route.roles);
      const upload = { request, response, maxMegabytes: route.fileLimits.maxMegabytes };
      // The transaction opens after the transfer, so a slow phone holds no database connection.
      const result = await withUploadedFile(dependencies.storage, upload, async (file) => {
        const fields = parseRequest(route, request);
        const input = { ...fields, parsedFile: await route.parseFile(file) };
        return queueUploadTransaction(() =>
          runAsCaller(dependencies, claims, (context) => route.handle(context, input)),
        );
      });
      sendResult(response, result);
    },
  };
}

/** A route that answers with a file. */
export function defineDownloadRoute<
  Params extends OptionalObject = undefined,
  Query extends OptionalObject = undefined,
>(
  route: Operation<Params, Query, undefined, undefined> & {
    roles: readonly Role[];
    handle(context: CallerContext, input: Input<Params, Query, undefined>): Promise<Download>;
  },
): Route {
  return {
    ...route,
    isDownload: true,
    async serve(dependencies, request, response) {
      const download = await runHandler(dependencies, route, request);
      sendDownload(response, download);
    },
  };
}

/** Authorizes and parses the request, and runs `route.handle` in the caller's transaction. */
function runHandler<
  Params extends OptionalObject,
  Query extends OptionalObject,
  Body extends OptionalSchema,
  Output,
>(
  dependencies: Dependencies,
  route: Operation<Params, Query, Body, unknown> & {
    roles: readonly Role[];
    handle(context: CallerContext, input: Input<Params, Query, Body>): Promise<Output>;
  },
  request: Request,
): Promise<Output> {
  const claims = authorizeRequest(dependencies, request, route.roles);
  const input = parseRequest(route, request);
  return runAsCaller(dependencies, claims, (context) => route.handle(context, input), {
    usesGenericPlans: route.method === 'get',
  });
}

function authorizeRequest(
  dependencies: Dependencies,
  request: Request,
  roles: readonly Role[],
): AccessClaims {
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const claims = verifyAccessToken(dependencies, token);
  if (!roles.includes(claims.role)) throw new ApiError('forbidden');
  return claims;
}

function parseRequest<
  Params extends OptionalObject,
  Query extends OptionalObject,
  Body extends OptionalSchema,
>(route: Operation<Params, Query, Body, unknown>, request: Request): Input<Params, Query, Body> {
  return {
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body),
  } as Input<Params, Query, Body>;
}

function createResultSender(schema: OptionalSchema): (response: Response, result: unknown) => void {
  if (!schema) return (response) => response.status(204).end();
  const compiledSchema = z.compile(schema);
  return (response, result) => response.json(compiledSchema.parse(result));
}
