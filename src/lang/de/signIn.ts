import type { Translation } from '../types';

export const signIn: Translation['signIn'] = {
  appName: 'Handseal',
  tagline: 'Versiegelte Übergabeprotokolle für Wohnung und Fahrzeug.',
  email: 'E-Mail',
  emailPlaceholder: 'name@example.com',
  sendCode: 'Code senden',
  verifyReport: 'Protokoll prüfen',
  promise: 'Keine Werbung, kein Tracking, kein Abo.\nHandseal ist keine Rechtsberatung.',
  offline: { message: 'Zum Anmelden brauchen Sie einmal Internet.' },
  expired: {
    title: 'Ihre Sitzung ist abgelaufen',
    message: 'Ihre Fotos bleiben hier. Melden Sie sich zum Senden mit derselben Adresse an.',
  },
  code: {
    title: 'Code eingeben',
    subtitle: 'Wir haben 6 Ziffern an <email/> gesendet. Sie gelten einmal, 10 Minuten lang.',
    label: '6-stelliger Code',
    resendCountdown: 'Erneut senden in {{time}}',
    resend: 'Erneut senden',
    resent: 'Wir haben Ihnen einen neuen Code gesendet.',
    submit: 'Anmelden',
  },
};
