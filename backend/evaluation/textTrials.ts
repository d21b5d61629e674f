import type { FeedbackError } from '../src/analysis/analyzer.js';
import {
  assessRecitation,
  type Assessment,
  type ScoredAudio,
} from '../src/analysis/assessRecitation.js';
import { tokenizeText } from '../src/analysis/tokenizeText.js';
import { BESMELE } from '../src/catalog/quran.js';
import type { Recording } from './corpus.js';
import { createOutcome, PASSING_SCORE, type Outcome } from './figures.js';
import { drawIndex, drawItem, type Random } from './random.js';

/** A recording gets one trial of each kind per this many words, and at least one. */
const WORDS_PER_TRIAL = 4;
const MIN_WORD_COUNT_FOR_REMOVAL = 3;

export function isPassing({ score }: Assessment): boolean {
  return score !== null && score >= PASSING_SCORE;
}

export function hasError(
  assessment: Assessment,
  type: FeedbackError['type'],
  wordIndex: number,
): boolean {
  return assessment.errors.some((error) => error.type === type && error.wordIndex === wordIndex);
}

export function listWords(text: string): string[] {
  return tokenizeText(text)
    .flat()
    .flatMap((token) => (token.wordIndex === null ? [] : token.text));
}

function replaceWord(text: string, wordIndex: number, replacement: string): string {
  return tokenizeText(text)
    .map((tokens) =>
      tokens.map((token) => (token.wordIndex === wordIndex ? replacement : token.text)).join(' '),
    )
    .join('\n');
}

function removeMarks(text: string): string {
  return text.replace(/\p{M}/gu, '');
}

/** Draws a word of the corpus whose letters differ from those of every word in `excludedWords`. */
function drawOtherWord(random: Random, texts: string[], excludedWords: string[]): string {
  const word = drawItem(random, listWords(drawItem(random, texts)));
  const isExcluded = excludedWords.map(removeMarks).includes(removeMarks(word));
  return isExcluded ? drawOtherWord(random, texts, excludedWords) : word;
}

/** Draws a text with no verse that the recording holds, or may hold as its opening Besmele. */
function drawOtherText(random: Random, texts: string[], recitedText: string): string {
  const text = drawItem(random, texts);
  const overlaps =
    text.includes(recitedText) ||
    text.split('\n').some((verse) => `${BESMELE} ${recitedText}`.includes(verse));
  return overlaps ? drawOtherText(random, texts, recitedText) : text;
}

function assessUnedited(recording: Recording, audio: ScoredAudio): Outcome[] {
  const assessment = assessRecitation(audio, recording.text);
  const total = listWords(recording.text).length;
  const addedCount = assessment.errors.filter((error) => error.type === 'addedWord').length;
  const outcomes: Outcome[] = [
    createOutcome('correctPasses', isPassing(assessment)),
    { figure: 'falseMissedWord', count: total - assessment.wordTimings.length, total },
  ];
  // A lesson holds the teacher's talk, which is rightly reported as added words.
  if (recording.label === 'lesson recording') return outcomes;
  return [...outcomes, { figure: 'falseAddedWord', count: addedCount, total }];
}

export interface TextEdits {
  wordIndex: number;
  /** A foreign word stands at `wordIndex`, before the original word or in its place. */
  withInsertedWord: string;
  withReplacedWord: string;
  withRemovedWord: string;
  withInsertedVerse: string;
  otherText: string;
}

/** Draws the edited versions of `text`. `texts` supplies the foreign words and verses. */
export function drawTextEdits(text: string, texts: string[], random: Random): TextEdits[] {
  const words = listWords(text);
  const verses = text.split('\n');
  return Array.from({ length: Math.max(1, Math.floor(words.length / WORDS_PER_TRIAL)) }, () => {
    const wordIndex = drawIndex(random, words.length);
    const otherWord = drawOtherWord(
      random,
      texts,
      words.slice(Math.max(0, wordIndex - 1), wordIndex + 2),
    );
    const otherText = drawOtherText(random, texts, text);
    const otherVerse = drawItem(random, otherText.split('\n'));
    return {
      wordIndex,
      withInsertedWord: replaceWord(text, wordIndex, `${otherWord} ${words[wordIndex]}`),
      withReplacedWord: replaceWord(text, wordIndex, otherWord),
      withRemovedWord: replaceWord(text, wordIndex, ''),
      withInsertedVerse: verses
        .toSpliced(drawIndex(random, verses.length + 1), 0, otherVerse)
        .join('\n'),
      otherText,
    };
  });
}

/**
 * Simulates mistakes by editing the expected text: a word or verse put into it was skipped by the
 * reciter, and a word taken out of it was added.
 */
export function runTextTrials(
  recording: Recording,
  audio: ScoredAudio,
  texts: string[],
  random: Random,
): Outcome[] {
  const outcomes = assessUnedited(recording, audio);
  for (const edits of drawTextEdits(recording.text, texts, random)) {
    const isFound = (text: string, type: FeedbackError['type']): boolean =>
      hasError(assessRecitation(audio, text), type, edits.wordIndex);
    outcomes.push(
      createOutcome('skippedWordFound', isFound(edits.withInsertedWord, 'missedWord')),
      createOutcome('substitutedWordFound', isFound(edits.withReplacedWord, 'missedWord')),
      createOutcome('wrongPassageFails', !isPassing(assessRecitation(audio, edits.otherText))),
      createOutcome(
        'skippedVersePasses',
        isPassing(assessRecitation(audio, edits.withInsertedVerse)),
      ),
    );
    if (listWords(recording.text).length >= MIN_WORD_COUNT_FOR_REMOVAL) {
      outcomes.push(createOutcome('addedWordFound', isFound(edits.withRemovedWord, 'addedWord')));
    }
  }
  return outcomes;
}
