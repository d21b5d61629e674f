import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { planItem, wordTimings } from '../../../test/recitationFixtures';
import { renderScreen } from '../../../test/renderWithProviders';
import { PracticeScreen } from './PracticeScreen';

async function renderPractice(timings = wordTimings) {
  const item = {
    ...planItem,
    referenceAudio: { ...planItem.referenceAudio, wordTimings: timings },
  };
  const { platform } = await renderScreen(
    PracticeScreen,
    { planItemId: item.id },
    { routes: { 'GET /plan-items/item-1': item } },
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Dinle' })).toBeEnabled());
  return platform.device.players[0]!;
}

async function startLoop() {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Döngü' }));
  await pressButton('Döngüyü başlat');
}

beforeEach(() => jest.useFakeTimers());

it('keeps a running loop when the speed changes', async () => {
  const audio = await renderPractice();
  await startLoop();

  await pressButton('Hız: 1×');
  await act(async () => audio.emitStatus({ positionSeconds: 3 }));

  expect(audio.setRate).toHaveBeenLastCalledWith(0.75);
  expect(screen.getByText('Sıra sende · 1/3')).toBeOnTheScreen();
});

it('loops the whole recording if it has no word timings', async () => {
  const audio = await renderPractice([]);
  await startLoop();

  await act(async () => audio.emitStatus({ positionSeconds: 9.5 }));
  expect(screen.getByText('Dinle · 1/3')).toBeOnTheScreen();
  await act(async () => audio.emitStatus({ didFinish: true }));
  expect(screen.getByText('Sıra sende · 1/3')).toBeOnTheScreen();
});

it('hides the text in two steps and then shows it again', async () => {
  await renderPractice();
  const visibleWordCounts = [];

  for (const name of [/^Gizle/, /^Gizle/, /^Göster/]) {
    await pressButton(name);
    visibleWordCounts.push(screen.queryAllByText(/^word/).length);
  }

  expect(visibleWordCounts).toEqual([3, 0, 9]);
});
