import type { CandidateClass, RosterEntry } from '../assembleRoster.js';
import { formatClassName, parseClassCell } from '../className.js';
import { MAX_CLASS_NAME_LENGTH, MAX_ID_LENGTH } from '../limits.js';
import type { SkippedRow } from '../roster.js';

// The only fields that are read. Passwords, contact details and demographics are never copied.
export const USER_FIELDS = [
  'sourcedId',
  'status',
  'enabledUser',
  'givenName',
  'middleName',
  'familyName',
  'identifier',
  'grades',
] as const;
export const CLASS_FIELDS = ['sourcedId', 'status', 'title', 'classType', 'grades'] as const;
export const ENROLLMENT_FIELDS = [
  'sourcedId',
  'status',
  'role',
  'userSourcedId',
  'classSourcedId',
  'endDate',
] as const;

/** Values as in OneRoster CSV: a list is comma-separated and an absent value is ''. */
export type OneRosterRecord<Fields extends readonly string[]> = Record<Fields[number], string> &
  Pick<SkippedRow, 'sheet' | 'row'>;

type UserRecord = OneRosterRecord<typeof USER_FIELDS>;
type ClassRecord = OneRosterRecord<typeof CLASS_FIELDS>;
type EnrollmentRecord = OneRosterRecord<typeof ENROLLMENT_FIELDS>;

interface OneRosterData {
  students: UserRecord[];
  classes: ClassRecord[];
  enrollments: EnrollmentRecord[];
}

const OPEN_END_DATE = '9999-12-31';

export function isActiveRecord({ status }: { status: string }): boolean {
  return !/^(?:tobedeleted|inactive)$/i.test(status);
}

export function hasStudentRole({ role }: { role: string }): boolean {
  return role.toLowerCase() === 'student';
}

/** A student who changed class keeps the ended enrollment, so only the latest end date counts. */
function findHomeroomsByUserId({
  classes,
  enrollments,
}: OneRosterData): Map<string, Set<ClassRecord>> {
  const homerooms = new Map(
    classes
      .filter((record) => isActiveRecord(record) && record.classType.toLowerCase() === 'homeroom')
      .map((record) => [record.sourcedId, record]),
  );
  const homeroomsByUserId = new Map<string, Set<ClassRecord>>();
  const latestEndDates = new Map<string, string>();
  for (const enrollment of enrollments) {
    const homeroom = homerooms.get(enrollment.classSourcedId);
    if (!homeroom || !isActiveRecord(enrollment) || !hasStudentRole(enrollment)) continue;
    const userId = enrollment.userSourcedId;
    const endDate = enrollment.endDate || OPEN_END_DATE;
    if (endDate > (latestEndDates.get(userId) ?? '')) {
      latestEndDates.set(userId, endDate);
      homeroomsByUserId.set(userId, new Set());
    }
    if (endDate === latestEndDates.get(userId)) homeroomsByUserId.get(userId)?.add(homeroom);
  }
  return homeroomsByUserId;
}

/** Returns undefined unless `grades` lists exactly one grade, and 0 for a code such as KG. */
function parseSingleGrade(grades: string): number | undefined {
  if (grades === '' || grades.includes(',')) return undefined;
  return parseClassCell(grades)?.grade ?? 0;
}

function toCandidateClass(homeroom: ClassRecord, student: UserRecord): CandidateClass | null {
  const { title, sourcedId } = homeroom;
  if (title === '' || title.length > MAX_CLASS_NAME_LENGTH) return null;
  if (sourcedId.length > MAX_ID_LENGTH) return null;
  const titleParts = parseClassCell(title);
  const grade =
    parseSingleGrade(homeroom.grades) ?? titleParts?.grade ?? parseSingleGrade(student.grades);
  if (grade === undefined) return null;
  const name =
    grade > 0 && titleParts?.grade === grade ? formatClassName(grade, titleParts.section) : title;
  return { name, grade, qualifier: sourcedId, k12ExternalId: sourcedId };
}

/** Gives each student their homeroom class. Shared by the CSV zip reader and the REST client. */
export function mapOneRoster(data: OneRosterData): RosterEntry[] {
  const homeroomsByUserId = findHomeroomsByUserId(data);
  const gradesByHomeroom = new Map<ClassRecord, number>();
  const seenUserIds = new Set<string>();

  return data.students.map((student): RosterEntry => {
    const { sourcedId, sheet, row } = student;
    const displayName = [student.givenName, student.middleName, student.familyName]
      .filter(Boolean)
      .join(' ');
    const skipRow = (reason: SkippedRow['reason'], value: string | null = null): SkippedRow => ({
      reason,
      sheet,
      row,
      displayName,
      value,
    });

    if (!isActiveRecord(student) || /^(?:false|0)$/i.test(student.enabledUser))
      return skipRow('inactive');
    if (sourcedId === '') return skipRow('missingStudentNumber');
    const overlongId = [sourcedId, student.identifier].find((id) => id.length > MAX_ID_LENGTH);
    if (overlongId) return skipRow('invalidStudentNumber', overlongId);
    if (seenUserIds.has(sourcedId)) return skipRow('duplicateRow', sourcedId);
    seenUserIds.add(sourcedId);

    const homerooms = [...(homeroomsByUserId.get(sourcedId) ?? [])];
    const [homeroom] = homerooms;
    if (!homeroom) return skipRow('missingClass');
    if (homerooms.length > 1)
      return skipRow('multipleClasses', homerooms.map(({ title }) => title).join(', '));

    const rosterClass = toCandidateClass(homeroom, student);
    // A class has one grade. Where only its students state it, the first of them decides.
    if (
      !rosterClass ||
      rosterClass.grade !== (gradesByHomeroom.get(homeroom) ?? rosterClass.grade)
    ) {
      return skipRow('invalidClass', homeroom.title);
    }
    gradesByHomeroom.set(homeroom, rosterClass.grade);

    const studentNumber = student.identifier || null;
    return { sheet, row, rosterClass, studentNumber, displayName, k12ExternalId: sourcedId };
  });
}
