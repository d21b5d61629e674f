import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useConfirm } from '../context/ConfirmContext';
import { useCurrentUser } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useVoidCoStudy } from '../hooks/useCoStudies';
import { useFormatters } from '../utils/useFormatters';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface CoStudyRowProps {
  coStudy: Schemas['CoStudy'];
  card?: boolean;
}

/** A "We studied together" entry. Its author also gets a button that voids it. */
export function CoStudyRow({ coStudy, card }: CoStudyRowProps): ReactElement {
  const { t } = useTranslation('parent');
  const { formatDay } = useFormatters();
  const isAuthor = useCurrentUser().id === coStudy.parentUserId;

  return (
    <ListRow
      card={card}
      icon="people"
      title={coStudy.planItemTitle}
      subtitle={t('coStudy.summary', {
        name: coStudy.parentName ?? t('roles.parent'),
        minutes: coStudy.minutes,
        day: formatDay(coStudy.createdAt),
      })}
      action={isAuthor && <VoidButton key={coStudy.id} coStudy={coStudy} />}
    />
  );
}

function VoidButton({ coStudy }: CoStudyRowProps) {
  const { t } = useTranslation('parent');
  const confirm = useConfirm();
  const toast = useToast();
  const voidCoStudy = useVoidCoStudy();
  const { id: coStudyId, planItemTitle: title, minutes } = coStudy;

  async function confirmAndVoid(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('coStudy.voidTitle'),
      message: t('coStudy.voidMessage', { title, minutes }),
      confirmLabel: t('coStudy.voidAction'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // The row can unmount before the response arrives, and `mutate` would then drop its callbacks.
    await voidCoStudy
      .mutateAsync({ params: { path: { coStudyId } } })
      .then(() => toast.showSuccess(t('coStudy.voided')), toast.showError);
  }

  return (
    <IconButton
      icon="arrow-undo-outline"
      color="textSecondary"
      label={t('coStudy.voidLabel', { title })}
      busy={voidCoStudy.isPending}
      onPress={confirmAndVoid}
    />
  );
}
