import type { Translation } from '../types';

const METER_HINT = 'Mit Zählerstand und Zählernummer';
const VEHICLE_END_HINT = 'Stoßstange, Leuchten und Kennzeichen';
const VEHICLE_SIDE_HINT = 'In voller Länge, mit Spiegel und Schweller';
const WHEEL_HINT = 'Felge und Reifen, gerade von der Seite';

export const templates: Translation['templates'] = {
  types: { home: 'Wohnung', vehicle: 'Fahrzeug' },
  contexts: { move_in: 'Einzug', move_out: 'Auszug', pick_up: 'Abholung', return: 'Rückgabe' },
  zones: { meters: 'Zähler', entrance: 'Eingang', handover: 'Übergabe', exterior: 'Außen', inside: 'Innen' },
  rooms: {
    livingRoom: 'Wohnzimmer',
    bedroom: 'Schlafzimmer',
    kitchen: 'Küche',
    bathroom: 'Bad',
    otherRoom: 'Weiterer Raum',
    cellar: 'Keller',
    garage: 'Garage',
    balcony: 'Balkon',
  },
  recovered: {
    title: 'Nicht gesendete Fotos',
    titleFromSource: 'Nicht gesendete Fotos: {{title}}',
    itemLabel: 'Gerettetes Foto',
  },
  extraHint: 'Erst die Übersicht, dann nah mit einem Schlüssel als Maßstab',
  items: {
    meter: {
      electricity: { label: 'Stromzähler', hint: METER_HINT },
      water: { label: 'Wasserzähler', hint: METER_HINT },
      gas: { label: 'Gaszähler', hint: METER_HINT },
      heating: { label: 'Wärmezähler', hint: METER_HINT },
    },
    entrance: { door: { label: 'Wohnungstür', hint: 'Die ganze Tür, mit Schloss und Nummer' } },
    room: {
      walls: { label: 'Wände', hint: 'Jede Wand, von Ecke zu Ecke' },
      floor: { label: 'Boden', hint: 'Von der Tür aus, mit den Fußleisten' },
      ceiling: { label: 'Decke', hint: 'Mit den Ecken und der Leuchte' },
      windows: { label: 'Fenster', hint: 'Rahmen, Glas und Griff' },
      heating: { label: 'Heizung', hint: 'Der ganze Heizkörper, mit Ventil' },
    },
    kitchen: {
      overview: { label: 'Küche', hint: 'Arbeitsplatte, Spüle und Schrankfronten' },
      oven: { label: 'Backofen', hint: 'Bei offener Tür, mit dem Kochfeld' },
      fridge: { label: 'Kühlschrank', hint: 'Bei offener Tür, mit Fächern und Dichtung' },
    },
    bathroom: {
      overview: { label: 'Bad', hint: 'Waschbecken, WC und Fliesen' },
      shower: { label: 'Dusche oder Wanne', hint: 'Silikon, Fugen und Abfluss ins Bild nehmen' },
    },
    cellar: { overview: { label: 'Keller', hint: 'Der ganze Raum, mit Tür und Schloss' } },
    garage: { overview: { label: 'Garage', hint: 'Tor, Boden und etwaige Flecken' } },
    balcony: { overview: { label: 'Balkon', hint: 'Boden, Geländer und Abfluss' } },
    handover: {
      keys: { label: 'Schlüssel', hint: 'Zum Zählen nebeneinanderlegen' },
      paperwork: { label: 'Unterlagen', hint: 'Jede Seite flach, Unterschriften lesbar' },
    },
    damage: { existing: { label: 'Vorschäden', hint: 'Alles, was noch fehlt: erst weit, dann nah' } },
    vehicle: {
      front: { label: 'Front', hint: VEHICLE_END_HINT },
      windscreen: { label: 'Frontscheibe', hint: 'Schräg, damit Steinschläge sichtbar werden' },
      right: { label: 'Rechte Seite', hint: VEHICLE_SIDE_HINT },
      rear: { label: 'Heck', hint: VEHICLE_END_HINT },
      roof: { label: 'Dach', hint: 'Handy hochhalten, damit alles im Bild ist' },
      left: { label: 'Linke Seite', hint: VEHICLE_SIDE_HINT },
      wheels: { label: 'Räder', hint: WHEEL_HINT },
      wheelFrontLeft: { label: 'Rad vorne links', hint: WHEEL_HINT },
      wheelFrontRight: { label: 'Rad vorne rechts', hint: WHEEL_HINT },
      wheelRearLeft: { label: 'Rad hinten links', hint: WHEEL_HINT },
      wheelRearRight: { label: 'Rad hinten rechts', hint: WHEEL_HINT },
      interior: { label: 'Innenraum', hint: 'Sitze und Fußraum, vorne und hinten' },
      boot: { label: 'Kofferraum', hint: 'Offen, mit Kabel, Werkzeug oder Ersatzrad' },
    },
    dashboard: {
      odometer: { label: 'Kilometerstand', hint: 'Zündung an, Warnleuchten mit im Bild' },
      fuel: { label: 'Tank oder Akku', hint: 'Zündung an, die ganze Anzeige im Bild' },
    },
  },
};
