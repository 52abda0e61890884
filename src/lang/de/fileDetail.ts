import type { Translation } from '../types';

export const fileDetail: Translation['fileDetail'] = {
  takePhotos: 'Fotografieren',
  locationOn: 'Mit Standort',
  locationOff: 'Ohne Standort',
  menu: { open: 'Weitere Aktionen', deleteFile: 'Akte löschen' },
  titleEdit: {
    open: 'Titel ändern',
    discard: { title: 'Neuen Titel verwerfen?', message: 'Die Akte behält ihren bisherigen Titel.' },
  },
  empty: {
    message: 'Die Checkliste zeigt Ihnen Punkt für Punkt, was zu fotografieren ist.',
    action: 'Erstes Foto aufnehmen',
  },
  nextItem: {
    remaining_one: '{{zone}} · noch {{count}} Prüfpunkt',
    remaining_other: '{{zone}} · noch {{count}} Prüfpunkte',
  },
  ready: {
    title: 'Bereit, aber noch nicht versiegelt',
    message: 'Bis zum Versiegeln hat diese Akte keinen Zeitstempel und lässt sich ändern.',
  },
  sealFailed: 'Diese Akte ist noch nicht versiegelt. Ihr Credit ist weiterhin verfügbar. Versuchen Sie es erneut.',
  upload: {
    queued: 'Wartet',
    uploading: 'Lädt hoch: {{percentage}} %',
    percentage: '{{percentage}} %',
    verified: 'Upload geprüft',
    mismatch: 'Abweichung',
    refused: 'Abgelehnt',
  },
  tileLabel: '{{label}}, {{state}}',
  summary: {
    verified: '{{verifiedCount}} von {{photoCount}} geprüft',
    failed_one: '{{count}} neu aufnehmen',
    failed_other: '{{count}} neu aufnehmen',
  },
  viewReport: 'PDF ansehen/teilen',
  uploadFailure: {
    mismatchTitle: 'Foto „{{label}}“ weicht ab',
    mismatchMessage: 'Der Server hat etwas anderes erhalten, als Ihr Handy gespeichert hat.',
    refusedTitle: 'Foto „{{label}}“ nicht hochgeladen',
    retake: 'Wiederholen',
    reupload: 'Original erneut senden',
    chooseOtherItem: 'Anderen Prüfpunkt wählen',
    deletePhoto: 'Foto löschen',
    others_one: '{{count}} weiteres Foto ist nicht geprüft',
    others_other: '{{count}} weitere Fotos sind nicht geprüft',
    othersMessage: 'Betroffene Fotos sind unten rot markiert. Öffnen Sie eines, um zu sehen, was zu tun ist.',
    reuploadAll: 'Alle erneut senden',
  },
  recovery: {
    title: 'Diese Fotos wurden für Sie aufbewahrt',
    sealed:
      'Sie waren noch nicht gesendet, als „{{title}}“ auf einem anderen Handy versiegelt wurde, und liegen daher in dieser neuen Akte.',
    deleted:
      'Sie waren noch nicht gesendet, als „{{title}}“ auf einem anderen Handy gelöscht wurde, und liegen daher in dieser neuen Akte.',
    untitled: 'Sie waren noch nicht gesendet, als ihre Akte gelöscht wurde, und liegen daher in dieser neuen Akte.',
    keep: 'Akte behalten',
  },
  changeRefusal: { title: 'Eine Ihrer Änderungen wurde nicht gespeichert', dismiss: 'OK' },
  sealMismatch: {
    title: 'Das Siegel passt nicht zu den Fotos dieses Handys',
    message:
      'Die Fingerabdrücke im Siegel weichen von denen auf diesem Handy ab. Prüfen Sie jedes Foto im Protokoll, bevor Sie sich darauf verlassen.',
  },
  sealedSince: 'Unverändert seit, laut Serveruhr',
  photo: {
    position: '{{zone}} · {{position}} von {{photoCount}}',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    share: 'Original teilen',
    shareName: '{{title}} - {{label}} {{position}}',
    condition: { good: 'Als gut vermerkt', worn: 'Als abgenutzt vermerkt', damaged: 'Als beschädigt vermerkt' },
    noLocation: 'Kein Standort',
    location: 'Standort',
    coordinates: '{{latitude}}, {{longitude}}',
    coordinatesWithAccuracy: '{{latitude}}, {{longitude}} (±{{accuracy}} m)',
    hash: 'SHA-256-Fingerabdruck',
    capturedAt: 'Aufgenommen, laut Handyuhr',
    receivedAt: 'Auf dem Server eingegangen',
    notReceived: 'Noch nicht',
    note: 'Notiz',
    deletion: {
      title: 'Dieses Foto löschen?',
      message: 'Es wird von Ihrem Handy und vom Server entfernt. Das lässt sich nicht rückgängig machen.',
      lastOfItem:
        'Es ist das einzige Foto zu „{{label}}“. Der Prüfpunkt ist dann wieder offen. Das lässt sich nicht rückgängig machen.',
    },
    gone: { title: 'Dieses Foto gibt es nicht mehr', message: 'Es wurde gelöscht oder neu aufgenommen.' },
  },
  deletion: {
    title: '„{{title}}“ löschen?',
    noPhotos: 'Diese Akte und ihre Checkliste werden endgültig gelöscht.',
    photos_one: 'Diese Akte und ihr Foto werden endgültig von Ihren Handys und vom Server gelöscht.',
    photos_other: 'Diese Akte und ihre {{count}} Fotos werden endgültig von Ihren Handys und vom Server gelöscht.',
    unsentPhotos_one: 'Dazu gehört {{count}} noch nicht gesendetes Foto.',
    unsentPhotos_other: 'Dazu gehören {{count}} noch nicht gesendete Fotos.',
    sealed:
      'Ebenso Protokoll und Beweisarchiv, sofern Sie sie nicht vorher exportieren. Der eingelöste Credit wird nicht erstattet.',
    baseline: 'Ein späteres Protokoll, das mit dieser Akte vergleicht, behält seine Bilder.',
    export: 'Zuerst exportieren',
  },
};
