import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertClass, insertStudent, insertTeacher } from '../../dev/fixtures/people.js';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';

const server = await startTestServer();

const ASR = { type: 'quran', surahNumber: 103, firstVerse: 1, lastVerse: 3 };
const IHLAS = { type: 'quran', surahNumber: 112, firstVerse: 1, lastVerse: 4 };
const TYPED_PRAYER = { type: 'typed', title: 'İlim Duası', text: 'رَبِّ زِدْنِي عِلْمًا' };

function addItems({ teacher, classId }, ...sources) {
  return server.post(teacher, `/classes/${classId}/plan-items`, { sources });
}

async function listPlanTitles(student) {
  return (await server.get(student, '/plan')).body.entries.map((entry) => entry.title);
}

function reciteIhlas({ student, planItemId }, score = 85) {
  return createRecitation(server, { student, planItemId, analysis: { score } });
}

async function recordCoStudy({ parent, student, planItemId }) {
  const id = randomUUID();
  await server.post(parent, '/costudy', {
    id,
    studentId: student.studentId,
    planItemId,
    minutes: 10,
  });
  return id;
}

function addClass(school, grade) {
  return server.runIn(school, async (context) => {
    const classId = await insertClass(context, { name: `${grade}/B`, grade });
    const student = await insertStudent(context, { classId });
    return { classId, student, teacher: await insertTeacher(context, { classIds: [classId] }) };
  });
}

describe('class settings', () => {
  it('changes one setting and keeps the other', async () => {
    const { teacher, classId } = await server.createSchool({ passingGrade: 60 });

    await server.patch(teacher, `/classes/${classId}/settings`, { moodVisibleToParents: true });

    const { body } = await server.get(teacher, `/classes/${classId}/settings`);
    expect(body).toMatchObject({ passingGrade: 60, moodVisibleToParents: true });
  });

  it('applies a new passing grade to new scores only', async () => {
    const school = await server.createSchool();
    await reciteIhlas(school, 75);

    await server.patch(school.teacher, `/classes/${school.classId}/settings`, { passingGrade: 80 });
    await reciteIhlas(school, 75);

    const { items } = (await server.get(school.student, '/recitations')).body;
    expect(items.map((recitation) => recitation.passed)).toEqual([false, true]);
  });

  it.each([{ passingGrade: 101 }, { passingGrade: -1 }, {}])('refuses %j', async (changes) => {
    const { teacher, classId } = await server.createSchool();

    expect((await server.patch(teacher, `/classes/${classId}/settings`, changes)).status).toBe(400);
  });

  it('counts the classes that share the plan', async () => {
    const school = await server.createSchool();
    await addClass(school, 5);
    await addClass(school, 6);

    const { body } = await server.get(school.teacher, `/classes/${school.classId}/settings`);

    expect(body.gradeClassCount).toBe(2);
  });
});

