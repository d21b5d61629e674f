import { createReadStream } from 'node:fs';
import path from 'node:path';
import { decodeChunked } from 'audio-decode';
import { createMp3Encoder } from 'wasm-media-encoders';
import { createResampler } from '../../analysis/audio/createResampler.js';
import { MAX_ITEM_DURATION_SEC } from '../../catalog/recitationDuration.js';
import type { InspectedAudio } from '../files/inspectAudio.js';

const OUTPUT_SAMPLE_RATE = 44_100;
/** Constant, because a player seeks by byte offset, which is exact only at a constant bit rate. */
const OUTPUT_KILOBITS_PER_SECOND = 96;

/** The files cannot become one reference recording. */
export class AudioJoinError extends Error {}

/** The extension selects the decoder: tag editors leave padding that defeats format detection. */
async function* readMonoChunks(filePath: string): AsyncGenerator<Float32Array> {
  const format = path.extname(filePath).slice(1).toLowerCase() as InspectedAudio['extension'];
  let resample: ReturnType<typeof createResampler> | undefined;
  try {
    for await (const { channelData, sampleRate } of decodeChunked(
      createReadStream(filePath),
      format,
    )) {
      const [left, right] = channelData;
      if (!left?.length) continue;
      resample ??= createResampler(sampleRate, OUTPUT_SAMPLE_RATE);
      yield resample(
        right ? left.map((sample, index) => (sample + (right[index] ?? 0)) / 2) : left,
      );
    }
    if (!resample) throw new RangeError(`The file has no ${format} audio`);
  } catch (cause) {
    throw new AudioJoinError(
      `${path.basename(filePath)} cannot be decoded: ${(cause as Error).message}`,
      { cause },
    );
  }
}

/** Decodes mp3, m4a and wav files of any sample rate, and encodes them as one mono mp3. */
export async function joinAudioFiles(filePaths: string[]): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 1,
    sampleRate: OUTPUT_SAMPLE_RATE,
    outputSampleRate: OUTPUT_SAMPLE_RATE,
    bitrate: OUTPUT_KILOBITS_PER_SECOND,
  });

  const chunks: Buffer[] = [];
  let sampleCount = 0;
  for (const filePath of filePaths) {
    for await (const samples of readMonoChunks(filePath)) {
      sampleCount += samples.length;
      if (sampleCount > MAX_ITEM_DURATION_SEC * OUTPUT_SAMPLE_RATE) {
        throw new AudioJoinError(`The verses last longer than ${MAX_ITEM_DURATION_SEC} s together`);
      }
      // The encoder reuses its output buffer, so each chunk is copied.
      chunks.push(Buffer.from(encoder.encode([samples])));
    }
  }
  return Buffer.concat([...chunks, encoder.finalize()]);
}
