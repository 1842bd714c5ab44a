import { MIN_PASSWORD_LENGTH } from '@domain/schemas/credentials';

export const ACCOUNT_STRINGS = {
  welcome: {
    tagline: 'The well-lit way through town.',
    routes: { title: 'Safer routes', subtitle: 'By street lights, CCTV and open safe spaces' },
    sos: { title: 'One-tap SOS', subtitle: 'Your contacts see where you are' },
    checks: { title: 'Security checks', subtitle: 'Miss one and we alert your contacts' },
  },
  describeAlertLimits: (emergencyNumber: string) =>
    `An alert may not get through, and Waylight doesn’t call the police. In danger, call\u00A0${emergencyNumber}.`,
  createAccount: 'Create account',
  signIn: 'Sign in',
  forgotPassword: 'Forgot your password?',
  fields: {
    name: 'Name',
    nameHint: 'Your contacts see this in an alert.',
    email: 'E-mail',
    emailHint: 'We’ll send a link to check that it’s yours.',
    password: 'Password',
    passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
    phone: 'Phone',
    phoneHint: 'So that your contacts can call you from an alert.',
  },
  slowRequest: 'This is taking longer than usual. We’re still trying.',
  needsConnection: 'You need a connection for this.',
  completeSignUp: {
    title: 'Finish setting up',
    explanation:
      'Your account was created, but your details weren’t saved. Please enter them again.',
    submit: 'Finish',
  },
  resetPassword: {
    title: 'Reset password',
    explanation: 'Enter your e-mail and we’ll send you a link to choose a new password.',
    submit: 'Send reset link',
    sentTitle: 'Check your e-mail',
    describeSentMessage: (email: string) =>
      `If ${email} has an account, a link is on its way. If you can’t find it, look in your junk folder.`,
    backToSignIn: 'Back to sign in',
  },
} as const;
