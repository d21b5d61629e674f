import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { FormTextField } from '../../components/FormTextField';
import { NewPasswordField } from './NewPasswordField';
import { UsernameField } from './UsernameField';

export const EMPTY_ACCOUNT = { displayName: '', username: '', password: '' };

interface NewAccountFieldsProps {
  hasDisplayName: boolean;
  onSubmit: () => void;
}

/** Requires a `FormProvider` whose values include those of `EMPTY_ACCOUNT`. */
export function NewAccountFields({
  hasDisplayName,
  onSubmit,
}: NewAccountFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<typeof EMPTY_ACCOUNT>();

  return (
    <>
      {hasDisplayName && (
        <FormTextField
          required
          control={control}
          name="displayName"
          label={t('fields.displayName')}
          icon="id-card-outline"
          maxLength={inputLimits.registerUser.displayName.maxLength}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('username')}
        />
      )}
      <UsernameField
        isNew
        control={control}
        name="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
