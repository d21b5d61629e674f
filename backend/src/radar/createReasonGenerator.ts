import type { Logger } from 'pino';
import { z } from 'zod';
import { composeReason } from './composeReason.js';
import type { RadarAlertType } from './evidence.js';
import { extractFigures } from './figures.js';
import type { RadarReasonGenerator, ReasonRequest } from './reasonGenerator.js';

const DEFAULT_TIMEOUT_MS = 60_000;
const MAX_REASON_LENGTH = 600;

const RULE_DESCRIPTIONS: Record<RadarAlertType, string> = {
  moodDecline: 'Sad or upset on 3 or more of the last 7 days. "previous" is the 7 days before.',
  inactivity: 'No practice, recitation, mood entry or study with a parent for 7 or more days.',
  repeatedFail: 'The last two attempts at a memorization item did not pass. Scores are out of 100.',
  scoreDrop: 'The mean recitation score of the last 7 days is over 15 below that of the 7 before.',
};

const choiceSchema = z.object({
  message: z.object({ content: z.string().trim().min(1).max(MAX_REASON_LENGTH) }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

interface LanguageModelSettings {
  /** The URL that `/chat/completions` is appended to. Without it every reason is composed. */
  llmBaseUrl?: string;
  llmModel?: string;
  /** Covers the requests for both languages. */
  timeoutMs?: number;
}

function buildMessages(request: ReasonRequest, languageName: string): object[] {
  const instructions = [
    'You explain an early-warning alert about schoolchildren to their teacher.',
    `Write one or two calm sentences of plain text in ${languageName}.`,
    'State only what the figures show. Do not name anyone, guess at causes or diagnose.',
  ];
  const facts = {
    rule: RULE_DESCRIPTIONS[request.type],
    studentCount: request.evidence.length,
    ...extractFigures(request),
  };
  return [
    { role: 'system', content: instructions.join(' ') },
    { role: 'user', content: JSON.stringify(facts) },
  ];
}

async function requestCompletion(url: string, body: object, signal: AbortSignal): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...body, temperature: 0.2, stream: false }),
    // The figures go to the configured host only.
    redirect: 'error',
    signal,
  });
  if (!response.ok) throw new Error(`The language model answered with status ${response.status}`);
  return completionSchema.parse(await response.json()).choices[0].message.content;
}

/** Asks the school's language model if one is configured. Otherwise, or on failure, composes. */
export function createReasonGenerator(
  { llmBaseUrl, llmModel, timeoutMs = DEFAULT_TIMEOUT_MS }: LanguageModelSettings,
  logger: Logger,
): RadarReasonGenerator {
  return {
    async generateReason(request) {
      if (!llmBaseUrl) return composeReason(request);

      const url = `${llmBaseUrl.replace(/\/$/, '')}/chat/completions`;
      const signal = AbortSignal.timeout(timeoutMs);
      const requestText = (languageName: string): Promise<string> =>
        requestCompletion(
          url,
          { model: llmModel, messages: buildMessages(request, languageName) },
          signal,
        );
      try {
        const text = { tr: await requestText('Turkish'), en: await requestText('English') };
        return { source: 'languageModel', text };
      } catch (error) {
        logger.warn({ err: error }, 'Language model request failed; composing the radar reason');
        return composeReason(request);
      }
    },
  };
}
