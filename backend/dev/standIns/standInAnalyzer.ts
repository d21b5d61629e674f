import { once } from 'node:events';
import path from 'node:path';
import type { AnalysisResult, Analyzer } from '../../src/analysis/analyzer.js';
import { createAnalyzer } from '../../src/analysis/createAnalyzer.js';

/** A chosen result (`{ score: 65 }`), an error, a stall until the timeout, or the real analyzer. */
export type AnalyzerBehavior = Partial<AnalysisResult> | 'error' | 'stall' | 'real';

export interface StandInAnalyzer extends Analyzer {
  setBehavior(institutionId: string, behavior: AnalyzerBehavior): void;
  /** Ends every stall with an error, so that the worker can stop. */
  releaseStalls(): void;
  /** Ends the stalls of one institution with an error, which frees their worker slots. */
  releaseInstitutionStalls(institutionId: string): void;
}

export const EMPTY_RESULT: AnalysisResult = {
  score: null,
  failureReason: null,
  errors: [],
  strengths: [],
  wordTimings: [],
  wordPitches: [],
  waveform: [],
};

export function createStandInAnalyzer(defaultBehavior: AnalyzerBehavior): StandInAnalyzer {
  const behaviorByInstitutionId = new Map<string, AnalyzerBehavior>();
  const stallRelease = new AbortController();
  const stallReleaseByInstitutionId = new Map<string, AbortController>();
  let realAnalyzer: Analyzer | undefined;

  function getStallRelease(institutionId: string): AbortController {
    const release = stallReleaseByInstitutionId.get(institutionId) ?? new AbortController();
    stallReleaseByInstitutionId.set(institutionId, release);
    return release;
  }

  return {
    setBehavior: (institutionId, behavior) =>
      void behaviorByInstitutionId.set(institutionId, behavior),
    releaseStalls: () => stallRelease.abort(),
    releaseInstitutionStalls: (institutionId) => getStallRelease(institutionId).abort(),

    async analyze(request, signal) {
      // Disk storage keeps each institution's files in a directory named after its id.
      const institutionId = path.basename(path.dirname(request.audioPath));
      const behavior = behaviorByInstitutionId.get(institutionId) ?? defaultBehavior;

      if (typeof behavior === 'object') return { ...EMPTY_RESULT, ...behavior };
      if (behavior === 'real') return (realAnalyzer ??= createAnalyzer()).analyze(request, signal);
      if (behavior === 'stall') {
        const releaseSignal = AbortSignal.any([
          stallRelease.signal,
          getStallRelease(institutionId).signal,
        ]);
        if (!releaseSignal.aborted) await once(signal, 'abort', { signal: releaseSignal });
      }
      throw new Error(`The stand-in analyzer is set to "${behavior}"`);
    },

    async close() {
      await realAnalyzer?.close();
    },
  };
}
