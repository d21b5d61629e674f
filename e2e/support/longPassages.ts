import type { CallApi, School } from './fixtures';
import { IHLAS_DURATION_MS } from './ihlasAudio';

export const YASIN_PART_ONE = {
  title: 'Yâsîn 1–12',
  surahNumber: 36,
  firstVerse: 1,
  lastVerse: 12,
};
export const AYETUL_KURSI = {
  title: "Âyetü'l-Kürsî",
  surahNumber: 2,
  firstVerse: 255,
  lastVerse: 255,
};

interface PlanItem {
  passage: { verses: { tokens: { wordIndex: number | null }[] }[] };
}

/** Adds `passage` to the plan. Its `wordTimings` divide the İhlâs file equally among the words. */
export async function addLongPassage(
  callApi: CallApi,
  { teacher, student, classId }: School,
  passage: typeof YASIN_PART_ONE,
): Promise<{ planItemId: string; wordTimings: object[] }> {
  await callApi(teacher, 'POST', `/classes/${classId}/plan-items`, {
    data: { sources: [{ type: 'quran', ...passage }] },
  });
  const { entries } = await callApi<{ entries: { planItemId: string }[] }>(student, 'GET', '/plan');
  const { planItemId } = entries.at(-1)!;
  const item = await callApi<PlanItem>(student, 'GET', `/plan-items/${planItemId}`);
  const wordIndexes = item.passage.verses
    .flatMap((verse) => verse.tokens)
    .flatMap((token) => token.wordIndex ?? []);
  const wordMs = Math.floor(IHLAS_DURATION_MS / wordIndexes.length);
  const wordTimings = wordIndexes.map((wordIndex) => ({
    wordIndex,
    startMs: wordIndex * wordMs,
    endMs: (wordIndex + 1) * wordMs,
  }));
  return { planItemId, wordTimings };
}
