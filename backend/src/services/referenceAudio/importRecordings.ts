import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { and, eq, isNull, not } from 'drizzle-orm';
import type { Dependencies, TenantContext } from '../../context.js';
import { planItems, referenceRecordings } from '../../db/schema/plans.js';
import { runInInstitution } from '../../db/transaction.js';
import { inspectAudio } from '../files/inspectAudio.js';
import type { PlanItem } from '../planEditing/planAccess.js';
import { AudioJoinError, joinAudioFiles } from './joinAudioFiles.js';
import { storeRecording } from './storeRecording.js';
import { findItemFiles, indexVerseFiles } from './verseFiles.js';

interface ImportOptions {
  institutionId: string;
  directory: string;
  /** Also replaces audio that a teacher recorded or uploaded. */
  overwrite: boolean;
}

export type ImportOutcome =
  | { status: 'imported' | 'kept' }
  | { status: 'missing'; missingVerseKeys: string[] }
  | { status: 'failed'; reason: string };

async function hasTeacherRecording({ db }: TenantContext, planItemId: string): Promise<boolean> {
  const isTeacherRecording = and(
    eq(referenceRecordings.planItemId, planItemId),
    not(referenceRecordings.isImported),
    not(referenceRecordings.isSynthetic),
  );
  return (await db.$count(referenceRecordings, isTeacherRecording)) > 0;
}

/** Checks under the item's lock, because teachers keep working while an import runs. */
async function attachAudio(
  context: TenantContext,
  item: PlanItem,
  temporaryPath: string,
  overwrite: boolean,
): Promise<ImportOutcome> {
  const audio = await inspectAudio(temporaryPath);
  const [unchangedItem] = await context.db
    .select()
    .from(planItems)
    .where(and(eq(planItems.id, item.id), eq(planItems.text, item.text)))
    .for('update');
  if (!unchangedItem) return { status: 'failed', reason: 'The item changed during the import' };
  if (!overwrite && (await hasTeacherRecording(context, item.id))) return { status: 'kept' };

  await storeRecording(context, item, audio, { isImported: true });
  return { status: 'imported' };
}

async function importItem(
  dependencies: Dependencies,
  { institutionId, overwrite }: ImportOptions,
  item: PlanItem,
  filePaths: string[],
): Promise<ImportOutcome> {
  const temporaryPath = path.join(dependencies.storage.temporaryDirectory, randomUUID());
  try {
    await writeFile(temporaryPath, await joinAudioFiles(filePaths));
    return await runInInstitution(dependencies, institutionId, (context) =>
      attachAudio(context, item, temporaryPath, overwrite),
    );
  } catch (error) {
    if (!(error instanceof AudioJoinError)) throw error;
    return { status: 'failed', reason: error.message };
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Gives each Quran item the joined files of its verses, and yields once the item is committed. */
export async function* importRecordings(
  dependencies: Dependencies,
  options: ImportOptions,
): AsyncGenerator<{ item: PlanItem; outcome: ImportOutcome }> {
  const index = await indexVerseFiles(options.directory);
  const items = await runInInstitution(dependencies, options.institutionId, ({ db }) =>
    db
      .select()
      .from(planItems)
      .where(isNull(planItems.archivedAt))
      .orderBy(planItems.grade, planItems.sortOrder),
  );

  for (const item of items) {
    const files = findItemFiles(index, item);
    if (!files) continue;
    const { filePaths, missingVerseKeys } = files;
    const outcome: ImportOutcome =
      missingVerseKeys.length > 0
        ? { status: 'missing', missingVerseKeys }
        : await importItem(dependencies, options, item, filePaths);
    yield { item, outcome };
  }
}
