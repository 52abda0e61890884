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
    title: 'Ihre Akten sind nicht geladen',
    message:
      'Ihre bisherigen Akten erscheinen, sobald Handseal eine Verbindung hat. Eine neue können Sie schon jetzt anlegen.',
  },
  noResults: {
    title: 'Keine passenden Akten',
    message: 'Gesucht wird in Titeln, Referenzen, Adressen, Kennzeichen und Namen.',
    action: 'Alle Akten anzeigen',
  },
  filter: {
    title: 'Akten filtern',
    status: 'Status',
    all: 'Alle',
    sealed: 'Versiegelt',
    unsealed: 'Ohne Siegel',
    clear: 'Filter löschen',
    resultCount_one: '{{count}} Akte gefunden',
    resultCount_other: '{{count}} Akten gefunden',
  },
};
