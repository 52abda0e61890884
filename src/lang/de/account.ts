import type { Translation } from '../types';

export const account: Translation['account'] = {
  email: {
    rowLabel: '{{email}}, E-Mail ändern',
    title: 'E-Mail ändern',
    subtitle: 'Sie melden sich mit {{email}} an. Wählen Sie eine Adresse, die Sie auch in einigen Jahren noch haben.',
    label: 'Neue E-Mail-Adresse',
    footnote:
      'Wir senden einen Code an die neue Adresse und einen Hinweis an die alte. Bereits versiegelte Akten behalten die Adresse, mit der sie versiegelt wurden.',
    unchanged: 'Das ist bereits Ihre Adresse.',
    offline: 'Zum Ändern Ihrer Adresse brauchen Sie Internet.',
    codeFootnote: 'Hat diese Adresse schon ein Konto, steht das in der E-Mail, und sie enthält keinen Code.',
    confirm: 'Diese Adresse verwenden',
    changed: 'Ihre E-Mail-Adresse wurde geändert.',
    discard: {
      title: 'Ohne Änderung verlassen?',
      message: 'Ihre Adresse bleibt {{email}}.',
    },
  },
  passkeys: {
    title: 'Passkeys',
    subtitle: 'Melden Sie sich mit Gesicht, Fingerabdruck oder Displaysperre an, ohne auf einen Code zu warten.',
    signIn: 'Mit Passkey anmelden',
    add: 'Passkey hinzufügen',
    added: 'Passkey hinzugefügt.',
    unnamed: 'Passkey',
    addedOn: 'Hinzugefügt am {{date}}',
    lastUsedOn: 'Zuletzt verwendet am {{date}}',
    notBackedUp: 'Nur auf einem Gerät',
    remove: '{{name}} entfernen, hinzugefügt am {{date}}',
    removed: 'Passkey entfernt.',
    removal: {
      title: 'Diesen Passkey entfernen?',
      message:
        'Sie können sich damit nicht mehr anmelden. Ihr Passwortmanager zeigt ihn eventuell an, bis Sie ihn auch dort löschen.',
    },
    footnote:
      'Sie können sich immer auch mit einem E-Mail-Code anmelden. Handseal sieht weder Ihr Gesicht noch Ihren Fingerabdruck.',
    empty: {
      title: 'Noch keine Passkeys',
      message: 'Mit einem Passkey kommen Sie auch dann an Ihre Beweise, wenn Sie Ihre E-Mail-Adresse verlieren.',
    },
    offline: 'Zum Hinzufügen oder Entfernen eines Passkeys brauchen Sie Internet.',
    notLoaded: 'Passkeys nicht geladen',
    offer: {
      title: 'Zugang zu dieser Akte sichern',
      message:
        'Vielleicht brauchen Sie sie in Jahren. Ein Passkey meldet Sie auch an, wenn Sie Ihre E-Mail-Adresse verlieren.',
    },
  },
};
