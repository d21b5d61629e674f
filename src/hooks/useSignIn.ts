import { useSession } from '../context/SessionContext';
import { usePublicApi, type ApiMutation } from './useApi';

export function useSignIn(): ApiMutation<'post', '/auth/login'> {
  const { sessionManager } = useSession();
  return usePublicApi().useMutation('post', '/auth/login', {
    onSuccess: (session) => sessionManager.signIn(session),
  });
}
