import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { FormTextField } from '../../components/FormTextField';

const USERNAME_PATTERN = new RegExp(inputLimits.registerUser.username.pattern);

interface UsernameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Shows and enforces the rule for a new username. */
  isNew?: boolean;
  onSubmitEditing: () => void;
}

export function UsernameField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: UsernameFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  const message = t('fields.usernameRule');
  // The server trims the username, so a space that a keyboard appends is accepted.
  const validate = (username: string) => USERNAME_PATTERN.test(username.trim()) || message;

  return (
    <FormTextField
      required
      label={t('fields.username')}
      icon="person-outline"
      hint={isNew ? message : undefined}
      rules={isNew ? { validate } : undefined}
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
