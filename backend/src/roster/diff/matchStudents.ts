import { toTurkishUpperCase } from '../className.js';
import type { RosterStudent } from '../roster.js';
import { getSchoolLevel } from '../schoolLevel.js';
import type { StoredStudent, StudentPair } from './storedRoster.js';

interface StudentMatches {
  /** The same student on both sides. */
  matched: StudentPair[];
  /** Possibly the same student under a new number. */
  namesakes: StudentPair[];
  /** One number for what appear to be two students. */
  conflicts: StudentPair[];
  unknown: RosterStudent[];
}

interface UnpairedStudents {
  stored: Set<StoredStudent>;
  incoming: Set<RosterStudent>;
}

/** A null key pairs with nothing. */
type GetKey = (student: RosterStudent) => string | null;
type PairCondition = (pair: StudentPair) => boolean;

const getExternalId: GetKey = (student) => student.k12ExternalId;
const getNumber: GetKey = (student) => student.studentNumber;

/** Ignores case and spacing, but not Turkish letters: GÜL and GUL are different names. */
const getNameKey = (student: RosterStudent): string =>
  toTurkishUpperCase(student.displayName).replaceAll(/\s/g, '');

const getNumberAndName: GetKey = (student) =>
  student.studentNumber === null ? null : `${student.studentNumber} ${getNameKey(student)}`;

const isAnyPair: PairCondition = () => true;
const isActiveInSameClass: PairCondition = ({ stored, incoming }) =>
  stored.isActive && stored.className === incoming.className;
const isSameGrade: PairCondition = ({ stored, incoming }) => incoming.grade === stored.grade;
const isNextGrade: PairCondition = ({ stored, incoming }) => incoming.grade === stored.grade + 1;
const isPreviousGrade: PairCondition = ({ stored, incoming }) =>
  incoming.grade === stored.grade - 1;
const isSameSchoolLevel: PairCondition = ({ stored, incoming }) =>
  getSchoolLevel(stored.grade) === getSchoolLevel(incoming.grade);

/** A student gets a new number on entering grade 5 or 9, and one added by hand may have none. */
const isNewNumberExpected: PairCondition = (pair) => {
  const { isActive, studentNumber, k12ExternalId } = pair.stored;
  const hasNoId = studentNumber === null && k12ExternalId === null;
  if (isNextGrade(pair)) return isActive && (hasNoId || !isSameSchoolLevel(pair));
  return isActive && hasNoId && isSameGrade(pair);
};

function groupByKey<Student extends RosterStudent>(
  students: Set<Student>,
  getKey: GetKey,
): Map<string, Set<Student>> {
  const groups = new Map<string, Set<Student>>();
  for (const student of students) {
    const key = getKey(student);
    if (key !== null) groups.set(key, (groups.get(key) ?? new Set<Student>()).add(student));
  }
  return groups;
}

/**
 * Removes from `unpaired`, and returns, the pairs that have equal keys and meet one of `conditions`.
 * An earlier condition takes precedence.
 */
function extractPairs(
  unpaired: UnpairedStudents,
  getKey: GetKey,
  conditions: PairCondition[],
): StudentPair[] {
  const storedGroups = groupByKey(unpaired.stored, getKey);
  const pairs: StudentPair[] = [];
  for (const [key, incomingGroup] of groupByKey(unpaired.incoming, getKey)) {
    const storedGroup = [...(storedGroups.get(key) ?? [])];
    const candidates = [...incomingGroup].flatMap((incoming) =>
      storedGroup.map((stored) => ({ stored, incoming })),
    );
    for (const pair of conditions.flatMap((condition) => candidates.filter(condition))) {
      if (!unpaired.stored.has(pair.stored) || !unpaired.incoming.has(pair.incoming)) continue;
      unpaired.stored.delete(pair.stored);
      unpaired.incoming.delete(pair.incoming);
      pairs.push(pair);
    }
  }
  return pairs;
}

/** Suggests a pair only where the name occurs once on each side. */
function extractNamesakes(unpaired: UnpairedStudents): StudentPair[] {
  const storedGroups = groupByKey(unpaired.stored, getNameKey);
  const incomingGroups = groupByKey(unpaired.incoming, getNameKey);
  const getUniqueNameKey: GetKey = (student) => {
    const key = getNameKey(student);
    return storedGroups.get(key)?.size === 1 && incomingGroups.get(key)?.size === 1 ? key : null;
  };
  return extractPairs(unpaired, getUniqueNameKey, [isNewNumberExpected]);
}

/** Puts each incoming student in exactly one group, and each stored student in at most one. */
export function matchStudents(
  storedStudents: StoredStudent[],
  incomingStudents: RosterStudent[],
): StudentMatches {
  const unpaired = { stored: new Set(storedStudents), incoming: new Set(incomingStudents) };
  const matched = [
    ...extractPairs(unpaired, getExternalId, [isAnyPair]),
    ...extractPairs(unpaired, getNumberAndName, [
      isActiveInSameClass,
      isSameGrade,
      isNextGrade,
      isSameSchoolLevel,
      isPreviousGrade,
    ]),
  ];
  const namesakes = extractNamesakes(unpaired);
  const conflicts = extractPairs(unpaired, getNumber, [
    isActiveInSameClass,
    isSameSchoolLevel,
    isAnyPair,
  ]);
  return { matched, namesakes, conflicts, unknown: [...unpaired.incoming] };
}
