import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { useConfirm } from '../../../context/ConfirmContext';
import { countSelectedRows, type DecisionSection, type ImportDecisions } from './rowSelection';

type ConfirmDecisions = (
  counts: Schemas['RosterPreviewCounts'],
  decisions: ImportDecisions,
) => Promise<boolean>;

/** Returns a function that asks for confirmation if the preview has rows to decide on. */
export function useConfirmDecisions(): ConfirmDecisions {
  const { t } = useTranslation('roster');
  const confirm = useConfirm();

  return async (counts, decisions) => {
    const countSelected = (section: DecisionSection) =>
      countSelectedRows(decisions[section], counts[section]);
    const mergedCount = countSelected('conflict') + countSelected('namesake');
    const distinctCount = counts.conflict + counts.namesake - mergedCount;
    const deactivatedCount = countSelected('missing');
    const keptCount = counts.missing - deactivatedCount;
    const sentences = [
      mergedCount > 0 && t('confirm.merged', { count: mergedCount }),
      distinctCount > 0 && t('confirm.distinct', { count: distinctCount }),
      deactivatedCount > 0 && t('confirm.deactivated', { count: deactivatedCount }),
      deactivatedCount > 0 && mergedCount > 0 && t('confirm.mergedStayActive'),
      keptCount > 0 && t('confirm.keptActive', { count: keptCount }),
    ].filter(Boolean);
    if (sentences.length === 0) return true;

    return confirm({
      title: t('confirm.title'),
      message: sentences.join(' '),
      confirmLabel: t('actions.confirm'),
      icon: 'people',
      destructive: deactivatedCount > 0,
    });
  };
}
