export const FIRST_GRADE = 1;
export const LAST_GRADE = 12;

const GRADES_PER_SCHOOL_LEVEL = 4;

/** 1 for primary, 2 for middle and 3 for high school. Each level numbers its students separately. */
export function getSchoolLevel(grade: number): number {
  return Math.ceil(grade / GRADES_PER_SCHOOL_LEVEL);
}
