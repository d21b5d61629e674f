import { useState, type ReactElement } from 'react';
import { Celebration } from '../../../components/Celebration';
import { useIsSheetOpen } from '../../../components/overlayStack';
import { useRewardDisplay } from '../../../components/useRewardDisplay';
import { useIsAppLocked } from '../../../context/AppLockContext';
import { useIsConfirmOpen } from '../../../context/ConfirmContext';
import { useAcknowledgeCelebration, useShowcase } from '../../../hooks/useShowcase';
import type { ScreenName } from '../../../navigation/types';
import { useTopScreenName } from '../../../navigation/useTopScreenName';

/** Neither screen has a recorder, so a celebration never interrupts a recording. */
const CELEBRATION_SCREEN_NAMES: ScreenName[] = ['Tabs', 'Feedback'];

/** Plays the student's new badges, medals and rank one after another, each of them once. */
export function PendingCelebration(): ReactElement | null {
  const showcase = useShowcase();
  const acknowledgeCelebration = useAcknowledgeCelebration();
  const getRewardDisplay = useRewardDisplay();
  const topScreenName = useTopScreenName();
  const isConfirmOpen = useIsConfirmOpen();
  const isSheetOpen = useIsSheetOpen();
  const isAppLocked = useIsAppLocked();
  const [closedKeys, setClosedKeys] = useState<string[]>([]);

  // The offline cache can hold a celebration that was acknowledged after it was stored.
  const isCurrent = showcase.isFetchedAfterMount && showcase.isSuccess;
  const isAllowedScreen = CELEBRATION_SCREEN_NAMES.some((name) => name === topScreenName);
  const isScreenCovered = isConfirmOpen || isSheetOpen || isAppLocked;
  const celebration = showcase.data?.pendingCelebrations.find(
    ({ rewardKey }) => !closedKeys.includes(rewardKey),
  );
  if (!celebration || !isCurrent || !isAllowedScreen || isScreenCovered) return null;

  const { rewardKey, reward } = celebration;
  return (
    <Celebration
      key={rewardKey}
      {...getRewardDisplay(reward)}
      onClose={() => {
        setClosedKeys([...closedKeys, rewardKey]);
        acknowledgeCelebration.mutate({ body: { rewardKey } });
      }}
    />
  );
}
