import type { RosterClass, RosterStudent } from '../roster.js';

export interface StoredClass extends RosterClass {
  id: string;
}

export interface StoredStudent extends RosterStudent {
  id: string;
  classId: string;
  isActive: boolean;
}

/** The classes and students in the database, inactive students included. */
export interface StoredRoster {
  classes: StoredClass[];
  students: StoredStudent[];
}

export interface ClassPair {
  /** Null for a new class. */
  stored: StoredClass | null;
  incoming: RosterClass;
}

export interface StudentPair {
  stored: StoredStudent;
  incoming: RosterStudent;
}
