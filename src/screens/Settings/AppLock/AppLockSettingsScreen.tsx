import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPrompt } from '../../../components/accounts/PinPrompt';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useUserServices } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useStore } from '../../../hooks/useStore';
import { MAX_LOCK_ATTEMPT_COUNT } from '../../../services/appLock/AppLock';
import { NewPinPrompt } from './NewPinPrompt';

type Step = 'verifyBeforeRemoval' | 'verifyBeforeChange' | 'enterNewPin';

export function AppLockSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const toast = useToast();
  const { appLock } = useUserServices();
  const { isEnabled } = useStore(appLock.state);
  const [step, setStep] = useState<Step | null>(null);

  async function savePin(pin: string): Promise<void> {
    await appLock.setPin(pin);
    setStep(null);
    toast.showSuccess(t('lock.saved'));
  }

  async function removePin(): Promise<void> {
    await appLock.removePin();
    setStep(null);
    toast.showSuccess(t('lock.removed'));
  }

  return (
    <Screen title={t('lock.title')}>
      <Card variant="feature">
        <EmptyState
          compact
          illustration="lock"
          title={t('lock.headline')}
          message={t('lock.description')}
        />
      </Card>
      <ListGroup>
        <SwitchRow
          icon="lock-closed"
          tone="green"
          title={t('lock.toggle')}
          value={isEnabled}
          onValueChange={() => setStep(isEnabled ? 'verifyBeforeRemoval' : 'enterNewPin')}
        />
        {isEnabled && (
          <ListRow
            icon="keypad"
            tone="blue"
            title={t('lock.change')}
            onPress={() => setStep('verifyBeforeChange')}
          />
        )}
      </ListGroup>
      <Notice message={t('lock.footnote', { maxCount: MAX_LOCK_ATTEMPT_COUNT })} />
      <Sheet visible={step !== null} title={t('lock.title')} onClose={() => setStep(null)}>
        {step === 'enterNewPin' ? (
          <NewPinPrompt onConfirmed={savePin} />
        ) : (
          <PinPrompt
            title={t('lock.currentPrompt')}
            appLock={appLock}
            onVerified={step === 'verifyBeforeRemoval' ? removePin : () => setStep('enterNewPin')}
          />
        )}
      </Sheet>
    </Screen>
  );
}
