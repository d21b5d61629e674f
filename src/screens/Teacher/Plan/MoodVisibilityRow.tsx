import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/SwitchRow';
import { useConfirm } from '../../../context/ConfirmContext';
import { useToast } from '../../../context/ToastContext';
import { useUpdateClassSettings } from '../../../hooks/usePlanEditing';

interface MoodVisibilityRowProps {
  classId: string;
  isVisible: boolean;
}

export function MoodVisibilityRow({ classId, isVisible }: MoodVisibilityRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const confirm = useConfirm();
  const toast = useToast();
  const update = useUpdateClassSettings();

  function confirmSharing(): Promise<boolean> {
    return confirm({
      icon: 'eye',
      title: t('mood.confirmTitle'),
      message: t('mood.confirmMessage'),
      confirmLabel: t('mood.confirm'),
    });
  }

  async function changeVisibility(moodVisibleToParents: boolean): Promise<void> {
    if (moodVisibleToParents && !(await confirmSharing())) return;
    update.mutate(
      { params: { path: { classId } }, body: { moodVisibleToParents } },
      { onError: toast.showError, onSuccess: () => toast.showSuccess(t('states.saved')) },
    );
  }

  return (
    <SwitchRow
      icon="happy"
      tone="amber"
      title={t('mood.title')}
      subtitle={t(isVisible ? 'mood.visible' : 'mood.hidden')}
      value={isVisible}
      disabled={update.isPending}
      onValueChange={(value) => void changeVisibility(value)}
    />
  );
}
