import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { decodeChunked } from 'audio-decode';
import { fileTypeFromFile } from 'file-type';
import { createResampler } from './createResampler.js';
import { moveMp4IndexFirst } from './moveMp4IndexFirst.js';
import { concatenateSamples, SAMPLE_RATE } from './samples.js';

/** The upload limit of 300 s, with a margin for encoder padding and inexact headers. */
const MAX_DURATION_SECONDS = 310;
const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 192_000;
const CHUNK_BYTE_COUNT = 32_768;

const FORMATS_BY_EXTENSION: Record<string, Parameters<typeof decodeChunked>[1]> = {
  m4a: 'm4a',
  mp4: 'm4a',
  '3gp': 'm4a',
  mp3: 'mp3',
  wav: 'wav',
  opus: 'opus',
  ogg: 'oga',
};

async function* readMp4Chunks(audioPath: string): AsyncGenerator<Uint8Array> {
  for (const box of moveMp4IndexFirst(await readFile(audioPath))) {
    for (let start = 0; start < box.length; start += CHUNK_BYTE_COUNT) {
      yield box.subarray(start, start + CHUNK_BYTE_COUNT);
    }
  }
}

/** Also clamps to ±1 and replaces NaN, either of which a floating-point WAV can hold. */
function mixToMono(channels: Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0]!.length);
  const gain = 1 / channels.length;
  for (const channel of channels) {
    for (let index = 0; index < mono.length; index++) {
      const sample = channel[index]!;
      mono[index]! += gain * (Math.abs(sample) <= 1 ? sample : Math.sign(sample) || 0);
    }
  }
  return mono;
}

/**
 * Decodes an m4a, mp3, wav or ogg file to mono at `SAMPLE_RATE`. It decodes in chunks and counts
 * the samples, so a header that understates the duration cannot exhaust memory.
 * @throws if the file is missing, damaged, in another format or too long.
 */
export async function decodeAudio(audioPath: string): Promise<Float32Array> {
  const extension = (await fileTypeFromFile(audioPath))?.ext ?? 'unknown';
  const format = FORMATS_BY_EXTENSION[extension];
  if (!format) throw new TypeError(`File type "${extension}" is not a supported audio format`);

  const source = format === 'm4a' ? readMp4Chunks(audioPath) : createReadStream(audioPath);
  const chunks: Float32Array[] = [];
  let sampleCount = 0;
  let resample: ReturnType<typeof createResampler> | undefined;
  for await (const { channelData, sampleRate } of decodeChunked(source, format)) {
    if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
      throw new RangeError(
        `sampleRate must be from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}, received ${sampleRate}`,
      );
    }
    resample ??= createResampler(sampleRate, SAMPLE_RATE);
    const chunk = resample(mixToMono(channelData));
    chunks.push(chunk);
    sampleCount += chunk.length;
    if (sampleCount > MAX_DURATION_SECONDS * SAMPLE_RATE) {
      throw new RangeError(`Audio is longer than ${MAX_DURATION_SECONDS} s`);
    }
  }
  if (sampleCount === 0) throw new RangeError('Audio has no samples');
  return concatenateSamples(chunks);
}
