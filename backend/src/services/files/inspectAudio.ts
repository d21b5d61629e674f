import { readFile } from 'node:fs/promises';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { MAX_ITEM_DURATION_SEC } from '../../catalog/recitationDuration.js';
import { ApiError } from '../../errors/apiError.js';
import { measureAudio } from './measureAudio.js';

/** The limits of a recitation or a reference recording. */
export const RECORDING_LIMITS = {
  maxMegabytes: 60,
  minSeconds: 3,
  maxSeconds: MAX_ITEM_DURATION_SEC,
};

const HEADER_BYTE_COUNT = 4096;

export interface InspectedAudio {
  temporaryPath: string;
  extension: 'm4a' | 'mp3' | 'wav';
  durationMs: number;
}

/** The formats that both phones play, by detected file type. Android labels its m4a as mp4. */
const SUPPORTED_FORMATS: Record<string, { extension: InspectedAudio['extension']; codec: RegExp }> =
  {
    m4a: { extension: 'm4a', codec: /AAC/ },
    mp4: { extension: 'm4a', codec: /AAC/ },
    '3gp': { extension: 'm4a', codec: /AAC/ },
    mp3: { extension: 'mp3', codec: /Layer 3/ },
    // 65534 is WAVE_FORMAT_EXTENSIBLE, which 24-bit PCM uses.
    wav: { extension: 'wav', codec: /^PCM$|^IEEE_FLOAT$|65534/ },
  };

/** The size that a WAV's RIFF header or an mp3's Xing header declares, or 0 without one. */
function readDeclaredByteCount(header: Buffer, extension: InspectedAudio['extension']): number {
  if (extension === 'wav') {
    const riffByteCount = header.readUInt32LE(4);
    // Streaming writers cannot seek back and leave a placeholder near 2^31 or 2^32.
    return riffByteCount < 2 ** 30 ? riffByteCount : 0;
  }
  // eslint-disable-next-line no-control-regex -- 0x0F is the header's flag byte.
  const xingMatch = /(?:Xing|Info)\0\0\0\x0F.{8}/s.exec(header.toString('latin1'));
  return extension === 'mp3' && xingMatch ? header.readUInt32BE(xingMatch.index + 12) : 0;
}

async function inspectFile(temporaryPath: string): Promise<InspectedAudio> {
  const bytes = await readFile(temporaryPath);
  if (bytes.length === 0) throw new ApiError('audioEmpty');

  const supportedFormat = SUPPORTED_FORMATS[(await fileTypeFromBuffer(bytes))?.ext ?? ''];
  if (!supportedFormat) throw new ApiError('audioFormatUnsupported');
  const { extension, codec } = supportedFormat;

  const { format, seconds } = await measureAudio(extension, bytes, temporaryPath).catch(() => {
    throw new ApiError('audioCorrupt');
  });
  if (!Number.isFinite(seconds)) throw new ApiError('audioCorrupt');
  if (format.hasVideo || !codec.test(format.codec ?? '')) {
    throw new ApiError('audioFormatUnsupported');
  }

  const header = bytes.subarray(0, HEADER_BYTE_COUNT);
  if (readDeclaredByteCount(header, extension) > bytes.length) throw new ApiError('audioCorrupt');

  return { temporaryPath, extension, durationMs: Math.round(seconds * 1000) };
}

/** An inspection holds the whole file in memory. */
const queueInspection = pLimit(2);

/** Judges a file by its content. Throws unless it is complete audio in a supported format. */
export function inspectAudio(temporaryPath: string): Promise<InspectedAudio> {
  return queueInspection(() => inspectFile(temporaryPath));
}

/** `inspectAudio`, with the duration range of `RECORDING_LIMITS`. */
export async function inspectRecording(temporaryPath: string): Promise<InspectedAudio> {
  const { minSeconds, maxSeconds } = RECORDING_LIMITS;
  const audio = await inspectAudio(temporaryPath);
  if (audio.durationMs < minSeconds * 1000) {
    throw new ApiError('audioTooShort', { minSeconds });
  }
  // Whole seconds, because an encoder pads 300 s of audio by a frame or two.
  if (Math.round(audio.durationMs / 1000) > maxSeconds) {
    throw new ApiError('audioTooLong', { maxSeconds });
  }
  return audio;
}
