import type { radar as turkish } from '../tr/radar';

export const radar: typeof turkish = {
  title: 'Radar',
  updatedTonight: '{{className}} · updated last night',
  updatedOn: '{{className}} · last updated {{date}}',
  notUpdated: '{{className}} · updated every night',
  open_zero: 'Open',
  open_one: 'Open ({{count}})',
  open_other: 'Open ({{count}})',
  handled: 'Handled',
  types: {
    moodDecline: 'Mood is declining',
    inactivity: 'Quiet for a week',
    repeatedFail: 'Stuck on an item',
    scoreDrop: 'Scores are dropping',
  },
  markHandled: 'Mark handled',
  markedHandled: 'Alert marked handled',
  handledBy: 'Handled by {{name}} · {{time}}',
  handledAt: 'Handled · {{time}}',
  writtenByModel: "Written by the school's language model.",
  lastActivity: 'Last: {{date}}',
  neverActive: 'Never started',
  scoreChange: '{{previous}}, then {{latest}}',
  moreStudents_one: '{{count}} more student',
  moreStudents_other: '{{count}} more students',
  empty: {
    open: {
      title: 'All is well',
      message:
        'Every night the radar checks moods, activity and recitation scores. It tells you when a student needs attention.',
    },
    handled: {
      title: 'No handled alerts yet',
      message: 'Alerts that you mark handled are kept here.',
    },
  },
};
