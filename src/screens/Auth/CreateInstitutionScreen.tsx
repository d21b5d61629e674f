import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/ApiError';
import inputLimits from '../../api/inputLimits.json';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { usePreferences } from '../../context/PreferencesContext';
import { useCreateInstitution } from '../../hooks/useAccounts';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import { AuthLayout } from './AuthLayout';
import { EMPTY_ACCOUNT, NewAccountFields } from './NewAccountFields';
import { SubmitButton } from './SubmitButton';

export function CreateInstitutionScreen({
  navigation,
}: ScreenProps<'CreateInstitution'>): ReactElement {
  const { t } = useTranslation('auth');
  const { language } = usePreferences();
  const getErrorMessage = useErrorMessage();
  const createInstitution = useCreateInstitution();
  const [isAccountStep, setIsAccountStep] = useState(false);
  const form = useForm({ defaultValues: { ...EMPTY_ACCOUNT, setupCode: '', institutionName: '' } });
  useDiscardGuard(form.formState.isDirty);

  function returnToFirstStep(): void {
    createInstitution.reset();
    setIsAccountStep(false);
  }

  function onError(error: ApiError): void {
    if (error.code !== 'invalidSetupCode' && error.code !== 'setupCodeUsed') return;
    returnToFirstStep();
    form.setError('setupCode', { message: getErrorMessage(error) });
  }

  const submitStep = form.handleSubmit((values) => {
    if (createInstitution.isPending) return;
    if (isAccountStep) createInstitution.mutate({ body: { ...values, language } }, { onError });
    else setIsAccountStep(true);
  });

  return (
    <AuthLayout
      title={t(isAccountStep ? 'createInstitution.accountTitle' : 'createInstitution.title')}
      subtitle={t(
        isAccountStep ? 'createInstitution.accountSubtitle' : 'createInstitution.subtitle',
      )}
      steps={{ stepCount: 2, stepIndex: isAccountStep ? 1 : 0 }}
      onBack={isAccountStep ? returnToFirstStep : () => navigation.goBack()}
      footer={
        <SubmitButton
          label={t(isAccountStep ? 'createInstitution.submit' : 'actions.continue')}
          error={createInstitution.error}
          busy={createInstitution.isPending}
          onPress={submitStep}
        />
      }
    >
      {isAccountStep ? (
        <FormProvider {...form}>
          <NewAccountFields hasDisplayName onSubmit={() => void submitStep()} />
        </FormProvider>
      ) : (
        <>
          <FormTextField
            required
            control={form.control}
            name="setupCode"
            label={t('createInstitution.setupCode')}
            placeholder="XXXX-XXXX-XXXX"
            icon="key-outline"
            maxLength={inputLimits.createInstitution.setupCode.maxLength}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('institutionName')}
          />
          <FormTextField
            required
            control={form.control}
            name="institutionName"
            label={t('createInstitution.name')}
            icon="school-outline"
            maxLength={inputLimits.createInstitution.institutionName.maxLength}
            autoCapitalize="words"
            returnKeyType="next"
            onSubmitEditing={() => void submitStep()}
          />
        </>
      )}
      <ErrorNotice error={createInstitution.error} />
    </AuthLayout>
  );
}
