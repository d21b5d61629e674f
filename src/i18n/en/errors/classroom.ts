import type { classroomErrors as turkish } from '../../tr/errors/classroom';

export const classroomErrors: typeof turkish = {
  mentorIsMentee: 'A student cannot be their own mentor.',
  challengeEnded: 'This challenge has ended.',
  challengeEndTooEarly: 'The end date cannot be before the start date or before today.',
  challengeTooLong: 'A challenge can last {{maxDays}} days at most.',
};
