import { screen, userEvent } from '@testing-library/react-native';

import { refuseWith } from '../../../../test/createFakeServer';
import { renderScreen } from '../../../../test/renderWithProviders';
import { RosterPreviewScreen } from './RosterPreviewScreen';

const APPLY_ROUTE = 'POST /roster-imports/1/apply';
const COUNTS = {
  conflict: 0,
  namesake: 0,
  missing: 40,
  new: 0,
  moved: 0,
  changed: 0,
  returning: 0,
  classes: 0,
  skipped: 0,
  total: 5,
};
const PREVIEW = { id: '1', source: 'file', revision: 'first', counts: COUNTS, result: null };
const RESULT = {
  addedClassCount: 0,
  addedStudentCount: 0,
  updatedStudentCount: 0,
  deactivatedStudentCount: 39,
};
const MISSING_ROW = {
  type: 'student',
  rowIndex: 0,
  stored: { displayName: 'Ali Kaya', className: '5/A', studentNumber: '101' },
  incoming: null,
};

function renderPreview(routes: object) {
  return renderScreen(
    RosterPreviewScreen,
    { rosterImportId: '1' },
    {
      user: { role: 'admin' },
      routes: {
        'GET /roster-imports/1': PREVIEW,
        'GET /roster-imports/1/rows': { items: [MISSING_ROW], nextCursor: null },
        ...routes,
      },
    },
  );
}

async function pressTexts(...texts: string[]) {
  for (const text of texts) await userEvent.press(await screen.findByText(text));
}

it('selects all missing students but one, including rows that are not loaded', async () => {
  const { server } = await renderPreview({ [APPLY_ROUTE]: { ...PREVIEW, result: RESULT } });

  await pressTexts('Tümünü seç', 'Ali Kaya', 'Listeyi aktar', 'Onayla');

  await screen.findByText('Liste aktarıldı');
  expect(server.getRequests(APPLY_ROUTE)).toMatchObject([
    { body: { missing: { isSelectedByDefault: true, toggledRowIndexes: [0] } } },
  ]);
});

it('clears the selection when the server has recomputed the preview', async () => {
  const getPreview = jest.fn().mockReturnValue(PREVIEW);
  await renderPreview({
    'GET /roster-imports/1': getPreview,
    [APPLY_ROUTE]: refuseWith(409, 'rosterPreviewOutdated'),
  });
  await pressTexts('Ali Kaya', 'Listeyi aktar');
  getPreview.mockReturnValue({
    ...PREVIEW,
    revision: 'second',
    counts: { ...COUNTS, missing: 41 },
  });

  await pressTexts('Onayla');

  await screen.findByText('Listede yok (41)');
  expect(await screen.findByRole('checkbox', { name: /Ali Kaya/ })).not.toBeChecked();
});
