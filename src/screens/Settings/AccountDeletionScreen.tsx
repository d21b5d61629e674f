import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../../components/accounts/AccountRow';
import { CurrentPasswordField } from '../../components/accounts/CurrentPasswordField';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StepDots } from '../../components/StepDots';
import { useConfirm } from '../../context/ConfirmContext';
import { useCurrentUser } from '../../context/SessionContext';
import { useDeleteAccount, useProfile } from '../../hooks/useProfile';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import { DeletionSummary } from './DeletionSummary';

export function AccountDeletionScreen({
  navigation,
}: ScreenProps<'AccountDeletion'>): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const [hasReadSummary, setHasReadSummary] = useState(false);
  if (hasReadSummary) return <PasswordStep />;

  const canContinue = profile.data?.isLastAdmin === false;
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        canContinue && (
          <Button label={t('actions.continue')} onPress={() => setHasReadSummary(true)} />
        )
      }
    >
      <QueryState query={profile}>
        {({ isLastAdmin }) =>
          isLastAdmin ? (
            <EmptyState
              illustration="school"
              title={t('deletion.lastAdminTitle')}
              message={t('deletion.lastAdminMessage')}
            >
              <Button
                label={t('deletion.lastAdminAction')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Teachers' }, { pop: true })}
              />
            </EmptyState>
          ) : (
            <>
              <StepDots stepCount={2} stepIndex={0} />
              <DeletionSummary />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function PasswordStep(): ReactElement {
  const { t } = useTranslation('settings');
  const context = useReaderContext();
  const confirm = useConfirm();
  const user = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });

  const submitForm = handleSubmit(async (body) => {
    if (deleteAccount.isPending) return;
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle', { name: user.displayName }),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('actions.delete'),
      icon: 'trash',
      destructive: true,
    });
    if (isConfirmed) deleteAccount.mutate({ body });
  });

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.submit')}
          busy={deleteAccount.isPending}
          onPress={submitForm}
        />
      }
    >
      <StepDots stepCount={2} stepIndex={1} />
      <SectionHeader title={t('deletion.passwordTitle')} />
      <AppText color="textSecondary">{t('deletion.passwordMessage', { context })}</AppText>
      <ListGroup>
        <AccountRow account={user} />
      </ListGroup>
      <CurrentPasswordField
        control={control}
        name="password"
        label={t('password.label')}
        submitError={deleteAccount.error}
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
