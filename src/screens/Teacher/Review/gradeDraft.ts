export const GRADE_PRESETS = [50, 70, 85, 95, 100];

/** What the teacher has entered. The field names are those of the grading API. */
export interface GradeDraft {
  /** Null until a grade is chosen. */
  teacherGrade: number | null;
  teacherComment: string;
  /** Null while the result follows from the grade. */
  passOverride: boolean | null;
}

export type GradeRequest = GradeDraft & { teacherGrade: number };

/** Null while there is neither a grade nor an override. */
export function getDraftResult(
  { teacherGrade, passOverride }: GradeDraft,
  passingGrade: number,
): boolean | null {
  return passOverride ?? (teacherGrade === null ? null : teacherGrade >= passingGrade);
}

/** Returns `draft.passOverride` only if it differs from the result that the grade alone gives. */
export function getEffectiveOverride(draft: GradeDraft, passingGrade: number): boolean | null {
  const gradeResult = getDraftResult({ ...draft, passOverride: null }, passingGrade);
  return draft.passOverride === gradeResult ? null : draft.passOverride;
}
