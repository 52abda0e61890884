import type { Translation } from '../types';

export const report: Translation['report'] = {
  pageCount_one: 'Rapport PDF · {{count}} page',
  pageCount_other: 'Rapport PDF · {{count}} pages',
  preparing: 'Préparation de votre rapport. Avec beaucoup de photos, cela peut prendre une minute.',
  offline: {
    message:
      'Ce rapport n’est pas encore sur votre téléphone. Ouvrez-le une fois en ligne pour l’avoir ensuite hors ligne.',
  },
  failedTitle: 'Impossible d’obtenir le rapport',
  unreadable: {
    title: 'Impossible d’afficher le rapport',
    message: 'Votre dossier reste scellé. Réessayez, ou partagez le PDF pour l’ouvrir dans une autre application.',
  },
  notSealed: {
    title: 'Pas encore de rapport',
    message: 'Le rapport est créé quand vous scellez ce dossier.',
  },
  export: {
    pdf: {
      title: 'Rapport PDF',
      description: 'Photos, empreintes et sceau, à imprimer ou à envoyer.',
      save: 'Enregistrer le rapport PDF',
    },
    zip: {
      title: 'Archive de preuves (ZIP)',
      description: 'Photos originales, manifeste et signature. Environ {{size}}',
      save: 'Enregistrer l’archive de preuves',
    },
    preparing: 'Préparation…',
    progress: '{{received}} sur {{total}}',
    cancel: 'Annuler le téléchargement',
    saved: 'Enregistré',
    failed: 'Export impossible',
    privacy: 'Rien n’est partagé tant que vous n’avez pas choisi de destinataire.',
  },
};
