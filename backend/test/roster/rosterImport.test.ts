import { beforeEach, describe, expect, it } from 'vitest';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import {
  deleteExpiredRosterImports,
  previewRosterFile,
} from '../../src/services/roster/previewRosterFile.js';
import { MS_PER_DAY } from '../../src/utils/calendar.js';
import { parseRosterFile } from '../../src/roster/parseRosterFile.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';
import { createCsv, createEOkulBlock, createWorkbook, HEADER } from './fixtures.js';

const ALL_ROWS = { isSelectedByDefault: true, toggledRowIndexes: [] };
const KNOWN_ROW = [101, 'Zeynep Demir', '5/A'];
const NEW_ROW = [103, 'ÇAĞRI IŞIK', '5/B'];

const server = await startTestServer();
let school;

beforeEach(async () => {
  school = await server.createSchool();
});

const uploadFile = (file) => server.upload(school.admin, '/roster-imports', { file });

/** Parses in this process, which is faster than the route's child process. */
async function previewRows(...rows) {
  const roster = await parseRosterFile(createCsv([HEADER, ...rows]));
  return server.runAs(school.admin, (context) => previewRosterFile(context, roster));
}

function applyPreview({ id, revision }, decisions = {}) {
  return server.post(school.admin, `/roster-imports/${id}/apply`, { revision, ...decisions });
}

async function getPreviewPage({ id }, query) {
  return (await server.get(school.admin, `/roster-imports/${id}/rows?${query}`)).body;
}

async function listStudents() {
  const { body } = await server.get(school.admin, '/admin/students');
  return body.items.map(
    ({ className, studentNumber, displayName }) => `${className} ${studentNumber} ${displayName}`,
  );
}

describe('uploading', () => {
  it('imports the classes and students of an e-Okul report', async () => {
    const file = createWorkbook(
      { Sayfa1: createEOkulBlock('6. Sınıf / A Şubesi', [[7, 'İREM', 'IŞIK']]) },
      'xls',
    );

    const { body } = await applyPreview((await uploadFile(file)).body);

    expect(body.result).toMatchObject({ addedClassCount: 1, addedStudentCount: 1 });
    expect(await listStudents()).toEqual(['6/A 7 İREM IŞIK', '5/A 101 Zeynep Demir']);
  });

  it('names the cause and position of a malformed file', async () => {
    const file = createWorkbook({
      Sayfa1: createEOkulBlock('6. Sınıf / A Şubesi', [[7, 'İREM', 'IŞIK']], 30),
    });

    expect(await uploadFile(file)).toMatchObject({
      status: 400,
      body: {
        code: 'rosterCountMismatch',
        details: { sheet: 'Sayfa1', row: 5, expected: 30, actual: 1 },
      },
    });
  });

  it('is refused to a teacher', async () => {
    const response = await server.upload(school.teacher, '/roster-imports', {
      file: createCsv([HEADER, NEW_ROW]),
    });

    expect(response.status).toBe(403);
  });
});

describe('a preview', () => {
  it('counts the changes without making them', async () => {
    const { counts } = await previewRows(KNOWN_ROW, NEW_ROW);

    expect(counts).toMatchObject({ total: 2, new: 1, unchanged: 1, classes: 1, missing: 0 });
    expect(await listStudents()).toEqual(['5/A 101 Zeynep Demir']);
  });

  it('lists skipped rows with their reasons', async () => {
    const preview = await previewRows(KNOWN_ROW, ['', 'Ali Kaya', '5/A']);

    expect((await getPreviewPage(preview, 'section=skipped')).items).toMatchObject([
      { reason: 'missingStudentNumber', row: 3, displayName: 'Ali Kaya' },
    ]);
  });

  it('pages a section', async () => {
    const preview = await previewRows(NEW_ROW, [104, 'Deniz Er', '5/B'], [105, 'Can Er', '5/B']);

    const { nextCursor } = await getPreviewPage(preview, 'section=new&limit=2');

    expect(await getPreviewPage(preview, `section=new&limit=2&cursor=${nextCursor}`)).toMatchObject(
      {
        items: [{ rowIndex: 2, incoming: { displayName: 'Deniz Er' } }],
        nextCursor: null,
      },
    );
  });

  it("cannot be applied by another institution's admin", async () => {
    const preview = await previewRows(NEW_ROW);
    school = await server.createSchool();

    expect((await applyPreview(preview)).status).toBe(404);
  });

  it('is deleted after a day', async () => {
    const preview = await previewRows(NEW_ROW);
    server.clock.setTime(new Date(Date.now() + MS_PER_DAY + 60_000));

    await deleteExpiredRosterImports(server.dependencies, school.institutionId);

    expect((await applyPreview(preview)).status).toBe(404);
  });
});

