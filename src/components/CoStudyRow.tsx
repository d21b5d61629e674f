import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useCurrentUser } from '../context/SessionContext';
import { useVoidCoStudy } from '../hooks/useCoStudies';
import { abbreviateName } from '../utils/text';
import { useFormatters } from '../utils/useFormatters';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { useConfirmedAction } from './useConfirmedAction';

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
        name: abbreviateName(coStudy.parentName ?? t('roles.parent')),
        minutes: coStudy.minutes,
        day: formatDay(coStudy.createdAt),
      })}
      action={isAuthor && <VoidButton key={coStudy.id} coStudy={coStudy} />}
    />
  );
}

function VoidButton({ coStudy }: CoStudyRowProps) {
  const { t } = useTranslation('parent');
  const runConfirmedAction = useConfirmedAction();
  const voidCoStudy = useVoidCoStudy();
  const { id: coStudyId, planItemTitle: title, minutes } = coStudy;

  function confirmAndVoid(): Promise<boolean> {
    return runConfirmedAction({
      title: t('coStudy.voidTitle'),
      message: t('coStudy.voidMessage', { title, minutes }),
      confirmLabel: t('coStudy.voidAction'),
      successMessage: t('coStudy.voided'),
      execute: () => voidCoStudy.mutateAsync({ params: { path: { coStudyId } } }),
    });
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
