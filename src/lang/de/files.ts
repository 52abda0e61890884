import type { Translation } from '../types';

export const files: Translation['files'] = {
  title: 'Akten',
  search: 'Akten durchsuchen',
  summary_one: '{{count}} Foto · {{date}}',
  summary_other: '{{count}} Fotos · {{date}}',
  notSealedYet: 'Noch nicht versiegelt',
  noPhotos: 'Noch keine Fotos',
  loading: 'Ihre Akten werden geladen',
  empty: {
    title: 'Noch keine Akten',
    message: 'Fotografieren Sie Wohnung oder Fahrzeug bei der Schlüsselübergabe. Sie zahlen nur fürs Versiegeln.',
  },
  notLoaded: {
    title: 'Akten nicht geladen',
    message: 'Sie erscheinen, sobald eine Verbindung besteht. Eine neue können Sie jetzt schon anlegen.',
  },
  noResults: {
    title: 'Keine Treffer',
    message: 'Durchsucht werden Titel, Referenz, Adresse, Kennzeichen und Namen.',
    action: 'Alle Akten anzeigen',
  },
  filter: {
    title: 'Akten filtern',
    status: 'Status',
    all: 'Alle',
    sealed: 'Versiegelt',
    unsealed: 'Offen',
    clear: 'Filter löschen',
    resultCount_one: '{{count}} Akte gefunden',
    resultCount_other: '{{count}} Akten gefunden',
  },
};
