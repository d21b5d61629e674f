import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useSignIn } from '../../hooks/useSignIn';
import { Button } from '../Button';
import { CurrentPasswordField } from './CurrentPasswordField';

/** Signs a stored account in again. The phone keeps no password, so this needs the server. */
export function PasswordPrompt({ account }: { account: Schemas['CurrentUser'] }): ReactElement {
  const { t } = useTranslation('settings');
  const signIn = useSignIn();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });

  const submitForm = handleSubmit(({ password }) => {
    const body = {
      institutionCode: account.institution.code,
      username: account.username,
      password,
    };
    if (!signIn.isPending) signIn.mutate({ body });
  });

  return (
    <>
      <CurrentPasswordField
        control={control}
        name="password"
        label={t('password.label')}
        submitError={signIn.error}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('accounts.open')} busy={signIn.isPending} onPress={submitForm} />
    </>
  );
}
