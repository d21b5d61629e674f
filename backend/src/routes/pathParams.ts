import { z } from 'zod';

export const classParams = z.object({ classId: z.uuid() });
export const classPlanItemParams = z.object({ classId: z.uuid(), planItemId: z.uuid() });
export const planItemParams = z.object({ planItemId: z.uuid() });
export const recitationParams = z.object({ recitationId: z.uuid() });
export const studentParams = z.object({ studentId: z.uuid() });
export const userParams = z.object({ userId: z.uuid() });
