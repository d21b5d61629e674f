import { useEffect, useRef } from 'react';

import type { UploadRequest } from '../api/FileTransfers';
import { useUpload, type UploadMutation } from './useUpload';

export interface CancellableUpload extends Pick<
  UploadMutation<void>,
  'isPending' | 'progress' | 'error'
> {
  start: (request: UploadRequest, onSuccess: () => void) => void;
  /** Aborts a running upload and clears `error`. */
  cancel: () => void;
}

/** An upload that the user can cancel, and that is aborted on unmount. */
export function useCancellableUpload(): CancellableUpload {
  const { isPending, progress, error, mutate, reset } = useUpload<void>();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isPending,
    progress,
    error,
    start(request, onSuccess) {
      controllerRef.current = new AbortController();
      mutate({ ...request, signal: controllerRef.current.signal }, { onSuccess });
    },
    cancel() {
      reset();
      controllerRef.current?.abort();
    },
  };
}
