import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { insertTeacher } from '../../dev/fixtures/people.js';
import { STARTER_MATERIALS } from '../../src/catalog/starterMaterials.js';
import { listFilePaths } from '../resilience/processes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);
const FIELDS = { category: 'tajweed', title: 'Çalışma kâğıdı' };

async function createText({ teacher }, fields = {}) {
  const materialId = randomUUID();
  await server.put(teacher, `/materials/${materialId}`, { ...FIELDS, body: 'Metin', ...fields });
  return materialId;
}

function uploadFile({ teacher }, materialId, file, fileName = 'upload') {
  return server.upload(teacher, `/materials/${materialId}/file`, {
    method: 'put',
    file,
    fileName,
    fields: FIELDS,
  });
}

async function createPdf(school) {
  const materialId = randomUUID();
  await uploadFile(school, materialId, PDF);
  return materialId;
}

async function listTitles({ student }, query = {}) {
  const { body } = await server.get(student, `/materials?${new URLSearchParams(query).toString()}`);
  return body.items.map((material) => material.title);
}

function setAttached({ teacher, planItemId }, materialId, isAttached = true) {
  return server.put(teacher, `/plan-items/${planItemId}/materials/${materialId}`, { isAttached });
}

async function listAttachedIds({ student, planItemId }) {
  return (await server.get(student, `/plan-items/${planItemId}/materials`)).body.map(
    ({ id }) => id,
  );
}

describe('the library', () => {
  it('starts with the starter materials, in their order across pages', async () => {
    const school = await server.createSchool();

    const { items, nextCursor } = (await server.get(school.parent, '/materials?limit=15')).body;
    const titles = [
      ...items.map(({ title }) => title),
      ...(await listTitles(school, { cursor: nextCursor })),
    ];

    expect(titles).toEqual(STARTER_MATERIALS.map(({ title }) => title));
  });

  it('lists one category, newest first', async () => {
    const school = await server.createSchool();
    await createText(school);

    const starterTitles = STARTER_MATERIALS.filter(({ category }) => category === 'tajweed').map(
      ({ title }) => title,
    );
    expect(await listTitles(school, { category: 'tajweed' })).toEqual([
      FIELDS.title,
      ...starterTitles,
    ]);
  });

  it.each(['isikli cizelge', 'ÇİZELGE  ışıklı', 'zeyneb kuran', 'Zeyneb’in', '%100'])(
    'finds a material by "%s"',
    async (search) => {
      const school = await server.createSchool();
      await createText(school, { title: 'IŞIKLI Çizelge', body: "Zeyneb'in Kur'an hedefi: %100" });

      expect(await listTitles(school, { search })).toEqual(['IŞIKLI Çizelge']);
    },
  );

  it("shows nothing of another institution's", async () => {
    await createText(await server.createSchool());

    expect(await listTitles(await server.createSchool())).not.toContain(FIELDS.title);
  });
});

