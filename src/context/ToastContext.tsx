import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastProps } from '../components/Toast';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { usePlatform } from './PlatformContext';

const TOAST_DURATIONS_MS = { success: 3000, error: 6000 };

interface ToastActions {
  showSuccess: (message: string) => void;
  /** Takes a thrown error, which it translates, or a message that is already translated. */
  showError: (error: unknown) => void;
  /** While suppressed, toasts are discarded without being drawn or announced. */
  setSuppressed: (isSuppressed: boolean) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { triggerHaptic } = usePlatform();
  const getErrorMessage = useErrorMessage();
  const [latestToast, setToast] = useState<ToastProps | null>(null);
  const [isSuppressed, setIsSuppressed] = useState(false);
  const toast = isSuppressed ? null : latestToast;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    triggerHaptic(toast.kind);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timeout);
  }, [toast, triggerHaptic]);

  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: (message) => setToast({ kind: 'success', message }),
      showError: (error) =>
        setToast({
          kind: 'error',
          message: typeof error === 'string' ? error : getErrorMessage(error),
        }),
      setSuppressed(shouldSuppress) {
        setIsSuppressed(shouldSuppress);
        setToast(null);
      },
    }),
    [getErrorMessage],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) throw new Error('useToast requires a ToastProvider ancestor');
  return actions;
}