describe('adding items', () => {
  it('appends verses, a catalog prayer and a typed prayer for every class of the grade', async () => {
    const school = await server.createSchool();
    const { student } = await addClass(school, 5);

    await addItems(school, ASR, { type: 'catalog', prayerKey: 'subhaneke' }, TYPED_PRAYER);

    expect((await listPlanTitles(student)).slice(6)).toEqual([
      'Asr Suresi',
      'Sübhâneke',
      'İlim Duası',
    ]);
  });

  it('adds a passage once when requests repeat it', async () => {
    const school = await server.createSchool();

    const responses = await Promise.all(
      [1, 2, 3].map(() => addItems(school, ASR, ASR, TYPED_PRAYER)),
    );

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204]);
    expect(await listPlanTitles(school.student)).toHaveLength(8);
  });

  it('names the item that already has a typed text', async () => {
    const school = await server.createSchool();
    await addItems(school, TYPED_PRAYER);

    const { body } = await addItems(school, { ...TYPED_PRAYER, title: 'Sınav Duası' });

    expect(body).toMatchObject({ code: 'planItemDuplicate', details: { title: 'İlim Duası' } });
  });

  it('restores an archived passage', async () => {
    const school = await server.createSchool();
    const titles = await listPlanTitles(school.student);
    await server.patch(school.teacher, `/plan-items/${school.planItemId}`, { isArchived: true });

    await addItems(school, IHLAS);

    expect(await listPlanTitles(school.student)).toEqual(titles);
  });

  it('accepts the parts that the preview offers for a long surah', async () => {
    const school = await server.createSchool();
    const previewPath = '/catalog/verse-range?surahNumber=2&firstVerse=1&lastVerse=286';
    const { parts } = (await server.get(school.teacher, previewPath)).body;

    await addItems(school, ...parts.map((part) => ({ ...part, type: 'quran' })));

    expect(parts.length).toBeGreaterThan(1);
    expect(await listPlanTitles(school.student)).toHaveLength(6 + parts.length);
  });

  it.each([
    ['verseRangeInvalid', { ...ASR, lastVerse: 4 }],
    ['verseRangeTooLong', { ...ASR, surahNumber: 36, lastVerse: 83 }],
    ['notFound', { type: 'catalog', prayerKey: 'unknown' }],
    ['invalidRequest', { ...TYPED_PRAYER, meaning: { tr: '\ud83d', en: '' } }],
    ['prayerNotArabic', { ...TYPED_PRAYER, text: 'Rabbi zidnî ilmâ' }],
    ['prayerNotVocalized', { ...TYPED_PRAYER, text: 'رب زدني علما' }],
    ['transliterationMismatch', { ...TYPED_PRAYER, transliteration: 'Rabbi\nzidnî ilmâ' }],
  ])('answers %s and adds nothing', async (code, source) => {
    const school = await server.createSchool();

    expect((await addItems(school, ASR, source)).body.code).toBe(code);
    expect(await listPlanTitles(school.student)).toHaveLength(6);
  });

  it('refuses more than 200 items in a grade', async () => {
    const verses = Array.from({ length: 195 }, (_, index) => ({
      type: 'quran',
      surahNumber: 26,
      firstVerse: index + 1,
      lastVerse: index + 1,
    }));

    const { body } = await addItems(await server.createSchool(), ...verses);

    expect(body).toMatchObject({ code: 'planItemLimitReached', details: { maxCount: 200 } });
  });

  it("announces the change on a student's socket", async () => {
    const school = await server.createSchool();
    const events = collectEvents(await server.connectSocket(school.student), 'data:changed');

    await addItems(school, ASR);

    await waitUntil(() => expect(events).toHaveLength(1));
  });
});

describe('editing an item', () => {
  function editIhlas({ teacher, planItemId }, changes) {
    return server.put(teacher, `/plan-items/${planItemId}`, { source: { ...IHLAS, ...changes } });
  }

  it('changes the range while there is no recitation', async () => {
    const school = await server.createSchool();

    await editIhlas(school, { lastVerse: 2 });

    expect(await listPlanTitles(school.student)).toContain('İhlâs 1–2');
  });

  it('fixes the text once there is a recitation', async () => {
    const school = await server.createSchool();
    await reciteIhlas(school);

    expect((await editIhlas(school, { lastVerse: 2 })).body.code).toBe('planItemTextFixed');
  });

  it('renames an item that has recitations', async () => {
    const school = await server.createSchool();
    await reciteIhlas(school);

    await editIhlas(school, { title: 'Kul hüvallâh' });

    expect(await listPlanTitles(school.student)).toContain('Kul hüvallâh');
  });

  it("refuses another item's passage", async () => {
    const { body } = await editIhlas(await server.createSchool(), { surahNumber: 106 });

    expect(body).toMatchObject({ code: 'planItemDuplicate', details: { title: 'Kureyş Suresi' } });
  });
});

