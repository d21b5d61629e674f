import { INSTITUTION_CODE_LENGTH, PIN_LENGTH } from '../../api/sharedLimits';
import type { auth as turkish } from '../tr/auth';

export const auth: typeof turkish = {
  tagline: 'Listen, repeat, memorize.',
  fields: {
    institutionCode: 'School code',
    institutionCodeLength: 'A school code has {{length}} letters and digits.',
    username: 'Username',
    password: 'Password',
    usernameRule: '3–30 letters or digits, no spaces. Dots and dashes are fine.',
    newPassword: 'New password',
    displayName: 'Your full name',
    fullName: 'Full name',
    slipName: 'Full name on the slip',
    pin: 'Registration PIN',
  },
  signIn: {
    title: 'Welcome',
    addAccountTitle: 'Add another account',
    subtitle: 'The school code is on your slip.',
    submit: 'Sign in',
    register: 'Register with a PIN',
    forgotPassword: 'Forgot password',
    createInstitution: 'Set up a school',
    sessionExpiredTitle: 'The session for {{name}} has ended',
    sessionExpiredMessage:
      'Any unsent recitations and messages will be sent when you sign in again.',
  },
  register: {
    institution: {
      title: 'Enter the school code',
      subtitle: `The ${INSTITUTION_CODE_LENGTH} characters on your slip.`,
    },
    name: {
      title: 'Enter the name on the slip',
      subtitle: "The full name, as printed. A parent's slip shows the child's name.",
    },
    pin: {
      title: 'Enter your PIN',
      subtitle: `The ${PIN_LENGTH} digits on your slip.`,
    },
    childAccount: { title: 'Create your account', subtitle: "You'll use these to sign in." },
    adultAccount: { title: 'Create your account', subtitle: 'You will use these to sign in.' },
    parentOf: 'Registering as their parent',
    submit: 'Register',
    signIn: 'I already have an account',
  },
  refusal: {
    pinExpired: 'A PIN is valid for 14 days. Ask your school for a new one.',
    pinUsed:
      'If you have registered before, sign in with your username and password. If not, tell your school.',
    remainingAttempts_one: '{{count}} try left before a 15-minute wait.',
    remainingAttempts_other: '{{count}} tries left before a 15-minute wait.',
    checkName: 'If the digits are right, check that the name matches the slip.',
    lockTitle: "Let's take a break",
  },
  forgotPassword: {
    title: 'Forgot password',
    subtitle: 'A reset PIN lets you choose a new password.',
    whoIssues:
      'Students ask their teacher for the PIN; parents and teachers ask the school office. It comes with your username.',
    pinTitle: 'Enter the reset PIN',
    pinSubtitle: 'It is valid for 24 hours and void after 5 wrong tries.',
    pin: 'Reset PIN',
    submit: 'Reset password',
    success: 'Password reset. Other phones have been signed out.',
  },
  createInstitution: {
    title: 'Set up your school',
    subtitle: 'The setup code comes from whoever runs your Rahle server.',
    setupCode: 'Setup code',
    name: 'School name',
    accountTitle: 'Your admin account',
    accountSubtitle: 'You will manage classes and PINs with this account.',
    submit: 'Set up school',
    success: 'Your school is ready. Its code is {{code}}.',
  },
  addChild: {
    title: 'Add a child',
    heading: 'Enter the parent PIN',
    message: `The ${PIN_LENGTH} digits on the parent slip that the school issued for this child.`,
    slipNameHint: "Enter your child's name as it is printed on the slip.",
    submit: 'Add my child',
    success: '{{name}} was added to your account.',
  },
};
