import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

import { createTemporaryPath } from '../filePaths';
import { DownloadStatusError, type FileStore } from '../platformServices';

export function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Moves the file at the absolute `sourceUri` to the relative `destinationPath`. */
export async function moveIntoStore(sourceUri: string, destinationPath: string): Promise<void> {
  await new File(sourceUri).move(prepareDestination(destinationPath), { overwrite: true });
}

/** Reads the bytes from `begin` up to, but not including, `end`. */
export function readStoredRange(path: string, begin: number, end: number): Uint8Array {
  const handle = getStoredFile(path).open(FileMode.ReadOnly);
  try {
    handle.offset = begin;
    return handle.readBytes(end - begin);
  } finally {
    handle.close();
  }
}

// expo-file-system's synchronous calls throw; FileStore reports every failure as a rejection.
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

// The HTTP status appears only in the message: "status 404" on iOS, "status: 404" on Android.
function convertDownloadError(error: unknown): unknown {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  return status === undefined ? error : new DownloadStatusError(Number(status));
}

export const fileStore: FileStore = {
  exists: (path) => runAsPromise(() => getStoredFile(path).exists),
  write: (path, content) => runAsPromise(() => prepareDestination(path).write(content)),
  move: (sourcePath, destinationPath) =>
    moveIntoStore(getStoredFile(sourcePath).uri, destinationPath),
  delete: (path) => runAsPromise(() => deleteIfExists(getStoredFile(path))),
  deleteDirectory: (path) =>
    runAsPromise(() => deleteIfExists(new Directory(Paths.document, path))),

  async download({ url, path, headers, onProgress, signal }) {
    // Android streams into the destination, so a failed download leaves a partial file there.
    const partialFile = prepareDestination(createTemporaryPath('download'));
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => {
          if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
        },
      });
    } catch (error) {
      deleteIfExists(partialFile);
      throw convertDownloadError(error);
    }
    await moveIntoStore(partialFile.uri, path);
  },

  // expo/fetch throws on { uri, name, type } form parts and reports no progress, so File sends itself.
  async upload({ url, path, method, fieldName, fields, headers, onProgress, signal }) {
    const { status, body } = await getStoredFile(path).upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      fieldName,
      parameters: fields,
      headers,
      signal,
      // The default iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
    });
    return { status, body };
  },
};
