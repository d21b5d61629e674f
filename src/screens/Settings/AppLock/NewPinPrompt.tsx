import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../../../components/accounts/PinPad';

interface NewPinPromptProps {
  /** Called once the same PIN has been entered twice. */
  onConfirmed: (pin: string) => Promise<void>;
}

export function NewPinPrompt({ onConfirmed }: NewPinPromptProps): ReactElement {
  const { t } = useTranslation('settings');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function acceptPin(pin: string): Promise<void> {
    if (pin === firstPin) return onConfirmed(pin);
    const isFirstEntry = firstPin === null;
    setFirstPin(isFirstEntry ? pin : null);
    setHasMismatch(!isFirstEntry);
  }

  return (
    <PinPad
      title={t(firstPin === null ? 'lock.newPrompt' : 'lock.repeatPrompt')}
      error={hasMismatch ? t('lock.mismatch') : undefined}
      onComplete={acceptPin}
    />
  );
}