describe('arranging the plan', () => {
  it('puts the listed items first and keeps the order of the rest', async () => {
    const { teacher, student, classId, planItemIds } = await server.createSchool();
    const titles = await listPlanTitles(student);

    await server.put(teacher, `/classes/${classId}/plan-order`, {
      planItemIds: [planItemIds[5], planItemIds[2]],
    });

    expect(await listPlanTitles(student)).toEqual([5, 2, 0, 1, 3, 4].map((index) => titles[index]));
  });

  it('switches an item off for one class only', async () => {
    const school = await server.createSchool();
    const otherClass = await addClass(school, 5);
    const path = `/classes/${school.classId}/plan-items/${school.planItemId}`;

    await server.patch(school.teacher, path, { isEnabled: false });

    expect(await listPlanTitles(school.student)).not.toContain('İhlâs Suresi');
    expect(await listPlanTitles(otherClass.student)).toContain('İhlâs Suresi');
  });

  it('switches an item on again', async () => {
    const { teacher, student, classId, planItemId } = await server.createSchool();
    const path = `/classes/${classId}/plan-items/${planItemId}`;
    await server.patch(teacher, path, { isEnabled: false });

    await server.patch(teacher, path, { isEnabled: true });

    expect(await listPlanTitles(student)).toContain('İhlâs Suresi');
  });

  it('hides an archived item', async () => {
    const { teacher, student, planItemId } = await server.createSchool();

    await server.patch(teacher, `/plan-items/${planItemId}`, { isArchived: true });

    expect(await listPlanTitles(student)).not.toContain('İhlâs Suresi');
  });

  it("restores an item with its position and the student's pass", async () => {
    const school = await server.createSchool();
    const { teacher, student, planItemId } = school;
    await reciteIhlas(school);
    await server.patch(teacher, `/plan-items/${planItemId}`, { isArchived: true });

    await server.patch(teacher, `/plan-items/${planItemId}`, { isArchived: false });

    const { entries } = (await server.get(student, '/plan')).body;
    expect(entries[1]).toMatchObject({ planItemId, status: 'passed' });
  });
});

describe('deleting an item', () => {
  const deleteIhlas = ({ teacher, planItemId }) =>
    server.delete(teacher, `/plan-items/${planItemId}`);

  it.each([
    ['a recitation', reciteIhlas],
    ['a co-study entry', recordCoStudy],
  ])('is blocked by %s', async (_name, addReference) => {
    const school = await server.createSchool();
    await addReference(school);

    expect((await deleteIhlas(school)).body.code).toBe('planItemInUse');
  });

  it('is not blocked by a voided co-study entry', async () => {
    const school = await server.createSchool();
    await server.delete(school.parent, `/costudy/${await recordCoStudy(school)}`);

    await deleteIhlas(school);

    expect(await listPlanTitles(school.student)).not.toContain('İhlâs Suresi');
  });
});

describe('access', () => {
  it.each([
    ['get', '/classes/CLASS/settings'],
    ['patch', '/classes/CLASS/settings', { passingGrade: 1 }],
    ['post', '/classes/CLASS/plan-items', { sources: [ASR] }],
    ['get', '/classes/CLASS/plan-items/ITEM'],
    ['patch', '/classes/CLASS/plan-items/ITEM', { isEnabled: false }],
    ['put', '/plan-items/ITEM', { source: ASR }],
    ['patch', '/plan-items/ITEM', { isArchived: true }],
    ['delete', '/plan-items/ITEM'],
    ['delete', '/plan-items/ITEM/reference-audio'],
    ['post', '/plan-items/ITEM/reference-audio/alignment'],
  ])('refuses %s %s to a teacher of another grade', async (method, template, body?) => {
    const school = await server.createSchool();
    const { teacher } = await addClass(school, 6);
    const path = template.replace('CLASS', school.classId).replace('ITEM', school.planItemId);

    expect((await server[method](teacher, path, body)).status).toBe(404);
  });

  it("refuses to reorder another grade's items through the teacher's own class", async () => {
    const school = await server.createSchool();
    const { teacher, classId } = await addClass(school, 6);

    const response = await server.put(teacher, `/classes/${classId}/plan-order`, {
      planItemIds: school.planItemIds,
    });

    expect(response.status).toBe(404);
  });
});
