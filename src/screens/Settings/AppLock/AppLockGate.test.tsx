import { act, screen, waitFor } from '@testing-library/react-native';

import { renderHookWithProviders, renderWithProviders } from '../../../../test/renderWithProviders';
import { AppText } from '../../../components/AppText';
import { Celebration } from '../../../components/Celebration';
import { useToast } from '../../../context/ToastContext';
import { useAudioPlayback } from '../../../hooks/useAudioPlayback';
import type { UserServices } from '../../../services/session/userServices';

const PIN = '1453';

function lockApp({ appLock }: UserServices) {
  return act(async () => {
    await appLock.setPin(PIN);
    appLock.lock();
  });
}

it('keeps the screen mounted but hides it from screen readers', async () => {
  const { getServices } = await renderWithProviders(<AppText>Üzgün</AppText>);

  await lockApp(getServices());

  expect(screen.queryByText('Üzgün')).toBeNull();
  expect(screen.getByText('Üzgün', { includeHiddenElements: true })).not.toBeVisible();
});

it('withdraws a celebration until the app is unlocked', async () => {
  const { getServices } = await renderWithProviders(
    <Celebration illustration="star" caption="Yeni rozet" title="İlk ezber" onClose={jest.fn()} />,
  );
  await lockApp(getServices());
  expect(screen.queryByText('İlk ezber', { includeHiddenElements: true })).toBeNull();

  await act(() => getServices().appLock.verifyPin(PIN));

  expect(screen.getByText('İlk ezber')).toBeOnTheScreen();
});

it('removes a visible toast when the app locks', async () => {
  const { result, getServices } = await renderHookWithProviders(useToast);
  act(() => result.current.showSuccess('Zeynep Demir: 85'));
  expect(screen.getByText('Zeynep Demir: 85')).toBeOnTheScreen();

  await lockApp(getServices());

  expect(screen.queryByText('Zeynep Demir: 85')).toBeNull();
});

it('shows no toast from a covered screen', async () => {
  const { result, getServices } = await renderHookWithProviders(useToast);
  await lockApp(getServices());

  act(() => result.current.showSuccess('Zeynep Demir: 85'));

  expect(screen.queryByText('Zeynep Demir: 85')).toBeNull();
});

it('pauses audio that the phone resumes behind the lock', async () => {
  const { result, platform, getServices } = await renderHookWithProviders(() =>
    useAudioPlayback('recitation.m4a'),
  );
  await waitFor(() => expect(result.current.isReady).toBe(true));
  await act(async () => result.current.play());
  await lockApp(getServices());
  const player = platform.device.players[0]!;
  player.pause.mockClear();

  act(() => player.emitStatus({ isPlaying: true }));

  expect(player.pause).toHaveBeenCalled();
});
