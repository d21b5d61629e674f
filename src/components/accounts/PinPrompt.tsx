import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useStore } from '../../hooks/useStore';
import { MAX_LOCK_ATTEMPT_COUNT, type AppLock } from '../../services/appLock/AppLock';
import { PinPad } from './PinPad';

interface PinPromptProps {
  title: string;
  appLock: AppLock;
  onVerified?: () => Promise<void> | void;
}

/** Asks for the existing PIN of `appLock`. */
export function PinPrompt({ title, appLock, onVerified }: PinPromptProps): ReactElement {
  const { t } = useTranslation('settings');
  const { triggerHaptic } = usePlatform();
  const { remainingAttemptCount } = useStore(appLock.state);
  const hasFailed = remainingAttemptCount < MAX_LOCK_ATTEMPT_COUNT;

  async function verifyPin(pin: string): Promise<void> {
    if (await appLock.verifyPin(pin)) await onVerified?.();
    else triggerHaptic('error');
  }

  return (
    <PinPad
      title={title}
      error={hasFailed ? t('lock.wrongPin', { count: remainingAttemptCount }) : undefined}
      onComplete={verifyPin}
    />
  );
}
