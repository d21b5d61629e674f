import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import inputLimits from '../../api/inputLimits.json';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { useCurrentUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useSetDisplayName } from '../../hooks/useProfile';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const toast = useToast();
  const { displayName } = useCurrentUser();
  const setDisplayName = useSetDisplayName();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { displayName } });

  const saveName = handleSubmit((body) =>
    setDisplayName.mutate(
      { body },
      {
        onSuccess() {
          toast.showSuccess(t('states.saved'));
          onClose();
        },
      },
    ),
  );

  return (
    <Sheet
      visible
      title={t('profile.editName')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        required
        control={control}
        name="displayName"
        label={t('profile.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={inputLimits.setOwnDisplayName.displayName.maxLength}
      />
      <ErrorNotice error={setDisplayName.error} />
      <Button label={t('actions.save')} busy={setDisplayName.isPending} onPress={saveName} />
    </Sheet>
  );
}
