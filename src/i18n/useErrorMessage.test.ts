import { renderHook } from '@testing-library/react-native';
import '.';
import { ApiError, type ApiErrorCode } from '../api/ApiError';
import { commonErrors } from './tr/errors/common';
import { useErrorMessage } from './useErrorMessage';

function getErrorMessage(error: unknown): string {
  return renderHook(useErrorMessage).result.current(error);
}

it('interpolates the details of a server error', () => {
  const error = new ApiError('fileTooLarge', 'Too large', { details: { maxMegabytes: 50 } });

  expect(getErrorMessage(error)).toBe('Dosya çok büyük. En fazla 50 MB olabilir.');
});

it('shows the generic message for an error code that this app version lacks', () => {
  expect(getErrorMessage(new ApiError('addedLater' as ApiErrorCode))).toBe(
    commonErrors.unknownError,
  );
});

it('hides the technical message of any other error', () => {
  expect(getErrorMessage(new TypeError('value is undefined'))).toBe(commonErrors.unknownError);
});
