import { useNavigation } from '@react-navigation/native';
import { useToast } from '../context/ToastContext';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Guards a form screen's unsaved changes. Call the returned function after saving: it shows
 * `successMessage` and goes back.
 */
export function useFormExit(
  hasUnsavedChanges: boolean,
  successMessage: string,
  confirmLeave?: () => Promise<boolean>,
): () => void {
  const navigation = useNavigation();
  const toast = useToast();
  const { allowLeave } = useDiscardGuard(hasUnsavedChanges, confirmLeave);

  return () => {
    toast.showSuccess(successMessage);
    allowLeave();
    navigation.goBack();
  };
}
