import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  compact?: boolean;
}

/** Explains a failed load, or that the device is offline, and offers a retry. */
export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      compact={compact}
      illustration={isOnline ? 'warning' : 'offline'}
      title={t(isOnline ? 'states.errorTitle' : 'states.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : t('states.offlineMessage')}
    >
      <Button
        variant={compact ? 'text' : 'outline'}
        icon="refresh"
        label={t('actions.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
