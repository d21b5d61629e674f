import { skipToken, useQuery } from '@tanstack/react-query';

import type { RemoteFile } from '../api/FileTransfers';
import { useUserServices } from '../context/SessionContext';
import type { ApiQuery } from './useApi';

/** Downloads a protected file once. `data` is its local path. A null `file` disables the query. */
export function useDownloadedFile(file: RemoteFile | null): ApiQuery<string> {
  const { transfers } = useUserServices();
  return useQuery({
    queryKey: ['downloadedFile', file],
    queryFn: file ? () => transfers.downloadFile(file) : skipToken,
    // The file system, not the cache, knows whether the file still exists.
    meta: { persist: false },
  });
}
