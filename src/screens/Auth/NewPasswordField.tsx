import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { FormTextField } from '../../components/FormTextField';

const MIN_PASSWORD_LENGTH = inputLimits.registerUser.password.minLength;
const MAX_PASSWORD_LENGTH = inputLimits.registerUser.password.maxLength;

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmitEditing: () => void;
}

export function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const minLengthMessage = t('form.minLength', { min: MIN_PASSWORD_LENGTH });
  const maxLengthMessage = t('form.maxLength', { max: MAX_PASSWORD_LENGTH });

  return (
    <FormTextField
      required
      password
      icon="lock-closed-outline"
      hint={minLengthMessage}
      rules={{
        minLength: { value: MIN_PASSWORD_LENGTH, message: minLengthMessage },
        maxLength: { value: MAX_PASSWORD_LENGTH, message: maxLengthMessage },
      }}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
