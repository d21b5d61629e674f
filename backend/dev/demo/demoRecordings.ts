import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { AnalysisResult, Analyzer, WordTiming } from '../../src/analysis/analyzer.js';
import { decodeAudio } from '../../src/analysis/audio/decodeAudio.js';
import { SAMPLE_RATE } from '../../src/analysis/audio/samples.js';
import { tokenizeText } from '../../src/analysis/tokenizeText.js';
import type { TenantContext } from '../../src/context.js';
import { planItems } from '../../src/db/schema/plans.js';
import { encodeWav } from '../fixtures/audio.js';
import { findSyntheticAudioPath } from '../referenceAudio/syntheticAudio.js';

/** What the demo students "recite": the synthetic voice, whole or with a part silenced. */
export type DemoRecordings = Record<'complete' | 'wordMissed' | 'verseMissed', Buffer>;

/** The students share recordings, so the real analyzer needs to hear each only once. */
export function memoizeAnalyzer(analyzer: Analyzer): Analyzer {
  const resultByAudioHash = new Map<string, Promise<AnalysisResult>>();
  return {
    close: () => analyzer.close(),
    async analyze(request, signal) {
      const audioHash = hash('sha1', await readFile(request.audioPath));
      const result = resultByAudioHash.get(audioHash) ?? analyzer.analyze(request, signal);
      resultByAudioHash.set(audioHash, result);
      return result;
    },
  };
}

function silenceWords(samples: Float32Array, timings: WordTiming[]): Buffer {
  const editedSamples = samples.slice();
  for (const { startMs, endMs } of timings) {
    editedSamples.fill(0, (startMs * SAMPLE_RATE) / 1000, (endMs * SAMPLE_RATE) / 1000);
  }
  return encodeWav(editedSamples, SAMPLE_RATE);
}

/** The recordings of every plan item that has synthetic audio, by the item's id. */
export async function createDemoRecordings({
  db,
  dependencies: { analyzer, config },
}: TenantContext): Promise<Map<string, DemoRecordings>> {
  const recordingsByItemId = new Map<string, DemoRecordings>();
  for (const item of await db.select().from(planItems)) {
    const audioPath = findSyntheticAudioPath(item);
    if (!audioPath) continue;

    const signal = AbortSignal.timeout(config.analysisTimeoutMs);
    const { wordTimings } = await analyzer.analyze({ audioPath, text: item.text }, signal);
    const lastVerseIndexes = tokenizeText(item.text)
      .at(-1)
      ?.map((token) => token.wordIndex);
    const lastVerse = wordTimings.filter((timing) => lastVerseIndexes?.includes(timing.wordIndex));
    const samples = await decodeAudio(audioPath);
    recordingsByItemId.set(item.id, {
      complete: await readFile(audioPath),
      wordMissed: silenceWords(samples, lastVerse.slice(-2, -1)),
      verseMissed: silenceWords(samples, lastVerse),
    });
  }
  return recordingsByItemId;
}
