import type { ReactElement } from 'react';

import { useSession } from '../context/SessionContext';
import { PendingCelebration } from '../screens/Student/showcase/PendingCelebration';

/** Listeners and overlays that are mounted once, above every screen, while an account is active. */
export function SignedInOverlays(): ReactElement | null {
  const { user } = useSession();
  if (!user) return null;

  return <>{user.role === 'student' && <PendingCelebration />}</>;
}
