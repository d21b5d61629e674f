import { eq } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { rosterImports, rosterPreviewRows } from '../../db/schema/rosters.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { CommittingApiError } from '../../errors/apiError.js';
import { diffRoster } from '../../roster/diff/diffRoster.js';
import { planConfirmedChanges, type ImportDecisions } from '../../roster/diff/planChanges.js';
import { lockRoster } from './lockRoster.js';
import { getRosterImport, type RosterImport } from './readRosterImport.js';
import { readStoredRoster } from './readStoredRoster.js';
import { computeRevision, replacePreview } from './storePreview.js';
import { writeRosterChanges } from './writeRosterChanges.js';

/**
 * Applies exactly the preview that `revision` identifies. If the stored roster now gives another
 * diff, only the preview is updated. Applying again returns the first result.
 */
export async function applyRosterImport(
  context: TenantContext,
  rosterImportId: string,
  { revision, ...decisions }: ImportDecisions & { revision: string },
): Promise<RosterImport> {
  const { db } = context;
  const isThisImport = eq(rosterImports.id, rosterImportId);
  await lockRoster(context);
  const { roster } = requireRow(
    await db.select({ roster: rosterImports.roster }).from(rosterImports).where(isThisImport),
  );
  if (!roster) return getRosterImport(context, rosterImportId);

  const diff = diffRoster(await readStoredRoster(context), roster);
  if (computeRevision(diff) !== revision) {
    await replacePreview(context, rosterImportId, { roster, diff });
    throw new CommittingApiError('rosterPreviewOutdated');
  }

  const result = await writeRosterChanges(context, planConfirmedChanges(diff, decisions));
  await db.update(rosterImports).set({ roster: null, result }).where(isThisImport);
  await db.delete(rosterPreviewRows).where(eq(rosterPreviewRows.rosterImportId, rosterImportId));
  return getRosterImport(context, rosterImportId);
}
