import { useEffect } from 'react';

import { practiceSessionQueue } from '../services/queues/practiceSessionQueue';
import { useIsScreenActive } from './useIsScreenActive';
import { useQueue } from './useQueue';

/** A shorter visit is navigation, not practice. */
const MIN_SESSION_SECONDS = 5;
/** Limits the practice time that a crash or an empty battery can lose. */
const REPORT_INTERVAL_MS = 5 * 60_000;

/** Reports the time for which the calling screen is visible as practice of the item. */
export function usePracticeSession(planItemId: string): void {
  const queue = useQueue(practiceSessionQueue);
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive) return;
    let startTime = Date.now();

    function reportSession(): void {
      const durationSec = Math.round((Date.now() - startTime) / 1000);
      const startedAt = new Date(startTime).toISOString();
      startTime = Date.now();
      if (durationSec < MIN_SESSION_SECONDS) return;
      void queue.enqueue({ planItemId, startedAt, durationSec });
    }

    const reportTimer = setInterval(reportSession, REPORT_INTERVAL_MS);
    return () => {
      clearInterval(reportTimer);
      reportSession();
    };
  }, [isScreenActive, planItemId, queue]);
}
