import { fireEvent, screen } from '@testing-library/react-native';

import { refuseWith } from '../../../../test/createFakeServer';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderWithProviders';
import { AddVersesScreen } from './AddVersesScreen';

const PARTS = [1, 11, 21].map((firstVerse) => ({
  title: `Mülk ${firstVerse}–${firstVerse + 9}`,
  surahNumber: 67,
  firstVerse,
  lastVerse: firstVerse + 9,
  estimatedDurationSec: 200,
}));

/** The plan already has the first part. */
async function selectMulk() {
  const routes = {
    'GET /classes/class-1/settings': { grade: 5, items: [{ ...PARTS[0], isArchived: false }] },
    'GET /catalog/surahs': [{ number: 67, name: 'Mülk', arabicName: 'الملك', verseCount: 30 }],
    'GET /catalog/verse-range': { parts: PARTS, passage: null },
    'POST /classes/class-1/plan-items': refuseWith(503, 'serviceUnavailable'),
  };
  const app = await renderScreen(AddVersesScreen, { classId: 'class-1' }, { routes });
  fireEvent.press(await screen.findByRole('button', { name: /Sure/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Mülk/ }));
  await screen.findByText('3 bölüme ayrıldı');
  return app;
}

it('sends the checked parts that the plan does not have', async () => {
  const { server } = await selectMulk();

  fireEvent.press(screen.getByRole('checkbox', { name: /Mülk 21–30/ }));
  await pressButton('Plana ekle');

  expect(server.getRequests('POST /classes/class-1/plan-items')[0]?.body).toEqual({
    sources: [{ type: 'quran', surahNumber: 67, firstVerse: 11, lastVerse: 20 }],
  });
});

it("names the valid range for a verse past the surah's end", async () => {
  await selectMulk();

  fireEvent.changeText(screen.getByLabelText('Son ayet'), '31');

  expect(screen.getByText('1 ile 30 arasında olmalı.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plana ekle' })).toBeDisabled();
});
