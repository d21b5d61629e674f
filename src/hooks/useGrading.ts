import { useApi, type ApiMutation } from './useApi';

export function useGradeRecitation(): ApiMutation<'patch', '/recitations/{recitationId}/grade'> {
  return useApi().useMutation('patch', '/recitations/{recitationId}/grade');
}

export function useRecordInClassRecitation(): ApiMutation<'post', '/in-class-recitations'> {
  return useApi().useMutation('post', '/in-class-recitations');
}
