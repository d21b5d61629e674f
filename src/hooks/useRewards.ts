import type { Schemas } from '../api/types';
import { useApi, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useStudentRank(studentId: string): ApiQuery<Schemas['StudentRank']> {
  const params = { path: { studentId } };
  return useApi().useQuery('get', '/students/{studentId}/rank', { params });
}

export function usePointEntries(studentId: string): PagedQuery<Schemas['PointEntry']> {
  return usePagedQuery({
    queryKey: ['pointEntries', studentId],
    fetchPage: (client, cursor) =>
      client.GET('/students/{studentId}/points', {
        params: { path: { studentId }, query: { cursor } },
      }),
  });
}

export function useStudentAwards(studentId: string): ApiQuery<Schemas['StudentAwards']> {
  const params = { path: { studentId } };
  return useApi().useQuery('get', '/students/{studentId}/awards', { params });
}

export function useKumbara(studentId: string): ApiQuery<Schemas['Kumbara']> {
  const params = { path: { studentId } };
  return useApi().useQuery('get', '/students/{studentId}/kumbara', { params });
}

export function useKumbaraDeposits(
  studentId: string,
  virtue: Schemas['Virtue'] | undefined,
): PagedQuery<Schemas['Deposit']> {
  return usePagedQuery({
    queryKey: ['deposits', studentId, virtue],
    fetchPage: (client, cursor) =>
      client.GET('/students/{studentId}/deposits', {
        params: { path: { studentId }, query: { virtue, cursor } },
      }),
  });
}
