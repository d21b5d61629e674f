import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import type { FileExtension } from '../../db/schema/storedFiles.js';
import { ApiError } from '../../errors/apiError.js';
import { inspectAudio } from '../files/inspectAudio.js';

export const MAX_MATERIAL_MEGABYTES = 50;
/** Scanners and signing tools pad a PDF after its end marker. */
const PDF_TRAILER_BYTE_COUNT = 64 * 1024;

export interface MaterialFile {
  temporaryPath: string;
  extension: FileExtension;
  /** Null for a PDF. */
  durationMs: number | null;
}

async function hasPdfEndMarker(filePath: string): Promise<boolean> {
  const start = Math.max(0, (await stat(filePath)).size - PDF_TRAILER_BYTE_COUNT);
  return (await buffer(createReadStream(filePath, { start }))).includes('%%EOF');
}

/** Judges a file by its content. Throws unless it is a complete PDF or supported audio. */
export async function inspectMaterialFile(temporaryPath: string): Promise<MaterialFile> {
  if ((await fileTypeFromFile(temporaryPath))?.ext === 'pdf') {
    if (!(await hasPdfEndMarker(temporaryPath))) throw new ApiError('pdfCorrupt');
    return { temporaryPath, extension: 'pdf', durationMs: null };
  }
  try {
    return await inspectAudio(temporaryPath);
  } catch (error) {
    const isOtherFormat = error instanceof ApiError && error.code !== 'audioCorrupt';
    throw isOtherFormat ? new ApiError('materialFormatUnsupported') : error;
  }
}
