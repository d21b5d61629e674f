import type { deletion as turkish } from '../tr/deletion';

export const deletion: typeof turkish = {
  title: 'Delete account',
  warningTitle: 'This cannot be undone',
  warning: 'Not even your teacher can bring it back. Talk to your family or your teacher first.',
  warning_adult: 'Your account is deleted at once and signed out on every phone.',
  removedTitle: 'What is deleted',
  retainedTitle: 'What stays',
  passwordTitle: 'Last step',
  passwordMessage: 'Type your password so that we know it is you.',
  passwordMessage_adult: 'Enter your password to confirm that this is your account.',
  submit: 'Delete account for good',
  confirmTitle: 'Delete the account of {{name}}?',
  confirmMessage:
    'Anything waiting to be sent from this phone is deleted too. This cannot be undone.',
  success: 'Account deleted',
  lastAdminTitle: "You are the school's only admin",
  lastAdminMessage:
    'Add another admin and give them a PIN first. Once they have registered, you can delete your account.',
  lastAdminAction: 'Open Teachers',
  student: {
    removed: {
      account: 'Your username, password and notifications',
      recitations: 'Your recordings, grades and progress',
      journey: 'Your moods and goals',
      rewards: 'Your points, piggy bank, badges and medals',
    },
    retained: {
      roster:
        'Your name, number and parents stay on the class list. With a new PIN you can start from zero.',
      messages: 'Your teacher keeps your messages, without your name.',
    },
  },
  parent: {
    removed: {
      account: 'Your name, username, password and notifications',
      links: 'The links to your children',
      coStudies: 'Your “We studied together” entries, and family badges that rest only on them',
    },
    retained: {
      children: "Your children's accounts, recitations and points stay.",
      messages: 'The teacher keeps your messages, without your name.',
    },
  },
  teacher: {
    removed: {
      account: 'Your name, username, password and notifications',
      classes: 'Your class assignments',
      recordings: 'Reference audio that you recorded in the app in your own voice',
    },
    retained: {
      grades: 'Your grades, comments and deposits stay, without your name.',
      materials: 'Plans, materials and the files you uploaded stay with the school.',
      messages: 'Your messages and announcements stay, without your name.',
    },
  },
  admin: {
    removed: {
      account: 'Your name, username, password and notifications',
      imports: 'A list that you uploaded but have not imported',
    },
    retained: {
      school: 'Classes, students, teachers and registration PINs stay with the school.',
      resets: 'The record of resets that you issued for others stays, without your name.',
    },
  },
};
