import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useCurrentUser } from '../context/SessionContext';
import { useVoidDeposit } from '../hooks/useTaughtStudents';
import { IconButton } from './IconButton';
import { useConfirmedAction } from './useConfirmedAction';

/** Voids a deposit after a confirmation. It renders nothing for anyone but the deposit's author. */
export function VoidDepositButton({
  deposit,
}: {
  deposit: Schemas['Deposit'];
}): ReactElement | null {
  const { t } = useTranslation('classroom');
  const runConfirmedAction = useConfirmedAction();
  const voidDeposit = useVoidDeposit();
  const isAuthor = useCurrentUser().id === deposit.teacherId;

  function confirmVoid(): Promise<boolean> {
    return runConfirmedAction({
      title: t('deposit.voidTitle'),
      message: t('deposit.voidMessage', { count: deposit.points }),
      confirmLabel: t('deposit.void'),
      icon: 'arrow-undo',
      successMessage: t('deposit.voided'),
      execute: () => voidDeposit.mutateAsync({ params: { path: { depositId: deposit.id } } }),
    });
  }

  if (!isAuthor) return null;
  return (
    <IconButton
      icon="arrow-undo-outline"
      color="textSecondary"
      label={t('deposit.voidLabel', {
        virtue: t(`virtues.${deposit.virtue}`),
        points: deposit.points,
      })}
      busy={voidDeposit.isPending}
      onPress={confirmVoid}
    />
  );
}
