import type { Schemas } from '../api/types';
import { useApi, type ApiQuery } from './useApi';

export function useInstitutionOverview(): ApiQuery<Schemas['InstitutionOverview']> {
  return useApi().useQuery('get', '/admin/institution');
}
