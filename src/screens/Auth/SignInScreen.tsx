import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import { useSignIn } from '../../hooks/useSignIn';
import { AuthLayout } from './AuthLayout';
import { InstitutionCodeField } from './InstitutionCodeField';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { sessionManager, lastInstitutionCode, expiredUser, isAddingAccount } = useSession();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: {
      institutionCode: expiredUser?.institution.code ?? lastInstitutionCode ?? '',
      username: expiredUser?.username ?? '',
      password: '',
    },
  });

  const submitForm = handleSubmit((body) => {
    if (!signIn.isPending) signIn.mutate({ body });
  });
  const isUnreachable = hasErrorCode(signIn.error, 'networkUnavailable');

  return (
    <AuthLayout
      title={t(isAddingAccount ? 'signIn.addAccountTitle' : 'signIn.title')}
      subtitle={t('signIn.subtitle')}
      onBack={isAddingAccount ? () => sessionManager.setAddingAccount(false) : undefined}
      footer={
        <Button
          label={isUnreachable ? t('actions.retry') : t('signIn.submit')}
          busy={signIn.isPending}
          onPress={submitForm}
        />
      }
    >
      {expiredUser && (
        <Notice
          tone="amber"
          icon="time"
          title={t('signIn.sessionExpiredTitle', { name: expiredUser.displayName })}
          message={t('signIn.sessionExpiredMessage')}
        />
      )}
      <InstitutionCodeField
        control={control}
        name="institutionCode"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormTextField
        required
        control={control}
        name="username"
        label={t('fields.username')}
        icon="person-outline"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        required
        password
        control={control}
        name="password"
        label={t('fields.password')}
        icon="lock-closed-outline"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice error={signIn.error} />
    </AuthLayout>
  );
}
