export const signIn = {
  appName: 'Handseal',
  tagline: 'Sealed photo evidence for home and vehicle handovers.',
  email: 'E-mail',
  emailPlaceholder: 'name@example.com',
  sendCode: 'Send code',
  verifyReport: 'Verify a report',
  promise: 'No ads, no trackers, no subscription.\nHandseal is not legal advice.',
  offline: { message: 'Connect once to sign in.' },
  expired: {
    title: 'Your session has ended',
    message: 'Unsent photos are kept on this phone. Sign in with the same address to send them.',
  },
  code: {
    title: 'Enter the code',
    subtitle: 'We sent 6 digits to <email/>. They work once, for 10 minutes.',
    label: '6-digit code',
    resendCountdown: 'Send again in {{time}}',
    resend: 'Send again',
    resent: 'We sent you a new code.',
    submit: 'Sign in',
  },
} as const;
