import {
  DownloadStatusError,
  type FileStore,
  type FileTransfer,
} from '../../../src/services/platformServices';

// Cache Storage keeps blobs across page reloads, as the document directory does across launches.
function openCache(): Promise<Cache> {
  return caches.open('document-directory');
}

function getCacheKey(path: string): string {
  return `${location.origin}/${encodeURIComponent(path)}`;
}

export async function readStoredFile(path: string): Promise<File> {
  const response = await (await openCache()).match(getCacheKey(path));
  if (response === undefined) {
    throw new Error(`No file exists at path "${path}"`);
  }
  const blob = await response.blob();
  return new File([blob], path.slice(path.lastIndexOf('/') + 1), { type: blob.type });
}

export async function writeStoredFile(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(getCacheKey(path), new Response(blob));
}

// XMLHttpRequest is used because fetch reports no upload progress.
function sendRequest(
  { url, headers, onProgress, signal }: FileTransfer,
  method: string,
  body: FormData | null,
): Promise<{ status: number; blob: Blob }> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    const progressSource = body === null ? request : request.upload;
    progressSource.onprogress = ({ lengthComputable, loaded, total }) => {
      if (lengthComputable) onProgress?.(loaded / total);
    };
    request.onload = () => resolve({ status: request.status, blob: request.response as Blob });
    request.onerror = () => reject(new Error(`${method} ${url} failed with a network error`));
    request.onabort = () => reject(new DOMException(`${method} ${url} was aborted`, 'AbortError'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const fileStore: FileStore = {
  async exists(path) {
    return (await (await openCache()).match(getCacheKey(path))) !== undefined;
  },
  write: (path, content) => writeStoredFile(path, new Blob([content.slice()])),
  async move(sourcePath, destinationPath) {
    await writeStoredFile(destinationPath, await readStoredFile(sourcePath));
    await fileStore.delete(sourcePath);
  },
  async delete(path) {
    await (await openCache()).delete(getCacheKey(path));
  },
  async deleteDirectory(path) {
    const cache = await openCache();
    const keyPrefix = getCacheKey(`${path}/`);
    const keys = (await cache.keys()).filter((key) => key.url.startsWith(keyPrefix));
    await Promise.all(keys.map((key) => cache.delete(key)));
  },
  async download(transfer) {
    const { status, blob } = await sendRequest(transfer, 'GET', null);
    if (status < 200 || status > 299) throw new DownloadStatusError(status);
    await writeStoredFile(transfer.path, blob);
  },
  async upload(upload) {
    const form = new FormData();
    Object.entries(upload.fields ?? {}).forEach(([name, value]) => form.append(name, value));
    form.append(upload.fieldName, await readStoredFile(upload.path));
    const { status, blob } = await sendRequest(upload, upload.method, form);
    return { status, body: await blob.text() };
  },
};
