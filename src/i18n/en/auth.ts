export const auth = {
  tagline: 'Plan the week, keep the year, and teach in good company.',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  offline: 'Connect to the internet to continue',
  planActive: 'Plan active',
  planActiveUntil: 'Plan active until {{date}}',
  planStatuses: { active: 'Active', expired: 'Expired', none: 'No plan' },
  roles: { member: 'Member', coordinator: 'Coordinator', staff: 'Staff' },
  signIn: {
    title: 'Welcome back',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    newHere: 'New here?',
    createAccount: 'Create an account',
    sessionExpired: 'Please sign in again. Changes that had not synced are still on this phone.',
  },
  signUp: {
    title: 'Create your account',
    emailHint: 'Use the address that the publisher knows you by.',
    accept: 'I accept the terms of use and the privacy policy',
    submit: 'Create account',
  },
  reset: {
    title: 'Reset your password',
    message: 'Enter your email, and we will send you a link to choose a new password.',
    submit: 'Send link',
    sentTitle: 'Check your email',
    sentMessage: 'If {{email}} has an account, a link is on its way.',
    sentHint:
      'The link works once and expires in one hour. If it does not arrive, look in your spam folder.',
    backToSignIn: 'Back to sign in',
  },
  signOut: {
    action: 'Sign out',
    confirm: 'Sign out anyway',
    unsentTitle_one: '{{count}} change has not synced',
    unsentTitle_other: '{{count}} changes have not synced',
    unsentMessage:
      'Unsent changes stay on this phone, and are sent only when you sign in here again.',
  },
  planInactive: {
    title: 'Plan inactive',
    expired:
      'Your plan has ended. Your records are safe, and everything returns as soon as the publisher renews it.',
    none: 'This account has no plan yet. Once the publisher activates it, tap Refresh to begin.',
    status: 'Plan status',
    endDate: 'End date',
    contact: 'Contact the publisher',
    refresh: 'Refresh',
  },
  profile: {
    name: 'Your name',
    nameHint: 'Other members see this name.',
    regionHint: 'Shown on your profile, and used to find villas near you.',
  },
  onboarding: {
    step: 'Step {{stepNumber}} of {{stepCount}}',
    skip: 'Skip',
    profile: {
      title: 'Welcome to Candeia',
      message: 'Tell us a little about you, so that other families can say hello.',
      submit: 'Continue',
    },
    child: {
      title: 'Who are you teaching?',
      message: 'Add your first child. Brothers and sisters can join later.',
      submit: 'Add child',
    },
  },
};
