import type { ReactElement } from 'react';

import { useSession } from '../context/SessionContext';
import { LanguageSync } from '../screens/Settings/LanguageSync';
import { NotificationListener } from '../screens/Notifications/NotificationListener';
import { PendingCelebration } from '../screens/Student/Showcase/PendingCelebration';

/** Listeners and overlays that are mounted once, above every screen, while an account is active. */
export function SignedInOverlays(): ReactElement | null {
  const { user } = useSession();
  if (!user) return null;

  return (
    <>
      <NotificationListener />
      <LanguageSync />
      {user.role === 'student' && <PendingCelebration />}
    </>
  );
}
