import type { auth as turkish } from '../tr/auth';

export const auth: typeof turkish = {
  tagline: 'Listen, repeat, memorize.',
  fields: {
    institutionCode: 'School code',
    institutionCodeLength: 'A school code has {{length}} letters and digits.',
    username: 'Username',
    password: 'Password',
  },
  signIn: {
    title: 'Welcome',
    addAccountTitle: 'Add another account',
    subtitle: 'The school code is on the slip from your school.',
    submit: 'Sign in',
    sessionExpiredTitle: 'The session for {{name}} has ended',
    sessionExpiredMessage:
      'Any unsent recitations and messages will be sent when you sign in again.',
  },
};
