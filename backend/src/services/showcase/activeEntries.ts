import type { PlanEntry } from '../plans/studentPlan.js';

const MAX_ENTRIES_PER_GROUP = 2;
const MAX_ENTRY_COUNT = 4;

/**
 * What a home screen shows of a plan: the items in progress, or else the next one to start; then
 * the reviews that are due; then the items that wait for the teacher.
 */
export function filterActiveEntries(entries: PlanEntry[]): PlanEntry[] {
  const filterByStatus = (...statuses: PlanEntry['status'][]): PlanEntry[] =>
    entries.filter((entry) => statuses.includes(entry.status));
  const startedEntries = filterByStatus('practicing', 'failed');
  const groups = [
    startedEntries.length > 0 ? startedEntries : filterByStatus('notStarted').slice(0, 1),
    filterByStatus('passed').filter((entry) => entry.isReviewDue),
    filterByStatus('submitted'),
  ];
  return groups.flatMap((group) => group.slice(0, MAX_ENTRIES_PER_GROUP)).slice(0, MAX_ENTRY_COUNT);
}
