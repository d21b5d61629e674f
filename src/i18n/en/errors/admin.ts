import type { adminErrors as turkish } from '../../tr/errors/admin';

export const adminErrors: typeof turkish = {
  classGradeMismatch:
    'The name “{{name}}” does not fit grade {{grade}}. Change the name or the grade.',
  adminCannotTeach: 'An admin cannot have classes. If they also teach, add them as a teacher too.',
  classNameTaken: 'There is already a class named {{name}}.',
  classNotEmpty: 'This class has active or inactive students. Move them to another class first.',
  classHasRewards:
    "Students earned rewards in this class's challenges. The class is kept so that those are not lost.",
  studentNumberTaken:
    'Number {{studentNumber}} belongs to {{displayName}} ({{className}}). Change one of the numbers first.',
  lastAdmin: "The school's last admin cannot leave. Another admin must register first.",
};
