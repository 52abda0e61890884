import type { Translation } from '../types';

export const fileDetail: Translation['fileDetail'] = {
  takePhotos: 'Photographier',
  locationOn: 'Avec position',
  locationOff: 'Sans position',
  menu: { open: 'Plus d’actions', deleteFile: 'Supprimer le dossier' },
  titleEdit: {
    open: 'Modifier le titre',
    discard: { title: 'Abandonner le nouveau titre ?', message: 'Le dossier garde son titre actuel.' },
  },
  empty: {
    message: 'La check-list vous indique quoi photographier, un élément à la fois.',
    action: 'Prendre la première photo',
  },
  nextItem: {
    remaining_one: '{{zone}} · {{count}} élément restant',
    remaining_other: '{{zone}} · {{count}} éléments restants',
  },
  ready: {
    title: 'Prêt, mais pas encore scellé',
    message: 'Tant qu’il n’est pas scellé, ce dossier n’est pas horodaté et peut changer.',
  },
  sealFailed: 'Ce dossier n’est pas encore scellé. Votre crédit reste disponible : vous pouvez réessayer.',
  upload: {
    queued: 'En attente',
    uploading: 'Envoi {{percentage}} %',
    percentage: '{{percentage}} %',
    verified: 'Envoi vérifié',
    mismatch: 'Non conforme',
    refused: 'Refusée',
  },
  tileLabel: '{{label}}, {{state}}',
  summary: {
    verified: 'Vérifiées : {{verifiedCount}} sur {{photoCount}}',
    failed_one: '{{count}} à reprendre',
    failed_other: '{{count}} à reprendre',
  },
  viewReport: 'Voir/partager le PDF',
  uploadFailure: {
    mismatchTitle: 'Photo « {{label}} » non conforme',
    mismatchMessage: 'Ce que le serveur a reçu diffère de ce que votre téléphone a enregistré.',
    refusedTitle: 'Photo « {{label}} » non envoyée',
    retake: 'Reprendre',
    reupload: 'Renvoyer l’original',
    chooseOtherItem: 'Choisir un autre élément',
    deletePhoto: 'Supprimer la photo',
    others_one: '{{count}} autre photo n’a pas été vérifiée',
    others_other: '{{count}} autres photos n’ont pas été vérifiées',
    othersMessage: 'Elles sont signalées en rouge ci-dessous. Ouvrez-en une pour savoir quoi faire.',
    reuploadAll: 'Renvoyer tous les originaux',
  },
  recovery: {
    title: 'Ces photos ont été conservées',
    sealed:
      'Elles n’étaient pas envoyées quand le dossier « {{title}} » a été scellé sur un autre téléphone. Les voici dans un nouveau dossier.',
    deleted:
      'Elles n’étaient pas envoyées quand le dossier « {{title}} » a été supprimé sur un autre téléphone. Les voici dans un nouveau dossier.',
    untitled: 'Elles n’étaient pas envoyées quand leur dossier a été supprimé. Les voici dans un nouveau dossier.',
    keep: 'Garder le dossier',
  },
  changeRefusal: { title: 'Une de vos modifications n’a pas été enregistrée', dismiss: 'OK' },
  sealMismatch: {
    title: 'Le sceau ne correspond pas aux photos de ce téléphone',
    message:
      'Les empreintes du sceau diffèrent de celles que ce téléphone a enregistrées. Vérifiez chaque photo du rapport avant de vous y fier.',
  },
  sealedSince: 'Inchangé depuis, selon l’horloge du serveur',
  photo: {
    position: '{{zone}} · {{position}} sur {{photoCount}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    share: 'Partager l’original',
    shareName: '{{title}} - {{label}} {{position}}',
    condition: { good: 'Noté en bon état', worn: 'Noté en état d’usage', damaged: 'Noté dégradé' },
    noLocation: 'Sans position',
    location: 'Position',
    coordinates: '{{latitude}}, {{longitude}}',
    coordinatesWithAccuracy: '{{latitude}}, {{longitude}} (±{{accuracy}} m)',
    hash: 'Empreinte SHA-256',
    capturedAt: 'Prise, selon l’horloge du téléphone',
    receivedAt: 'Reçue par le serveur',
    notReceived: 'Pas encore',
    note: 'Remarque',
    deletion: {
      title: 'Supprimer cette photo ?',
      message: 'Elle sera effacée de votre téléphone et du serveur. Cette action est irréversible.',
      lastOfItem: 'C’est la seule photo de l’élément « {{label}} », qui sera à refaire. Cette action est irréversible.',
    },
    gone: { title: 'Cette photo n’existe plus', message: 'Elle a été supprimée ou reprise.' },
  },
  deletion: {
    title: 'Supprimer « {{title}} » ?',
    noPhotos: 'Ce dossier et sa check-list seront définitivement supprimés.',
    photos_one: 'Ce dossier et sa photo seront définitivement supprimés de vos téléphones et du serveur.',
    photos_other: 'Ce dossier et ses {{count}} photos seront définitivement supprimés de vos téléphones et du serveur.',
    unsentPhotos_one: 'Cela inclut {{count}} photo pas encore envoyée.',
    unsentPhotos_other: 'Cela inclut {{count}} photos pas encore envoyées.',
    sealed:
      'Son rapport et son archive de preuves aussi, sauf si vous les exportez d’abord. Le crédit utilisé n’est pas remboursé.',
    baseline: 'Un rapport ultérieur comparé à ce dossier conserve ses images.',
    export: 'Exporter d’abord',
  },
};
