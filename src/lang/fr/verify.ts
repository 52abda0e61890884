import type { Translation } from '../types';

export const verify: Translation['verify'] = {
  title: 'Vérifier',
  checkPdf: 'Vérifier un PDF',
  checkReportPdf: 'Vérifier le PDF',
  checkAnotherPdf: 'Vérifier un autre PDF',
  pdfUnreadable: 'Ce fichier est illisible. Enregistrez-le sur votre téléphone, puis choisissez-le à nouveau.',
  pdfPrivacy: 'Le PDF reste sur votre téléphone. Seule son empreinte est envoyée.',
  scan: 'Scanner un code',
  scanAgain: 'Scanner à nouveau',
  scanAnother: 'Scanner un autre code',
  checking: 'Vérification…',
  scanner: {
    hint: 'Visez le code d’un rapport Handseal',
    repeatedHint: 'Vous avez déjà scanné ce code',
    showResult: 'Voir le résultat',
    permissionNeeded: 'Scannez le code de sa première page, ou choisissez le PDF.',
    permissionDenied:
      'Autorisez-le dans les réglages du téléphone pour scanner le code d’un rapport. Vous pouvez vérifier un PDF sans lui.',
    cameraError: 'Fermez toute autre application qui l’utilise, puis réessayez. Vous pouvez vérifier un PDF sans lui.',
  },
  verdicts: {
    genuineLink: {
      title: 'Sceau authentique',
      message:
        'Handseal a bien créé ce sceau. Les pages autour du code ne sont pas vérifiées : choisissez le PDF pour confirmer qu’elles lui appartiennent.',
    },
    validReport: {
      title: 'Rapport valide',
      message: 'Ce PDF est exactement le rapport que Handseal a créé pour le sceau ci-dessous.',
    },
    otherSeal: {
      title: 'Un autre sceau',
      message: 'Ce PDF est authentique, mais il ne correspond pas au code scanné. Son propre sceau figure ci-dessous.',
    },
    unknownReport: {
      title: 'PDF non reconnu',
      message:
        'Handseal n’a aucune trace de ce PDF. Soit il a été modifié (le réenregistrer peut suffire), soit son propriétaire a supprimé le dossier. Demandez l’archive de preuves à l’expéditeur.',
    },
    revokedKey: {
      title: 'Sceau impossible à confirmer',
      message: 'Handseal a révoqué la clé qui a signé ce sceau : quelqu’un d’autre a pu le créer.',
    },
    invalidSeal: {
      title: 'Sceau invalide',
      message: 'Handseal n’a pas signé ce sceau. Ne vous y fiez pas et demandez l’original à l’expéditeur.',
    },
    notACode: {
      title: 'Ce n’est pas un code Handseal',
      message: 'Ce code ne contient pas de sceau ou a été tronqué. Scannez-le à nouveau ou choisissez le PDF.',
    },
    noInput: {
      title: 'Vérifier un rapport scellé',
      message:
        'Vous avez reçu un rapport Handseal ? Vérifiez qu’il correspond exactement à ce qui a été scellé. Aucun compte n’est nécessaire.',
    },
    offline: {
      title: 'Pas de connexion',
      message: 'Le serveur de Handseal n’a pas répondu : rien n’a été vérifié.',
    },
    serverError: {
      title: 'La vérification n’a pas abouti',
      message: 'Une erreur est survenue de notre côté : rien n’a été vérifié. Réessayez dans un instant.',
    },
  },
  checks: {
    title: 'Ce qui a été vérifié',
    subjects: { seal: 'Sceau et horodatage', report: 'Pages du rapport', photos: 'Photos originales' },
    states: { passed: 'Confirmé', failed: 'Échec', unchecked: 'Non vérifié' },
  },
  segments: { label: 'Sceau', summary: 'Synthèse', details: 'Détails' },
  seal: {
    contents: 'Contenu',
    fileHash: 'Empreinte du dossier : à comparer avec le rapport',
    id: 'Identifiant du sceau',
    algorithm: 'Algorithme',
    algorithmName: 'SHA-256 + signature du serveur',
    keyId: 'Identifiant de la clé',
    signature: 'Signature',
    checkedAt: 'Vérifié, selon l’horloge de ce téléphone',
  },
  limits:
    'Un sceau prouve que des photos et des saisies existent sans modification depuis son horodatage. Il ne prouve ni quand ni où une photo a été prise, ni qui a signé, ni qu’une réclamation est fondée.',
  archive: {
    title: 'Vérifier une archive de preuves',
    address: 'Page de vérification',
    hint: 'Collez cette adresse dans un navigateur et choisissez l’archive. Cela fonctionne même après la suppression du dossier.',
  },
};
