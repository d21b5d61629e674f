import { z } from 'zod';
import { MAX_STUDENT_COUNT } from '../../roster/limits.js';
import { SKIP_REASONS } from '../../roster/roster.js';

export const previewSectionSchema = z
  .enum([
    'conflict',
    'namesake',
    'missing',
    'new',
    'moved',
    'changed',
    'returning',
    'classes',
    'skipped',
  ])
  .meta({ id: 'RosterPreviewSection' });

export const previewCountsSchema = z
  .object({
    conflict: z.int(),
    namesake: z.int(),
    missing: z.int(),
    new: z.int(),
    moved: z.int(),
    changed: z.int(),
    returning: z.int(),
    classes: z.int(),
    skipped: z.int(),
    unchanged: z.int(),
    /** All students of the list, without its skipped rows. */
    total: z.int(),
  })
  .meta({ id: 'RosterPreviewCounts' });

const previewStudentSchema = z
  .object({ displayName: z.string(), className: z.string(), studentNumber: z.string().nullable() })
  .meta({ id: 'RosterPreviewStudent' });

const previewClassSchema = z.object({ name: z.string(), grade: z.int() });

export const previewRowSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('student'),
      rowIndex: z.int(),
      stored: z.union([previewStudentSchema, z.null()]),
      incoming: z.union([previewStudentSchema, z.null()]),
    }),
    z.object({
      type: z.literal('class'),
      rowIndex: z.int(),
      stored: previewClassSchema.nullable(),
      incoming: previewClassSchema,
    }),
    z.object({
      type: z.literal('skipped'),
      rowIndex: z.int(),
      reason: z.enum(SKIP_REASONS),
      sheet: z.string().nullable(),
      row: z.int().nullable(),
      displayName: z.string().nullable(),
      value: z.string().nullable(),
    }),
  ])
  .meta({ id: 'RosterPreviewRow' });

export const importResultSchema = z
  .object({
    addedClassCount: z.int(),
    addedStudentCount: z.int(),
    updatedStudentCount: z.int(),
    deactivatedStudentCount: z.int(),
  })
  .meta({ id: 'RosterImportResult' });

const rowSelectionSchema = z
  .object({
    isSelectedByDefault: z.boolean(),
    toggledRowIndexes: z.array(z.int().min(0)).max(MAX_STUDENT_COUNT),
  })
  .meta({ id: 'RosterRowSelection' });

export const importDecisionsSchema = z.object({
  revision: z.string().max(100).describe('The revision of the preview that the admin saw'),
  conflict: rowSelectionSchema.optional(),
  namesake: rowSelectionSchema.optional(),
  missing: rowSelectionSchema.optional(),
});

export type PreviewSection = z.infer<typeof previewSectionSchema>;
export type PreviewCounts = z.infer<typeof previewCountsSchema>;
export type PreviewRow = z.infer<typeof previewRowSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
