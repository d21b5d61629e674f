import type { Schemas } from '../../../api/types';

export const SETUP_STEPS = ['addStudents', 'addTeachers', 'assignTeachers', 'issuePins'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

type SetupCounts = Pick<
  Schemas['InstitutionOverview'],
  'students' | 'teacherCount' | 'unassignedClassCount'
>;

/** The first step that the institution still lacks, or null once a student has registered. */
export function getSetupStep({
  students,
  teacherCount,
  unassignedClassCount,
}: SetupCounts): SetupStep | null {
  if (students.activeCount === 0) return 'addStudents';
  if (teacherCount === 0) return 'addTeachers';
  if (unassignedClassCount > 0) return 'assignTeachers';
  return students.registeredCount === 0 ? 'issuePins' : null;
}
