import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { FRAME_SAMPLE_COUNT, STATE_COUNT } from './frames.js';

const MODEL_PATH = path.join(import.meta.dirname, '../../../models/acoustic.onnx');
/** Inference runs on blocks of at most 20 s, which bounds memory and follows changes in level. */
const MAX_BLOCK_FRAME_COUNT = 1000;
/** Covers the network's context on each side of a frame. */
const OVERLAP_FRAME_COUNT = 24;

export interface AcousticModel {
  /** Returns `STATE_COUNT` log scores per frame, row by row. */
  scoreFrames(samples: Float32Array): Promise<Float32Array>;
}

export async function loadAcousticModel(): Promise<AcousticModel> {
  const session = await InferenceSession.create(MODEL_PATH, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // A memory pattern is cached per input length, and nearly every recording has a new one.
    enableMemPattern: false,
  });

  async function scoreBlock(
    samples: Float32Array,
    start: number,
    end: number,
  ): Promise<Float32Array> {
    const paddedStart = Math.max(0, start - OVERLAP_FRAME_COUNT);
    const block = samples.subarray(
      paddedStart * FRAME_SAMPLE_COUNT,
      (end + OVERLAP_FRAME_COUNT) * FRAME_SAMPLE_COUNT,
    );
    const outputs = await session.run({ samples: new Tensor(block, [1, block.length]) });
    const scores = outputs.scores!.data as Float32Array;
    return scores.subarray((start - paddedStart) * STATE_COUNT, (end - paddedStart) * STATE_COUNT);
  }

  return {
    async scoreFrames(samples) {
      const frameCount = Math.floor(samples.length / FRAME_SAMPLE_COUNT);
      const blockFrameCount = Math.ceil(frameCount / Math.ceil(frameCount / MAX_BLOCK_FRAME_COUNT));
      const frameScores = new Float32Array(frameCount * STATE_COUNT);
      for (let start = 0; start < frameCount; start += blockFrameCount) {
        const end = Math.min(frameCount, start + blockFrameCount);
        frameScores.set(await scoreBlock(samples, start, end), start * STATE_COUNT);
      }
      return frameScores;
    },
  };
}
