import { and, eq, type SQL } from 'drizzle-orm';
import type { AnalysisRequest, AnalysisResult } from '../../analysis/analyzer.js';
import type { Dependencies, TenantContext } from '../../context.js';
import { planItems, referenceRecordings } from '../../db/schema/plans.js';
import { storedFiles } from '../../db/schema/storedFiles.js';
import { runInInstitution } from '../../db/transaction.js';
import { getStoredFilePath, storedFileColumns } from '../files/storedFiles.js';
import { publishPlanChange } from '../planEditing/publishPlanChange.js';

/** Another passage or a skipped verse scores below this; one misheard word does not. */
const MIN_MATCHING_SCORE = 70;

export interface AlignmentRequest {
  alignmentRequestId: string;
}

function isAwaitingResult({ alignmentRequestId }: AlignmentRequest): SQL | undefined {
  return and(
    eq(referenceRecordings.alignmentRequestId, alignmentRequestId),
    eq(referenceRecordings.alignmentStatus, 'pending'),
  );
}

function getAlignmentStatus(result: AnalysisResult | null): 'matched' | 'mismatched' | 'failed' {
  if (!result || result.failureReason === 'unreadableAudio') return 'failed';
  return (result.score ?? 0) >= MIN_MATCHING_SCORE ? 'matched' : 'mismatched';
}

async function findAnalysisRequest(
  context: TenantContext,
  request: AlignmentRequest,
): Promise<AnalysisRequest | null> {
  const [row] = await context.db
    .select({ file: storedFileColumns, text: planItems.text })
    .from(referenceRecordings)
    .innerJoin(storedFiles, eq(storedFiles.id, referenceRecordings.fileId))
    .innerJoin(planItems, eq(planItems.id, referenceRecordings.planItemId))
    .where(isAwaitingResult(request));
  return row ? { audioPath: getStoredFilePath(context, row.file), text: row.text } : null;
}

/**
 * `result` is null after an error or a timeout. Changes nothing if `request` has been resolved, or
 * superseded by another file or text.
 */
export async function storeAlignment(
  context: TenantContext,
  request: AlignmentRequest,
  result: AnalysisResult | null,
): Promise<void> {
  const [item] = await context.db
    .update(referenceRecordings)
    .set({ alignmentStatus: getAlignmentStatus(result), alignment: result })
    .from(planItems)
    .where(and(eq(planItems.id, referenceRecordings.planItemId), isAwaitingResult(request)))
    .returning({ grade: planItems.grade });
  if (item) await publishPlanChange(context, item.grade);
}

export async function alignRecording(
  dependencies: Dependencies,
  institutionId: string,
  request: AlignmentRequest,
): Promise<void> {
  const { analyzer, config, logger } = dependencies;
  const analysisRequest = await runInInstitution(dependencies, institutionId, (context) =>
    findAnalysisRequest(context, request),
  );
  if (!analysisRequest) return;

  const result = await analyzer
    .analyze(analysisRequest, AbortSignal.timeout(config.analysisTimeoutMs))
    .catch((error: unknown) => {
      logger.error({ err: error }, 'Reference alignment failed');
      return null;
    });
  await runInInstitution(dependencies, institutionId, (context) =>
    storeAlignment(context, request, result),
  );
}
