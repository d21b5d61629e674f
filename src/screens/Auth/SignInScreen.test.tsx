import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refuseWith } from '../../../test/createFakeServer';
import { renderScreen } from '../../../test/renderWithProviders';
import { createAuthSession } from '../../../test/sessionFixtures';
import { SignInScreen } from './SignInScreen';

function renderSignedOut(loginResponse: object) {
  return renderScreen(SignInScreen, undefined, {
    user: null,
    routes: { 'POST /auth/login': loginResponse },
  });
}

function submitCredentials(institutionCode = 'K7M2QX') {
  fireEvent.changeText(screen.getByLabelText('Okul kodu'), institutionCode);
  fireEvent.changeText(screen.getByLabelText('Kullanıcı adı'), 'zeynep');
  fireEvent.changeText(screen.getByLabelText('Şifre'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Giriş yap' }));
}

it('activates the account after a successful sign-in', async () => {
  const { getServices } = await renderSignedOut(createAuthSession());

  submitCredentials();

  await waitFor(() => expect(getServices()).toMatchObject({ userId: 'user-1' }));
});

it('refuses a short school code without a request', async () => {
  const { server } = await renderSignedOut(createAuthSession());

  submitCredentials('K7M');

  await screen.findByText('Okul kodu 6 harf ve rakamdan oluşur.');
  expect(server.getRequests('POST /auth/login')).toEqual([]);
});

it('offers a retry and keeps the input when the server is unreachable', async () => {
  const { platform } = await renderSignedOut(createAuthSession());
  act(() => platform.device.setOnline(false));

  submitCredentials();

  await screen.findByRole('button', { name: 'Tekrar dene' });
  expect(screen.getByText(/Sunucuya ulaşılamıyor/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Şifre')).toHaveDisplayValue('correct horse');
});

it('remembers the school code after a sign-out', async () => {
  const { sessionManager } = await renderScreen(SignInScreen, undefined);

  await act(() => sessionManager.signOut('user-1'));

  expect(screen.getByLabelText('Okul kodu')).toHaveDisplayValue('K7M2QX');
});

it('explains a forced sign-out', async () => {
  const refuseToken = refuseWith(401, 'unauthenticated');
  const routes = { 'GET /health': refuseToken, 'POST /auth/refresh': refuseToken };
  const { getServices } = await renderScreen(SignInScreen, undefined, { routes });

  await act(() => expect(getServices().client.GET('/health')).rejects.toThrow());

  expect(await screen.findByText('Zeynep Demir için oturum sona erdi')).toBeOnTheScreen();
});
