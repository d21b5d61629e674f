import { readFile } from 'node:fs/promises';
import { and, eq, lt } from 'drizzle-orm';
import type { CallerContext, Dependencies } from '../../context.js';
import { rosterImports } from '../../db/schema/rosters.js';
import { runInInstitution } from '../../db/transaction.js';
import { ApiError } from '../../errors/apiError.js';
import { readRosterFile } from '../../roster/readRosterFile.js';
import type { Roster } from '../../roster/roster.js';
import { RosterFileError } from '../../roster/rosterFileError.js';
import type { UploadedFile } from '../../storage/fileStorage.js';
import { MS_PER_DAY } from '../../utils/calendar.js';
import { lockRoster } from './lockRoster.js';
import { getRosterImport, type RosterImport } from './readRosterImport.js';
import { insertPreview } from './storePreview.js';

export async function parseUploadedRoster(file: UploadedFile): Promise<Roster> {
  try {
    return await readRosterFile(await readFile(file.path));
  } catch (error) {
    if (!(error instanceof RosterFileError)) throw error;
    const details = Object.entries(error.details).filter(
      (entry): entry is [string, string | number] => entry[1] !== null,
    );
    throw new ApiError(error.code, Object.fromEntries(details));
  }
}

/** Changes no class or student. The new preview replaces the caller's previous upload. */
export async function previewRosterFile(
  context: CallerContext,
  roster: Roster,
): Promise<RosterImport> {
  const uploaderUserId = context.caller.userId;
  await lockRoster(context);
  await context.db.delete(rosterImports).where(eq(rosterImports.uploaderUserId, uploaderUserId));
  const rosterImportId = await insertPreview(context, roster, { source: 'file', uploaderUserId });
  return getRosterImport(context, rosterImportId);
}

/** An upload holds children's names, so it is kept for one day only. */
export async function deleteExpiredRosterImports(
  dependencies: Dependencies,
  institutionId: string,
): Promise<void> {
  await runInInstitution(dependencies, institutionId, ({ db, now }) =>
    db
      .delete(rosterImports)
      .where(
        and(
          eq(rosterImports.source, 'file'),
          lt(rosterImports.createdAt, new Date(now.getTime() - MS_PER_DAY)),
        ),
      ),
  );
}
