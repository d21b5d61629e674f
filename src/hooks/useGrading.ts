import { useApi, type ApiMutation } from './useApi';
import { useAwaitedRefetch } from './useAwaitedRefetch';

export function useGradeRecitation(): ApiMutation<'patch', '/recitations/{recitationId}/grade'> {
  return useApi().useMutation('patch', '/recitations/{recitationId}/grade');
}

export function useRecordInClassRecitation(): ApiMutation<'post', '/in-class-recitations'> {
  const options = useAwaitedRefetch('/classes/{classId}/progress-grid');
  return useApi().useMutation('post', '/in-class-recitations', options);
}
