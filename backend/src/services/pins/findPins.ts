import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes, students } from '../../db/schema/classes.js';
import { registrationPins } from '../../db/schema/pins.js';
import { users, type Role } from '../../db/schema/users.js';
import { collateTurkish } from '../../db/sqlHelpers.js';
import { selectPinState, type PinState } from './pinState.js';

/** Whom a PIN registers. A parent PIN carries the child's id, name and class. */
export interface PinRecipient {
  role: Role;
  /** The id of a student, or of a staff user if `role` is `teacher` or `admin`. */
  holderId: string;
  displayName: string;
  className: string | null;
}

export interface StoredPin extends PinRecipient {
  id: string;
  state: PinState;
  usedByUserId: string | null;
}

export function isStaffRole(role: Role): role is 'teacher' | 'admin' {
  return role === 'teacher' || role === 'admin';
}

export const pinHolderId = sql<string>`coalesce(${registrationPins.studentId}, ${registrationPins.userId})`;

/** The PINs that match `condition`, in print order, without those of people who have left. */
export function findPins(
  { db, now }: TenantContext,
  condition: SQL | undefined,
): Promise<StoredPin[]> {
  const displayName = sql<string>`coalesce(${students.displayName}, ${users.displayName})`;
  return db
    .select({
      id: registrationPins.id,
      role: registrationPins.role,
      state: selectPinState(now),
      usedByUserId: registrationPins.usedByUserId,
      holderId: pinHolderId,
      displayName,
      className: classes.name,
    })
    .from(registrationPins)
    .leftJoin(students, eq(students.id, registrationPins.studentId))
    .leftJoin(classes, eq(classes.id, students.classId))
    .leftJoin(users, eq(users.id, registrationPins.userId))
    .where(and(condition, sql`${students.isActive} is not false and ${users.deletedAt} is null`))
    .orderBy(
      classes.grade,
      collateTurkish(classes.name),
      collateTurkish(displayName),
      pinHolderId,
      registrationPins.role,
    );
}
