import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError';

/** Returns a function that turns any thrown value into a sentence in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      const defaultValue = t('unknownError');
      if (!(error instanceof ApiError)) return defaultValue;
      return t(error.code, { defaultValue, replace: error.details });
    },
    [t],
  );
}
