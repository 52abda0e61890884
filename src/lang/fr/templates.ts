import type { Translation } from '../types';

const METER_HINT = 'Cadrez l’index et le numéro du compteur';
const VEHICLE_END_HINT = 'Pare-chocs, feux et plaque';
const VEHICLE_SIDE_HINT = 'En entier, avec rétroviseur et bas de caisse';
const WHEEL_HINT = 'Jante et pneu, bien de face';

export const templates: Translation['templates'] = {
  types: { home: 'Logement', vehicle: 'Véhicule' },
  contexts: { move_in: 'Entrée', move_out: 'Sortie', pick_up: 'Prise en charge', return: 'Restitution' },
  zones: {
    meters: 'Compteurs',
    entrance: 'Accès',
    handover: 'Remise des clés',
    exterior: 'Extérieur',
    inside: 'Intérieur',
  },
  rooms: {
    livingRoom: 'Séjour',
    bedroom: 'Chambre',
    kitchen: 'Cuisine',
    bathroom: 'Salle de bains',
    otherRoom: 'Autre pièce',
    cellar: 'Cave',
    garage: 'Garage',
    balcony: 'Balcon',
  },
  recovered: {
    title: 'Photos non envoyées',
    titleFromSource: 'Photos non envoyées : {{title}}',
    itemLabel: 'Photo récupérée',
  },
  extraHint: 'Un plan large, puis un gros plan avec une clé pour l’échelle',
  items: {
    meter: {
      electricity: { label: 'Compteur électrique', hint: METER_HINT },
      water: { label: 'Compteur d’eau', hint: METER_HINT },
      gas: { label: 'Compteur de gaz', hint: METER_HINT },
      heating: { label: 'Compteur de chauffage', hint: METER_HINT },
    },
    entrance: { door: { label: 'Porte d’entrée', hint: 'Toute la porte, avec sa serrure et son numéro' } },
    room: {
      walls: { label: 'Murs', hint: 'Chaque mur, d’un angle à l’autre' },
      floor: { label: 'Sol', hint: 'Depuis la porte, avec les plinthes' },
      ceiling: { label: 'Plafond', hint: 'Avec les angles et le luminaire' },
      windows: { label: 'Fenêtres', hint: 'Cadre, vitrage et poignée' },
      heating: { label: 'Chauffage', hint: 'Tout le radiateur, avec son robinet' },
    },
    kitchen: {
      overview: { label: 'Cuisine', hint: 'Plan de travail, évier et placards' },
      oven: { label: 'Four', hint: 'Porte ouverte, avec les plaques de cuisson' },
      fridge: { label: 'Réfrigérateur', hint: 'Porte ouverte, avec les clayettes et le joint' },
    },
    bathroom: {
      overview: { label: 'Salle de bains', hint: 'Lavabo, WC et carrelage' },
      shower: { label: 'Douche ou baignoire', hint: 'Cadrez les joints et la bonde' },
    },
    cellar: { overview: { label: 'Cave', hint: 'Tout l’espace, avec la porte et la serrure' } },
    garage: { overview: { label: 'Garage', hint: 'La porte, le sol et les taches éventuelles' } },
    balcony: { overview: { label: 'Balcon', hint: 'Sol, garde-corps et évacuation' } },
    handover: {
      keys: { label: 'Clés', hint: 'Côte à côte, pour pouvoir les compter' },
      paperwork: { label: 'Documents remis', hint: 'Chaque page à plat, signatures lisibles' },
    },
    damage: {
      existing: { label: 'Dégradations existantes', hint: 'Tout ce qui reste à montrer, de loin puis de près' },
    },
    vehicle: {
      front: { label: 'Avant', hint: VEHICLE_END_HINT },
      windscreen: { label: 'Pare-brise', hint: 'De biais, pour faire ressortir les impacts' },
      right: { label: 'Côté droit', hint: VEHICLE_SIDE_HINT },
      rear: { label: 'Arrière', hint: VEHICLE_END_HINT },
      roof: { label: 'Toit', hint: 'Levez le téléphone pour le voir en entier' },
      left: { label: 'Côté gauche', hint: VEHICLE_SIDE_HINT },
      wheels: { label: 'Roues', hint: WHEEL_HINT },
      wheelFrontLeft: { label: 'Roue avant gauche', hint: WHEEL_HINT },
      wheelFrontRight: { label: 'Roue avant droite', hint: WHEEL_HINT },
      wheelRearLeft: { label: 'Roue arrière gauche', hint: WHEEL_HINT },
      wheelRearRight: { label: 'Roue arrière droite', hint: WHEEL_HINT },
      interior: { label: 'Habitacle', hint: 'Sièges et tapis, à l’avant et à l’arrière' },
      boot: { label: 'Coffre', hint: 'Ouvert, avec câble, outils ou roue de secours' },
    },
    dashboard: {
      odometer: { label: 'Kilométrage', hint: 'Contact mis, avec les voyants allumés' },
      fuel: { label: 'Carburant ou batterie', hint: 'Contact mis, avec toute la jauge' },
    },
  },
};
