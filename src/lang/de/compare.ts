import type { Translation } from '../types';

export const compare: Translation['compare'] = {
  title: 'Vergleich',
  dates: '{{before}} – {{after}}',
  filter: 'Angezeigte Prüfpunkte',
  different: 'Unterschiede\u00A0·\u00A0{{itemCount}}',
  all: 'Alle · {{itemCount}}',
  enlarge: 'Foto {{number}} ({{contextName}}) vergrößern: {{label}}, {{zone}}',
  placeholders: {
    deleted: 'Mit der früheren Akte gelöscht',
    notInEarlierFile: 'Nicht in der früheren Akte',
    notInLaterFile: 'Aus dieser Akte entfernt',
    noFurtherPhoto: 'Kein weiteres Foto',
  },
  new: 'Neu',
  meterReplaced: 'Die Zählernummern weichen ab, daher werden die Stände nicht verglichen.',
  footnote:
    'Unterschiede ergeben sich aus den eingetragenen Zuständen und Zählerständen. Handseal bewertet die Fotos nicht.',
  earlierFileDeleted: {
    title: 'Die frühere Akte wurde gelöscht',
    message: 'Ihre Zustände, Zählerstände und Notizen bleiben hier erhalten, die Fotos nicht.',
  },
  noDifference: {
    title: 'Kein Unterschied vermerkt',
    message: 'Hier erscheinen Prüfpunkte mit anderem Zustand oder Zählerstand sowie neue Schäden.',
    action: 'Alle Prüfpunkte anzeigen',
  },
  noBaseline: {
    title: 'Nichts zu vergleichen',
    message:
      'Zu dieser Akte gibt es keine frühere. Öffnen Sie eine versiegelte Akte, um Auszug oder Rückgabe zu starten.',
  },
};
