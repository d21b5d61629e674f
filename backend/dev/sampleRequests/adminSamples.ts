import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { registrationPins } from '../../src/db/schema/pins.js';
import { requireRow } from '../../src/db/sqlHelpers.js';
import { saveK12Connection } from '../../src/services/k12/editK12Connection.js';
import { getPinHolder } from '../../src/services/pins/pinHolders.js';
import { previewRosterFile } from '../../src/services/roster/previewRosterFile.js';
import {
  insertClass,
  insertParent,
  insertRosterStudent,
  insertTeacher,
  type Person,
} from '../fixtures/people.js';
import { insertPin } from '../fixtures/pins.js';
import {
  createUniqueName,
  type SampleBuilders,
  type SampleRequest,
  type SampleSchool,
} from './sampleRequest.js';

const ROSTER_CSV = 'Öğrenci No;Adı Soyadı;Sınıfı\r\n103;ÇAĞRI IŞIK;5/A\r\n';

/** Only the fake K12 client accepts these addresses. */
const K12_SETTINGS = {
  baseUrl: 'https://k12.example/oneroster',
  tokenUrl: 'https://k12.example/token',
  clientId: 'rahle',
  clientSecret: 'k12-client-secret-1357',
};

function buildAdminRequest({ admin }: SampleSchool): SampleRequest {
  return { caller: admin };
}

function buildStudentRequest({ admin, student }: SampleSchool): SampleRequest {
  return { caller: admin, params: { studentId: student.studentId } };
}

function buildTeacherRequest({ admin, teacher }: SampleSchool): SampleRequest {
  return { caller: admin, params: { userId: teacher.userId } };
}

function insertUnregisteredStudent({ runAs, admin, classId }: SampleSchool) {
  return runAs(admin, (context) =>
    insertRosterStudent(context, { classId, displayName: createUniqueName() }),
  );
}

async function buildEmptyClassRequest({ runAs, admin }: SampleSchool): Promise<SampleRequest> {
  const classId = await runAs(admin, (context) =>
    insertClass(context, { name: createUniqueName(), grade: 7 }),
  );
  return { caller: admin, params: { classId } };
}

async function buildNewTeacherRequest({ runAs, admin }: SampleSchool): Promise<SampleRequest> {
  const { userId } = await runAs(admin, (context) => insertTeacher(context, { classIds: [] }));
  return { caller: admin, params: { userId } };
}

async function buildPinRequest(
  school: SampleSchool,
): Promise<{ caller: Person; params: { pinId: string } }> {
  const studentId = await insertUnregisteredStudent(school);
  const { pins } = await school.runAs(school.admin, async (context) => {
    await insertPin(context, { type: 'student', studentId });
    return getPinHolder(context, { studentId });
  });
  return { caller: school.admin, params: { pinId: requireRow(pins).id } };
}

async function buildRosterImportRequest({ runAs, admin }: SampleSchool) {
  const name = createUniqueName();
  const sharedFields = { grade: 7, k12ExternalId: null };
  const { id, revision } = await runAs(admin, (context) =>
    previewRosterFile(context, {
      classes: [{ ...sharedFields, name }],
      students: [{ ...sharedFields, className: name, studentNumber: name, displayName: name }],
      skippedRows: [],
    }),
  );
  return { request: { caller: admin, params: { rosterImportId: id } }, revision };
}

async function buildConnectedK12Request({ runAs, admin }: SampleSchool): Promise<SampleRequest> {
  await runAs(admin, (context) => saveK12Connection(context, K12_SETTINGS));
  return { caller: admin };
}

export const adminSamples: SampleBuilders = {
  getInstitutionOverview: buildAdminRequest,

  listAdminClasses: buildAdminRequest,
  getAdminClass: ({ admin, classId }) => ({ caller: admin, params: { classId } }),
  createClass: ({ admin, teacher }) => ({
    caller: admin,
    body: { id: randomUUID(), name: createUniqueName(), grade: 7, teacherIds: [teacher.userId] },
  }),
  updateClass: async (school) => ({
    ...(await buildEmptyClassRequest(school)),
    body: { name: createUniqueName(), teacherIds: [school.teacher.userId] },
  }),
  deleteClass: buildEmptyClassRequest,

  listStaff: ({ admin }) => ({ caller: admin, query: { role: 'teacher' } }),
  getStaffMember: buildTeacherRequest,
  createStaffMember: ({ admin, classId }) => ({
    caller: admin,
    body: { id: randomUUID(), role: 'teacher', displayName: 'Fatma Şahin', classIds: [classId] },
  }),
  updateStaffMember: async (school) => ({
    ...(await buildNewTeacherRequest(school)),
    body: { displayName: 'Fatma Şahin', classIds: [school.classId] },
  }),
  removeStaffMember: buildNewTeacherRequest,

  listAdminStudents: ({ admin, classId }) => ({ caller: admin, query: { classId } }),
  getAdminStudent: buildStudentRequest,
  createStudent: ({ admin, classId }) => ({
    caller: admin,
    body: {
      id: randomUUID(),
      classId,
      displayName: 'Elif Kaya',
      studentNumber: createUniqueName(),
    },
  }),
  updateStudent: async (school) => ({
    caller: school.admin,
    params: { studentId: await insertUnregisteredStudent(school) },
    body: { displayName: 'Elif Kaya', classId: school.classId },
  }),
  async unlinkParent({ runAs, admin, student: { studentId } }) {
    const parent = await runAs(admin, (context) =>
      insertParent(context, { studentIds: [studentId] }),
    );
    return { caller: admin, params: { studentId, parentUserId: parent.userId } };
  },

  getRegistrationSummary: buildAdminRequest,
  listClassRegistrations: buildAdminRequest,
  listPinHolders: ({ admin, classId }) => ({ caller: admin, query: { classId } }),
  getStudentPins: buildStudentRequest,
  getStaffPins: buildTeacherRequest,
  issuePin: async (school) => ({
    caller: school.admin,
    body: { type: 'parent', studentId: await insertUnregisteredStudent(school) },
  }),
  async issuePinBatch(school) {
    await insertUnregisteredStudent(school);
    return { caller: school.admin, body: { scope: { type: 'class', classId: school.classId } } };
  },
  async reissueLockedPins(school) {
    const { caller, params } = await buildPinRequest(school);
    await school.runAs(caller, ({ db, now }) =>
      db
        .update(registrationPins)
        .set({ lockedAt: now })
        .where(eq(registrationPins.id, params.pinId)),
    );
    return { caller };
  },
  reissuePin: buildPinRequest,
  revokePin: buildPinRequest,

  previewRosterFile: ({ admin }) => ({
    caller: admin,
    file: { name: 'liste.csv', bytes: Buffer.from(ROSTER_CSV) },
  }),
  getRosterImport: async (school) => (await buildRosterImportRequest(school)).request,
  async listRosterPreviewRows(school) {
    const { request } = await buildRosterImportRequest(school);
    return { ...request, query: { section: 'new' } };
  },
  async applyRosterImport(school) {
    const { request, revision } = await buildRosterImportRequest(school);
    return { ...request, body: { revision } };
  },

  getK12Status: buildConnectedK12Request,
  saveK12Connection: ({ admin }) => ({ caller: admin, body: K12_SETTINGS }),
  deleteK12Connection: buildConnectedK12Request,
  startK12Sync: buildConnectedK12Request,
};
