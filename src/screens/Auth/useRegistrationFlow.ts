import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ApiError } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { usePreferences } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { useCheckInstitutionCode, useCheckPin, useRegisterUser } from '../../hooks/useAccounts';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { EMPTY_ACCOUNT } from './NewAccountFields';
import { isPinRefusal } from './RegistrationPinField';

const ALL_STEPS = ['institution', 'name', 'pin', 'account'] as const;

type RegistrationStep = (typeof ALL_STEPS)[number];
type RegistrationValues = typeof EMPTY_ACCOUNT &
  Record<'institutionCode' | 'slipName' | 'pin', string>;

interface RegistrationFlow {
  /** One form for all steps, so that going back loses no input. */
  form: UseFormReturn<RegistrationValues>;
  steps: RegistrationStep[];
  step: RegistrationStep;
  /** Whom the latest accepted PIN registers. */
  preview: Schemas['PinPreview'] | undefined;
  /** The current step's failure, unless it is shown on a text field. */
  error: ApiError | null;
  isPending: boolean;
  goToStep: (step: RegistrationStep) => void;
  setPin: (pin: string) => void;
  submitStep: () => void;
}

export function useRegistrationFlow(initialInstitutionCode: string): RegistrationFlow {
  const { deviceId } = useSession();
  const { language } = usePreferences();
  const getErrorMessage = useErrorMessage();
  const checkInstitution = useCheckInstitutionCode();
  const checkPin = useCheckPin();
  const registerUser = useRegisterUser();
  const [step, setStep] = useState<RegistrationStep>('institution');
  const [hasNameStep, setHasNameStep] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const form = useForm<RegistrationValues>({
    defaultValues: {
      ...EMPTY_ACCOUNT,
      institutionCode: initialInstitutionCode,
      slipName: '',
      pin: '',
    },
  });

  const preview = checkPin.data;
  const isPending = checkInstitution.isPending || checkPin.isPending || registerUser.isPending;

  function goToStep(nextStep: RegistrationStep): void {
    setError(null);
    setStep(nextStep);
  }

  function startPinEntry({ isSlipNameRequired }: { isSlipNameRequired: boolean }): void {
    setHasNameStep(isSlipNameRequired);
    goToStep(isSlipNameRequired ? 'name' : 'pin');
  }

  /** Shows a failure at the step where it can be corrected. */
  function onError(failure: ApiError): void {
    const fieldError = { message: getErrorMessage(failure) };
    if (failure.code === 'institutionNotFound') return form.setError('institutionCode', fieldError);
    if (failure.code === 'usernameTaken') return form.setError('username', fieldError);
    if (failure.code === 'slipNameRequired') return startPinEntry({ isSlipNameRequired: true });
    if (isPinRefusal(failure)) setStep('pin');
    setError(failure);
  }

  function sendStepRequest({
    institutionCode,
    slipName,
    pin,
    ...account
  }: RegistrationValues): void {
    if (isPending) return;
    setError(null);
    const attempt = { institutionCode, deviceId, pin };

    switch (step) {
      case 'institution':
        return checkInstitution.mutate(
          { body: { institutionCode } },
          { onSuccess: startPinEntry, onError },
        );
      case 'name':
        return goToStep('pin');
      case 'pin':
        return checkPin.mutate(
          { body: { ...attempt, slipName: hasNameStep ? slipName : undefined } },
          { onSuccess: () => goToStep('account'), onError },
        );
      case 'account': {
        const body = {
          ...attempt,
          ...account,
          language,
          displayName: preview?.role === 'parent' ? account.displayName : undefined,
          // Other people's failures can make the name a requirement after the PIN was accepted.
          slipName: hasNameStep ? slipName : preview?.displayName,
        };
        return registerUser.mutate({ body }, { onError });
      }
    }
  }

  return {
    form,
    steps: ALL_STEPS.filter((name) => name !== 'name' || hasNameStep),
    step,
    preview,
    error,
    isPending,
    goToStep,
    setPin(pin) {
      setError(null);
      form.setValue('pin', pin, { shouldDirty: true });
    },
    submitStep: () => void form.handleSubmit(sendStepRequest)(),
  };
}
