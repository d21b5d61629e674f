import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRecitation } from '../../../test/recitationFixtures';
import { renderScreen } from '../../../test/renderWithProviders';
import type { Role, Schemas } from '../../api/types';
import { ANALYSIS_POLL_INTERVAL_MS } from '../../hooks/useRecitations';
import { FeedbackScreen } from './FeedbackScreen';

const ROUTE = 'GET /recitations/recitation-1';

async function renderFeedback(recitation: Schemas['RecitationDetail'], role: Role = 'student') {
  const app = await renderScreen(
    FeedbackScreen,
    { recitationId: recitation.id },
    { user: { role }, routes: { [ROUTE]: recitation } },
  );
  await waitFor(() => expect(app.platform.device.players).toHaveLength(2));
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('polls for the result when no socket event arrives', async () => {
  const { server } = await renderFeedback({
    ...createRecitation(),
    status: 'analyzing',
    aiScore: null,
    aiFeedback: null,
  });
  await act(() => jest.advanceTimersByTimeAsync(ANALYSIS_POLL_INTERVAL_MS));

  server.routes[ROUTE] = createRecitation();
  await act(() => jest.advanceTimersByTimeAsync(ANALYSIS_POLL_INTERVAL_MS));

  expect(await screen.findByText('Güzel okudun!')).toBeOnTheScreen();
});

it.each([
  { role: 'student', expectedCount: 3 },
  { role: 'parent', expectedCount: 5 },
] as const)(
  'marks $expectedCount of 5 tajweed notes for a $role',
  async ({ role, expectedCount }) => {
    const errors = [0, 2, 4, 6, 8].map(
      (wordIndex) => ({ type: 'tajweed', note: 'shortGunne', wordIndex }) as const,
    );

    await renderFeedback(createRecitation(errors), role);

    expect(screen.getAllByRole('button', { name: /Tecvid notu/ })).toHaveLength(expectedCount);
  },
);

it("plays a tapped word in the student's voice and then in the teacher's", async () => {
  const { platform } = await renderFeedback(createRecitation());
  const findPlayer = (fileId: string) =>
    platform.device.players.find(({ path }) => path.includes(fileId))!;
  const [student, reference] = [findPlayer('recitation-file'), findPlayer('reference-file')];

  await act(async () => fireEvent.press(screen.getByText('word4')));
  expect(student.seekTo).toHaveBeenCalledWith(4.24);
  expect(reference.seekTo).not.toHaveBeenCalled();

  await act(async () => student.emitStatus({ positionSeconds: 4.9 }));
  expect(reference.seekTo).toHaveBeenCalledWith(4.24);
});
