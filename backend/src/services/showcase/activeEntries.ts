import type { PlanEntry } from '../plans/studentPlan.js';

const MAX_LEARNING_ENTRY_COUNT = 3;
const MAX_REVIEW_ENTRY_COUNT = 2;

/**
 * What a home screen shows of a plan: the items in progress, or else the next one to start; then
 * those with the teacher; then the reviews that are due.
 */
export function selectActiveEntries(entries: PlanEntry[]): PlanEntry[] {
  const filterByStatus = (...statuses: PlanEntry['status'][]): PlanEntry[] =>
    entries.filter((entry) => statuses.includes(entry.status));
  const startedEntries = filterByStatus('practicing', 'failed');
  const currentEntries =
    startedEntries.length > 0 ? startedEntries : filterByStatus('notStarted').slice(0, 1);

  return [
    ...[...currentEntries, ...filterByStatus('submitted')].slice(0, MAX_LEARNING_ENTRY_COUNT),
    ...filterByStatus('passed')
      .filter((entry) => entry.isReviewDue)
      .slice(0, MAX_REVIEW_ENTRY_COUNT),
  ];
}
