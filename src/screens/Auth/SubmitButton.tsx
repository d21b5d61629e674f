import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { Button } from '../../components/Button';

interface SubmitButtonProps {
  label: string;
  /** The failure of the latest submission. */
  error: unknown;
  busy: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** Offers a retry in place of `label` after the server was unreachable. */
export function SubmitButton({ label, error, ...buttonProps }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const isUnreachable = hasErrorCode(error, 'networkUnavailable');
  return <Button label={isUnreachable ? t('actions.retry') : label} {...buttonProps} />;
}
