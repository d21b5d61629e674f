import { tokenizeText } from '../tokenizeText.js';
import { createSegment, parseWord, type ParsedWord, type Segment } from './parseWord.js';
import type { Pronunciation } from './phonemes.js';
import { renderPhones } from './renderPhones.js';

export interface TextWord {
  verseIndex: number;
  /** True at the end of a verse and before a pause mark or punctuation. */
  allowsPause: boolean;
  /** Every accepted reading; never empty. The first is that of continuous recitation. */
  pronunciations: Pronunciation[];
}

/** Every Quranic pause mark except لا ("do not stop"), and punctuation. */
const PAUSE_MARK = /[\u06D6-\u06D8]|[\u06DA-\u06DC]|\u0615|\u0617|\p{P}/u;

function replaceLast(segments: Segment[], changes: Partial<Segment>): Segment[] {
  return segments.with(-1, { ...segments.at(-1)!, ...changes });
}

function getWrittenForm({ segments, hasTanwin }: ParsedWord): Segment[] {
  return hasTanwin ? [...segments, createSegment('n', null)] : segments;
}

function getPausalForm({ segments, hasTanwin, endsInTaMarbuta }: ParsedWord): Segment[] {
  const last = segments.at(-1)!;
  const previous = segments.at(-2);
  if (endsInTaMarbuta) return replaceLast(segments, { consonant: 'h', vowel: null });
  if (hasTanwin && last.vowel === 'a') return replaceLast(segments, { isLong: true });
  if (last.isLong || !previous) return segments;
  const ending = `${previous.vowel}${last.consonant}`;
  if (!last.isDoubled && (ending === 'uw' || ending === 'iy')) {
    return replaceLast(segments.slice(0, -1), { isLong: true });
  }
  return replaceLast(segments, { vowel: null });
}

function getContinuingForm(word: ParsedWord, nextWord: ParsedWord): Segment[] {
  const segments = getWrittenForm(word);
  const last = segments.at(-1)!;
  if (nextWord.waslVowel !== null) {
    return replaceLast(segments, { vowel: last.vowel ?? 'i', isLong: false });
  }
  const previous = segments.at(-2);
  const hasSila =
    last.consonant === 'h' &&
    (last.vowel === 'u' || last.vowel === 'i') &&
    previous?.isLong === false &&
    previous.vowel !== null;
  return hasSila ? replaceLast(segments, { isLong: true }) : segments;
}

/** Returns `segments` as joined to the previous word and as read after a pause. */
function listOnsetForms(segments: Segment[], { waslVowel }: ParsedWord): Segment[][] {
  if (waslVowel === null) return [segments];
  const forms = [segments, [createSegment('hamza', waslVowel), ...segments]];
  const first = segments[0]!;
  // The lam of Allah is light when the previous word ends in a kasra.
  if (first.consonant === 'L') forms.push(segments.with(0, { ...first, consonant: 'l' }));
  return forms;
}

function removeDuplicates(pronunciations: Pronunciation[]): Pronunciation[] {
  const keys = pronunciations.map((phones) => phones.map((phone) => phone.phoneme).join(' '));
  return pronunciations.filter((_, index) => keys.indexOf(keys[index]!) === index);
}

function listPronunciations(word: ParsedWord, nextWord: ParsedWord | undefined): Pronunciation[] {
  const renderForm = (segments: Segment[], following?: ParsedWord): Pronunciation[] =>
    listOnsetForms(segments, word).map((form) =>
      renderPhones(form, {
        nextConsonant: following?.segments[0]!.consonant,
        isDisjointLetters: word.isDisjointLetters,
      }),
    );

  const continuing = nextWord ? renderForm(getContinuingForm(word, nextWord), nextWord) : [];
  // Learners also read a word as written. A gunne that they leave out must still be measured.
  const written = renderForm(getWrittenForm(word));
  if (continuing[0]?.at(-1)?.lengthRule === 'gunne') {
    for (const phones of written) phones.at(-1)!.lengthRule = 'gunne';
  }
  const pausal = renderForm(getPausalForm(word));
  const pronunciations = nextWord
    ? [...continuing, ...written, ...pausal]
    : [...pausal, ...written];
  const withoutKalkale = pronunciations.map((phones) =>
    phones.filter((phone) => phone.phoneme !== 'Q'),
  );
  return removeDuplicates([...pronunciations, ...withoutKalkale]).filter(
    (phones) => phones.length > 0,
  );
}

/** Returns the words of vocalized `text`, indexed as `tokenizeText` counts them. Never throws. */
export function phonemizeText(text: string): TextWord[] {
  const words = tokenizeText(text).flatMap((tokens, verseIndex) =>
    tokens.flatMap((token, tokenIndex) => {
      if (token.wordIndex === null) return [];
      const next = tokens[tokenIndex + 1];
      const allowsPause =
        !next || PAUSE_MARK.test(next.wordIndex === null ? token.text + next.text : token.text);
      return [{ verseIndex, allowsPause, parsedWord: parseWord(token.text) }];
    }),
  );
  return words.map(({ parsedWord, ...word }, index) => ({
    ...word,
    pronunciations: listPronunciations(parsedWord, words[index + 1]?.parsedWord),
  }));
}
