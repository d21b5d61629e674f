import type { Schemas } from '../../../api/types';

/** How many rows of the last sync await the admin's decision. */
export function countPendingDecisions({ review }: Schemas['K12Connection']): number {
  if (!review) return 0;
  const { conflict, namesake, missing, returning } = review.counts;
  return conflict + namesake + missing + returning;
}
