import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../context/ToastContext';
import { useRealignReferenceAudio } from '../../../hooks/usePlanEditing';

const TONES = {
  pending: 'blue',
  matched: 'green',
  partlyMatched: 'amber',
  mismatched: 'red',
  failed: 'amber',
} as const;

/** Says how well the item's reference audio matches its text. */
export function AlignmentNotice({
  item,
}: {
  item: Schemas['PlanItemSettings'];
}): ReactElement | null {
  const { t } = useTranslation('plan');
  const toast = useToast();
  const realignment = useRealignReferenceAudio();
  if (item.alignmentStatus === null) return null;

  const status =
    item.alignmentStatus === 'matched' && item.missedWords.length > 0
      ? 'partlyMatched'
      : item.alignmentStatus;
  const retryAction = {
    label: t('alignment.retry'),
    busy: realignment.isPending,
    onPress: () =>
      realignment.mutate(
        { params: { path: { planItemId: item.id } } },
        { onError: toast.showError },
      ),
  };

  return (
    <Notice
      tone={TONES[status]}
      icon={status === 'pending' ? 'hourglass' : undefined}
      title={t(`alignment.${status}.title`)}
      message={t(`alignment.${status}.message`)}
      action={status === 'failed' ? retryAction : undefined}
    />
  );
}
