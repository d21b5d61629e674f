import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return useCallback(
    () =>
      confirm({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        destructive: true,
      }),
    [confirm, t],
  );
}

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true. After a successful save, call
 * the returned `allowLeave` and then navigate. `confirmLeave` replaces the default question.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  confirmLeave?: () => Promise<boolean>,
): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowed.current) return navigation.dispatch(data.action);
    void (confirmLeave ?? confirmDiscard)().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
