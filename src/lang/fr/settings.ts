import type { Translation } from '../types';

export const settings: Translation['settings'] = {
  title: 'Réglages',
  account: 'Compte',
  credits: {
    products: { home: 'Logement · {{date}}', vehicle: 'Véhicule · {{date}}', pack3: 'Pack de 3 · {{date}}' },
    availablePack: 'Pack de 3 · logement ou véhicule',
    remainingCount_one: '{{count}} restant',
    remainingCount_other: '{{count}} restants',
    used: 'Utilisé',
    refunded: 'Remboursé',
    pendingPurchase: 'Votre dernier achat',
    showAll: 'Voir tous les achats',
    buy: 'Acheter ou restaurer des crédits',
  },
  location: { title: 'Position pour les nouveaux dossiers', ask: 'Demander', on: 'Oui', off: 'Non' },
  appearance: { title: 'Apparence', system: 'Système', light: 'Clair', dark: 'Sombre' },
  language: { title: 'Langue', system: 'Système' },
  preferenceNotSaved: 'Ce choix n’a pas pu être enregistré. Il s’applique jusqu’à la fermeture de Handseal.',
  help: 'Aide',
  signOut: {
    action: 'Se déconnecter',
    unsentTitle: 'Tout n’a pas encore été envoyé',
    unsentMessage:
      'Les photos et modifications non envoyées restent sur ce téléphone. Elles partiront à votre prochaine connexion ici avec {{email}}.',
  },
  legalNotice:
    'Handseal ne fournit pas de conseil juridique. L’application vous aide à constituer vos propres preuves. Sans publicité ni traceur. Vos dossiers sont stockés chiffrés et ne sont jamais partagés.',
  deleteAccount: {
    title: 'Supprimer le compte',
    subtitle: 'Cette action est irréversible. Enregistrez d’abord les rapports dont vous avez besoin.',
    losses: 'Vous perdrez',
    account: 'Votre compte, sur tous vos téléphones',
    files_one: '{{count}} dossier et toutes ses photos',
    files_other: '{{count}} dossiers et toutes leurs photos',
    unloadedFiles: 'Tous vos dossiers et leurs photos',
    credits_one: '{{count}} crédit non utilisé',
    credits_other: '{{count}} crédits non utilisés',
    export_one: 'Enregistrer d’abord votre dossier scellé',
    export_other: 'Enregistrer d’abord vos {{count}} dossiers scellés',
    confirmationLabel: 'Saisissez {{word}} pour confirmer',
    offline: { message: 'Internet est nécessaire pour supprimer votre compte.' },
    failed: 'La suppression n’a pas abouti',
    deleted: 'Votre compte a été supprimé.',
  },
  sealedFiles: {
    title: 'Dossiers scellés',
    subtitle:
      'Enregistrez l’archive de preuves de chaque dossier utile. Elle restera vérifiable après la suppression de votre compte.',
    empty: 'Vous n’avez aucun dossier scellé',
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    steps: {
      photograph: {
        title: 'Photographiez',
        text: 'Une check-list vous guide dans le logement ou autour du véhicule, avec ou sans connexion.',
      },
      seal: {
        title: 'Scellez',
        text: 'Notre serveur vérifie l’empreinte de chaque photo, puis signe et horodate tout le dossier.',
      },
      share: {
        title: 'Partagez',
        text: 'Envoyez le rapport PDF à l’autre partie. Tout le monde peut le vérifier, sans compte.',
      },
    },
    stepsTitle: 'Comment ça marche',
    claimsTitle: 'Ce que prouve un sceau',
  },
  faq: {
    title: 'FAQ',
    entries: {
      proof: {
        question: 'Que prouve un sceau ?',
        answer:
          'Que les photos et les saisies d’un dossier existent sans modification depuis l’horodatage de notre serveur. Il ne prouve ni quand ni où une photo a été prise, ni qui a signé, ni qu’une réclamation est fondée.',
      },
      timing: {
        question: 'Quand faut-il sceller ?',
        answer:
          'Le jour de l’état des lieux, dès que toutes les photos sont envoyées. Le sceau porte l’heure à laquelle vous scellez : plus il est tardif, moins il en dit sur l’état des lieux.',
      },
      price: {
        question: 'Combien ça coûte ?',
        answer:
          'Les photos sont gratuites. Sceller un dossier utilise un crédit, vendu en achat unique : pour un logement, pour un véhicule ou en pack de 3 valable pour les deux. Il n’y a pas d’abonnement. Si le scellement échoue, vous gardez votre crédit.',
      },
      offline: {
        question: 'Est-ce que ça marche sans connexion ?',
        answer:
          'Oui. Les photos sont enregistrées sur votre téléphone et partent d’elles-mêmes au retour du réseau. Internet est nécessaire pour vous connecter, acheter un crédit et sceller.',
      },
      changes: {
        question: 'Puis-je modifier un dossier scellé ?',
        answer:
          'Non. Personne ne peut le modifier sans briser le sceau, pas même nous. Si vous remarquez quelque chose après coup, ouvrez le dossier et ajoutez un constat ultérieur, scellé avec son propre crédit.',
      },
      verification: {
        question: 'Comment l’autre partie vérifie-t-elle mon rapport ?',
        answer:
          'Elle scanne le code de la première page, puis choisit le PDF sur la page qui s’ouvre. Il ne lui faut ni compte ni application. L’archive de preuves lui permet aussi de vérifier les photos originales.',
      },
      mismatch: {
        question: 'Pourquoi une photo indique-t-elle « Non conforme » ?',
        answer:
          'Ce que notre serveur a reçu diffère de ce que votre téléphone a enregistré : il ne l’a donc pas conservé. Renvoyez l’original ou reprenez la photo.',
      },
      newPhone: {
        question: 'Et si je perds ou remplace mon téléphone ?',
        answer:
          'Connectez-vous avec la même adresse e-mail, ou avec une clé d’accès, pour retrouver vos dossiers et vos crédits. Les photos qui n’étaient pas encore envoyées n’existent que sur l’ancien téléphone.',
      },
      court: {
        question: 'Un tribunal ou une commission de conciliation l’acceptera-t-il ?',
        answer:
          'La décision leur appartient, et Handseal ne fournit pas de conseil juridique. L’heure provient de notre horloge : ce n’est pas un horodatage qualifié au sens du règlement eIDAS. Conservez tout état des lieux exigé par votre contrat ou par la loi.',
      },
    },
  },
  privacy: {
    title: 'Confidentialité',
    subtitle: 'Sans publicité ni traceur. Vos dossiers ne sont partagés que si vous le décidez.',
    sections: {
      storage: {
        title: 'Ce que nous conservons',
        text: 'Votre adresse e-mail, la partie publique de chaque clé d’accès, vos dossiers avec leurs photos, remarques, noms et signatures, et l’historique de vos achats. La boutique d’applications encaisse le paiement : nous ne voyons jamais votre carte.',
      },
      encryption: {
        title: 'Chiffrement',
        text: 'Les photos et les rapports sont stockés chiffrés, avec une clé par dossier. Notre serveur détient ces clés, car il doit vérifier vos photos et créer votre rapport.',
      },
      location: {
        title: 'Position',
        text: 'Handseal ne lit votre position qu’au moment d’une photo, et seulement pour un dossier où vous avez choisi de la joindre. Les coordonnées figurent alors dans le rapport.',
      },
      phone: {
        title: 'Sur ce téléphone',
        text: 'Les photos restent dans Handseal et ne vont jamais dans votre galerie. Chaque original est effacé une fois vérifié par notre serveur. Des copies réduites et les rapports déjà ouverts restent disponibles hors ligne.',
      },
      sharing: {
        title: 'Ce que voient les autres',
        text: 'Un rapport ou une archive que vous envoyez montre tout le dossier et votre adresse e-mail. Son code seul ne révèle que le sceau, son heure et le nombre de photos.',
      },
      crashes: {
        title: 'Diagnostics de panne',
        text: 'En cas de panne, l’application envoie un diagnostic technique à Sentry, notre prestataire. Il ne contient ni photo, ni position, ni rien de ce que vous avez saisi.',
      },
      deletion: {
        title: 'Suppression',
        text: 'Vous pouvez à tout moment supprimer un dossier ou votre compte : ses photos et ses données sont alors effacées de notre serveur. Les copies déjà envoyées restent chez leurs destinataires.',
      },
    },
  },
};
