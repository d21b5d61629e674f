import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StoredAccounts } from '../../components/accounts/StoredAccounts';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useSession } from '../../context/SessionContext';
import { useSignIn } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AuthLayout } from './AuthLayout';
import { InstitutionCodeField } from './InstitutionCodeField';
import { SubmitButton } from './SubmitButton';
import { UsernameField } from './UsernameField';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { sessionManager, accounts, lastInstitutionCode, expiredUser, isAddingAccount } =
    useSession();
  const hasStoredAccounts = accounts.length > 0 && !isAddingAccount;
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: {
      institutionCode: expiredUser?.institution.code ?? lastInstitutionCode ?? '',
      username: expiredUser?.username ?? '',
      password: '',
    },
  });

  const submitForm = handleSubmit((body) => {
    if (!signIn.isPending) signIn.mutate({ body });
  });

  function openRegistration(): void {
    navigation.navigate('Register', { institutionCode: getValues('institutionCode') });
  }

  function openPasswordReset(): void {
    const { institutionCode, username } = getValues();
    navigation.navigate('ForgotPassword', { institutionCode, username });
  }

  return (
    <AuthLayout
      title={t(isAddingAccount ? 'signIn.addAccountTitle' : 'signIn.title')}
      subtitle={hasStoredAccounts ? undefined : t('signIn.subtitle')}
      onBack={isAddingAccount ? () => sessionManager.setAddingAccount(false) : undefined}
      footer={
        <>
          <SubmitButton
            label={t('signIn.submit')}
            error={signIn.error}
            busy={signIn.isPending}
            onPress={submitForm}
          />
          <Button
            variant="outline"
            label={t('signIn.register')}
            onPress={openRegistration}
            style={styles.registerButton}
          />
          <Row wrap gap="xxs" justify="space-around">
            <Button
              variant="text"
              size="small"
              label={t('signIn.forgotPassword')}
              onPress={openPasswordReset}
            />
            <Button
              variant="text"
              size="small"
              label={t('signIn.createInstitution')}
              onPress={() => navigation.navigate('CreateInstitution')}
            />
          </Row>
        </>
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
      {hasStoredAccounts && <StoredAccounts />}
      <InstitutionCodeField
        control={control}
        name="institutionCode"
        onSubmitEditing={() => setFocus('username')}
      />
      <UsernameField
        control={control}
        name="username"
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

const styles = StyleSheet.create({
  registerButton: { marginTop: spacing.sm },
});
