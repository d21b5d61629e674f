import type { UploadRequest } from '../api/FileTransfers';
import type { Schemas } from '../api/types';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { useAwaitedRefetch } from './useAwaitedRefetch';

const CLASS_SETTINGS_PATH = '/classes/{classId}/settings';
const ITEM_SETTINGS_PATH = '/classes/{classId}/plan-items/{planItemId}';

function useSettingsRefetch() {
  return useAwaitedRefetch(CLASS_SETTINGS_PATH, ITEM_SETTINGS_PATH);
}

export function useClassSettings(classId: string): ApiQuery<Schemas['ClassSettings']> {
  return useApi().useQuery('get', CLASS_SETTINGS_PATH, { params: { path: { classId } } });
}

export function useUpdateClassSettings(): ApiMutation<'patch', typeof CLASS_SETTINGS_PATH> {
  return useApi().useMutation('patch', CLASS_SETTINGS_PATH, useSettingsRefetch());
}

export function useAddPlanItems(): ApiMutation<'post', '/classes/{classId}/plan-items'> {
  return useApi().useMutation('post', '/classes/{classId}/plan-items');
}

export function useReorderPlan(): ApiMutation<'put', '/classes/{classId}/plan-order'> {
  return useApi().useMutation('put', '/classes/{classId}/plan-order');
}

export function usePlanItemSettings(
  classId: string,
  planItemId: string,
): ApiQuery<Schemas['PlanItemSettings']> {
  return useApi().useQuery('get', ITEM_SETTINGS_PATH, {
    params: { path: { classId, planItemId } },
  });
}

export function useSetPlanItemEnabled(): ApiMutation<'patch', typeof ITEM_SETTINGS_PATH> {
  return useApi().useMutation('patch', ITEM_SETTINGS_PATH, useSettingsRefetch());
}

export function useUpdatePlanItem(): ApiMutation<'put', '/plan-items/{planItemId}'> {
  return useApi().useMutation('put', '/plan-items/{planItemId}');
}

export function useSetPlanItemArchived(): ApiMutation<'patch', '/plan-items/{planItemId}'> {
  return useApi().useMutation('patch', '/plan-items/{planItemId}');
}

export function useDeletePlanItem(): ApiMutation<'delete', '/plan-items/{planItemId}'> {
  return useApi().useMutation('delete', '/plan-items/{planItemId}');
}

export function buildReferenceAudioUpload(
  planItemId: string,
  path: string,
  origin: 'microphone' | 'file',
): UploadRequest {
  return {
    method: 'PUT',
    urlPath: `/plan-items/${planItemId}/reference-audio`,
    path,
    fields: { origin },
  };
}

export function useRemoveReferenceAudio(): ApiMutation<
  'delete',
  '/plan-items/{planItemId}/reference-audio'
> {
  return useApi().useMutation('delete', '/plan-items/{planItemId}/reference-audio');
}

export function useRealignReferenceAudio(): ApiMutation<
  'post',
  '/plan-items/{planItemId}/reference-audio/alignment'
> {
  return useApi().useMutation('post', '/plan-items/{planItemId}/reference-audio/alignment');
}
