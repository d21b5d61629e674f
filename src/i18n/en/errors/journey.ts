import type { journeyErrors as turkish } from '../../tr/errors/journey';

export const journeyErrors: typeof turkish = {
  goalLimitReached: 'You can have at most {{maxCount}} goals. Delete an old one first.',
  dailyCoStudyLimitReached:
    'At most {{maxCount}} entries can be recorded for a child each day. You can add more tomorrow.',
};
