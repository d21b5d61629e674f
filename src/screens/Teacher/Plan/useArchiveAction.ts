import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { useSetPlanItemArchived } from '../../../hooks/usePlanEditing';

/** Archives or restores the item, and shows the outcome as a toast. */
export function useArchiveAction(planItemId: string): {
  setArchived: (isArchived: boolean) => void;
  isPending: boolean;
} {
  const { t } = useTranslation('plan');
  const toast = useToast();
  const { mutate, isPending } = useSetPlanItemArchived();

  function setArchived(isArchived: boolean): void {
    const message = t(isArchived ? 'archive.archived' : 'archive.restored');
    mutate(
      { params: { path: { planItemId } }, body: { isArchived } },
      { onError: toast.showError, onSuccess: () => toast.showSuccess(message) },
    );
  }

  return { setArchived, isPending };
}
