import { useEffect, useEffectEvent } from 'react';

import { useUserServices } from '../context/SessionContext';
import type { ServerEvents } from '../services/SocketService';

/** Listens while the component is mounted. `listener` does not need to be memoized. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const { socket } = useUserServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(event, (payload) => handleEvent(payload)), [socket, event]);
}
