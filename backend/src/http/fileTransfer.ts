import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../errors/apiError.js';
import type { Download, FileStorage, UploadedFile } from '../storage/fileStorage.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FIELD_BYTES = 256 * 1024;
const MAX_FIELD_COUNT = 20;

interface Upload {
  request: Request;
  response: Response;
  maxMegabytes: number;
}

/** Streams the `file` part to a temporary file, which is removed when `consumeFile` settles. */
export async function withUploadedFile<Result>(
  storage: FileStorage,
  upload: Upload,
  consumeFile: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  const file = await receiveFile(storage, upload);
  try {
    return await consumeFile(file);
  } finally {
    await rm(file.path, { force: true });
  }
}

async function receiveFile(
  storage: FileStorage,
  { request, response, maxMegabytes }: Upload,
): Promise<UploadedFile> {
  const fileSize = maxMegabytes * BYTES_PER_MEGABYTE;
  if (Number(request.headers['content-length']) > fileSize + MAX_FIELD_BYTES) {
    throw new ApiError('fileTooLarge', { maxMegabytes });
  }

  const parseMultipart = multer({
    dest: storage.temporaryDirectory,
    defParamCharset: 'utf8',
    limits: { fileSize, files: 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
  }).single('file');

  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('fileTooLarge', { maxMegabytes });
    }
    // A failed system call, such as a write to a full disk, is the server's fault and retryable.
    if (!(error instanceof Error) || 'syscall' in error) throw error;
    throw new ApiError('invalidRequest', { reason: error.message });
  }

  if (!request.file) throw new ApiError('fileMissing');
  return { path: request.file.path, originalName: request.file.originalname };
}

export function sendDownload(response: Response, download: Download): void {
  response.attachment(download.fileName);
  if ('bytes' in download) response.send(download.bytes);
  else response.sendFile(download.path, { cacheControl: false, dotfiles: 'allow' });
}
