import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ArabicText, type ArabicVerse } from '.';

const verses: ArabicVerse[] = [
  {
    number: 1,
    transliteration: 'Kul hüve',
    tokens: [
      { text: 'قُلْ', wordIndex: 0 },
      { text: 'ۚ', wordIndex: null },
      { text: 'هُوَ', wordIndex: 1 },
    ],
  },
  {
    number: 2,
    transliteration: 'Lem yelid',
    tokens: [
      { text: 'لَمْ', wordIndex: 2 },
      { text: 'يَلِدْ', wordIndex: 3 },
    ],
  },
];

it('reports the index of a pressed word, which does not count pause marks', async () => {
  const onPressWord = jest.fn();
  await renderWithProviders(<ArabicText verses={verses} onPressWord={onPressWord} />);

  fireEvent.press(screen.getByText('لَمْ'));

  expect(onPressWord).toHaveBeenCalledWith(2);
});

it('reports the index of a pressed verse', async () => {
  const onPressVerse = jest.fn();
  await renderWithProviders(<ArabicText verses={verses} onPressVerse={onPressVerse} />);

  fireEvent.press(screen.getByRole('button', { name: '2. ayet' }));

  expect(onPressVerse).toHaveBeenCalledWith(1);
});

it('names the most serious mark of a word for screen readers', async () => {
  const marks = [
    { type: 'missedWord', wordIndex: 1 },
    { type: 'style', wordIndex: 1 },
  ] as const;

  await renderWithProviders(<ArabicText verses={verses} marks={marks} />);

  expect(screen.getByLabelText('هُوَ, Eksik kelime')).toBeOnTheScreen();
});

it.each([0, 2, 4])('draws one marker for a word added at index %d', async (wordIndex) => {
  await renderWithProviders(
    <ArabicText verses={verses} marks={[{ type: 'addedWord', wordIndex }]} />,
  );

  expect(screen.getAllByLabelText('Fazladan kelime')).toHaveLength(1);
});

it('exposes only the first word of each verse with visibility "firstWords"', async () => {
  await renderWithProviders(
    <ArabicText verses={verses} visibility="firstWords" showTransliteration />,
  );

  const texts = screen.getAllByText(/\D/).map((element) => element.children.join(''));

  expect(texts).toEqual(['قُلْ', 'لَمْ']);
});
