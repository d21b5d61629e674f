import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useConfirm } from '../context/ConfirmContext';
import { useCurrentUser } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useVoidDeposit } from '../hooks/useTaughtStudents';
import { IconButton } from './IconButton';

/** Voids a deposit after a confirmation. It renders nothing for anyone but the deposit's author. */
export function VoidDepositButton({
  deposit,
}: {
  deposit: Schemas['Deposit'];
}): ReactElement | null {
  const { t } = useTranslation('classroom');
  const confirm = useConfirm();
  const toast = useToast();
  const voidDeposit = useVoidDeposit();
  const isAuthor = useCurrentUser().id === deposit.teacherId;

  async function confirmVoid(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deposit.voidTitle'),
      message: t('deposit.voidMessage', { count: deposit.points }),
      confirmLabel: t('deposit.void'),
      icon: 'arrow-undo',
      destructive: true,
    });
    if (!isConfirmed) return;
    // The refetch that follows can unmount this row, which drops `mutate`'s callbacks.
    await voidDeposit.mutateAsync({ params: { path: { depositId: deposit.id } } }).then(
      () => toast.showSuccess(t('deposit.voided')),
      (error: unknown) => toast.showError(error),
    );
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
