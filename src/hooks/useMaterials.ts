import type { RemoteFile, UploadRequest } from '../api/FileTransfers';
import type { Schemas } from '../api/types';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { useAwaitedRefetch } from './useAwaitedRefetch';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useMaterials(
  search: string,
  category?: Schemas['MaterialCategory'],
): PagedQuery<Schemas['MaterialSummary']> {
  return usePagedQuery({
    queryKey: ['materials', { category, search }],
    fetchPage: (client, cursor) =>
      client.GET('/materials', { params: { query: { category, search, cursor } } }),
    keepPreviousItems: search !== '',
    meta: { persist: search === '' },
  });
}

export function useMaterial(materialId: string): ApiQuery<Schemas['MaterialDetail']> {
  return useApi().useQuery('get', '/materials/{materialId}', { params: { path: { materialId } } });
}

/** The download is kept, so that a material that was opened once opens offline. */
export function getMaterialFileSource({ id, file }: Schemas['MaterialDetail']): RemoteFile | null {
  return file && { urlPath: `/materials/${id}/file`, file };
}

export function useSaveMaterial(): ApiMutation<'put', '/materials/{materialId}'> {
  return useApi().useMutation('put', '/materials/{materialId}');
}

export function buildMaterialUpload(
  materialId: string,
  path: string,
  fields: { category: Schemas['MaterialCategory']; title: string; body: string },
): UploadRequest {
  return { method: 'PUT', urlPath: `/materials/${materialId}/file`, path, fields };
}

export function useDeleteMaterial(): ApiMutation<'delete', '/materials/{materialId}'> {
  return useApi().useMutation('delete', '/materials/{materialId}');
}

export function useAttachedMaterials(planItemId: string): ApiQuery<Schemas['MaterialSummary'][]> {
  return useApi().useQuery('get', '/plan-items/{planItemId}/materials', {
    params: { path: { planItemId } },
  });
}

export function useAttachablePlanItems(
  materialId: string,
): ApiQuery<Schemas['AttachablePlanItem'][]> {
  return useApi().useQuery(
    'get',
    '/materials/{materialId}/plan-items',
    { params: { path: { materialId } } },
    { meta: { persist: false } },
  );
}

export function useSetMaterialAttached(): ApiMutation<
  'put',
  '/plan-items/{planItemId}/materials/{materialId}'
> {
  const options = useAwaitedRefetch(
    '/plan-items/{planItemId}/materials',
    '/materials/{materialId}/plan-items',
  );
  return useApi().useMutation('put', '/plan-items/{planItemId}/materials/{materialId}', options);
}
