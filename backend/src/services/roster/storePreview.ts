import { hash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { rosterImports, rosterPreviewRows } from '../../db/schema/rosters.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { diffRoster, type RosterDiff } from '../../roster/diff/diffRoster.js';
import type { Roster, RosterStudent } from '../../roster/roster.js';
import type { PreviewCounts, PreviewRow, PreviewSection } from './importSchemas.js';
import { readStoredRoster } from './readStoredRoster.js';

/** A file can have far more unreadable rows than students. `counts.skipped` counts all of them. */
const MAX_LISTED_SKIPPED_ROW_COUNT = 2_000;

export function computeRevision(diff: RosterDiff): string {
  return hash('sha256', JSON.stringify(diff));
}

function countPreviewRows(roster: Roster, diff: RosterDiff): PreviewCounts {
  return {
    conflict: diff.conflict.length,
    namesake: diff.namesake.length,
    missing: diff.missing.length,
    new: diff.new.length,
    moved: diff.moved.length,
    changed: diff.changed.length,
    returning: diff.returning.length,
    classes: diff.classes.length,
    skipped: roster.skippedRows.length,
    unchanged: diff.unchangedCount,
    total: roster.students.length,
  };
}

function toStudentRow(
  { stored, incoming }: { stored?: RosterStudent; incoming?: RosterStudent },
  rowIndex: number,
): PreviewRow {
  return { type: 'student', rowIndex, stored: stored ?? null, incoming: incoming ?? null };
}

function buildPreviewRows(roster: Roster, diff: RosterDiff): Record<PreviewSection, PreviewRow[]> {
  return {
    conflict: diff.conflict.map(toStudentRow),
    namesake: diff.namesake.map(toStudentRow),
    missing: diff.missing.map((stored, rowIndex) => toStudentRow({ stored }, rowIndex)),
    new: diff.new.map((incoming, rowIndex) => toStudentRow({ incoming }, rowIndex)),
    moved: diff.moved.map(toStudentRow),
    changed: diff.changed.map(toStudentRow),
    returning: diff.returning.map(toStudentRow),
    classes: diff.classes.map((pair, rowIndex) => ({ type: 'class', rowIndex, ...pair })),
    skipped: roster.skippedRows
      .slice(0, MAX_LISTED_SKIPPED_ROW_COUNT)
      .map((skippedRow, rowIndex) => ({ type: 'skipped', rowIndex, ...skippedRow })),
  };
}

async function insertPreviewRows(
  { db }: TenantContext,
  rosterImportId: string,
  rowsBySection: Record<PreviewSection, PreviewRow[]>,
): Promise<void> {
  await db.execute(sql`
    insert into ${rosterPreviewRows} (roster_import_id, section, row_index, content)
    select ${rosterImportId}, sections.key, elements.ordinality - 1, elements.value
    from json_each(${JSON.stringify(rowsBySection)}) as sections,
      json_array_elements(sections.value) with ordinality as elements`);
}

/** Stores `roster` with the preview of applying it now. Returns the import's id. */
export async function insertPreview(
  context: TenantContext,
  roster: Roster,
  origin: Pick<typeof rosterImports.$inferInsert, 'source' | 'uploaderUserId'>,
): Promise<string> {
  const diff = diffRoster(await readStoredRoster(context), roster);
  const { id } = requireRow(
    await context.db
      .insert(rosterImports)
      .values({
        ...origin,
        roster,
        revision: computeRevision(diff),
        counts: countPreviewRows(roster, diff),
        createdAt: context.now,
      })
      .returning({ id: rosterImports.id }),
  );
  await insertPreviewRows(context, id, buildPreviewRows(roster, diff));
  return id;
}

export async function replacePreview(
  context: TenantContext,
  rosterImportId: string,
  { roster, diff }: { roster: Roster; diff: RosterDiff },
): Promise<void> {
  await context.db
    .update(rosterImports)
    .set({ revision: computeRevision(diff), counts: countPreviewRows(roster, diff) })
    .where(eq(rosterImports.id, rosterImportId));
  await context.db
    .delete(rosterPreviewRows)
    .where(eq(rosterPreviewRows.rosterImportId, rosterImportId));
  await insertPreviewRows(context, rosterImportId, buildPreviewRows(roster, diff));
}
