import type { ApiError } from './ApiError';
import type { components, paths } from './schema';

/** The server's named schemas, for example `Schemas['CurrentUser']`. */
export type Schemas = components['schemas'];

export type Role = Schemas['CurrentUser']['role'];

type SuccessStatus = 200 | 201 | 202 | 204;

type WithApiError<Operation> = Operation extends { responses: infer Responses }
  ? Omit<Operation, 'responses'> & {
      responses: Pick<Responses, keyof Responses & SuccessStatus> & {
        default: { content: { 'application/json': ApiError } };
      };
    }
  : Operation;

/** The generated paths, with every failure typed as the `ApiError` that the client throws. */
export type ApiPaths = {
  [Path in keyof paths]: { [Method in keyof paths[Path]]: WithApiError<paths[Path][Method]> };
};

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

/** The body of an operation's successful response. */
export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & SuccessStatus]>
  : never;
