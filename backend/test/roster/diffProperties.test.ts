import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assembleRoster } from '../../src/roster/assembleRoster.js';
import { diffRoster } from '../../src/roster/diff/diffRoster.js';
import {
  planConfirmedChanges,
  planUnattendedChanges,
  type RosterChanges,
} from '../../src/roster/diff/planChanges.js';
import type { StoredRoster } from '../../src/roster/diff/storedRoster.js';

/** The in-memory equivalent of `writeRosterChanges`. */
function applyChanges(stored: StoredRoster, changes: RosterChanges): StoredRoster {
  const writtenClasses = changes.classes.map((pair) => ({
    ...pair.incoming,
    id: pair.stored?.id ?? randomUUID(),
  }));
  const otherClasses = stored.classes
    .filter(({ id }) => !writtenClasses.some((written) => written.id === id))
    .map((other) =>
      writtenClasses.some(({ k12ExternalId }) => k12ExternalId === other.k12ExternalId)
        ? { ...other, k12ExternalId: null }
        : other,
    );
  const classes = [...otherClasses, ...writtenClasses];

  const students = new Map(stored.students.map((student) => [student.id, student]));
  const addedStudents = changes.addedStudents.map((student) => ({ ...student, id: randomUUID() }));
  for (const student of [...changes.updatedStudents, ...addedStudents]) {
    const classId = classes.find(({ name }) => name === student.className)!.id;
    students.set(student.id, { ...student, classId, isActive: true });
  }
  return {
    classes,
    students: [...students.values()].map((student) => {
      const { name, grade } = classes.find(({ id }) => id === student.classId)!;
      const isActive = student.isActive && !changes.deactivatedStudentIds.includes(student.id);
      return { ...student, className: name, grade, isActive };
    }),
  };
}

// The value ranges are small, so that numbers, names and external ids collide often.
const classesArbitrary = fc
  .shuffledSubarray(['4/A', '5/A', '5/B', '8/A', '9/I', '9/İ'], { minLength: 1 })
  .map((names) =>
    names.map((name, index) => ({
      name,
      grade: parseInt(name),
      k12ExternalId: `c${index}`,
      qualifier: null,
    })),
  );

const studentsArbitrary = fc.uniqueArray(
  fc.record({
    externalIndex: fc.nat(15),
    classIndex: fc.nat(5),
    studentNumber: fc.nat(7).map(String),
    displayName: fc.constantFrom('Ali Kaya', 'ALİ KAYA', 'Ece Ünal', 'İrem Işık', 'Can Er'),
  }),
  { selector: (student) => student.externalIndex, maxLength: 12 },
);

const rosterArbitrary = fc
  .tuple(classesArbitrary, studentsArbitrary, fc.boolean())
  .map(([classes, students, isSpreadsheet]) => {
    const sourceFields = isSpreadsheet ? { k12ExternalId: null } : {};
    return assembleRoster(
      students.map(({ externalIndex, classIndex, ...student }) => ({
        ...student,
        sheet: null,
        row: null,
        k12ExternalId: `s${externalIndex}`,
        rosterClass: { ...classes[classIndex % classes.length]!, ...sourceFields },
        ...sourceFields,
      })),
    );
  });

const selectionArbitrary = fc.record({
  isSelectedByDefault: fc.boolean(),
  toggledRowIndexes: fc.array(fc.nat(5), { maxLength: 3 }),
});
const decisionsArbitrary = fc.record({
  conflict: selectionArbitrary,
  namesake: selectionArbitrary,
  missing: selectionArbitrary,
});

/** The state after up to three earlier imports. */
const storedArbitrary = fc
  .array(fc.tuple(rosterArbitrary, decisionsArbitrary), { maxLength: 3 })
  .map((imports) =>
    imports.reduce<StoredRoster>(
      (stored, [roster, decisions]) =>
        applyChanges(stored, planConfirmedChanges(diffRoster(stored, roster), decisions)),
      { classes: [], students: [] },
    ),
  );

const importArbitrary = fc
  .tuple(storedArbitrary, rosterArbitrary, decisionsArbitrary)
  .map(([stored, roster, decisions]) => {
    const diff = diffRoster(stored, roster);
    return {
      stored,
      roster,
      diff,
      result: applyChanges(stored, planConfirmedChanges(diff, decisions)),
    };
  });

function checkImports(assertion) {
  fc.assert(fc.property(importArbitrary, assertion), { seed: 2027, numRuns: 500 });
}

function listDuplicates(values) {
  return values.filter((value, index) => value !== null && values.indexOf(value) !== index);
}

const listPairs = (diff) =>
  [diff.moved, diff.changed, diff.returning, diff.conflict, diff.namesake].flat();

it('puts each listed student in exactly one section', () => {
  checkImports(({ roster, diff }) => {
    expect(diff.new.length + listPairs(diff).length + diff.unchangedCount).toBe(
      roster.students.length,
    );
  });
});

it('pairs no stored student twice', () => {
  checkImports(({ diff }) => {
    expect(listDuplicates(listPairs(diff).map(({ stored }) => stored.id))).toEqual([]);
  });
});

it('updates a student without asking only if an external id or the number agrees', () => {
  checkImports(({ diff }) => {
    for (const { stored, incoming } of [...diff.moved, ...diff.changed, ...diff.returning]) {
      const hasSameExternalId =
        stored.k12ExternalId !== null && stored.k12ExternalId === incoming.k12ExternalId;
      expect(hasSameExternalId || stored.studentNumber === incoming.studentNumber).toBe(true);
    }
  });
});

it('finds every class and student unchanged when the same roster is imported again', () => {
  checkImports(({ roster, result }) => {
    expect(diffRoster(result, roster)).toMatchObject({
      classes: [],
      unchangedCount: roster.students.length,
    });
  });
});

it('changes nothing in a second unattended sync', () => {
  checkImports(({ stored, roster, diff }) => {
    const synced = applyChanges(stored, planUnattendedChanges(diff));

    expect(Object.values(planUnattendedChanges(diffRoster(synced, roster))).flat()).toEqual([]);
  });
});

it('keeps class names and external ids unique', () => {
  checkImports(({ result: { classes, students } }) => {
    expect(listDuplicates(classes.map(({ name }) => name))).toEqual([]);
    expect(
      listDuplicates([...classes, ...students].map(({ k12ExternalId }) => k12ExternalId)),
    ).toEqual([]);
  });
});
