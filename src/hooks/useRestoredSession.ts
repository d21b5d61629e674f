import { useEffect, useState } from 'react';
import { io } from 'socket.io-client';

import { usePlatform } from '../context/PlatformContext';
import { trackAppLifecycle } from '../services/appLifecycle';
import { queueDefinitions } from '../services/queues/queueDefinitions';
import { SessionManager } from '../services/session/SessionManager';

/** Returns null while storage is read, and throws to the error boundary if it cannot be read. */
export function useRestoredSession(): SessionManager | null {
  const platform = usePlatform();
  const [sessionManager, setSessionManager] = useState<SessionManager | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => trackAppLifecycle(platform.connectivity), [platform]);

  useEffect(() => {
    const restoration = SessionManager.restore({
      platform,
      createSocket: io,
      queueDefinitions,
    }).catch((cause: unknown) => {
      setError(new Error('Failed to restore the session', { cause }));
      return null;
    });
    void restoration.then(setSessionManager);
    return () => void restoration.then((manager) => manager?.dispose());
  }, [platform]);

  if (error) throw error;
  return sessionManager;
}
