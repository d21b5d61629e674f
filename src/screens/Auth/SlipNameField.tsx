import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { FormTextField } from '../../components/FormTextField';

interface SlipNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  hint?: string;
  onSubmitEditing: () => void;
}

export function SlipNameField<Values extends FieldValues>(
  props: SlipNameFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      required
      autoFocus
      label={t('fields.slipName')}
      icon="id-card-outline"
      maxLength={inputLimits.registerUser.slipName.maxLength}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
