import type { Translation } from '../types';

export const compare: Translation['compare'] = {
  title: 'Comparer',
  dates: '{{before}} et {{after}}',
  filter: 'Éléments à afficher',
  different: 'Différences\u00A0·\u00A0{{itemCount}}',
  all: 'Tout · {{itemCount}}',
  enlarge: 'Agrandir la photo {{number}} ({{contextName}}) : {{label}}, {{zone}}',
  placeholders: {
    deleted: 'Supprimée avec le dossier précédent',
    notInEarlierFile: 'Absent du dossier précédent',
    notInLaterFile: 'Retiré de ce dossier',
    noFurtherPhoto: 'Pas d’autre photo',
  },
  new: 'Nouveau',
  meterReplaced: 'Les numéros de compteur diffèrent : les relevés ne sont pas comparés.',
  footnote: 'Les différences proviennent des états et des relevés saisis. Handseal n’évalue pas les photos.',
  earlierFileDeleted: {
    title: 'Le dossier précédent a été supprimé',
    message: 'Ses états, relevés et remarques sont conservés ici, mais pas ses photos.',
  },
  noDifference: {
    title: 'Aucune différence indiquée',
    message: 'Les éléments dont l’état ou le relevé diffère apparaissent ici, ainsi que les nouvelles dégradations.',
    action: 'Voir tous les éléments',
  },
  noBaseline: {
    title: 'Rien à comparer',
    message: 'Aucun dossier ne précède celui-ci. Ouvrez un dossier scellé pour commencer la sortie ou la restitution.',
  },
};
