import type { Translation } from '../types';

export const account: Translation['account'] = {
  email: {
    rowLabel: '{{email}}, changer d’e-mail',
    title: 'Changer d’e-mail',
    subtitle: 'Vous vous connectez avec {{email}}. Choisissez une adresse que vous aurez encore dans quelques années.',
    label: 'Nouvel e-mail',
    footnote:
      'Nous envoyons un code à la nouvelle adresse et une notification à l’ancienne. Les dossiers déjà scellés gardent l’adresse avec laquelle ils ont été scellés.',
    unchanged: 'C’est déjà votre adresse.',
    offline: 'Internet est nécessaire pour changer d’adresse.',
    codeFootnote: 'Si cette adresse a déjà un compte, l’e-mail l’indique et ne contient pas de code.',
    confirm: 'Utiliser cette adresse',
    changed: 'Votre adresse e-mail a été modifiée.',
    discard: {
      title: 'Quitter sans la changer ?',
      message: 'Votre adresse reste {{email}}.',
    },
  },
  passkeys: {
    title: 'Clés d’accès',
    subtitle: 'Connectez-vous avec votre visage, votre doigt ou le verrouillage de l’écran, sans attendre de code.',
    signIn: 'Utiliser une clé d’accès',
    add: 'Ajouter une clé d’accès',
    added: 'Clé d’accès ajoutée.',
    unnamed: 'Clé d’accès',
    addedOn: 'Ajoutée le {{date}}',
    lastUsedOn: 'Dernière utilisation le {{date}}',
    notBackedUp: 'Sur un seul appareil',
    remove: 'Retirer {{name}}, ajoutée le {{date}}',
    removed: 'Clé d’accès retirée.',
    removal: {
      title: 'Retirer cette clé d’accès ?',
      message:
        'Elle ne permettra plus de vous connecter. Votre gestionnaire de mots de passe peut l’afficher jusqu’à ce que vous l’y supprimiez aussi.',
    },
    footnote:
      'Vous pouvez toujours vous connecter avec un code reçu par e-mail. Handseal ne voit jamais votre visage ni votre empreinte digitale.',
    empty: {
      title: 'Aucune clé d’accès',
      message: 'Une clé d’accès vous permet de retrouver vos preuves même si vous perdez votre adresse e-mail.',
    },
    offline: 'Internet est nécessaire pour ajouter ou retirer une clé d’accès.',
    notLoaded: 'Clés d’accès non chargées',
    offer: {
      title: 'Gardez l’accès à ce dossier',
      message:
        'Il peut servir dans des années. Une clé d’accès vous connecte même si vous perdez votre adresse e-mail.',
    },
  },
};
