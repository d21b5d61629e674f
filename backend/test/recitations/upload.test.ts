import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { insertParent, insertStudent, insertTeacher } from '../../dev/fixtures/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const readFixture = (fileName) => readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
const truncateFile = (file) => file.subarray(0, Math.floor(file.length * 0.9));

function createMp4Box(type, children = []) {
  const box = Buffer.concat([Buffer.from(`size${type}`), ...children]);
  box.writeUInt32BE(box.length);
  return box;
}

function createM4aWithEmptyBoxes() {
  const container = createMp4Box('udta', Array(15_000).fill(createMp4Box('free')));
  return Buffer.concat([readFixture('tone.m4a'), container, container]);
}

function uploadRecitation({ student, planItemId }, file = createToneWav(4), id = randomUUID()) {
  return server.upload(student, '/recitations', { file, fields: { id, planItemId } });
}

async function countRecitations({ student }) {
  return (await server.get(student, '/recitations')).body.items.length;
}

describe('POST /recitations', () => {
  it.each([
    ['wav', createToneWav(4), 'wav'],
    ['mp3', readFixture('tone.mp3'), 'mp3'],
    ['iOS m4a', readFixture('tone.m4a'), 'm4a'],
    ['Android m4a', readFixture('tone-mp42.m4a'), 'm4a'],
  ])('detects the format and duration of %s', async (_name, file, extension) => {
    const { body } = await uploadRecitation(await server.createSchool(), file);

    expect(body).toMatchObject({ status: 'analyzing', audioFile: { extension } });
    expect(Math.round(body.durationMs / 1000)).toBe(4);
  });

  it('measures an m4a by its frames when its header states another duration', async () => {
    const file = readFixture('tone.m4a');
    const mediaDurationOffset = file.indexOf('mdhd') + 20;
    file.writeUInt32BE(1000, mediaDurationOffset);

    const { body } = await uploadRecitation(await server.createSchool(), file);

    expect(Math.round(body.durationMs / 1000)).toBe(4);
  });

  it.each([3, 300])('accepts %i seconds', async (durationSec) => {
    const response = await uploadRecitation(
      await server.createSchool(),
      createToneWav(durationSec),
    );

    expect(response.status).toBe(200);
  });

  it.each([
    ['2.9 s', createToneWav(2.9), 'audioTooShort'],
    ['301 s', createToneWav(301), 'audioTooLong'],
    ['an empty file', Buffer.alloc(0), 'audioEmpty'],
    ['a text file', Buffer.from('not audio'), 'audioFormatUnsupported'],
    ['WebM', readFixture('tone.webm'), 'audioFormatUnsupported'],
    ['a truncated wav', truncateFile(createToneWav(10)), 'audioCorrupt'],
    ['a truncated mp3', truncateFile(readFixture('tone.mp3')), 'audioCorrupt'],
    ['an m4a of 30,000 boxes', createM4aWithEmptyBoxes(), 'audioCorrupt'],
    ['a truncated m4a', truncateFile(readFixture('tone.m4a')), 'audioCorrupt'],
    [
      'an mp3 with 5 MB that is not audio',
      Buffer.concat([readFixture('tone.mp3')], 5e6),
      'audioCorrupt',
    ],
    ['60 MB and one byte', Buffer.alloc(60 * 1024 * 1024 + 1), 'fileTooLarge'],
  ])('refuses %s and stores nothing', async (_name, file, expectedCode) => {
    const school = await server.createSchool();

    const response = await uploadRecitation(school, file);

    expect(response.body.code).toBe(expectedCode);
    expect(await countRecitations(school)).toBe(0);
    expect(readdirSync(server.dependencies.storage.temporaryDirectory)).toEqual([]);
  });

  it('stores one recitation when the same id is sent concurrently', async () => {
    const school = await server.createSchool();
    const id = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => uploadRecitation(school, createToneWav(4), id)),
    );

    expect(responses.map((response) => response.body.id)).toEqual([id, id, id]);
    expect(await countRecitations(school)).toBe(1);
  });

  it("refuses an id that another institution's recitation has", async () => {
    const { body } = await uploadRecitation(await server.createSchool());

    const response = await uploadRecitation(await server.createSchool(), createToneWav(4), body.id);

    expect(response.status).toBe(404);
  });

  it("refuses an item of another grade's plan", async () => {
    const school = await server.createSchool();
    await server.queryRows('update plan_items set grade = 6 where id = $1', [school.planItemId]);

    expect((await uploadRecitation(school)).status).toBe(404);
  });

  it('accepts a queued recording of an item that has since been archived', async () => {
    const school = await server.createSchool();
    await server.queryRows('update plan_items set archived_at = now() where id = $1', [
      school.planItemId,
    ]);

    expect((await uploadRecitation(school)).status).toBe(200);
  });

  it('refuses the 201st upload of a day', async () => {
    const school = await server.createSchool();
    server.clock.setTime('2027-01-11T12:00:00+03:00');
    await server.queryRows(
      `with files as (
         insert into stored_files (institution_id, extension, byte_count)
         select $1, 'wav', 1 from generate_series(1, 199) returning id
       )
       insert into recitations
         (institution_id, student_id, plan_item_id, attempt_number, file_id, status, created_at)
       select $1, $2, $3, row_number() over (), id, 'analysisFailed', $4 from files`,
      [school.institutionId, school.student.studentId, school.planItemId, server.clock.now()],
    );

    expect((await uploadRecitation(school)).status).toBe(200);
    expect((await uploadRecitation(school)).body.code).toBe('dailyUploadLimitReached');
  });
});

describe('GET /recitations/{id}/audio', () => {
  async function createAudioPath(school) {
    return `/recitations/${(await uploadRecitation(school)).body.id}/audio`;
  }

  it.each(['student', 'parent', 'teacher'])('serves the bytes to the %s', async (role) => {
    const school = await server.createSchool();

    const response = await server.download(school[role], await createAudioPath(school));

    expect(response.body.equals(createToneWav(4))).toBe(true);
  });

  it('serves a byte range', async () => {
    const school = await server.createSchool();

    const response = await server.download(school.student, await createAudioPath(school), {
      Range: 'bytes=0-3',
    });

    expect([response.status, response.body.toString()]).toEqual([206, 'RIFF']);
  });

  it.each([
    ['a classmate', (context, { classId }) => insertStudent(context, { classId })],
    ["another child's parent", (context) => insertParent(context, { studentIds: [] })],
    ["another class's teacher", (context) => insertTeacher(context, { classIds: [] })],
  ])('hides the audio from %s', async (_name, insertOutsider) => {
    const school = await server.createSchool();
    const outsider = await server.runIn(school, (context) => insertOutsider(context, school));

    expect((await server.get(outsider, await createAudioPath(school))).status).toBe(404);
  });

  it('refuses the admin', async () => {
    const school = await server.createSchool();

    expect((await server.get(school.admin, await createAudioPath(school))).status).toBe(403);
  });
});
