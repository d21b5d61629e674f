import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ApiError, hasErrorCode } from '../../api/ApiError';
import { PIN_LENGTH } from '../../api/sharedLimits';
import { DigitBoxes } from '../../components/DigitBoxes';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useErrorMessage } from '../../i18n/useErrorMessage';

const PIN_REFUSAL_CODES = ['wrongPin', 'pinExpired', 'pinUsed'] as const;
/** A first typo gets no warning about the device lock. */
const MAX_ANNOUNCED_ATTEMPT_COUNT = 3;

export function isPinRefusal(error: unknown): boolean {
  return PIN_REFUSAL_CODES.some((code) => hasErrorCode(error, code));
}

interface RegistrationPinFieldProps {
  value: string;
  onChangeText: (pin: string) => void;
  /** The failure of the latest request that carried this PIN. */
  error: ApiError | null;
  hasSlipName: boolean;
}

/** The digit boxes, with the server's refusal and what to do about it. */
export function RegistrationPinField({
  error,
  hasSlipName,
  ...inputProps
}: RegistrationPinFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();

  function renderAdvice({ code, details }: ApiError): ReactElement | null {
    // The fifth refusal carries the length of the lock that it starts.
    if (details?.retryAfterMinutes) {
      const message = getErrorMessage(new ApiError('deviceLocked', undefined, { details }));
      return <Notice tone="red" icon="time" title={t('refusal.lockTitle')} message={message} />;
    }
    if (code === 'pinExpired' || code === 'pinUsed')
      return <Notice message={t(`refusal.${code}`)} />;
    if (code !== 'wrongPin') return <ErrorNotice error={error} />;

    const count = Number(details?.remainingAttemptCount);
    const sentences = [
      hasSlipName && t('refusal.checkName'),
      count <= MAX_ANNOUNCED_ATTEMPT_COUNT && t('refusal.remainingAttempts', { count }),
    ].filter(Boolean);
    return sentences.length > 0 ? <Notice tone="amber" message={sentences.join(' ')} /> : null;
  }

  return (
    <>
      <DigitBoxes
        autoFocus
        label={t('fields.pin')}
        length={PIN_LENGTH}
        // The number pad has no return key on iOS, and it covers the submit button.
        onComplete={() => Keyboard.dismiss()}
        error={isPinRefusal(error) ? getErrorMessage(error) : undefined}
        {...inputProps}
      />
      {error && renderAdvice(error)}
    </>
  );
}
