import { useMutation, type MutationMeta, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ApiError } from '../api/ApiError';
import type { UploadRequest } from '../api/FileTransfers';
import { useUserServices } from '../context/SessionContext';

type UploadVariables = Omit<UploadRequest, 'onProgress'>;

export type UploadMutation<Result> = UseMutationResult<Result, ApiError, UploadVariables> & {
  /** The uploaded fraction, from 0 to 1. */
  progress: number;
};

/** A mutation that uploads one file as multipart form data. */
export function useUpload<Result>(meta?: MutationMeta): UploadMutation<Result> {
  const { transfers } = useUserServices();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation<Result, ApiError, UploadVariables>({
    meta,
    onMutate: () => setProgress(0),
    mutationFn: (request) => transfers.uploadFile({ ...request, onProgress: setProgress }),
  });
  return { ...mutation, progress };
}
