import { skipToken, useQuery } from '@tanstack/react-query';

import type { RemoteFile } from '../api/FileTransfers';
import { useUserServices } from '../context/SessionContext';
import type { ApiQuery } from './useApi';

/** Downloads a protected file once. `data` is its local path. A null `source` disables the query. */
export function useDownloadedFile(source: RemoteFile | null): ApiQuery<string> {
  const { transfers } = useUserServices();
  return useQuery({
    queryKey: ['downloadedFile', source],
    queryFn: source ? () => transfers.downloadFile(source) : skipToken,
    // The file system, not the cache, knows whether the file still exists.
    meta: { persist: false },
  });
}
