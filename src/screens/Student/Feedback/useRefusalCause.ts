import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/ApiError';
import { useErrorMessage } from '../../../i18n/useErrorMessage';

/** Returns a function that words the server's refusal of a recording for the student. */
export function useRefusalCause(): (refusal: Pick<ApiError, 'code' | 'details'>) => string {
  const { t } = useTranslation('practice');
  const getErrorMessage = useErrorMessage();

  return ({ code, details }) =>
    code === 'notFound' || code === 'fileMissing'
      ? t(`refusal.${code}`)
      : getErrorMessage(new ApiError(code, undefined, { details }));
}
