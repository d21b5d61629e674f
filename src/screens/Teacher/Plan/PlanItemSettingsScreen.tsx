import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/ApiError';
import type { Schemas } from '../../../api/types';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { PassageSkeleton } from '../../../components/PassageSkeleton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonList } from '../../../components/SkeletonList';
import { SwitchRow } from '../../../components/SwitchRow';
import { useToast } from '../../../context/ToastContext';
import { usePlanItemSettings, useSetPlanItemEnabled } from '../../../hooks/usePlanEditing';
import type { ScreenProps } from '../../../navigation/types';
import { ItemMaterials } from './ItemMaterials';
import { ItemRemovalActions } from './ItemRemovalActions';
import { ReferenceAudioSection } from './ReferenceAudioSection';
import { useArchiveAction } from './useArchiveAction';

type Item = Schemas['PlanItemSettings'];

export function PlanItemSettingsScreen({
  route,
  navigation,
}: ScreenProps<'PlanItemSettings'>): ReactElement {
  const { classId, planItemId } = route.params;
  const { t } = useTranslation('plan');
  const query = usePlanItemSettings(classId, planItemId);
  const { data } = query;

  function openEditor(item: Item): void {
    if (item.kind === 'prayer') navigation.navigate('PrayerForm', { classId, item });
    else navigation.navigate('EditVerses', { item });
  }

  if (hasErrorCode(query.error, 'notFound')) {
    return (
      <Screen title={t('item.title')}>
        <EmptyState
          illustration="openBook"
          title={t('item.removedTitle')}
          message={t('item.removedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={data?.title ?? t('item.title')}
      subtitle={data && t('settings.planTitle', { grade: data.grade })}
      actions={
        data && (
          <IconButton
            icon="create-outline"
            label={t('actions.edit')}
            onPress={() => openEditor(data)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonList rowCount={2} />
            <PassageSkeleton />
          </>
        }
      >
        {(item) => (
          <>
            {item.isArchived ? (
              <ArchivedNotice item={item} />
            ) : (
              <EnabledSwitch classId={classId} item={item} />
            )}
            <ReferenceAudioSection item={item} />
            <ItemMaterials planItemId={item.id} />
            <ItemRemovalActions item={item} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function EnabledSwitch({ classId, item }: { classId: string; item: Item }): ReactElement {
  const { t } = useTranslation('plan');
  const toast = useToast();
  const change = useSetPlanItemEnabled();
  const isEnabled = change.isPending ? change.variables.body.isEnabled : item.isEnabled;

  function setEnabled(value: boolean): void {
    if (change.isPending) return;
    change.mutate(
      { params: { path: { classId, planItemId: item.id } }, body: { isEnabled: value } },
      { onError: toast.showError },
    );
  }

  return (
    <SwitchRow
      card
      icon={isEnabled ? 'eye' : 'eye-off'}
      tone={isEnabled ? 'green' : 'neutral'}
      title={t('item.switchTitle', { className: item.className })}
      subtitle={t('item.switchHint')}
      value={isEnabled}
      onValueChange={setEnabled}
    />
  );
}

function ArchivedNotice({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('plan');
  const { setArchived, isPending } = useArchiveAction(item.id);

  return (
    <Notice
      tone="amber"
      icon="archive"
      title={t('archive.noticeTitle')}
      message={t('archive.noticeMessage')}
      action={{ label: t('archive.restore'), busy: isPending, onPress: () => setArchived(false) }}
    />
  );
}
