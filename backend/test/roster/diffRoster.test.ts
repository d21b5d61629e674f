import { describe, expect, it } from 'vitest';
import { diffRoster } from '../../src/roster/diff/diffRoster.js';
import { planConfirmedChanges, planUnattendedChanges } from '../../src/roster/diff/planChanges.js';

const ALL_ROWS = { isSelectedByDefault: true, toggledRowIndexes: [] };

/** `line` is "5/A 101 Ali Kaya". */
function createStudent(line, fields = {}) {
  const [className, studentNumber, ...names] = line.split(' ');
  const grade = parseInt(className);
  return {
    className,
    grade,
    studentNumber,
    displayName: names.join(' '),
    k12ExternalId: null,
    ...fields,
  };
}

function listClasses(students) {
  const names = [...new Set<string>(students.map(({ className }) => className))];
  return names.map((name) => ({ id: name, name, grade: parseInt(name), k12ExternalId: null }));
}

/** Each student is a line, or the result of `createStudent`. */
function diffStudents(storedEntries, incomingEntries) {
  const toStudent = (entry) => (typeof entry === 'string' ? createStudent(entry) : entry);
  const stored = storedEntries.map(toStudent).map((student, index) => ({
    id: `id${index}`,
    classId: student.className,
    isActive: true,
    ...student,
  }));
  const incoming = incomingEntries.map(toStudent);
  return diffRoster(
    { classes: listClasses(stored), students: stored },
    { classes: listClasses(incoming), students: incoming },
  );
}

describe('matching students', () => {
  it.each([
    ['5/A', '6/A'],
    ['4/A', '5/B'],
    ['8/A', '9/C'],
  ])('promotes from %s to %s when number and name agree', (from, to) => {
    const diff = diffStudents([`${from} 101 Ali Kaya`], [`${to} 101 Ali Kaya`]);

    expect(diff).toMatchObject({ moved: [{ stored: { id: 'id0' } }], new: [], conflict: [] });
  });

  it('never matches by name alone', () => {
    const diff = diffStudents(['5/A 101 Ali Kaya'], ['5/A 102 Ali Kaya']);

    expect(diff).toMatchObject({ new: [{ studentNumber: '102' }], missing: [{ id: 'id0' }] });
  });

  it('matches by external id whatever the name and number', () => {
    const diff = diffStudents(
      [createStudent('5/A 101 Ali Kaya', { k12ExternalId: 's1' })],
      [createStudent('5/A 900 Ali Rıza Kaya', { k12ExternalId: 's1' })],
    );

    expect(diff).toMatchObject({ changed: [{ stored: { id: 'id0' } }], missing: [] });
  });

  it('ignores Turkish letter case in a name', () => {
    expect(diffStudents(['5/A 101 İREM IŞIK'], ['5/A 101 İrem Işık']).changed).toHaveLength(1);
  });

  it('does not fold Turkish letters in a name', () => {
    expect(diffStudents(['5/A 101 İREM IŞIK'], ['5/A 101 IREM ISIK']).conflict).toHaveLength(1);
  });

  it('treats 10/I and 10/İ as different classes', () => {
    const diff = diffStudents(['10/I 101 Ali Kaya'], ['10/İ 101 Ali Kaya']);

    expect(diff).toMatchObject({ classes: [{ stored: null }], moved: [{ stored: { id: 'id0' } }] });
  });

  it('keeps apart students of a campus who share a number', () => {
    const diff = diffStudents(
      ['8/A 101 Ali Kaya', '4/A 101 Ece Ünal'],
      ['5/A 101 Ece Ünal', '9/A 101 Ali Kaya'],
    );

    expect(diff.moved.map(({ stored }) => stored.id)).toEqual(['id1', 'id0']);
  });

  it('reports an equal number and name in a distant grade as a conflict', () => {
    expect(diffStudents(['5/A 101 Ali Kaya'], ['11/A 101 Ali Kaya']).conflict).toHaveLength(1);
  });

  it('suggests a namesake who enters middle school under a new number', () => {
    expect(diffStudents(['4/A 345 Ali Kaya'], ['5/A 12 Ali Kaya']).namesake).toHaveLength(1);
  });

  it('suggests a namesake who was added without a number', () => {
    const stored = createStudent('5/A - Ali Kaya', { studentNumber: null });

    expect(diffStudents([stored], ['5/A 12 ALİ KAYA']).namesake).toHaveLength(1);
  });

  it('suggests no namesake when two students have the name', () => {
    const diff = diffStudents(['4/A 345 Ali Kaya', '4/B 346 Ali Kaya'], ['5/A 12 Ali Kaya']);

    expect(diff).toMatchObject({ namesake: [], new: [{ studentNumber: '12' }] });
  });

  it('reports missing students only in the listed grades', () => {
    const diff = diffStudents(['5/B 101 Ali Kaya', '6/A 102 Ece Ünal'], ['5/A 103 Can Er']);

    expect(diff.missing).toMatchObject([{ displayName: 'Ali Kaya' }]);
  });

  it('sorts by grade, class and name in Turkish order', () => {
    const diff = diffStudents(
      [],
      ['10/A 1 Ali', '5/A 2 İrem', '5/A 3 Işıl', '5/A 4 Çağrı', '5/A 5 Deniz'],
    );

    expect(diff.new.map(({ displayName }) => displayName)).toEqual([
      'Çağrı',
      'Deniz',
      'Işıl',
      'İrem',
      'Ali',
    ]);
  });
});

describe('planning changes', () => {
  const conflictDiff = diffStudents(['5/A 101 Ali Kaya'], ['5/A 101 Ece Ünal']);

  it('adds a conflict as a new student by default', () => {
    expect(planConfirmedChanges(conflictDiff, {})).toMatchObject({
      addedStudents: [{ displayName: 'Ece Ünal' }],
      updatedStudents: [],
      deactivatedStudentIds: [],
    });
  });

  it('updates a confirmed conflict, and does not deactivate it as missing', () => {
    expect(
      planConfirmedChanges(conflictDiff, { conflict: ALL_ROWS, missing: ALL_ROWS }),
    ).toMatchObject({
      addedStudents: [],
      updatedStudents: [{ id: 'id0', displayName: 'Ece Ünal' }],
      deactivatedStudentIds: [],
    });
  });

  it('deactivates only the selected missing students', () => {
    const diff = diffStudents(['5/A 101 Ali Kaya', '5/A 102 Ece Ünal'], ['5/A 103 Can Er']);

    const changes = planConfirmedChanges(diff, {
      missing: { ...ALL_ROWS, toggledRowIndexes: [0] },
    });

    expect(changes.deactivatedStudentIds).toEqual(['id1']);
  });

  it('keeps the external id of a student whom a spreadsheet moves', () => {
    const diff = diffStudents(
      [createStudent('5/A 101 Ali Kaya', { k12ExternalId: 's1' })],
      ['5/B 101 Ali Kaya'],
    );

    expect(planConfirmedChanges(diff, {}).updatedStudents).toMatchObject([{ k12ExternalId: 's1' }]);
  });

  it('leaves conflicts, missing and inactive students out of an unattended sync', () => {
    const diff = diffStudents(
      ['5/A 101 Ali Kaya', createStudent('5/A 102 Can Er', { isActive: false })],
      ['5/A 101 Ece Ünal', '5/A 102 Can Er'],
    );

    expect(planUnattendedChanges(diff)).toEqual({
      classes: [],
      addedStudents: [],
      updatedStudents: [],
      deactivatedStudentIds: [],
    });
  });
});
