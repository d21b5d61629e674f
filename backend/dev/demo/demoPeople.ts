import type { TenantContext } from '../../src/context.js';
import { foldText } from '../../src/utils/foldText.js';
import {
  insertAdmin,
  insertClass,
  insertParent,
  insertRosterStudent,
  insertStudent,
  insertTeacher,
  type Person,
  type StudentPerson,
} from '../fixtures/people.js';

const CLASSES = [
  {
    name: '5/A',
    grade: 5,
    moodVisibleToParents: true,
    studentNames: [
      'Zeynep Demir',
      'Eymen Koç',
      'İrem Işık',
      'Oğuz Ünal',
      'Defne Şahin',
      'Ömer Faruk Çelik',
      'Azra Güneş',
      'Kerem Aydın',
      'Hiranur Öztürk',
      'Miraç Doğan',
    ],
    unregisteredNames: ['Ali Kerem Yavuz', 'Meryem Kurt', 'Selim Erdem'],
  },
  {
    name: '6/A',
    grade: 6,
    moodVisibleToParents: false,
    studentNames: [
      'Elif Kaya',
      'Çağrı Arslan',
      'Sümeyye Polat',
      'Hamza Yılmaz',
      'Ecrin Tekin',
      'Talha Bulut',
    ],
    unregisteredNames: ['Betül Acar'],
  },
  {
    name: '2/B',
    grade: 2,
    moodVisibleToParents: false,
    studentNames: ['Yusuf Demir', 'Asel Korkmaz', 'Alparslan Taş', 'Zehra Çetin', 'Göktuğ Özer'],
    unregisteredNames: ['Nisa Keskin'],
  },
];

/** Each parent is linked to the students with the same surname. */
const PARENT_NAMES = [
  'Ayşe Demir',
  'Murat Koç',
  'Fatma Işık',
  'Hatice Şahin',
  'Kemal Kaya',
  'Esra Aydın',
];

export interface DemoClass {
  classId: string;
  students: StudentPerson[];
}

export interface DemoPeople {
  teacher: Person;
  classes: DemoClass[];
  parentByStudentId: Map<string, Person>;
}

function toAccount(displayName: string): { displayName: string; username: string } {
  return { displayName, username: foldText(displayName.replace(/ .*/, '')) };
}

function getSurname(displayName: string): string {
  return displayName.replace(/.* /, '');
}

export function findDemoStudent({ classes }: DemoPeople, username: string): StudentPerson {
  const student = classes
    .flatMap((schoolClass) => schoolClass.students)
    .find((candidate) => candidate.username === username);
  if (!student) throw new Error(`No demo student has the username "${username}"`);
  return student;
}

export async function insertDemoPeople(context: TenantContext): Promise<DemoPeople> {
  const classes: DemoClass[] = [];
  let lastStudentNumber = 100;
  for (const { studentNames, unregisteredNames, ...schoolClass } of CLASSES) {
    const classId = await insertClass(context, schoolClass);
    const students = [];
    for (const displayName of studentNames) {
      const studentNumber = String(++lastStudentNumber);
      students.push(
        await insertStudent(context, { ...toAccount(displayName), classId, studentNumber }),
      );
    }
    for (const displayName of unregisteredNames) {
      const studentNumber = String(++lastStudentNumber);
      await insertRosterStudent(context, { displayName, classId, studentNumber });
    }
    classes.push({ classId, students });
  }

  const parentByStudentId = new Map<string, Person>();
  for (const parentName of PARENT_NAMES) {
    const studentIds = classes
      .flatMap((schoolClass) => schoolClass.students)
      .filter((student) => getSurname(student.displayName) === getSurname(parentName))
      .map((student) => student.studentId);
    const parent = await insertParent(context, { ...toAccount(parentName), studentIds });
    for (const studentId of studentIds) parentByStudentId.set(studentId, parent);
  }

  await insertAdmin(context, toAccount('Mehmet Aksoy'));
  const classIds = classes.map((schoolClass) => schoolClass.classId);
  await insertTeacher(context, { ...toAccount('Sevgi Karaca'), classIds: classIds.slice(0, 1) });
  const teacher = await insertTeacher(context, { ...toAccount('Ahmet Yıldız'), classIds });
  return { teacher, classes, parentByStudentId };
}
