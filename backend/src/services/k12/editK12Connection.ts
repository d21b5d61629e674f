import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { k12Connections, rosterImports } from '../../db/schema/rosters.js';
import { ApiError } from '../../errors/apiError.js';
import { lockRoster } from '../roster/lockRoster.js';
import { publishRosterChange } from '../roster/publishRosterChange.js';
import { encryptClientSecret } from './clientSecret.js';
import { getK12Status, type K12Status } from './k12Status.js';

const settingSchema = z.string().trim().min(1).max(500);

export const k12SettingsSchema = z.object({
  baseUrl: settingSchema,
  tokenUrl: settingSchema,
  clientId: settingSchema,
  clientSecret: settingSchema.optional().describe('Required unless both addresses are unchanged'),
});

type K12Settings = z.infer<typeof k12SettingsSchema>;

/** The stored secret is reused only for the addresses that it was entered for. */
async function resolveEncryptedSecret(
  { db, dependencies }: TenantContext,
  settings: K12Settings,
): Promise<string> {
  if (settings.clientSecret) return encryptClientSecret(dependencies.config, settings.clientSecret);
  const [stored] = await db.select().from(k12Connections);
  if (stored?.baseUrl !== settings.baseUrl || stored.tokenUrl !== settings.tokenUrl) {
    throw new ApiError('k12SecretRequired');
  }
  return stored.encryptedClientSecret;
}

/** The outcome of a sync that is running with the previous settings is discarded. */
export async function saveK12Connection(
  context: TenantContext,
  settings: K12Settings,
): Promise<K12Status> {
  const { baseUrl, tokenUrl, clientId } = settings;
  const { k12Client } = context.dependencies;
  if (!k12Client.isUrlAllowed(baseUrl) || !k12Client.isUrlAllowed(tokenUrl)) {
    throw new ApiError('k12UrlNotAllowed');
  }

  await lockRoster(context);
  const values = {
    baseUrl,
    tokenUrl,
    clientId,
    encryptedClientSecret: await resolveEncryptedSecret(context, settings),
    status: 'notStarted',
    runningSyncId: null,
    failureReason: null,
  } as const;
  await context.db
    .insert(k12Connections)
    .values(values)
    .onConflictDoUpdate({ target: k12Connections.institutionId, set: values });
  await publishRosterChange(context);
  return getK12Status(context);
}

/** Classes and students stay, with their external ids. */
export async function deleteK12Connection(context: TenantContext): Promise<void> {
  await lockRoster(context);
  await context.db.delete(k12Connections);
  await context.db.delete(rosterImports).where(eq(rosterImports.source, 'k12'));
  await publishRosterChange(context);
}
