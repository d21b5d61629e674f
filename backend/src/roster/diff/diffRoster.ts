import type { Roster, RosterClass, RosterStudent } from '../roster.js';
import { matchClasses } from './matchClasses.js';
import { matchStudents } from './matchStudents.js';
import type { ClassPair, StoredRoster, StoredStudent, StudentPair } from './storedRoster.js';

/** Every list is in Turkish order. */
export interface RosterDiff {
  /** New and changed classes. */
  classes: ClassPair[];
  new: RosterStudent[];
  /** In another class. */
  moved: StudentPair[];
  /** In the same class, with another spelling, number or external id. */
  changed: StudentPair[];
  /** Inactive, and listed again. */
  returning: StudentPair[];
  conflict: StudentPair[];
  namesake: StudentPair[];
  /** Active in a listed grade, but not listed. Includes the stored side of undecided pairs. */
  missing: StoredStudent[];
  unchangedCount: number;
}

const turkishCollator = new Intl.Collator('tr');

function compareClasses(left: RosterClass, right: RosterClass): number {
  return left.grade - right.grade || turkishCollator.compare(left.name, right.name);
}

function compareStudents(left: RosterStudent, right: RosterStudent): number {
  return (
    left.grade - right.grade ||
    turkishCollator.compare(left.className, right.className) ||
    turkishCollator.compare(left.displayName, right.displayName)
  );
}

function sortStudentPairs(pairs: StudentPair[]): StudentPair[] {
  return pairs.toSorted((left, right) => compareStudents(left.incoming, right.incoming));
}

/** The values to store. A source that lacks an id, as spreadsheets do, keeps the stored one. */
export function mergeStudentPair({ stored, incoming }: StudentPair): RosterStudent {
  return {
    ...incoming,
    studentNumber: incoming.studentNumber ?? stored.studentNumber,
    k12ExternalId: incoming.k12ExternalId ?? stored.k12ExternalId,
  };
}

function listClassChanges(pairs: ClassPair[]): ClassPair[] {
  return pairs
    .map(({ stored, incoming }) => ({
      stored,
      incoming: {
        ...incoming,
        k12ExternalId: incoming.k12ExternalId ?? stored?.k12ExternalId ?? null,
      },
    }))
    .filter(
      ({ stored, incoming }) =>
        stored?.name !== incoming.name ||
        stored.grade !== incoming.grade ||
        stored.k12ExternalId !== incoming.k12ExternalId,
    )
    .sort((left, right) => compareClasses(left.incoming, right.incoming));
}

function hasChangedFields(pair: StudentPair): boolean {
  const { displayName, studentNumber, k12ExternalId } = mergeStudentPair(pair);
  return (
    pair.stored.displayName !== displayName ||
    pair.stored.studentNumber !== studentNumber ||
    pair.stored.k12ExternalId !== k12ExternalId
  );
}

/** Compares a file's or a K12 system's roster with the stored one. Equal input gives equal output. */
export function diffRoster(
  storedRoster: StoredRoster,
  roster: Pick<Roster, 'classes' | 'students'>,
): RosterDiff {
  const classPairs = matchClasses(storedRoster.classes, roster.classes);
  const classIdByName = new Map(
    classPairs.map(({ stored, incoming }) => [incoming.name, stored?.id]),
  );
  const { matched, namesakes, conflicts, unknown } = matchStudents(
    storedRoster.students,
    roster.students,
  );
  const matchedIds = new Set(matched.map(({ stored }) => stored.id));
  const listedGrades = new Set(roster.classes.map(({ grade }) => grade));

  const diff: RosterDiff = {
    classes: listClassChanges(classPairs),
    new: unknown.sort(compareStudents),
    moved: [],
    changed: [],
    returning: [],
    conflict: sortStudentPairs(conflicts),
    namesake: sortStudentPairs(namesakes),
    missing: storedRoster.students
      .filter(
        ({ id, grade, isActive }) => isActive && listedGrades.has(grade) && !matchedIds.has(id),
      )
      .sort(compareStudents),
    unchangedCount: 0,
  };
  for (const pair of sortStudentPairs(matched)) {
    if (!pair.stored.isActive) diff.returning.push(pair);
    else if (pair.stored.classId !== classIdByName.get(pair.incoming.className))
      diff.moved.push(pair);
    else if (hasChangedFields(pair)) diff.changed.push(pair);
    else diff.unchangedCount += 1;
  }
  return diff;
}
