import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refuseWith } from '../../../test/createFakeServer';
import { renderScreen } from '../../../test/renderWithProviders';
import { createAuthSession } from '../../../test/sessionFixtures';
import { RegisterScreen } from './RegisterScreen';

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Completes all three steps against a server that answers the last with `registerResponse`. */
async function submitRegistration(registerResponse: object) {
  const routes = {
    'POST /auth/check-institution': { isSlipNameRequired: false },
    'POST /auth/check-pin': { role: 'student', displayName: 'İrem Işık', className: '5/A' },
    'POST /auth/register': registerResponse,
  };
  const view = await renderScreen(
    RegisterScreen,
    { institutionCode: 'K7M2QX' },
    { user: null, routes },
  );
  pressButton('Devam et');
  fireEvent.changeText(await screen.findByLabelText("Kayıt PIN'i"), '481726');
  pressButton('Devam et');
  fireEvent.changeText(await screen.findByLabelText('Kullanıcı adı'), 'irem');
  fireEvent.changeText(screen.getByLabelText('Şifre'), 'correct horse');
  pressButton('Kayıt ol');
  return view;
}

it("sends the app's language, and the PIN's name in case the school has begun to require it", async () => {
  const { server, getServices } = await submitRegistration(createAuthSession());

  await waitFor(() => expect(getServices()).toMatchObject({ userId: 'user-1' }));
  expect(server.getRequests('POST /auth/register')).toMatchObject([
    { body: { language: 'tr', slipName: 'İrem Işık' } },
  ]);
});

it('keeps the password when the username is taken', async () => {
  await submitRegistration(refuseWith(409, 'usernameTaken'));

  await screen.findByText(/Bu kullanıcı adı alınmış/);
  expect(screen.getByLabelText('Şifre')).toHaveDisplayValue('correct horse');
});

it('returns to the PIN step when someone else used the PIN meanwhile', async () => {
  await submitRegistration(refuseWith(409, 'pinUsed'));

  await screen.findByText('PIN kullanılmış');
  expect(screen.getByLabelText("Kayıt PIN'i")).toHaveDisplayValue('481726');
});

it('adds the name step when the server asks for it', async () => {
  await submitRegistration(refuseWith(400, 'slipNameRequired'));

  expect(await screen.findByLabelText('Kâğıttaki ad soyad')).toBeOnTheScreen();
});
