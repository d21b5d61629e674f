import type { Schemas } from '../api/types';
import { useApi, type ApiQuery } from './useApi';

export function useProgressGrid(classId: string): ApiQuery<Schemas['ProgressGrid']> {
  return useApi().useQuery('get', '/classes/{classId}/progress-grid', {
    params: { path: { classId } },
  });
}

/** Disabled while `planItemId` is undefined. */
export function useMissedWords(
  classId: string,
  planItemId: string | undefined,
): ApiQuery<Schemas['MissedWords']> {
  return useApi().useQuery(
    'get',
    '/classes/{classId}/plan-items/{planItemId}/missed-words',
    { params: { path: { classId, planItemId: planItemId ?? '' } } },
    { enabled: planItemId !== undefined },
  );
}
