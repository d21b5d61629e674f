import { createHmac, randomInt } from 'node:crypto';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { foldText } from '../../utils/foldText.js';

const PIN_LENGTH = 6;

export const pinDigitsSchema = z.string().length(PIN_LENGTH).regex(/^\d+$/);

export function generatePinDigits(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
}

/** An unkeyed hash of six digits could be reversed from a database dump by enumeration. */
function computeHmac({ dependencies, institutionId }: TenantContext, value: string): string {
  return createHmac('sha256', dependencies.config.pinSecret)
    .update(`${institutionId}:${value}`)
    .digest('base64url');
}

export function hashRegistrationPin(context: TenantContext, pin: string): string {
  return computeHmac(context, `registration:${pin}`);
}

export function hashResetPin(context: TenantContext, userId: string, pin: string): string {
  return computeHmac(context, `reset:${userId}:${pin}`);
}

export function hashSlipName(context: TenantContext, slipName: string): string {
  // Phone keyboards replace the apostrophe with a typographic one, so punctuation is ignored.
  return computeHmac(context, `name:${foldText(slipName).replaceAll(/\p{Punctuation}/gu, '')}`);
}
