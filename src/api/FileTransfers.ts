import { createTemporaryPath, TEMPORARY_DIRECTORY } from '../services/filePaths';
import {
  DownloadStatusError,
  type FileUpload,
  type PlatformServices,
  type UploadResponse,
} from '../services/platformServices';
import { ApiError, createResponseError } from './ApiError';
import { runNetworkCall } from './runNetworkCall';
import type { TokenManager } from './TokenManager';
import type { Schemas } from './types';

export interface RemoteFile {
  /** Path on the server, for example `/recitations/42/audio`. */
  urlPath: string;
  file: Pick<Schemas['StoredFile'], 'id' | 'extension'>;
  /** Keeps the download only until the next launch, so that reviewed recordings do not accumulate. */
  isTemporary?: boolean;
}

export interface UploadRequest extends Omit<FileUpload, 'url' | 'headers' | 'fieldName'> {
  urlPath: string;
}

const TRANSFER_TIMEOUT_MS = 10 * 60_000;

function parseUploadResponse<Result>({ status, body }: UploadResponse): Result {
  if (status < 200 || status > 299) throw createResponseError(status, body);
  try {
    return (status === 204 ? undefined : JSON.parse(body)) as Result;
  } catch {
    throw createResponseError(status, body);
  }
}

/** The platform exposes only the status of a failed download, not its body. */
function createDownloadError({ status, message }: DownloadStatusError): ApiError {
  if (status === 401) return new ApiError('unauthenticated', message, { status });
  if (status === 403 || status === 404) return new ApiError('notFound', message, { status });
  return createResponseError(status, '');
}

/** One user's authenticated uploads and downloads. */
export class FileTransfers {
  private readonly pendingDownloads = new Map<string, Promise<void>>();
  private readonly abortController = new AbortController();

  constructor(
    private readonly platform: Pick<PlatformServices, 'apiUrl' | 'files'>,
    private readonly tokenManager: TokenManager,
    private readonly downloadDirectory: string,
  ) {}

  /** Sends the file at `request.path` as multipart form data and resolves to the JSON response. */
  async uploadFile<Result>({ urlPath, ...request }: UploadRequest): Promise<Result> {
    const { apiUrl, files } = this.platform;
    // The platform rejects for a missing file as for a network error, which a queue would retry.
    if (!(await files.exists(request.path))) {
      throw new ApiError('fileMissing', `No file exists at path "${request.path}"`);
    }
    return this.runTransfer(request.signal ?? this.abortController.signal, async (options) => {
      const response = await files.upload({
        ...request,
        ...options,
        url: apiUrl + urlPath,
        fieldName: 'file',
      });
      return parseUploadResponse<Result>(response);
    });
  }

  /** Resolves to the local path. A file that was downloaded before needs no connection. */
  async downloadFile({ urlPath, file, isTemporary }: RemoteFile): Promise<string> {
    const permanentPath = `${this.downloadDirectory}/${file.id}.${file.extension}`;
    const path = isTemporary ? `${TEMPORARY_DIRECTORY}/${permanentPath}` : permanentPath;
    let download = this.pendingDownloads.get(path);
    if (!download) {
      download = this.downloadIfMissing(urlPath, path).finally(() => {
        this.pendingDownloads.delete(path);
      });
      this.pendingDownloads.set(path, download);
    }
    await download;
    return path;
  }

  /** Downloads a generated document, such as a report, to a new temporary path. */
  async downloadExport(urlPath: string, fileName: string): Promise<string> {
    const path = createTemporaryPath(fileName);
    await this.downloadIfMissing(urlPath, path);
    return path;
  }

  /** Aborts every transfer without a `signal` of its own, so that none completes after sign-out. */
  dispose(): void {
    this.abortController.abort();
  }

  private async downloadIfMissing(urlPath: string, path: string): Promise<void> {
    const { apiUrl, files } = this.platform;
    if (await files.exists(path)) return;
    await this.runTransfer(this.abortController.signal, async (options) => {
      try {
        await files.download({ ...options, url: apiUrl + urlPath, path });
      } catch (error) {
        throw error instanceof DownloadStatusError ? createDownloadError(error) : error;
      }
    });
  }

  private runTransfer<Result>(
    callerSignal: AbortSignal | undefined,
    transfer: (options: Pick<FileUpload, 'headers' | 'signal'>) => Promise<Result>,
  ): Promise<Result> {
    return this.tokenManager.runAuthorized((accessToken) => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      return runNetworkCall((signal) => transfer({ headers, signal }), {
        timeoutMs: TRANSFER_TIMEOUT_MS,
        signal: callerSignal,
      });
    });
  }
}
