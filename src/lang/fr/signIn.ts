import type { Translation } from '../types';

export const signIn: Translation['signIn'] = {
  appName: 'Handseal',
  tagline: 'Vos états des lieux en photos scellées, pour logement et véhicule.',
  email: 'E-mail',
  emailPlaceholder: 'nom@example.com',
  sendCode: 'Recevoir un code',
  verifyReport: 'Vérifier un rapport',
  promise: 'Sans publicité, sans traceur, sans abonnement.\nHandseal ne fournit pas de conseil juridique.',
  offline: { message: 'Internet est nécessaire pour la première connexion.' },
  expired: {
    title: 'Votre session a expiré',
    message: 'Les photos non envoyées restent sur ce téléphone. Connectez-vous avec la même adresse pour les envoyer.',
  },
  code: {
    title: 'Saisissez le code',
    subtitle: 'Nous avons envoyé un code à 6 chiffres à <email/>. Il est valable une fois, pendant 10 minutes.',
    label: 'Code à 6 chiffres',
    resendCountdown: 'Renvoyer dans {{time}}',
    resend: 'Renvoyer',
    resent: 'Nous vous avons envoyé un nouveau code.',
    submit: 'Se connecter',
  },
};
