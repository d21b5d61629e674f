import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PIN_LENGTH } from '../../api/sharedLimits';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../navigation/types';
import { AuthLayout } from './AuthLayout';
import { EnteredValueRow } from './EnteredValueRow';
import { InstitutionCodeField } from './InstitutionCodeField';
import { NewAccountFields } from './NewAccountFields';
import { isPinRefusal, RegistrationPinField } from './RegistrationPinField';
import { SlipNameField } from './SlipNameField';
import { StepSummary } from './StepSummary';
import { SubmitButton } from './SubmitButton';
import { useRegistrationFlow } from './useRegistrationFlow';

export function RegisterScreen({ route, navigation }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation('auth');
  const { form, steps, step, preview, error, isPending, goToStep, setPin, submitStep } =
    useRegistrationFlow(route.params.institutionCode);
  const [institutionCode, slipName, pin] = form.watch(['institutionCode', 'slipName', 'pin']);

  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const hasNameStep = steps.includes('name');
  const accountTextKey = preview?.role === 'student' ? 'childAccount' : 'adultAccount';
  const textKey = step === 'account' ? accountTextKey : step;

  return (
    <AuthLayout
      title={t(`register.${textKey}.title`)}
      subtitle={t(`register.${textKey}.subtitle`)}
      steps={{ stepCount: steps.length, stepIndex }}
      onBack={() => (previousStep ? goToStep(previousStep) : navigation.goBack())}
      footer={
        <>
          <SubmitButton
            label={t(step === 'account' ? 'register.submit' : 'actions.continue')}
            error={error}
            busy={isPending}
            // Sending refused digits again would only use up an attempt.
            disabled={step === 'pin' && (pin.length < PIN_LENGTH || isPinRefusal(error))}
            onPress={submitStep}
          />
          {step !== 'account' && (
            <Button
              variant="text"
              label={t('register.signIn')}
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      {step === 'institution' && (
        <InstitutionCodeField
          control={form.control}
          name="institutionCode"
          onSubmitEditing={submitStep}
        />
      )}
      {step === 'name' && (
        <SlipNameField control={form.control} name="slipName" onSubmitEditing={submitStep} />
      )}
      {step === 'pin' && (
        <>
          <StepSummary>
            <EnteredValueRow
              icon="school"
              label={t('fields.institutionCode')}
              value={institutionCode.toUpperCase()}
              onEdit={() => goToStep('institution')}
            />
            {hasNameStep && (
              <EnteredValueRow
                icon="id-card"
                label={t('fields.fullName')}
                value={slipName}
                onEdit={() => goToStep('name')}
              />
            )}
          </StepSummary>
          <RegistrationPinField
            value={pin}
            onChangeText={setPin}
            error={error}
            hasSlipName={hasNameStep}
          />
        </>
      )}
      {step === 'account' && preview && (
        <FormProvider {...form}>
          <StepSummary>
            <ListRow
              leading={<Avatar name={preview.displayName} />}
              title={preview.displayName}
              subtitle={[
                preview.className,
                t(preview.role === 'parent' ? 'register.parentOf' : `roles.${preview.role}`),
              ]
                .filter(Boolean)
                .join(' · ')}
            />
          </StepSummary>
          <NewAccountFields hasDisplayName={preview.role === 'parent'} onSubmit={submitStep} />
        </FormProvider>
      )}
      {step !== 'pin' && <ErrorNotice error={error} />}
    </AuthLayout>
  );
}