describe('applying', () => {
  it('adds each student once when two requests race', async () => {
    const preview = await previewRows(KNOWN_ROW, NEW_ROW);

    const responses = await Promise.all([applyPreview(preview), applyPreview(preview)]);

    expect(responses.map(({ body }) => body.result.addedStudentCount)).toEqual([1, 1]);
    expect(await listStudents()).toHaveLength(2);
  });

  it('keeps a missing student active by default', async () => {
    await applyPreview(await previewRows(NEW_ROW));

    expect(await listStudents()).toContain('5/A 101 Zeynep Demir');
  });

  it('deactivates and signs out a missing student once confirmed', async () => {
    await applyPreview(await previewRows(NEW_ROW), { missing: ALL_ROWS });

    expect(await listStudents()).toEqual(['5/B 103 ÇAĞRI IŞIK']);
    expect((await server.get(school.student, '/plan')).status).toBe(401);
  });

  it('reactivates a student who is listed again', async () => {
    await applyPreview(await previewRows(NEW_ROW), { missing: ALL_ROWS });

    const { body } = await applyPreview(await previewRows(KNOWN_ROW));

    expect(body.result).toMatchObject({ addedStudentCount: 0, updatedStudentCount: 1 });
    expect(await listStudents()).toContain('5/A 101 Zeynep Demir');
  });

  it('adds a known number with another name as a new student', async () => {
    await applyPreview(await previewRows([101, 'Ali Kaya', '9/A']));

    expect(await listStudents()).toEqual(['9/A 101 Ali Kaya', '5/A 101 Zeynep Demir']);
  });

  it('renames the student of a confirmed conflict', async () => {
    await applyPreview(await previewRows([101, 'Zeynep Nur Demir', '5/A']), { conflict: ALL_ROWS });

    expect(await listStudents()).toEqual(['5/A 101 Zeynep Nur Demir']);
  });

  it('promotes a student with their account and recitations', async () => {
    await createRecitation(server, school);

    await applyPreview(await previewRows([101, 'Zeynep Demir', '6/A']));

    expect(await listStudents()).toEqual(['6/A 101 Zeynep Demir']);
    expect((await server.get(school.student, '/recitations')).body.items).toHaveLength(1);
  });

  it("emits data:changed to a moved student's former teacher", async () => {
    const events = collectEvents(await server.connectSocket(school.teacher), 'data:changed');

    await applyPreview(await previewRows([101, 'Zeynep Demir', '6/A']));

    await waitUntil(() => expect(events).toHaveLength(1));
  });
});

describe('applying after the roster has changed', () => {
  let preview;

  beforeEach(async () => {
    preview = await previewRows(KNOWN_ROW, NEW_ROW);
    await server.patch(school.admin, `/admin/students/${school.student.studentId}`, {
      studentNumber: '500',
    });
  });

  it('is refused, also on a retry', async () => {
    await applyPreview(preview, { missing: ALL_ROWS });

    expect((await applyPreview(preview, { missing: ALL_ROWS })).body.code).toBe(
      'rosterPreviewOutdated',
    );
    expect(await listStudents()).toEqual(['5/A 500 Zeynep Demir']);
  });

  it('succeeds with the recomputed preview', async () => {
    await applyPreview(preview);
    const { body: recomputed } = await server.get(school.admin, `/roster-imports/${preview.id}`);

    expect(recomputed.counts).toMatchObject({ new: 2, missing: 1 });
    expect((await applyPreview(recomputed)).body.result.addedStudentCount).toBe(2);
  });
});
