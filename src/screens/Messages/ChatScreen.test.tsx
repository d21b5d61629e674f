import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RecordedRequest } from '../../../test/createFakeServer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderWithProviders';
import { INVALIDATION_INTERVAL_MS } from '../../services/query/QueryInvalidator';
import { ChatScreen } from './ChatScreen';

const thread = {
  id: '1',
  kind: 'direct',
  counterpart: { userId: 'teacher', displayName: 'Ahmet Yıldız', role: 'teacher' },
  counterpartReadSequence: 0,
  readSequence: 1,
  canSend: true,
  authors: [],
};

function createMessage(sequence: number) {
  return {
    threadId: thread.id,
    sequence,
    clientId: `client-${sequence}`,
    senderId: 'teacher',
    body: `Mesaj ${sequence}`,
    createdAt: '2027-01-09T10:00:00Z',
  };
}

/** The fake server holds `history.lastSequence` messages and returns one a page. */
async function renderChat(lastSequence = 1) {
  const history = { lastSequence };
  function getPage({ query: { after, before } }: RecordedRequest) {
    const sequence = after ? Number(after) + 1 : Number(before ?? history.lastSequence + 1) - 1;
    const items = sequence <= history.lastSequence ? [createMessage(sequence)] : [];
    return { items, hasMore: sequence < history.lastSequence };
  }
  const routes = { 'GET /threads/1': thread, 'GET /threads/1/messages': getPage };
  const app = await renderScreen(ChatScreen, { address: { threadId: thread.id } }, { routes });
  await screen.findByText(`Mesaj ${lastSequence}`);
  return { ...app, history };
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

it('fetches the messages that a delivery skipped', async () => {
  const { socket, history } = await renderChat();

  history.lastSequence = 3;
  act(() => socket.emitServerEvent('message:new', createMessage(3)));

  expect(await screen.findByText('Mesaj 2')).toBeOnTheScreen();
});

it('catches up over several pages after a reconnection', async () => {
  const { socket, history } = await renderChat();

  act(() => socket.disconnect());
  history.lastSequence = 4;
  act(() => socket.connect());

  await waitFor(() => expect(screen.getAllByText(/^Mesaj \d/)).toHaveLength(4), {
    timeout: 10 * INVALIDATION_INTERVAL_MS,
  });
});

it('catches up when the app returns to the foreground', async () => {
  const { history } = await renderChat();

  act(() => focusManager.setFocused(false));
  history.lastSequence = 2;
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Mesaj 2')).toBeOnTheScreen();
});

it('loads the page before the oldest message', async () => {
  await renderChat(2);

  await pressButton('Eski mesajları yükle');

  expect(await screen.findByText('Mesaj 1')).toBeOnTheScreen();
});

it('sends no read receipt while the app is in the background', async () => {
  const { socket } = await renderChat();
  act(() => focusManager.setFocused(false));

  act(() => socket.emitServerEvent('message:new', createMessage(2)));

  await screen.findByText('Mesaj 2');
  expect(socket.acknowledgeEvent).not.toHaveBeenCalled();
});

it('keeps a refused message and shows the reason', async () => {
  const { socket } = await renderChat();
  socket.acknowledgeEvent.mockResolvedValue({ error: { code: 'recipientUnavailable' } });
  await waitFor(() => expect(screen.getByLabelText('Mesaj')).toHaveProp('readOnly', false));

  fireEvent.changeText(screen.getByLabelText('Mesaj'), 'Merhaba');
  await pressButton('Gönder');

  expect(await screen.findByText('Bu kişiye artık mesaj gönderilemiyor.')).toBeOnTheScreen();
  expect(screen.getByText('Merhaba')).toBeOnTheScreen();
});
