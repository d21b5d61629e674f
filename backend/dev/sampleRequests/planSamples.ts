import { randomInt, randomUUID } from 'node:crypto';
import { buildQuranItem } from '../../src/catalog/quranItem.js';
import { planItems } from '../../src/db/schema/plans.js';
import { requireTaughtClass } from '../../src/services/access/classAccess.js';
import { inspectAudio } from '../../src/services/files/inspectAudio.js';
import { saveMaterialWithFile } from '../../src/services/materials/editMaterials.js';
import { inspectMaterialFile } from '../../src/services/materials/inspectMaterialFile.js';
import { saveReferenceAudio } from '../../src/services/referenceAudio/editRecording.js';
import { writeTemporaryFile } from '../fixtures/audio.js';
import { SAMPLE_RECORDING } from './recitationSamples.js';
import {
  SAMPLE_TEXT,
  type SampleBuilders,
  type SampleRequest,
  type SampleSchool,
} from './sampleRequest.js';

const ASR_SURAH = { surahNumber: 103, firstVerse: 1, lastVerse: 3 };
const SUARA_SURAH = { surahNumber: 26, verseCount: 227 };
const MATERIAL = { category: 'ethics', title: 'Doğruluk', body: SAMPLE_TEXT } as const;
const PDF_FILE = { name: 'ders.pdf', bytes: Buffer.from('%PDF-1.4\n%%EOF\n') };

function buildClassRequest({ teacher, classId }: SampleSchool): SampleRequest {
  return { caller: teacher, params: { classId } };
}

function buildClassItemRequest({ teacher, classId, planItemId }: SampleSchool): SampleRequest {
  return { caller: teacher, params: { classId, planItemId } };
}

/** The request names a new item, which no recitation references. */
function buildUnusedItemRequest({ runAs, teacher, classId }: SampleSchool): Promise<SampleRequest> {
  return runAs(teacher, async (context) => {
    const { grade } = await requireTaughtClass(context, classId);
    const item = { ...buildQuranItem(ASR_SURAH), id: randomUUID(), grade, sortOrder: 100 };
    await context.db.insert(planItems).values({ ...item, archivedAt: context.now });
    return { caller: teacher, params: { planItemId: item.id } };
  });
}

async function buildReferenceAudioRequest({
  dependencies,
  runAs,
  teacher,
  planItemId,
}: SampleSchool): Promise<SampleRequest> {
  const temporaryPath = await writeTemporaryFile(dependencies, SAMPLE_RECORDING.bytes);
  const audio = await inspectAudio(temporaryPath);
  await runAs(teacher, (context) =>
    saveReferenceAudio(context, planItemId, audio, { origin: 'file' }),
  );
  return { caller: teacher, params: { planItemId } };
}

async function buildMaterialRequest({
  dependencies,
  runAs,
  teacher,
}: SampleSchool): Promise<SampleRequest> {
  const materialId = randomUUID();
  const file = await inspectMaterialFile(await writeTemporaryFile(dependencies, PDF_FILE.bytes));
  await runAs(teacher, (context) => saveMaterialWithFile(context, materialId, MATERIAL, file));
  return { caller: teacher, params: { materialId } };
}

export const planSamples: SampleBuilders = {
  getStudentPlan: ({ parent, student: { studentId } }) => ({
    caller: parent,
    query: { studentId },
  }),
  getPlanItem: ({ student, planItemId }) => ({ caller: student, params: { planItemId } }),

  listSurahs: ({ teacher }) => ({ caller: teacher }),
  listCatalogPrayers: ({ teacher }) => ({ caller: teacher }),
  previewVerseRange: ({ teacher }) => ({
    caller: teacher,
    query: { surahNumber: '112', firstVerse: '1', lastVerse: '4' },
  }),

  getClassSettings: buildClassRequest,
  updateClassSettings: (school) => ({ ...buildClassRequest(school), body: { passingGrade: 75 } }),
  addPlanItems(school) {
    const { surahNumber, verseCount } = SUARA_SURAH;
    const verse = randomInt(verseCount) + 1;
    const sources = [
      { type: 'quran', surahNumber, firstVerse: verse, lastVerse: verse },
      { type: 'catalog', prayerKey: 'tekbir' },
      { type: 'typed', title: 'İlim duası', text: 'رَبِّ زِدْنِي عِلْمًا' },
    ];
    return { ...buildClassRequest(school), body: { sources } };
  },
  reorderPlan: (school) => ({
    ...buildClassRequest(school),
    body: { planItemIds: [school.planItemId] },
  }),
  getPlanItemSettings: buildClassItemRequest,
  async setPlanItemEnabled(school) {
    const { caller, params } = await buildUnusedItemRequest(school);
    return { caller, params: { ...params, classId: school.classId }, body: { isEnabled: false } };
  },
  updatePlanItem: async (school) => ({
    ...(await buildUnusedItemRequest(school)),
    body: { source: { type: 'quran', ...ASR_SURAH, title: 'Asr' } },
  }),
  setPlanItemArchived: async (school) => ({
    ...(await buildUnusedItemRequest(school)),
    body: { isArchived: false },
  }),
  deletePlanItem: buildUnusedItemRequest,

  saveReferenceAudio: ({ teacher, planItemId }) => ({
    caller: teacher,
    params: { planItemId },
    body: { origin: 'microphone' },
    file: SAMPLE_RECORDING,
  }),
  downloadReferenceAudio: buildReferenceAudioRequest,
  removeReferenceAudio: buildReferenceAudioRequest,
  realignReferenceAudio: buildReferenceAudioRequest,

  listMaterials: ({ student }) => ({ caller: student }),
  getMaterial: buildMaterialRequest,
  downloadMaterialFile: buildMaterialRequest,
  saveMaterial: async (school) => ({
    ...(await buildMaterialRequest(school)),
    body: { ...MATERIAL, title: 'Sabır' },
  }),
  saveMaterialWithFile: async (school) => ({
    ...(await buildMaterialRequest(school)),
    body: MATERIAL,
    file: PDF_FILE,
  }),
  deleteMaterial: buildMaterialRequest,
  listAttachablePlanItems: buildMaterialRequest,
  listAttachedMaterials: ({ student, planItemId }) => ({ caller: student, params: { planItemId } }),
  async setMaterialAttached(school) {
    const item = await buildUnusedItemRequest(school);
    const { caller, params } = await buildMaterialRequest(school);
    return { caller, params: { ...params, ...item.params }, body: { isAttached: true } };
  },
};