describe('saving a material', () => {
  it('creates one material and one file when an upload is retried', async () => {
    const school = await server.createSchool();
    const materialId = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => uploadFile(school, materialId, PDF)));

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204]);
    expect(await listTitles(school, { search: FIELDS.title })).toHaveLength(1);
    expect(listFilePaths(server, school)).toHaveLength(1);
  });

  it('judges a file by its content, not its name', async () => {
    const school = await server.createSchool();
    const materialId = randomUUID();

    await uploadFile(school, materialId, PDF, 'ders.mp3');

    const download = await server.download(school.student, `/materials/${materialId}/file`);
    expect(download).toMatchObject({ type: 'application/pdf', body: PDF });
  });

  it("accepts audio beyond a recitation's length", async () => {
    const school = await server.createSchool();
    const materialId = randomUUID();

    await uploadFile(school, materialId, createToneWav(400));

    const { body } = await server.get(school.student, `/materials/${materialId}`);
    expect(body).toMatchObject({ file: { extension: 'wav' }, durationMs: 400_000 });
  });

  it.each([
    ['materialFormatUnsupported', Buffer.from('<html></html>')],
    ['materialFormatUnsupported', Buffer.alloc(0)],
    ['pdfCorrupt', PDF.subarray(0, 40)],
    ['audioCorrupt', createToneWav(4).subarray(0, 9000)],
    ['fileTooLarge', Buffer.concat([PDF], 50 * 1024 * 1024 + 1)],
  ])('answers %s and stores nothing', async (code, file) => {
    const school = await server.createSchool();

    expect((await uploadFile(school, randomUUID(), file, 'ders.pdf')).body.code).toBe(code);
    expect(listFilePaths(server, school)).toEqual([]);
  });

  it('keeps the file and the author when a colleague edits the text', async () => {
    const school = await server.createSchool();
    const materialId = await createPdf(school);
    const colleague = await server.runIn(school, (context) =>
      insertTeacher(context, { classIds: [], displayName: 'Elif Kaya' }),
    );

    await server.put(colleague, `/materials/${materialId}`, { ...FIELDS, body: 'Bir\r\nİki' });

    const { body } = await server.get(school.student, `/materials/${materialId}`);
    expect(body).toMatchObject({
      body: 'Bir\nİki',
      file: { extension: 'pdf' },
      authorName: 'Ahmet Yıldız',
    });
  });

  it('deletes a removed file', async () => {
    const school = await server.createSchool();
    const materialId = await createPdf(school);

    await server.put(school.teacher, `/materials/${materialId}`, {
      ...FIELDS,
      body: 'Metin',
      removeFile: true,
    });

    expect(listFilePaths(server, school)).toEqual([]);
  });

  it('refuses a material with neither text nor file', async () => {
    const school = await server.createSchool();

    const response = await server.put(school.teacher, `/materials/${randomUUID()}`, {
      ...FIELDS,
      body: ' ',
    });

    expect(response.body.code).toBe('materialEmpty');
    expect(await listTitles(school)).not.toContain(FIELDS.title);
  });

  it("refuses the id of another institution's material", async () => {
    const materialId = await createText(await server.createSchool());
    const otherSchool = await server.createSchool();

    expect((await uploadFile(otherSchool, materialId, PDF)).status).toBe(404);
    expect(listFilePaths(server, otherSchool)).toEqual([]);
  });

  it.each(['student', 'parent', 'admin'])('is forbidden to a %s', async (role) => {
    const school = await server.createSchool();

    expect((await server.put(school[role], `/materials/${randomUUID()}`, FIELDS)).status).toBe(403);
  });
});

describe('deleting a material', () => {
  it('removes its file and its attachments', async () => {
    const school = await server.createSchool();
    const materialId = await createPdf(school);
    await setAttached(school, materialId);

    await server.delete(school.teacher, `/materials/${materialId}`);

    expect(listFilePaths(server, school)).toEqual([]);
    expect(await listAttachedIds(school)).toEqual([]);
  });
});

describe('attaching a material', () => {
  it('shows it once to students, however often it is attached', async () => {
    const school = await server.createSchool();
    const materialId = await createText(school);

    await setAttached(school, materialId);
    await setAttached(school, materialId);

    expect(await listAttachedIds(school)).toEqual([materialId]);
  });

  it('can be undone', async () => {
    const school = await server.createSchool();
    const materialId = await createText(school);
    await setAttached(school, materialId);

    await setAttached(school, materialId, false);

    expect(await listAttachedIds(school)).toEqual([]);
  });

  it("offers the items of the teacher's grades, marking the attached one", async () => {
    const school = await server.createSchool();
    const materialId = await createText(school);
    await setAttached(school, materialId);

    const { body } = await server.get(school.teacher, `/materials/${materialId}/plan-items`);

    expect(body).toMatchObject(
      school.planItemIds.map((id) => ({ id, isAttached: id === school.planItemId })),
    );
  });

  it('is refused to a teacher outside the grade', async () => {
    const school = await server.createSchool();
    const teacher = await server.runIn(school, (context) =>
      insertTeacher(context, { classIds: [] }),
    );

    expect((await setAttached({ ...school, teacher }, await createText(school))).status).toBe(404);
  });

  it('stops at 10 materials an item', async () => {
    const school = await server.createSchool();
    const { items } = (await server.get(school.teacher, '/materials?limit=11')).body;

    const responses = await Promise.all(items.map(({ id }) => setAttached(school, id)));

    expect(responses.flatMap((response) => response.body.code ?? [])).toEqual([
      'attachmentLimitReached',
    ]);
  });
});
