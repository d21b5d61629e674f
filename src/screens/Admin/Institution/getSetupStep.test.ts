import { getSetupStep } from './getSetupStep';

const COMPLETE = {
  students: { activeCount: 30, registeredCount: 1 },
  teacherCount: 1,
  unassignedClassCount: 0,
};

it.each([
  ['addStudents', { students: { activeCount: 0, registeredCount: 0 }, teacherCount: 0 }],
  ['addTeachers', { teacherCount: 0, unassignedClassCount: 1 }],
  ['assignTeachers', { unassignedClassCount: 1 }],
  ['issuePins', { students: { activeCount: 30, registeredCount: 0 } }],
  [null, {}],
])('returns %s for %j', (expectedStep, counts) => {
  expect(getSetupStep({ ...COMPLETE, ...counts })).toBe(expectedStep);
});
