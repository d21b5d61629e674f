import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useConfirm } from '../../../context/ConfirmContext';
import { useToast } from '../../../context/ToastContext';
import { useDeletePlanItem } from '../../../hooks/usePlanEditing';
import { useArchiveAction } from './useArchiveAction';

export function ItemRemovalActions({
  item,
}: {
  item: Schemas['PlanItemSettings'];
}): ReactElement | null {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useDeletePlanItem();
  const archiving = useArchiveAction(item.id);
  const { grade, isArchived, hasRecitations } = item;
  const isInUse = hasRecitations || item.hasCoStudies;
  const isBusy = deletion.isPending || archiving.isPending;

  async function offerArchiving(title: string, message: string): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'archive',
      title,
      message,
      confirmLabel: t('archive.action'),
    });
    if (isConfirmed) archiving.setArchived(true);
  }

  async function deleteItem(): Promise<void> {
    if (isInUse) {
      const reason = t(hasRecitations ? 'deletion.hasRecitations' : 'deletion.hasCoStudies');
      return offerArchiving(
        t('deletion.blockedTitle'),
        `${reason} ${t('archive.confirmMessage', { grade })}`,
      );
    }
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { grade }),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(
      { params: { path: { planItemId: item.id } } },
      {
        onError: toast.showError,
        onSuccess() {
          toast.showSuccess(t('states.deleted'));
          navigation.goBack();
        },
      },
    );
  }

  if (isArchived && isInUse) return null;
  return (
    <>
      <SectionHeader title={t('deletion.sectionTitle')} />
      <ListGroup>
        {!isArchived && (
          <ListRow
            icon="archive"
            tone="neutral"
            title={t('archive.action')}
            subtitle={t('archive.hint')}
            disabled={isBusy}
            onPress={() =>
              offerArchiving(t('archive.confirmTitle'), t('archive.confirmMessage', { grade }))
            }
          />
        )}
        <ListRow
          destructive
          icon="trash"
          title={t('deletion.action')}
          disabled={isBusy}
          onPress={deleteItem}
        />
      </ListGroup>
    </>
  );
}
