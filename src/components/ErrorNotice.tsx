import type { ReactElement } from 'react';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { Notice } from './Notice';

/** Shows the translated `error` of a failed save. Renders nothing while there is no error. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="red" message={getErrorMessage(error)} /> : null;
}
