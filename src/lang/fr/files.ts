import type { Translation } from '../types';

export const files: Translation['files'] = {
  title: 'Dossiers',
  search: 'Rechercher un dossier',
  summary_one: '{{count}} photo · {{date}}',
  summary_other: '{{count}} photos · {{date}}',
  notSealedYet: 'Pas encore scellé',
  noPhotos: 'Aucune photo',
  loading: 'Chargement de vos dossiers',
  empty: {
    title: 'Aucun dossier',
    message: 'Photographiez un logement ou un véhicule à la remise des clés. Vous ne payez que pour sceller.',
  },
  notLoaded: {
    title: 'Vos dossiers ne sont pas chargés',
    message: 'Vos dossiers apparaîtront dès que Handseal pourra se connecter. Vous pouvez déjà en créer un.',
  },
  noResults: {
    title: 'Aucun dossier trouvé',
    message: 'La recherche porte sur les titres, références, adresses, immatriculations et noms.',
    action: 'Voir tous les dossiers',
  },
  filter: {
    title: 'Filtrer les dossiers',
    status: 'Statut',
    all: 'Tous',
    sealed: 'Scellés',
    unsealed: 'Non scellés',
    clear: 'Effacer le filtre',
    resultCount_one: '{{count}} dossier trouvé',
    resultCount_other: '{{count}} dossiers trouvés',
  },
};
