import type { ErrorDefinitions } from './errorDefinitions.js';

export const journeyErrors = {
  goalLimitReached: { status: 409, message: 'The student already has maxCount goals' },
  dailyCoStudyLimitReached: {
    status: 409,
    message: 'The student already has maxCount co-study entries today',
  },
} satisfies ErrorDefinitions;
