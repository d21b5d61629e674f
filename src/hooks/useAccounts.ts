import { useTranslation } from 'react-i18next';

import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useApi, usePublicApi, type ApiMutation } from './useApi';

export function useCheckInstitutionCode(): ApiMutation<'post', '/auth/check-institution'> {
  return usePublicApi().useMutation('post', '/auth/check-institution');
}

export function useCheckPin(): ApiMutation<'post', '/auth/check-pin'> {
  return usePublicApi().useMutation('post', '/auth/check-pin');
}

export function useRegisterUser(): ApiMutation<'post', '/auth/register'> {
  const { sessionManager } = useSession();
  return usePublicApi().useMutation('post', '/auth/register', {
    onSuccess: (session) => sessionManager.signIn(session),
  });
}

// Signing in unmounts the calling screen, so the next two hooks show their own success message.

export function useResetPassword(): ApiMutation<'post', '/auth/reset-password'> {
  const { t } = useTranslation('auth');
  const { sessionManager } = useSession();
  const toast = useToast();
  return usePublicApi().useMutation('post', '/auth/reset-password', {
    async onSuccess(session) {
      await sessionManager.signIn(session);
      toast.showSuccess(t('forgotPassword.success'));
    },
  });
}

export function useCreateInstitution(): ApiMutation<'post', '/auth/create-institution'> {
  const { t } = useTranslation('auth');
  const { sessionManager } = useSession();
  const toast = useToast();
  return usePublicApi().useMutation('post', '/auth/create-institution', {
    async onSuccess(session) {
      await sessionManager.signIn(session);
      toast.showSuccess(t('createInstitution.success', { code: session.user.institution.code }));
    },
  });
}

export function useAddChild(): ApiMutation<'post', '/me/children'> {
  return useApi().useMutation('post', '/me/children');
}

export function useIssueResetPin(): ApiMutation<'post', '/users/{userId}/reset-pins'> {
  return useApi().useMutation('post', '/users/{userId}/reset-pins');
}
