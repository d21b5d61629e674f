import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { MaybeOptionalInit } from 'openapi-fetch';
import createQueryHooks, { type OpenapiQueryClient } from 'openapi-react-query';
import { useMemo } from 'react';

import type { ApiError } from '../api/ApiError';
import type { ApiPaths, ResponseBody } from '../api/types';
import { useSession, useUserServices } from '../context/SessionContext';

/** The return type of a hook that wraps `useApi().useQuery`. */
export type ApiQuery<Data> = UseQueryResult<Data, ApiError>;

/** The return type of a hook that wraps `useApi().useMutation(method, path)`. */
export type ApiMutation<
  Method extends 'post' | 'put' | 'patch' | 'delete',
  Path extends keyof ApiPaths,
> = UseMutationResult<
  ResponseBody<ApiPaths[Path][Method]>,
  ApiError,
  MaybeOptionalInit<ApiPaths[Path], Method>
>;

/** Typed query and mutation hooks that act as the active user. */
export function useApi(): OpenapiQueryClient<ApiPaths> {
  const { client } = useUserServices();
  return useMemo(() => createQueryHooks(client), [client]);
}

/** The same hooks without an access token, for sign-in and registration. */
export function usePublicApi(): OpenapiQueryClient<ApiPaths> {
  const { publicClient } = useSession().sessionManager;
  return useMemo(() => createQueryHooks(publicClient), [publicClient]);
}
