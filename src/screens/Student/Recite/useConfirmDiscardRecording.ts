import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../context/ConfirmContext';

/** Returns a function that asks whether to delete a recording that has not been sent. */
export function useConfirmDiscardRecording(): () => Promise<boolean> {
  const { t } = useTranslation('practice');
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      destructive: true,
    });
}
