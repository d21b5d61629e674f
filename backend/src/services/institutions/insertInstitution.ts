import { randomInt } from 'node:crypto';
import { buildDefaultPlan } from '../../catalog/defaultPlan.js';
import { STARTER_MATERIALS } from '../../catalog/starterMaterials.js';
import type { TenantContext } from '../../context.js';
import { institutions } from '../../db/schema/institutions.js';
import { materials } from '../../db/schema/materials.js';
import { planItems } from '../../db/schema/plans.js';
import { INSTITUTION_CODE_LENGTH } from './institutionCode.js';

/** Omits characters that are confused in print: 0, O, 1, I and L. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Creates the institution `context.institutionId` with its starting content. */
export async function insertInstitution(
  { db, institutionId, now }: TenantContext,
  { name, code = generateCode(INSTITUTION_CODE_LENGTH) }: { name: string; code?: string },
): Promise<{ code: string }> {
  await db.insert(institutions).values({ id: institutionId, name, code, createdAt: now });
  await db
    .insert(planItems)
    .values(
      buildDefaultPlan().flatMap(({ grade, items }) =>
        items.map((item, sortOrder) => ({ ...item, grade, sortOrder })),
      ),
    );
  // The library lists the newest first, so descending times keep the catalog's order.
  await db.insert(materials).values(
    STARTER_MATERIALS.map((material, index) => ({
      ...material,
      createdAt: new Date(now.getTime() - index),
    })),
  );
  return { code };
}
