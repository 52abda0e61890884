import type { Translation } from '../types';

export const newFile: Translation['newFile'] = {
  title: 'Neue Akte',
  type: 'Art',
  context: 'Anlass',
  titleLabel: 'Titel',
  defaultTitles: {
    move_in: 'Übergabe bei Einzug',
    move_out: 'Übergabe bei Auszug',
    pick_up: 'Abholung des Fahrzeugs',
    return: 'Rückgabe des Fahrzeugs',
  },
  titlePlaceholders: { home: 'Einzug Wohnung 3B', vehicle: 'Abholung Mietwagen' },
  noteLabel: 'Referenz (optional)',
  notePlaceholders: { home: 'Nummer des Mietvertrags', vehicle: 'Buchungsnummer' },
  itemCount_one: '{{count}} Prüfpunkt zu fotografieren',
  itemCount_other: '{{count}} Prüfpunkte zu fotografieren',
  create: 'Anlegen',
  discard: {
    title: 'Diese Akte verwerfen?',
    message: 'Sie ist noch nicht angelegt. Ihre Eingaben gehen verloren.',
  },
  location: {
    title: 'Standort an die Fotos dieser Akte anhängen?',
    coordinates: 'Die Koordinaten stehen im PDF, wie Ihr Handy sie meldet.',
    notProven: 'Das Siegel belegt nicht, wo Ihre Fotos entstanden.',
    optional: 'Ein Nein ändert sonst nichts.',
    accept: 'Standort anhängen',
    decline: 'Nein, danke',
  },
};
