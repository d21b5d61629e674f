import { MAX_NAME_LENGTH } from './limits.js';
import type { Roster, RosterClass, SkippedRow } from './roster.js';
import { FIRST_GRADE, getSchoolLevel, LAST_GRADE } from './schoolLevel.js';

/** What a wrong encoding leaves of Turkish letters ("?EYMA", "ÞEYMA", "Ã‡ELIK"), or "#YOK". */
const CORRUPTED_NAME = /[\uFFFD?ÞþÐð]|[ÃÄÅ][^a-zA-Z ]|#\p{Lu}/u;

/** Classes with equal `name` but different `qualifier` are different classes. */
export type CandidateClass = RosterClass & { qualifier: string | null };

/** A student as read from one row, before the checks that all sources share. */
export interface StudentCandidate extends Pick<SkippedRow, 'sheet' | 'row'> {
  rosterClass: CandidateClass;
  studentNumber: string | null;
  displayName: string;
  k12ExternalId: string | null;
}

export type RosterEntry = StudentCandidate | SkippedRow;

function isCandidate(entry: RosterEntry): entry is StudentCandidate {
  return 'rosterClass' in entry;
}

function skipCandidate(
  { sheet, row, displayName }: StudentCandidate,
  reason: SkippedRow['reason'],
  value: string | null,
): SkippedRow {
  return { reason, sheet, row, displayName, value };
}

function checkCandidate(candidate: StudentCandidate): RosterEntry {
  const { displayName, rosterClass } = candidate;
  if (rosterClass.grade < FIRST_GRADE || rosterClass.grade > LAST_GRADE) {
    return skipCandidate(candidate, 'unsupportedGrade', rosterClass.name);
  }
  if (displayName === '') return skipCandidate(candidate, 'missingName', candidate.studentNumber);
  if (
    displayName.length > MAX_NAME_LENGTH ||
    !/\p{L}/u.test(displayName) ||
    CORRUPTED_NAME.test(displayName)
  ) {
    return skipCandidate(candidate, 'invalidName', displayName);
  }
  return candidate;
}

function getClassKey({ name, qualifier }: CandidateClass): string {
  return qualifier === null ? name : `${name} (${qualifier})`;
}

function getNumberKey({ rosterClass, studentNumber }: StudentCandidate): string {
  return `${getSchoolLevel(rosterClass.grade)}:${studentNumber}`;
}

function isSameStudent(first: StudentCandidate, second: StudentCandidate): boolean {
  return (
    first.displayName === second.displayName &&
    getClassKey(first.rosterClass) === getClassKey(second.rosterClass)
  );
}

/** Keeps one of identical rows, and none of differing rows that share a student number. */
function skipDuplicates(entries: RosterEntry[]): RosterEntry[] {
  const firstCandidates = new Map<string, StudentCandidate>();
  const conflictingKeys = new Set<string>();
  for (const candidate of entries.filter(isCandidate)) {
    const key = getNumberKey(candidate);
    const firstCandidate = firstCandidates.get(key);
    if (!firstCandidate) firstCandidates.set(key, candidate);
    else if (!isSameStudent(firstCandidate, candidate)) conflictingKeys.add(key);
  }

  return entries.map((entry) => {
    if (!isCandidate(entry) || entry.studentNumber === null) return entry;
    const key = getNumberKey(entry);
    if (conflictingKeys.has(key))
      return skipCandidate(entry, 'duplicateStudentNumber', entry.studentNumber);
    return firstCandidates.get(key) === entry
      ? entry
      : skipCandidate(entry, 'duplicateRow', entry.studentNumber);
  });
}

function findSharedClassNames(candidates: StudentCandidate[]): Set<string> {
  const qualifiers = new Map(
    candidates.map(({ rosterClass }) => [rosterClass.name, rosterClass.qualifier]),
  );
  return new Set(
    candidates
      .filter(({ rosterClass }) => qualifiers.get(rosterClass.name) !== rosterClass.qualifier)
      .map(({ rosterClass }) => rosterClass.name),
  );
}

function truncateText(text: string | null): string | null {
  return text
    ? Array.from(text.slice(0, 2 * MAX_NAME_LENGTH))
        .slice(0, MAX_NAME_LENGTH)
        .join('')
    : null;
}

/** Applies the rules that hold for every source. Each entry becomes a student or a skipped row. */
export function assembleRoster(entries: RosterEntry[]): Roster {
  const checkedEntries = skipDuplicates(
    entries.map((entry) => (isCandidate(entry) ? checkCandidate(entry) : entry)),
  );
  const candidates = checkedEntries.filter(isCandidate);
  const sharedClassNames = findSharedClassNames(candidates);

  const classes = new Map<string, RosterClass>();
  const students = candidates.map(({ rosterClass, studentNumber, displayName, k12ExternalId }) => {
    const { name, grade } = rosterClass;
    const className = sharedClassNames.has(name) ? getClassKey(rosterClass) : name;
    classes.set(className, { name: className, grade, k12ExternalId: rosterClass.k12ExternalId });
    return { className, grade, studentNumber, displayName, k12ExternalId };
  });
  const skippedRows = checkedEntries
    .filter((entry) => 'reason' in entry)
    .map((entry) => ({
      ...entry,
      displayName: truncateText(entry.displayName),
      value: truncateText(entry.value),
    }));
  return { classes: [...classes.values()], students, skippedRows };
}
