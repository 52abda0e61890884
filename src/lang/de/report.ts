import type { Translation } from '../types';

export const report: Translation['report'] = {
  pageCount_one: 'PDF-Protokoll · {{count}} Seite',
  pageCount_other: 'PDF-Protokoll · {{count}} Seiten',
  preparing: 'Ihr Protokoll wird erstellt. Bei vielen Fotos kann das eine Minute dauern.',
  offline: {
    message:
      'Dieses Protokoll ist noch nicht auf Ihrem Handy. Öffnen Sie es einmal online, danach geht es auch offline.',
  },
  failedTitle: 'Protokoll nicht geladen',
  unreadable: {
    title: 'Protokoll lässt sich nicht anzeigen',
    message: 'Ihre Akte bleibt versiegelt. Versuchen Sie es erneut oder teilen Sie das PDF mit einer anderen App.',
  },
  notSealed: {
    title: 'Noch kein Protokoll',
    message: 'Das Protokoll entsteht, wenn Sie diese Akte versiegeln.',
  },
  export: {
    pdf: {
      title: 'PDF-Protokoll',
      description: 'Fotos, Fingerabdrücke und Siegel, zum Drucken oder Senden.',
      save: 'PDF-Protokoll speichern',
    },
    zip: {
      title: 'Beweisarchiv (ZIP)',
      description: 'Originalfotos, Manifest und Signatur. Etwa {{size}}',
      save: 'Beweisarchiv speichern',
    },
    preparing: 'Wird erstellt …',
    progress: '{{received}} von {{total}}',
    cancel: 'Download abbrechen',
    saved: 'Gespeichert',
    failed: 'Export fehlgeschlagen',
    privacy: 'Nichts wird geteilt, bevor Sie ein Ziel wählen.',
  },
};
