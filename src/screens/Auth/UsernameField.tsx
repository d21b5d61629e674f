import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';

/** The server trims the username, so a space that a keyboard appends is accepted. */
const USERNAME_PATTERN = /^\s*[A-Za-z0-9ÇĞİÖŞÜÂÎÛçğıöşüâîû._-]{3,30}\s*$/;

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

  return (
    <FormTextField
      required
      label={t('fields.username')}
      icon="person-outline"
      hint={isNew ? message : undefined}
      rules={isNew ? { pattern: { value: USERNAME_PATTERN, message } } : undefined}
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
