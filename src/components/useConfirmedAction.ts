import { useConfirm } from '../context/ConfirmContext';
import { useToast } from '../context/ToastContext';
import type { ConfirmOptions } from './ConfirmDialog';

interface ConfirmedAction extends Omit<ConfirmOptions, 'destructive'> {
  successMessage: string;
  execute: () => Promise<unknown>;
}

/** Returns a function that confirms a destructive action, runs it and resolves to its success. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<boolean> {
  const confirm = useConfirm();
  const toast = useToast();

  return async ({ execute, successMessage, ...question }) => {
    if (!(await confirm({ ...question, destructive: true }))) return false;
    try {
      await execute();
      toast.showSuccess(successMessage);
      return true;
    } catch (error) {
      toast.showError(error);
      return false;
    }
  };
}
