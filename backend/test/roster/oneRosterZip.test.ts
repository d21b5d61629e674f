import { describe, expect, it } from 'vitest';
import { parseRosterFile } from '../../src/roster/parseRosterFile.js';
import { createZip, readSkipReasons, readStudents } from './fixtures.js';

const FILES = {
  'users.csv': `sourcedId,status,enabledUser,role,givenName,middleName,familyName,identifier,grades,password
u1,active,TRUE,student,Ömer,Faruk,Işık,103,,secret
t1,active,true,teacher,Ayşe,,Kaya,1,,secret
`,
  'classes.csv': `sourcedId,status,title,grades,classType
c1,active,5-A,05,homeroom
c2,active,5-B,,homeroom
c3,active,Matematik,05,scheduled
c4,active,Papatyalar,KG,homeroom
c5,active,Hafızlık,,Homeroom
c6,active,5A,05,homeroom
`,
  'enrollments.csv': `sourcedId,status,classSourcedId,userSourcedId,role,endDate
e1,active,c3,u1,student,
e2,active,c1,u1,student,
e3,active,c1,t1,teacher,
`,
};
const SECOND_USER = 'u2,,1,student,Ece,,Su,104,07,';

function createExtendedZip(userLine: string, enrollmentLines: string) {
  return createZip({
    ...FILES,
    'users.csv': FILES['users.csv'] + userLine,
    'enrollments.csv': FILES['enrollments.csv'] + enrollmentLines,
  });
}

describe('OneRoster zip', () => {
  it('reads students with their homeroom class and nothing else', async () => {
    expect(await parseRosterFile(createZip(FILES))).toEqual({
      classes: [{ name: '5/A', grade: 5, k12ExternalId: 'c1' }],
      students: [
        {
          className: '5/A',
          grade: 5,
          studentNumber: '103',
          displayName: 'Ömer Faruk Işık',
          k12ExternalId: 'u1',
        },
      ],
      skippedRows: [],
    });
  });

  it('finds the files inside a directory', async () => {
    const entries = Object.entries(FILES).map(([name, text]) => [`okul/${name}`, text]);

    expect(await readStudents(createZip(Object.fromEntries(entries)))).toHaveLength(1);
  });

  it('takes roles from roles.csv in OneRoster 1.2', async () => {
    const zip = createZip({
      ...FILES,
      'users.csv': 'sourcedId,givenName,familyName,identifier\nu1,Ece,Su,104\nt1,Ayşe,Kaya,1\n',
      'roles.csv': 'userSourcedId,role\nu1,student\nt1,teacher\n',
    });

    expect(await readStudents(zip)).toEqual(['5/A 104 Ece Su']);
  });

  it.each([
    ['the class title', 'c2', { className: '5/B', grade: 5 }],
    ['the student', 'c5', { className: 'Hafızlık', grade: 7 }],
  ])('takes a grade that the class lacks from %s', async (_, classId, expected) => {
    const { students } = await parseRosterFile(
      createExtendedZip(SECOND_USER, `e4,,${classId},u2,student,`),
    );

    expect(students[1]).toMatchObject(expected);
  });

  it('prefers an open enrollment to one that ended', async () => {
    expect(await readStudents(createExtendedZip('', 'e4,active,c2,u1,student,2026-10-01'))).toEqual(
      ['5/A 103 Ömer Faruk Işık'],
    );
  });

  it('keeps two classes with one name apart', async () => {
    const { classes } = await parseRosterFile(createExtendedZip(SECOND_USER, 'e4,,c6,u2,student,'));

    expect(classes.map(({ name }) => name)).toEqual(['5/A (c1)', '5/A (c6)']);
  });

  it.each([
    [
      'a deleted student',
      'inactive',
      'u2,tobedeleted,true,student,Ece,,Su,104,,',
      'e4,,c1,u2,student,',
    ],
    [
      'a disabled student',
      'inactive',
      'u2,active,FALSE,student,Ece,,Su,104,,',
      'e4,,c1,u2,student,',
    ],
    ['a deleted enrollment', 'missingClass', SECOND_USER, 'e4,tobedeleted,c1,u2,student,'],
    ['a kindergarten student', 'unsupportedGrade', SECOND_USER, 'e4,,c4,u2,student,'],
    [
      'an overlong identifier',
      'invalidStudentNumber',
      SECOND_USER.replace('104', '1'.repeat(256)),
      'e4,,c1,u2,student,',
    ],
    ['two homerooms', 'multipleClasses', SECOND_USER, 'e4,,c1,u2,student,\ne5,,c2,u2,student,'],
  ])('reports %s as %s', async (_, reason, userLine, enrollmentLines) => {
    expect(await readSkipReasons(createExtendedZip(userLine, enrollmentLines))).toEqual([reason]);
  });

  it('names a missing file', async () => {
    await expect(
      parseRosterFile(createZip({ 'users.csv': FILES['users.csv'] })),
    ).rejects.toMatchObject({ code: 'rosterZipEntryMissing', details: { value: 'classes.csv' } });
  });

  it('names a missing column', async () => {
    const zip = createZip({ ...FILES, 'classes.csv': 'sourcedId,title\nc1,5-A\n' });

    await expect(parseRosterFile(zip)).rejects.toMatchObject({
      code: 'rosterZipColumnMissing',
      details: { sheet: 'classes.csv', value: 'classType' },
    });
  });

  it('names a row whose cells an unquoted comma shifted', async () => {
    const zip = createExtendedZip(SECOND_USER.replace('Ece', 'Ece, Nur'), '');

    await expect(parseRosterFile(zip)).rejects.toMatchObject({
      code: 'rosterQuoteMalformed',
      details: { sheet: 'users.csv', row: 4 },
    });
  });

  it('refuses a delta export', async () => {
    const zip = createZip({ ...FILES, 'manifest.csv': 'propertyName,value\nfile.users,delta\n' });

    await expect(parseRosterFile(zip)).rejects.toMatchObject({ code: 'rosterDeltaUnsupported' });
  });
});
