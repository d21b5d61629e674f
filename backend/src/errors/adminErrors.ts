import type { ErrorDefinitions } from './errorDefinitions.js';

export const adminErrors = {
  classGradeMismatch: { status: 400, message: 'name states another grade than grade' },
  adminCannotTeach: { status: 400, message: 'classIds must be empty for an admin' },
  classNameTaken: { status: 409, message: 'Another class has this name' },
  classNotEmpty: { status: 409, message: 'The class has active or inactive students' },
  classHasRewards: { status: 409, message: 'The class has challenge entries with a reward' },
  studentNumberTaken: {
    status: 409,
    message: 'Another active student of the same school level has this studentNumber',
  },
  lastAdmin: { status: 409, message: 'The institution has no other registered admin' },
} satisfies ErrorDefinitions;
