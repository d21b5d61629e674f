import { verses } from '../../test/recitationFixtures';
import { findWeakestVerseIndex, groupErrors } from './feedbackNotes';

const createMissedWord = (wordIndex: number) =>
  ({ type: 'missedWord', note: 'wordNotHeard', wordIndex }) as const;
const createShortGunne = (wordIndex: number) =>
  ({ type: 'tajweed', note: 'shortGunne', wordIndex }) as const;

it('groups equal notes by verse', () => {
  expect(groupErrors([1, 3, 5].map(createMissedWord), verses)).toMatchObject([
    { verseIndex: 0, wordIndexes: [1] },
    { verseIndex: 1, wordIndexes: [3, 5] },
  ]);
});

it('assigns a word added after the text to the last verse', () => {
  const [group] = groupErrors([{ type: 'addedWord', note: 'extraWord', wordIndex: 9 }], verses);

  expect(group?.verseIndex).toBe(2);
});

it('ranks a verse with a missed word as weaker than one with three tajweed notes', () => {
  expect(
    findWeakestVerseIndex([createMissedWord(7), ...[0, 1, 2].map(createShortGunne)], verses),
  ).toBe(2);
});

it('finds no weakest verse if the only note concerns the whole recitation', () => {
  expect(
    findWeakestVerseIndex([{ type: 'style', note: 'tempoFast', wordIndex: null }], verses),
  ).toBeNull();
});
