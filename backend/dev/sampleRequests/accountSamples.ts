import { randomUUID } from 'node:crypto';
import { createSetupCode } from '../../src/services/accounts/createInstitution.js';
import { issueResetPin } from '../../src/services/accounts/issueResetPin.js';
import { logMood } from '../../src/services/moods/logMood.js';
import { createSession } from '../../src/services/sessions/sessions.js';
import { insertRosterStudent, insertStudent } from '../fixtures/people.js';
import { insertPin } from '../fixtures/pins.js';
import { insertRecitation } from './recitationSamples.js';
import {
  createUniqueName,
  type SampleBuilders,
  type SampleRequest,
  type SampleSchool,
} from './sampleRequest.js';

const NEW_PASSWORD = 'yeni-parola-2468';

/** For operations that end an account or its sessions, so that `school.student` stays signed in. */
function insertDisposableStudent({ runAs, admin, classId }: SampleSchool) {
  return runAs(admin, (context) =>
    insertStudent(context, { classId, displayName: createUniqueName() }),
  );
}

function createPinAttempt({ runAs, admin, classId }: SampleSchool, type: 'student' | 'parent') {
  return runAs(admin, async (context) => {
    const slipName = createUniqueName();
    const studentId = await insertRosterStudent(context, { classId, displayName: slipName });
    return { deviceId: randomUUID(), pin: await insertPin(context, { type, studentId }), slipName };
  });
}

async function buildRefreshTokenRequest({ runAs, student }: SampleSchool): Promise<SampleRequest> {
  const session = await runAs(student, (context) => createSession(context, student.userId));
  return { body: { refreshToken: session.refreshToken } };
}

export const accountSamples: SampleBuilders = {
  checkHealth: () => ({}),
  signIn: ({ student: { institutionCode, username, password } }) => ({
    body: { institutionCode, username, password },
  }),
  refreshSession: buildRefreshTokenRequest,
  signOut: buildRefreshTokenRequest,

  checkInstitutionCode: ({ institutionCode }) => ({ body: { institutionCode } }),
  checkRegistrationPin: async (school) => ({
    body: {
      ...(await createPinAttempt(school, 'student')),
      institutionCode: school.institutionCode,
    },
  }),
  registerUser: async (school) => ({
    body: {
      ...(await createPinAttempt(school, 'parent')),
      institutionCode: school.institutionCode,
      displayName: 'Hasan Kaya',
      username: createUniqueName(),
      password: NEW_PASSWORD,
    },
  }),
  createInstitution: async ({ dependencies }) => ({
    body: {
      setupCode: (await createSetupCode(dependencies)).setupCode,
      institutionName: 'Yeni Ortaokul',
      displayName: 'Selim Arslan',
      username: createUniqueName(),
      password: NEW_PASSWORD,
    },
  }),
  addChild: async (school) => ({
    caller: school.parent,
    body: await createPinAttempt(school, 'parent'),
  }),

  issueResetPin: ({ teacher, student }) => ({
    caller: teacher,
    params: { userId: student.userId },
  }),
  async resetPassword(school) {
    const { userId, username, institutionCode } = await insertDisposableStudent(school);
    const { pin } = await school.runAs(school.admin, (context) => issueResetPin(context, userId));
    return { body: { institutionCode, username, pin, password: NEW_PASSWORD } };
  },
  async listOwnPasswordResets({ runAs, teacher, student }) {
    await runAs(teacher, (context) => issueResetPin(context, student.userId));
    return { caller: student };
  },

  getProfile: ({ parent }) => ({ caller: parent }),
  setOwnDisplayName: ({ parent }) => ({ caller: parent, body: { displayName: 'Ayşe Nur Demir' } }),
  setOwnLanguage: ({ parent }) => ({ caller: parent, body: { language: 'en' } }),
  saveNotificationSetting: ({ parent }) => ({
    caller: parent,
    body: { category: 'deposit', isEnabled: false },
  }),
  async changePassword(school) {
    const caller = await insertDisposableStudent(school);
    return { caller, body: { currentPassword: caller.password, newPassword: NEW_PASSWORD } };
  },
  async deleteOwnAccount(school) {
    const student = await insertDisposableStudent(school);
    await insertRecitation({ ...school, student });
    await school.runAs(student, (context) => logMood(context, { mood: 'good' }));
    return { caller: student, body: { password: student.password } };
  },
};
