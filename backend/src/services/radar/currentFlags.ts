import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { radarEvidenceSchema } from '../../radar/evidence.js';

export const flaggedStudentSchema = z
  .object({ studentId: z.uuid(), displayName: z.string(), evidence: radarEvidenceSchema })
  .meta({ id: 'FlaggedStudent' });

export type FlaggedStudent = z.infer<typeof flaggedStudentSchema>;

/** A condition on `students` and `radar_alerts`: the student is still in the alert's class. */
export const isInAlertClass = sql`(students.is_active and students.class_id = radar_alerts.class_id)`;

const currentFlags = sql`
  radar_flags join students on students.id = radar_flags.student_id
  where radar_flags.alert_id = radar_alerts.id and ${isInAlertClass}
`;

/** A condition on `radar_alerts`: the card has a student left to show. */
export const hasFlaggedStudents = sql`exists (select 1 from ${currentFlags})`;

/** The students on the card of a row of `radar_alerts`, in Turkish order. */
export const flaggedStudents = sql<FlaggedStudent[]>`(
  select json_agg(
    json_build_object(
      'studentId', students.id, 'displayName', students.display_name, 'evidence', evidence
    )
    order by students.display_name collate "tr-x-icu"
  )
  from ${currentFlags}
)`;
