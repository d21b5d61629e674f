import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { useSaveK12Connection } from '../../../hooks/useK12';

const SETTING_FIELD_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: inputLimits.saveK12Connection.baseUrl.maxLength,
} as const;
const HTTPS_URL_PATTERN = /^\s*https:\/{2}\S+\s*$/i;

interface K12ConnectionSheetProps {
  connection: Schemas['K12Connection'] | null;
  onSaved: () => void;
  onClose: () => void;
}

export function K12ConnectionSheet({
  connection,
  onSaved,
  onClose,
}: K12ConnectionSheetProps): ReactElement {
  const { t } = useTranslation('roster');
  const saveConnection = useSaveK12Connection();
  const { baseUrl = '', tokenUrl = '', clientId = '' } = connection ?? {};
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { baseUrl, tokenUrl, clientId, clientSecret: '' },
  });
  const { dirtyFields, isDirty } = formState;
  const isSecretRequired =
    !connection || Boolean(dirtyFields.baseUrl) || Boolean(dirtyFields.tokenUrl);
  const urlFieldProps = {
    ...SETTING_FIELD_PROPS,
    control,
    required: true,
    inputMode: 'url',
    rules: { pattern: { value: HTTPS_URL_PATTERN, message: t('k12.form.httpsRequired') } },
  } as const;

  const submitSettings = handleSubmit(({ clientSecret, ...settings }) =>
    saveConnection.mutate(
      { body: { ...settings, clientSecret: clientSecret.trim() || undefined } },
      { onSuccess: onSaved },
    ),
  );

  return (
    <Sheet visible title={t('k12.form.title')} onClose={onClose} hasUnsavedChanges={isDirty}>
      <FormTextField
        {...urlFieldProps}
        name="baseUrl"
        icon="globe-outline"
        label={t('k12.form.baseUrl')}
        hint={t('k12.form.baseUrlHint')}
      />
      <FormTextField
        {...urlFieldProps}
        name="tokenUrl"
        icon="link-outline"
        label={t('k12.form.tokenUrl')}
      />
      <FormTextField
        {...SETTING_FIELD_PROPS}
        control={control}
        name="clientId"
        icon="id-card-outline"
        label={t('k12.form.clientId')}
        required
      />
      <FormTextField
        {...SETTING_FIELD_PROPS}
        control={control}
        name="clientSecret"
        icon="key-outline"
        label={t('k12.form.clientSecret')}
        hint={t(isSecretRequired ? 'k12.form.secretHint' : 'k12.form.keepSecretHint')}
        rules={{ required: isSecretRequired && t('form.required') }}
        password
      />
      <ErrorNotice error={saveConnection.error} />
      <Button
        label={t('k12.form.submit')}
        busy={saveConnection.isPending}
        onPress={submitSettings}
      />
    </Sheet>
  );
}
