import type { Translation } from '../types';

export const newFile: Translation['newFile'] = {
  title: 'Nouveau dossier',
  type: 'Type',
  context: 'État des lieux',
  titleLabel: 'Titre',
  defaultTitles: {
    move_in: 'État des lieux d’entrée',
    move_out: 'État des lieux de sortie',
    pick_up: 'Prise en charge du véhicule',
    return: 'Restitution du véhicule',
  },
  titlePlaceholders: { home: 'Entrée appartement 3B', vehicle: 'Voiture de location' },
  noteLabel: 'Référence (facultatif)',
  notePlaceholders: { home: 'Numéro de bail ou de contrat', vehicle: 'Numéro de réservation' },
  itemCount_one: '{{count}} élément à photographier',
  itemCount_other: '{{count}} éléments à photographier',
  create: 'Créer',
  discard: {
    title: 'Abandonner ce dossier ?',
    message: 'Il n’est pas encore créé : votre saisie sera perdue.',
  },
  location: {
    title: 'Joindre la position aux photos de ce dossier ?',
    coordinates: 'Les coordonnées indiquées par votre téléphone figurent dans le PDF.',
    notProven: 'Le sceau ne prouve pas où vos photos ont été prises.',
    optional: 'Refuser ne change rien d’autre.',
    accept: 'Joindre la position',
    decline: 'Non merci',
  },
};
