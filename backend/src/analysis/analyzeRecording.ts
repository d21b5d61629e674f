import type { AcousticModel } from './acoustics/acousticModel.js';
import { buildObservations } from './acoustics/buildObservations.js';
import type { AnalysisRequest, AnalysisResult } from './analyzer.js';
import { assessRecitation, createFailure, type ScoredAudio } from './assessRecitation.js';
import { decodeAudio } from './audio/decodeAudio.js';
import { measurePeaks } from './audio/samples.js';

const WAVEFORM_SLICE_COUNT = 64;
/** The waveform is scaled to its highest peak, but near-silence is not scaled up beyond this. */
const MIN_WAVEFORM_SCALE = 0.05;

function computeWaveform(samples: Float32Array): number[] {
  const peaks = measurePeaks(samples, WAVEFORM_SLICE_COUNT);
  const scale = Math.max(MIN_WAVEFORM_SCALE, ...peaks);
  return peaks.map((peak) => Number((peak / scale).toFixed(2)));
}

export async function scoreAudio(
  model: AcousticModel,
  samples: Float32Array,
): Promise<ScoredAudio> {
  return { samples, observations: buildObservations(await model.scoreFrames(samples)) };
}

/** The whole analysis, on the calling thread. The server reaches it through `createAnalyzer`. */
export async function analyzeRecording(
  model: AcousticModel,
  { audioPath, text, reference }: AnalysisRequest,
): Promise<AnalysisResult> {
  // The decoders throw plain errors on damaged input, so every decoding error means the same.
  const samples = await decodeAudio(audioPath).catch(() => null);
  if (!samples) return { ...createFailure('unreadableAudio'), waveform: [] };
  const assessment = assessRecitation(await scoreAudio(model, samples), text, reference);
  return { ...assessment, waveform: computeWaveform(samples) };
}
