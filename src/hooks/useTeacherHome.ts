import type { Schemas } from '../api/types';
import { useApi, type ApiQuery } from './useApi';

export function useTeacherHome(): ApiQuery<Schemas['TeacherHome']> {
  return useApi().useQuery('get', '/teacher/home');
}

/** Shares the home's request and cache. `data` is null if the user does not teach `classId`. */
export function useTaughtClass(classId: string): ApiQuery<Schemas['TaughtClass'] | null> {
  return useApi().useQuery('get', '/teacher/home', undefined, {
    select: ({ classes }) => classes.find(({ id }) => id === classId) ?? null,
  });
}
