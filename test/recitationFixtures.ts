import type { Schemas } from '../src/api/types';

const WORDS_PER_VERSE = 3;

/** Three verses of three words. The text of a word is `word` followed by its index. */
export const verses: Schemas['Verse'][] = [0, 1, 2].map((verseIndex) => ({
  number: verseIndex + 1,
  transliteration: null,
  tokens: Array.from({ length: WORDS_PER_VERSE }, (_, offset) => {
    const wordIndex = verseIndex * WORDS_PER_VERSE + offset;
    return { text: `word${wordIndex}`, wordIndex };
  }),
}));

/** Word n is heard from n.3 s to n.8 s. */
export const wordTimings: Schemas['WordTiming'][] = Array.from(
  { length: verses.length * WORDS_PER_VERSE },
  (_, wordIndex) => ({ wordIndex, startMs: wordIndex * 1000 + 300, endMs: wordIndex * 1000 + 800 }),
);

export const planItem: Schemas['PlanItemDetail'] = {
  id: 'item-1',
  kind: 'surah',
  title: 'Kevser Suresi',
  passage: { besmele: null, verses },
  meaning: null,
  referenceAudio: {
    file: { id: 'reference-file', extension: 'mp3', byteCount: 1000 },
    durationMs: 10_000,
    reciterName: 'Ahmet Yılmaz',
    isSynthetic: false,
    alignmentStatus: 'matched',
    wordTimings,
  },
};

/** A recitation of `planItem` that the assistant passed with `errors`. */
export function createRecitation(
  errors: Schemas['FeedbackError'][] = [],
): Schemas['RecitationDetail'] {
  return {
    id: 'recitation-1',
    studentId: 'student-1',
    studentName: 'Zeynep Demir',
    className: '5/A',
    planItemId: planItem.id,
    planItemTitle: planItem.title,
    planItem,
    attemptNumber: 1,
    durationMs: 10_000,
    audioFile: { id: 'recitation-file', extension: 'm4a', byteCount: 1000 },
    status: 'awaitingReview',
    failureReason: null,
    aiScore: 84,
    aiFeedback: { errors, strengths: [], wordTimings, waveform: [] },
    teacherGrade: null,
    teacherComment: null,
    teacherName: null,
    passed: true,
    passOverride: null,
    appliedPassingGrade: 70,
    classPassingGrade: 70,
    isPendingReview: true,
    gradedAt: null,
    createdAt: '2027-01-09T15:42:00.000Z',
  };
}
