interface PlanCounts {
  passedItemCount: number;
  planItemCount: number;
  /** Defaults to 1, for the counts of a single student. */
  studentCount?: number;
}

/** The passed fraction of a student's or a class's plan, from 0 to 1. */
export function getPlanProgress({
  passedItemCount,
  planItemCount,
  studentCount = 1,
}: PlanCounts): number {
  return passedItemCount / Math.max(planItemCount * studentCount, 1);
}
