import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import { PIN_LENGTH } from '../../api/sharedLimits';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useAddChild } from '../../hooks/useAccounts';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { RegistrationPinField } from './RegistrationPinField';
import { SlipNameField } from './SlipNameField';
import { SubmitButton } from './SubmitButton';

export function AddChildScreen({ navigation }: ScreenProps<'AddChild'>): ReactElement {
  const { t } = useTranslation('auth');
  const { deviceId } = useSession();
  const toast = useToast();
  const addChild = useAddChild();
  const [pin, setPin] = useState('');
  const [hasSlipName, setHasSlipName] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { slipName: '' } });

  const submitForm = handleSubmit(({ slipName }) => {
    if (addChild.isPending || pin.length < PIN_LENGTH) return;
    addChild.mutate(
      { body: { deviceId, pin, slipName } },
      {
        onSuccess({ studentId, displayName }) {
          toast.showSuccess(t('addChild.success', { name: displayName }));
          navigation.navigate(
            'Tabs',
            { screen: 'ParentHome', params: { studentId } },
            { pop: true },
          );
        },
        onError(error) {
          if (error.code === 'slipNameRequired') setHasSlipName(true);
        },
      },
    );
  });

  function changePin(digits: string): void {
    if (addChild.isError) addChild.reset();
    setPin(digits);
  }

  return (
    <Screen
      title={t('addChild.title')}
      footer={
        <SubmitButton
          label={t('addChild.submit')}
          error={addChild.error}
          busy={addChild.isPending}
          disabled={pin.length < PIN_LENGTH}
          onPress={submitForm}
        />
      }
    >
      <Card variant="feature" style={styles.card}>
        <EmptyState
          compact
          illustration="backpack"
          title={t('addChild.heading')}
          message={t('addChild.message')}
        />
        <RegistrationPinField
          value={pin}
          onChangeText={changePin}
          error={hasErrorCode(addChild.error, 'slipNameRequired') ? null : addChild.error}
          hasSlipName={hasSlipName}
        />
        {hasSlipName && (
          <SlipNameField
            control={control}
            name="slipName"
            hint={t('addChild.slipNameHint')}
            onSubmitEditing={() => void submitForm()}
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xl },
});
