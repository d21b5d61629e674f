import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrentPasswordField } from '../../components/accounts/CurrentPasswordField';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormExit } from '../../components/useFormExit';
import { useChangePassword } from '../../hooks/useProfile';
import { NewPasswordField } from '../Auth/NewPasswordField';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const changePassword = useChangePassword();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const exitForm = useFormExit(formState.isDirty, t('password.success'));

  const submitForm = handleSubmit(({ currentPassword, newPassword }) => {
    if (changePassword.isPending) return;
    changePassword.mutate({ body: { currentPassword, newPassword } }, { onSuccess: exitForm });
  });

  return (
    <Screen
      title={t('password.title')}
      footer={
        <Button label={t('password.submit')} busy={changePassword.isPending} onPress={submitForm} />
      }
    >
      <CurrentPasswordField
        control={control}
        name="currentPassword"
        label={t('password.current')}
        submitError={changePassword.error}
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t('password.new')}
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormTextField
        password
        control={control}
        name="repeatedPassword"
        label={t('password.repeat')}
        icon="lock-closed-outline"
        rules={{
          validate: (value, { newPassword }) => value === newPassword || t('password.mismatch'),
        }}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Notice icon="phone-portrait" message={t('password.notice')} />
    </Screen>
  );
}
