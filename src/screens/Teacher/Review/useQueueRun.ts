import { useState } from 'react';
import {
  usePrefetchRecitation,
  useQueuePosition,
  type QueueFilter,
} from '../../../hooks/useReviewQueue';

/** One pass through the queue, from the recitation that was opened to the last one. */
export interface QueueRun {
  /** Both numbers include the recitations graded in this run, so that 1/9 is followed by 2/9. */
  progress: { position: number; total: number } | null;
  nextRecitationId: string | null;
  isLast: boolean;
  gradedCount: number;
  /** Counts the open recitation as graded. Resolves to the next one, or to null at the end. */
  completeRecitation: () => Promise<string | null>;
}

/** Null without a `filter`. */
export function useQueueRun(
  recitationId: string,
  filter: QueueFilter | undefined,
): QueueRun | null {
  const [gradedCount, setGradedCount] = useState(0);
  const { data, refetch } = useQueuePosition(recitationId, filter);
  const nextRecitationId = data?.nextRecitationId ?? null;
  usePrefetchRecitation(nextRecitationId);
  if (!filter) return null;

  async function completeRecitation(): Promise<string | null> {
    // A failing grade on the last entry can leave an earlier attempt of that entry in the queue.
    const nextId = nextRecitationId ?? (await refetch()).data?.nextRecitationId;
    setGradedCount(gradedCount + 1);
    return nextId ?? null;
  }

  return {
    progress: data?.position
      ? { position: gradedCount + data.position, total: gradedCount + data.entryCount }
      : null,
    nextRecitationId,
    isLast: data?.nextRecitationId === null,
    gradedCount,
    completeRecitation,
  };
}
