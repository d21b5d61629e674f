import { z } from 'zod';
import type { Dependencies } from '../../context.js';
import { runInInstitution } from '../../db/transaction.js';
import { ApiError } from '../../errors/apiError.js';
import { institutionCodeSchema } from '../institutions/institutionCode.js';
import { findInstitutionId } from '../institutions/institutionLookup.js';
import { isSlipNameRequired, pinAttemptSchema, verifyPin } from '../pins/pinGuard.js';
import { roleSchema } from '../sessions/currentUser.js';

export const pinCheckSchema = z.object({
  institutionCode: institutionCodeSchema,
  ...pinAttemptSchema.shape,
});

/** Whom a PIN registers. For a parent PIN, the name and class are the child's. */
export const pinPreviewSchema = z
  .object({ role: roleSchema, displayName: z.string(), className: z.string().nullable() })
  .meta({ id: 'PinPreview' });

export async function requireInstitutionId(
  dependencies: Dependencies,
  institutionCode: string,
): Promise<string> {
  const institutionId = await findInstitutionId(dependencies, institutionCode);
  if (!institutionId) throw new ApiError('institutionNotFound');
  return institutionId;
}

export async function checkInstitutionCode(
  dependencies: Dependencies,
  institutionCode: string,
): Promise<{ isSlipNameRequired: boolean }> {
  const institutionId = await requireInstitutionId(dependencies, institutionCode);
  const isRequired = await runInInstitution(dependencies, institutionId, isSlipNameRequired);
  return { isSlipNameRequired: isRequired };
}

/** Verifies a PIN without using it. A failure counts as it does in `registerUser`. */
export async function checkPin(
  dependencies: Dependencies,
  input: z.infer<typeof pinCheckSchema>,
): Promise<z.infer<typeof pinPreviewSchema>> {
  const institutionId = await requireInstitutionId(dependencies, input.institutionCode);
  return runInInstitution(dependencies, institutionId, (context) => verifyPin(context, input));
}
