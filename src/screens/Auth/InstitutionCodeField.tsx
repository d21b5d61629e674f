import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INSTITUTION_CODE_LENGTH } from '../../api/sharedLimits';
import { FormTextField } from '../../components/FormTextField';

interface InstitutionCodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

export function InstitutionCodeField<Values extends FieldValues>(
  props: InstitutionCodeFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  const message = t('fields.institutionCodeLength', { length: INSTITUTION_CODE_LENGTH });

  return (
    <FormTextField
      required
      label={t('fields.institutionCode')}
      icon="school-outline"
      rules={{ minLength: { value: INSTITUTION_CODE_LENGTH, message } }}
      maxLength={INSTITUTION_CODE_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
