import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Schemas } from '../api/types';
import { useStore } from '../hooks/useStore';
import { createQueryClient } from '../services/query/queryClient';
import type { SessionManager, SessionState } from '../services/session/SessionManager';
import type { DeviceRecord } from '../services/session/sessionStorage';
import type { UserServices } from '../services/session/userServices';

interface Session extends DeviceRecord, Pick<SessionState, 'services' | 'isAddingAccount'> {
  user: Schemas['CurrentUser'] | null;
  sessionManager: SessionManager;
}

const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps {
  sessionManager: SessionManager;
  children: ReactNode;
}

/** Remounts `children` whenever the active account changes, so no component state carries over. */
export function SessionProvider({ sessionManager, children }: SessionProviderProps): ReactElement {
  const { record, services, activationCount, isAddingAccount } = useStore(sessionManager.state);
  const [signedOutQueryClient] = useState(() => createQueryClient());

  const session = useMemo(() => {
    const user = record.accounts.find((account) => account.id === services?.userId) ?? null;
    return { ...record, user, services, isAddingAccount, sessionManager };
  }, [record, services, isAddingAccount, sessionManager]);

  return (
    <SessionContext key={activationCount} value={session}>
      <QueryClientProvider client={services?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionProvider');
  return session;
}

export function useCurrentUser(): Schemas['CurrentUser'] {
  const { user } = useSession();
  if (!user) throw new Error('useCurrentUser requires an active account');
  return user;
}

export function useUserServices(): UserServices {
  const { services } = useSession();
  if (!services) throw new Error('useUserServices requires an active account');
  return services;
}
