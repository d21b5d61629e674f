import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { PIN_LENGTH } from '../../api/sharedLimits';
import { DigitBoxes } from '../../components/DigitBoxes';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useCheckInstitutionCode, useResetPassword } from '../../hooks/useAccounts';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import { AuthLayout } from './AuthLayout';
import { EnteredValueRow } from './EnteredValueRow';
import { InstitutionCodeField } from './InstitutionCodeField';
import { NewPasswordField } from './NewPasswordField';
import { StepSummary } from './StepSummary';
import { SubmitButton } from './SubmitButton';
import { UsernameField } from './UsernameField';

export function ForgotPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const checkInstitution = useCheckInstitutionCode();
  const resetPassword = useResetPassword();
  const [pin, setPin] = useState('');
  const { control, handleSubmit, getValues, setFocus } = useForm({
    defaultValues: { ...route.params, password: '' },
  });

  const isPinStep = checkInstitution.isSuccess;
  const { error, isPending } = isPinStep ? resetPassword : checkInstitution;
  const isPinRefused = hasErrorCode(error, 'wrongResetPin') || hasErrorCode(error, 'resetPinVoid');
  const isIncomplete = isPinStep && (pin.length < PIN_LENGTH || isPinRefused);

  const submitStep = handleSubmit((values) => {
    if (isPending || isIncomplete) return;
    if (isPinStep) resetPassword.mutate({ body: { ...values, pin } });
    else checkInstitution.mutate({ body: { institutionCode: values.institutionCode } });
  });

  function changePin(digits: string): void {
    if (resetPassword.isError) resetPassword.reset();
    setPin(digits);
  }

  function returnToFirstStep(): void {
    checkInstitution.reset();
    resetPassword.reset();
  }

  return (
    <AuthLayout
      title={t(isPinStep ? 'forgotPassword.pinTitle' : 'forgotPassword.title')}
      subtitle={t(isPinStep ? 'forgotPassword.pinSubtitle' : 'forgotPassword.subtitle')}
      steps={{ stepCount: 2, stepIndex: isPinStep ? 1 : 0 }}
      onBack={isPinStep ? returnToFirstStep : () => navigation.goBack()}
      footer={
        <SubmitButton
          label={t(isPinStep ? 'forgotPassword.submit' : 'actions.continue')}
          error={error}
          busy={isPending}
          disabled={isIncomplete}
          onPress={submitStep}
        />
      }
    >
      {isPinStep ? (
        <>
          <StepSummary>
            <EnteredValueRow
              icon="person"
              label={t('fields.username')}
              value={getValues('username')}
              onEdit={returnToFirstStep}
            />
          </StepSummary>
          <DigitBoxes
            autoFocus
            label={t('forgotPassword.pin')}
            length={PIN_LENGTH}
            value={pin}
            onChangeText={changePin}
            onComplete={() => setFocus('password')}
            error={isPinRefused ? getErrorMessage(error) : undefined}
          />
          <NewPasswordField
            control={control}
            name="password"
            label={t('fields.newPassword')}
            onSubmitEditing={() => void submitStep()}
          />
        </>
      ) : (
        <>
          <Notice icon="key" message={t('forgotPassword.whoIssues')} />
          <InstitutionCodeField
            control={control}
            name="institutionCode"
            onSubmitEditing={() => setFocus('username')}
          />
          <UsernameField
            control={control}
            name="username"
            onSubmitEditing={() => void submitStep()}
          />
        </>
      )}
      {!isPinRefused && <ErrorNotice error={error} />}
    </AuthLayout>
  );
}
