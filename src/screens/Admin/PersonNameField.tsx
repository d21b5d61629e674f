import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { FormTextField } from '../../components/FormTextField';

export function PersonNameField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPath<Values>;
}): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <FormTextField
      {...props}
      label={t('account.name')}
      icon="person-outline"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={inputLimits.createStudent.displayName.maxLength}
      required
    />
  );
}
