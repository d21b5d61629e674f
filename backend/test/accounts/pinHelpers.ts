import { randomUUID } from 'node:crypto';
import { insertRosterStudent } from '../../dev/fixtures/people.js';
import { insertPin, insertPinFailures, insertUnregisteredStaff } from '../../dev/fixtures/pins.js';
import type { School } from '../../dev/fixtures/school.js';
import type { TestServer } from '../support/testServer.js';

interface Slip {
  institutionCode: string;
  pin: string;
}

/** Six digits that differ from `pin`, and differ for each `offset`. */
export function getWrongPin(pin: string, offset = 1) {
  return String((Number(pin) + offset) % 1_000_000).padStart(6, '0');
}

/** Counts responses by error code; successes count as `ok`. */
export function countOutcomes(responses: { body: { code?: string } }[]) {
  const countByOutcome: Record<string, number> = {};
  for (const { body } of responses) {
    const outcome = body.code ?? 'ok';
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  return countByOutcome;
}

export function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export function createPinHelpers(server: TestServer) {
  /** Each call comes from a new device, unless `fields` has a `deviceId`. */
  function checkPin({ institutionCode, pin }: Slip, fields = {}) {
    const body = { institutionCode, pin, deviceId: randomUUID(), ...fields };
    return server.post(null, '/auth/check-pin', body);
  }

  function register({ institutionCode, pin }: Slip, fields = {}) {
    const account = { username: randomUUID().slice(0, 13), password: 'correct horse' };
    const body = { institutionCode, pin, deviceId: randomUUID(), ...account, ...fields };
    return server.post(null, '/auth/register', body);
  }

  /** An unregistered student of the school's class, with their own or a parent's PIN. */
  function createStudentSlip(
    school: School,
    options: { type?: 'student' | 'parent'; displayName?: string; ageDays?: number } = {},
  ) {
    const { type = 'student', displayName = 'İrem Işık', ageDays } = options;
    return server.runIn(school, async (context) => {
      const studentId = await insertRosterStudent(context, {
        classId: school.classId,
        displayName,
      });
      const pin = await insertPin(context, { type, studentId, ageDays });
      return { institutionCode: school.institutionCode, pin, studentId };
    });
  }

  function createStaffSlip(school: School, role: 'teacher' | 'admin') {
    return server.runIn(school, async (context) => {
      const userId = await insertUnregisteredStaff(context, { role, displayName: 'Fatma Şahin' });
      const pin = await insertPin(context, { type: 'staff', userId });
      return { institutionCode: school.institutionCode, pin, userId };
    });
  }

  async function listStudentPins(school: School, studentId: string) {
    return (await server.get(school.admin, `/students/${studentId}/pins`)).body.pins;
  }

  function addFailures(school: School, failureCount: number) {
    return server.runIn(school, (context) => insertPinFailures(context, { failureCount }));
  }

  return { checkPin, register, createStudentSlip, createStaffSlip, listStudentPins, addFailures };
}
