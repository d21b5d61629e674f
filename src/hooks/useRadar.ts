import type { Schemas } from '../api/types';
import { useApi, type ApiMutation } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type AlertStatus = 'open' | 'handled';

export function useRadarAlerts(
  classId: string,
  status: AlertStatus,
): PagedQuery<Schemas['RadarAlert']> {
  return usePagedQuery({
    queryKey: ['radarAlerts', classId, status],
    fetchPage: (client, cursor) =>
      client.GET('/radar', { params: { query: { classId, status, cursor } } }),
  });
}

export function useMarkAlertHandled(): ApiMutation<'put', '/radar/{alertId}/handled'> {
  return useApi().useMutation('put', '/radar/{alertId}/handled');
}
