import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { ErrorNotice } from '../ErrorNotice';
import { FormTextField } from '../FormTextField';

interface CurrentPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** A refused password is shown on the field, and any other failure below it. */
  submitError: Error | null;
  onSubmitEditing: () => void;
}

export function CurrentPasswordField<Values extends FieldValues>({
  submitError,
  ...fieldProps
}: CurrentPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('errors');
  const isRefused =
    hasErrorCode(submitError, 'wrongPassword') || hasErrorCode(submitError, 'invalidCredentials');

  return (
    <>
      <FormTextField
        required
        password
        icon="lock-closed-outline"
        autoComplete="current-password"
        returnKeyType="go"
        {...fieldProps}
        {...(isRefused && { error: t('wrongPassword') })}
      />
      <ErrorNotice error={isRefused ? null : submitError} />
    </>
  );
}
