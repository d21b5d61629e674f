import { renderHookWithProviders } from '../../test/renderWithProviders';
import { useSocketEvent } from './useSocketEvent';

it('receives events only while mounted', async () => {
  const listener = jest.fn();
  const { socket, unmount } = await renderHookWithProviders(() =>
    useSocketEvent('recitation:updated', listener),
  );

  socket.emitServerEvent('recitation:updated', { recitationId: 'first' });
  unmount();
  socket.emitServerEvent('recitation:updated', { recitationId: 'second' });

  expect(listener.mock.calls).toEqual([[{ recitationId: 'first' }]]);
});
