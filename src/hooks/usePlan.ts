import type { RemoteFile } from '../api/FileTransfers';
import type { Schemas } from '../api/types';
import { useApi, type ApiQuery } from './useApi';
import { ANALYSIS_POLL_INTERVAL_MS } from './useRecitations';

/** A submitted item reaches the teacher's queue as soon as its analysis ends. */
export function isEntryAnalyzing({ status, isAwaitingTeacher }: Schemas['PlanEntry']): boolean {
  return status === 'submitted' && !isAwaitingTeacher;
}

/** `studentId` defaults to the signed-in student. */
export function usePlan(studentId?: string): ApiQuery<Schemas['StudentPlan']> {
  return useApi().useQuery(
    'get',
    '/plan',
    { params: { query: { studentId } } },
    {
      refetchInterval: ({ state }) =>
        state.data?.entries.some(isEntryAnalyzing) ? ANALYSIS_POLL_INTERVAL_MS : false,
    },
  );
}

export function usePlanItem(planItemId: string): ApiQuery<Schemas['PlanItemDetail']> {
  return useApi().useQuery('get', '/plan-items/{planItemId}', { params: { path: { planItemId } } });
}

/** The download is kept, so that an item that was opened once plays offline. */
export function getReferenceAudioSource(item: Schemas['PlanItemDetail']): RemoteFile | null {
  if (!item.referenceAudio) return null;
  return { urlPath: `/plan-items/${item.id}/reference-audio`, file: item.referenceAudio.file };
}
