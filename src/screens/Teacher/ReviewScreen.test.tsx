import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createRecitation } from '../../../test/recitationFixtures';
import { renderScreen } from '../../../test/renderWithProviders';
import type { Schemas } from '../../api/types';
import type { QueueFilter } from '../../hooks/useReviewQueue';
import { ReviewScreen } from './ReviewScreen';

const RECITATION_ROUTE = 'GET /recitations/recitation-1';
const POSITION_ROUTE = 'GET /recitations/recitation-1/queue-position';
const GRADE_ROUTE = 'PATCH /recitations/recitation-1/grade';

async function renderReview(
  overrides: Partial<Schemas['RecitationDetail']> = {},
  queueFilter?: QueueFilter,
) {
  const recitation = { ...createRecitation(), ...overrides };
  const app = await renderScreen(
    ReviewScreen,
    { recitationId: recitation.id, queueFilter },
    {
      user: { role: 'teacher' },
      routes: {
        [RECITATION_ROUTE]: recitation,
        [POSITION_ROUTE]: { position: 1, entryCount: 2, nextRecitationId: 'recitation-2' },
        [GRADE_ROUTE]: recitation,
        'GET /recitations': { items: [recitation], nextCursor: null },
      },
    },
  );
  await screen.findByText('0:10');

  async function submitGrade(label: string) {
    fireEvent.press(screen.getByText(label));
    await waitFor(() => expect(app.navigation.goBack).toHaveBeenCalled());
    return app.server.getRequests(GRADE_ROUTE)[0]?.body;
  }
  return { ...app, recitation, submitGrade };
}

it("accepts the assistant's score with one press", async () => {
  const { submitGrade } = await renderReview();

  expect(await submitGrade('Puanı onayla')).toMatchObject({ teacherGrade: 84, passOverride: null });
});

it.each([
  { text: '0', expectedGrade: 0 },
  { text: '250', expectedGrade: 100 },
])('sends a typed $text as $expectedGrade', async ({ text, expectedGrade }) => {
  const { submitGrade } = await renderReview();

  fireEvent.changeText(screen.getByDisplayValue('84'), text);

  expect(await submitGrade('Kaydet')).toMatchObject({ teacherGrade: expectedGrade });
});

it.each([
  { preset: '95', expectedOverride: false },
  { preset: '50', expectedOverride: null },
])(
  'sends passOverride $expectedOverride for a repeat graded $preset',
  async ({ preset, expectedOverride }) => {
    const { submitGrade } = await renderReview();

    fireEvent.press(screen.getByText('Tekrar'));
    fireEvent.press(screen.getByText(preset));

    expect(await submitGrade('Kaydet')).toMatchObject({ passOverride: expectedOverride });
  },
);

it('cannot be saved without a grade when the analysis failed', async () => {
  await renderReview({
    status: 'analysisFailed',
    failureReason: 'timeout',
    aiScore: null,
    aiFeedback: null,
  });

  expect(screen.getByLabelText('Bir not seçin')).toBeDisabled();
});

it('shows a stored pass as passed after the passing grade was raised above it', async () => {
  await renderReview({
    status: 'graded',
    teacherGrade: 75,
    appliedPassingGrade: 70,
    classPassingGrade: 80,
  });

  expect(screen.getByRole('tab', { name: 'Geçti' })).toBeSelected();
});

it('keeps a typed comment when the analysis result arrives', async () => {
  const { server, socket } = await renderReview({
    status: 'analyzing',
    aiScore: null,
    aiFeedback: null,
  });
  fireEvent.changeText(screen.getByLabelText('Yorum'), 'Aferin');

  server.routes[RECITATION_ROUTE] = createRecitation();
  act(() => socket.emitServerEvent('data:changed'));

  await screen.findByText('Asistan: 84');
  expect(screen.getByLabelText('Yorum')).toHaveDisplayValue('Aferin');
});

it('asks before skipping a recitation that has a typed comment', async () => {
  const { navigation } = await renderReview({}, {});
  fireEvent.changeText(screen.getByLabelText('Yorum'), 'Aferin');

  fireEvent.press(await screen.findByLabelText('Not vermeden sıradakine geç'));

  expect(await screen.findByText('Değişiklikler silinsin mi?')).toBeOnTheScreen();
  expect(navigation.setParams).not.toHaveBeenCalled();
});

it('hides the presets while the keyboard is open', async () => {
  await jest.mocked(useKeyboardState).withImplementation(
    () => true,
    async () => {
      await renderReview();

      expect(screen.getByText('Puanı onayla')).toBeOnTheScreen();
      expect(screen.queryByText('95')).toBeNull();
    },
  );
});
