import { and, eq, lt } from 'drizzle-orm';
import type { AnalysisRequest } from '../../analysis/analyzer.js';
import type { Dependencies, TenantContext } from '../../context.js';
import { classes, students } from '../../db/schema/classes.js';
import { planItems, referenceRecordings } from '../../db/schema/plans.js';
import { recitations } from '../../db/schema/recitations.js';
import { storedFiles } from '../../db/schema/storedFiles.js';
import { runInInstitution } from '../../db/transaction.js';
import { lockStudents } from '../access/studentAccess.js';
import { getStoredFilePath, storedFileColumns } from '../files/storedFiles.js';
import { propagateRecitationChange } from './recitationChanges.js';

type AnalysisOutcome = Pick<
  typeof recitations.$inferInsert,
  'status' | 'failureReason' | 'aiScore' | 'aiFeedback'
>;

const isAnalyzing = eq(recitations.status, 'analyzing');

async function findAnalysisRequest(
  context: TenantContext,
  recitationId: string,
): Promise<AnalysisRequest | null> {
  const [row] = await context.db
    .select({
      file: storedFileColumns,
      text: planItems.text,
      reference: referenceRecordings.alignment,
    })
    .from(recitations)
    .innerJoin(storedFiles, eq(storedFiles.id, recitations.fileId))
    .innerJoin(planItems, eq(planItems.id, recitations.planItemId))
    .leftJoin(
      referenceRecordings,
      and(
        eq(referenceRecordings.planItemId, planItems.id),
        eq(referenceRecordings.alignmentStatus, 'matched'),
        // A synthetic voice is no model of style.
        eq(referenceRecordings.isSynthetic, false),
      ),
    )
    .where(and(eq(recitations.id, recitationId), isAnalyzing));
  if (!row) return null;
  const audioPath = getStoredFilePath(context, row.file);
  return { audioPath, text: row.text, reference: row.reference ?? undefined };
}

async function runAnalyzer(
  { analyzer, config, logger }: Dependencies,
  request: AnalysisRequest,
): Promise<AnalysisOutcome> {
  const signal = AbortSignal.timeout(config.analysisTimeoutMs);
  try {
    const { score, failureReason, errors, strengths, wordTimings, waveform } =
      await analyzer.analyze(request, signal);
    return {
      status: score === null ? 'analysisFailed' : 'awaitingReview',
      failureReason,
      aiScore: score,
      aiFeedback: { errors, strengths, wordTimings, waveform },
    };
  } catch (error) {
    logger.error({ err: error }, 'Analysis failed');
    return {
      status: 'analysisFailed',
      failureReason: signal.aborted ? 'timeout' : 'analyzerError',
    };
  }
}

/** Changes nothing if the recitation has timed out, been graded or been deleted meanwhile. */
async function storeOutcome(
  context: TenantContext,
  recitationId: string,
  outcome: AnalysisOutcome,
): Promise<void> {
  const isUnresolved = and(eq(recitations.id, recitationId), isAnalyzing);
  const [student] = await context.db
    .select({ id: students.id, passingGrade: classes.passingGrade })
    .from(recitations)
    .innerJoin(students, eq(students.id, recitations.studentId))
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(isUnresolved);
  if (!student) return;

  await lockStudents(context, [student.id]);
  const appliedPassingGrade = outcome.status === 'awaitingReview' ? student.passingGrade : null;
  const [recitation] = await context.db
    .update(recitations)
    .set({ ...outcome, appliedPassingGrade })
    .where(isUnresolved)
    .returning();
  if (recitation) await propagateRecitationChange(context, recitation);
}

export async function analyzeRecitation(
  dependencies: Dependencies,
  institutionId: string,
  { recitationId }: { recitationId: string },
): Promise<void> {
  const request = await runInInstitution(dependencies, institutionId, (context) =>
    findAnalysisRequest(context, recitationId),
  );
  if (!request) return;
  const outcome = await runAnalyzer(dependencies, request);
  await runInInstitution(dependencies, institutionId, (context) =>
    storeOutcome(context, recitationId, outcome),
  );
}

export function expireAnalysis(
  dependencies: Dependencies,
  institutionId: string,
  { recitationId }: { recitationId: string },
): Promise<void> {
  return runInInstitution(dependencies, institutionId, (context) =>
    storeOutcome(context, recitationId, { status: 'analysisFailed', failureReason: 'timeout' }),
  );
}

/** Covers a worker that died while it held the job of `expireAnalysis`. */
export async function expireOverdueAnalyses(
  dependencies: Dependencies,
  institutionId: string,
): Promise<void> {
  const overdueRecitations = await runInInstitution(dependencies, institutionId, ({ db, now }) => {
    const cutoffTime = new Date(now.getTime() - dependencies.config.analysisTimeoutMs);
    return db
      .select({ recitationId: recitations.id })
      .from(recitations)
      .where(and(isAnalyzing, lt(recitations.createdAt, cutoffTime)));
  });
  for (const recitation of overdueRecitations) {
    await expireAnalysis(dependencies, institutionId, recitation);
  }
}
