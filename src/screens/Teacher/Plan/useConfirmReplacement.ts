import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useConfirm } from '../../../context/ConfirmContext';

/** Returns a function that asks before the item's reference audio, if it has one, is replaced. */
export function useConfirmReplacement(item: Schemas['PlanItemDetail']): () => Promise<boolean> {
  const { t } = useTranslation('plan');
  const confirm = useConfirm();

  return async () =>
    item.referenceAudio === null ||
    confirm({
      icon: 'swap-horizontal',
      title: t('audio.replaceTitle'),
      message: t('audio.replaceMessage'),
      confirmLabel: t('actions.change'),
    });
}
