import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useStore } from '../../hooks/useStore';
import { MAX_LOCK_ATTEMPT_COUNT, type AppLock } from '../../services/appLock/AppLock';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { PasswordPrompt } from './PasswordPrompt';
import { PinPrompt } from './PinPrompt';

interface UnlockAccountFormProps {
  account: Schemas['CurrentUser'];
  appLock: AppLock;
  /** Not called for a password, which activates the account by signing in. */
  onPinVerified?: () => Promise<void>;
  secondaryAction: { label: string; onPress: () => unknown };
}

/** Asks for the account's lock PIN, or for its password if the PIN is missing, forgotten or blocked. */
export function UnlockAccountForm({
  account,
  appLock,
  onPinVerified,
  secondaryAction,
}: UnlockAccountFormProps): ReactElement {
  const { t } = useTranslation('settings');
  const { isEnabled, remainingAttemptCount } = useStore(appLock.state);
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const isPinBlocked = remainingAttemptCount === 0;
  const isPinUsable = isEnabled && !isPinBlocked;

  return (
    <>
      {isPinBlocked && (
        <Notice
          tone="red"
          message={t('lock.blockedNotice', { maxCount: MAX_LOCK_ATTEMPT_COUNT })}
        />
      )}
      {isPinForgotten && <Notice message={t('lock.forgotNotice')} />}
      {isPinUsable && !isPinForgotten ? (
        <PinPrompt title={t('lock.prompt')} appLock={appLock} onVerified={onPinVerified} />
      ) : (
        <PasswordPrompt account={account} />
      )}
      <Row wrap gap="xxs" justify="space-around">
        {isPinUsable && (
          <Button
            variant="text"
            size="small"
            label={t(isPinForgotten ? 'lock.usePin' : 'lock.forgot')}
            onPress={() => setIsPinForgotten(!isPinForgotten)}
          />
        )}
        <Button variant="text" size="small" {...secondaryAction} />
      </Row>
    </>
  );
}
