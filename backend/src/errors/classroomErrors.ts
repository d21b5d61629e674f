import type { ErrorDefinitions } from './errorDefinitions.js';

export const classroomErrors = {
  mentorIsMentee: { status: 422, message: 'mentorStudentId equals studentId' },
  challengeEnded: { status: 409, message: "The challenge's endDate has passed" },
  challengeEndTooEarly: { status: 422, message: 'endDate is before startDate or before today' },
  challengeTooLong: { status: 422, message: 'startDate to endDate spans more than maxDays' },
} satisfies ErrorDefinitions;
