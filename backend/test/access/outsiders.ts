import { eq } from 'drizzle-orm';
import {
  insertClass,
  insertParent,
  insertStudent,
  insertTeacher,
  type Person,
} from '../../dev/fixtures/people.js';
import type { School } from '../../dev/fixtures/school.js';
import { createUniqueName } from '../../dev/sampleRequests/sampleRequest.js';
import { planItems } from '../../src/db/schema/plans.js';
import type { TestServer } from '../support/testServer.js';
import type { Audience } from './accessPolicy.js';

export interface Outsider {
  description: string;
  person: Person;
  /** The narrowest audience of the target student that includes the person. */
  audience: Audience;
}

export function listMembers({ student, parent, teacher, admin }: School): Person[] {
  return [student, parent, teacher, admin];
}

export function listFamilyIds({ student, parent }: School): string[] {
  return [student.studentId, student.userId, parent.userId];
}

export function listClassIds(school: School): string[] {
  return [...listFamilyIds(school), school.teacher.userId, school.classId];
}

/** Another class of the same institution, with its own teacher, student and parent. */
export function insertNeighborClass(
  server: TestServer,
  school: School,
  grade: number,
): Promise<School> {
  return server.runIn(school, async (context) => {
    const classId = await insertClass(context, { name: createUniqueName(), grade });
    const student = await insertStudent(context, { classId });
    const items = await context.db.select().from(planItems).where(eq(planItems.grade, grade));
    return {
      ...school,
      classId,
      planItemId: items[0].id,
      planItemIds: items.map(({ id }) => id),
      student,
      parent: await insertParent(context, { studentIds: [student.studentId] }),
      teacher: await insertTeacher(context, { classIds: [classId] }),
    };
  });
}

export async function insertOutsiders(server: TestServer, target: School): Promise<Outsider[]> {
  const { classId } = target;
  const sameGrade = await insertNeighborClass(server, target, 5);
  const otherGrade = await insertNeighborClass(server, target, 6);
  const otherInstitution = await server.createSchool();

  const peopleByAudience = await server.runIn(target, async (context) => {
    const classmate = await insertStudent(context, { classId });
    return {
      family: {
        "the class's second teacher": await insertTeacher(context, { classIds: [classId] }),
        'the second parent': await insertParent(context, {
          studentIds: [target.student.studentId],
        }),
      },
      grade: {
        'a classmate': classmate,
        "a classmate's parent": await insertParent(context, { studentIds: [classmate.studentId] }),
        "another class's teacher": sameGrade.teacher,
      },
      school: {
        "another grade's student": otherGrade.student,
        "another grade's parent": otherGrade.parent,
        "another grade's teacher": otherGrade.teacher,
      },
      anyInstitution: Object.fromEntries(
        listMembers(otherInstitution).map((person) => [
          `another institution's ${person.role}`,
          person,
        ]),
      ),
    };
  });

  return Object.entries(peopleByAudience).flatMap(([audience, people]) =>
    Object.entries(people).map(([description, person]) => ({
      description,
      person,
      audience: audience as Audience,
    })),
  );
}
