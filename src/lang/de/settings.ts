import type { Translation } from '../types';

export const settings: Translation['settings'] = {
  title: 'Einstellungen',
  account: 'Konto',
  credits: {
    products: { home: 'Wohnung · {{date}}', vehicle: 'Fahrzeug · {{date}}', pack3: '3er-Paket · {{date}}' },
    availablePack: '3er-Paket · Wohnung oder Fahrzeug',
    remainingCount_one: '{{count}} übrig',
    remainingCount_other: '{{count}} übrig',
    used: 'Eingelöst',
    refunded: 'Erstattet',
    pendingPurchase: 'Ihr letzter Kauf',
    showAll: 'Alle Käufe anzeigen',
    buy: 'Credits kaufen oder wiederherstellen',
  },
  location: { title: 'Standort für neue Akten', ask: 'Fragen', on: 'Ein', off: 'Aus' },
  appearance: { title: 'Darstellung', system: 'System', light: 'Hell', dark: 'Dunkel' },
  language: { title: 'Sprache', system: 'System' },
  preferenceNotSaved: 'Diese Auswahl konnte nicht gespeichert werden. Sie gilt, bis Sie Handseal schließen.',
  help: 'Hilfe',
  signOut: {
    action: 'Abmelden',
    unsentTitle: 'Noch ist nicht alles gesendet',
    unsentMessage:
      'Nicht gesendete Fotos und Änderungen bleiben auf diesem Handy. Sie werden hochgeladen, wenn Sie sich hier wieder mit {{email}} anmelden.',
  },
  legalNotice:
    'Handseal ist keine Rechtsberatung. Die App hilft Ihnen, eigene Beweise zu sichern. Keine Werbung, kein Tracking. Ihre Akten werden verschlüsselt gespeichert und nie weitergegeben.',
  deleteAccount: {
    title: 'Konto löschen',
    subtitle: 'Das lässt sich nicht rückgängig machen. Speichern Sie zuerst alle Protokolle, die Sie noch brauchen.',
    losses: 'Das geht verloren',
    account: 'Ihr Konto, auf jedem Handy',
    files_one: '{{count}} Akte mit allen Fotos',
    files_other: '{{count}} Akten mit allen Fotos',
    unloadedFiles: 'Alle Ihre Akten mit ihren Fotos',
    credits_one: '{{count}} nicht eingelöster Credit',
    credits_other: '{{count}} nicht eingelöste Credits',
    export_one: 'Zuerst die versiegelte Akte speichern',
    export_other: 'Zuerst {{count}} versiegelte Akten speichern',
    confirmationLabel: 'Zum Bestätigen {{word}} eingeben',
    offline: { message: 'Zum Löschen Ihres Kontos brauchen Sie Internet.' },
    failed: 'Das Löschen ist fehlgeschlagen',
    deleted: 'Ihr Konto wurde gelöscht.',
  },
  sealedFiles: {
    title: 'Versiegelte Akten',
    subtitle:
      'Speichern Sie das Beweisarchiv jeder Akte, die Sie noch brauchen könnten. Es lässt sich auch ohne Ihr Konto prüfen.',
    empty: 'Sie haben keine versiegelten Akten',
  },
  about: {
    title: 'Über Handseal',
    version: 'Version {{version}}',
    steps: {
      photograph: {
        title: 'Fotografieren',
        text: 'Eine Checkliste führt Sie durch die Wohnung oder um das Fahrzeug, mit oder ohne Internet.',
      },
      seal: {
        title: 'Versiegeln',
        text: 'Unser Server prüft den Fingerabdruck jedes Fotos und signiert die ganze Akte mit Zeitstempel.',
      },
      share: {
        title: 'Teilen',
        text: 'Senden Sie das PDF-Protokoll an die Gegenseite. Alle können es prüfen, ganz ohne Konto.',
      },
    },
    stepsTitle: 'So funktioniert es',
    claimsTitle: 'Was ein Siegel belegt',
  },
  faq: {
    title: 'Häufige Fragen',
    entries: {
      proof: {
        question: 'Was belegt ein Siegel?',
        answer:
          'Dass die Fotos und Einträge einer Akte seit dem Zeitstempel unseres Servers unverändert bestehen. Es belegt nicht, wann oder wo ein Foto entstand, wer unterschrieben hat oder dass eine Forderung berechtigt ist.',
      },
      timing: {
        question: 'Wann sollte ich versiegeln?',
        answer:
          'Am Tag der Übergabe, sobald alle Fotos hochgeladen sind. Das Siegel trägt den Zeitpunkt des Versiegelns. Ein spätes Siegel sagt also weniger über die Übergabe aus.',
      },
      price: {
        question: 'Was kostet es?',
        answer:
          'Fotografieren ist kostenlos. Das Versiegeln einer Akte kostet einen Credit, den Sie einmalig kaufen: für eine Wohnung, für ein Fahrzeug oder im 3er-Paket für beides. Es gibt kein Abo. Schlägt das Versiegeln fehl, behalten Sie den Credit.',
      },
      offline: {
        question: 'Geht es auch ohne Internet?',
        answer:
          'Ja. Fotos werden auf Ihrem Handy gespeichert und von selbst hochgeladen, sobald Sie wieder online sind. Internet brauchen Sie zum Anmelden, Kaufen und Versiegeln.',
      },
      changes: {
        question: 'Kann ich eine versiegelte Akte ändern?',
        answer:
          'Nein. Niemand kann sie ändern, ohne das Siegel zu brechen, auch wir nicht. Fällt Ihnen später etwas auf, öffnen Sie die Akte und fügen Sie einen Nachtrag hinzu. Er wird mit einem eigenen Credit versiegelt.',
      },
      verification: {
        question: 'Wie prüft die Gegenseite mein Protokoll?',
        answer:
          'Sie scannt den Code auf Seite 1 und wählt auf der Webseite, die sich öffnet, das PDF aus. Dafür braucht sie weder Konto noch App. Mit dem Beweisarchiv kann sie auch die Originalfotos prüfen.',
      },
      mismatch: {
        question: 'Warum steht bei einem Foto „Abweichung“?',
        answer:
          'Was auf unserem Server ankam, weicht von dem ab, was Ihr Handy gespeichert hat. Der Server hat es daher verworfen. Senden Sie das Original erneut oder nehmen Sie das Foto neu auf.',
      },
      newPhone: {
        question: 'Was, wenn ich mein Handy verliere oder wechsle?',
        answer:
          'Melden Sie sich mit derselben E-Mail-Adresse oder einem Passkey an, um Ihre Akten und Credits zurückzubekommen. Noch nicht hochgeladene Fotos gibt es nur auf dem alten Handy.',
      },
      court: {
        question: 'Erkennt ein Gericht oder eine Schlichtungsstelle das an?',
        answer:
          'Das entscheiden diese selbst, und Handseal ist keine Rechtsberatung. Die Zeit stammt von unserer Uhr und ist kein qualifizierter Zeitstempel nach eIDAS. Bewahren Sie jedes Übergabeformular auf, das Ihr Vertrag oder das Gesetz verlangt.',
      },
    },
  },
  privacy: {
    title: 'Datenschutz',
    subtitle: 'Keine Werbung, kein Tracking. Ihre Akten werden nur geteilt, wenn Sie sie teilen.',
    sections: {
      storage: {
        title: 'Was wir speichern',
        text: 'Ihre E-Mail-Adresse, den öffentlichen Schlüssel jedes Passkeys, Ihre Akten mit Fotos, Notizen, Namen und Unterschriften sowie Ihre Käufe. Die Zahlung läuft über den Store, daher sehen wir Ihre Karte nie.',
      },
      encryption: {
        title: 'Verschlüsselung',
        text: 'Fotos und Protokolle werden verschlüsselt gespeichert, mit einem eigenen Schlüssel je Akte. Die Schlüssel liegen auf unserem Server, weil er Ihre Fotos prüfen und Ihr Protokoll erstellen muss.',
      },
      location: {
        title: 'Standort',
        text: 'Handseal liest Ihren Standort nur beim Fotografieren und nur für Akten, bei denen Sie ihn anhängen möchten. Die Koordinaten stehen dann im Protokoll.',
      },
      phone: {
        title: 'Auf diesem Handy',
        text: 'Fotos bleiben in Handseal und landen nie in Ihrer Galerie. Jedes Original wird entfernt, sobald unser Server es geprüft hat. Verkleinerte Kopien und geöffnete Protokolle bleiben offline verfügbar.',
      },
      sharing: {
        title: 'Was andere sehen',
        text: 'Ein Protokoll oder Archiv, das Sie senden, zeigt die ganze Akte und Ihre E-Mail-Adresse. Der Code allein verrät nur das Siegel, seinen Zeitpunkt und die Zahl der Fotos.',
      },
      crashes: {
        title: 'Absturzberichte',
        text: 'Bei einem Absturz sendet die App einen technischen Bericht an unseren Dienstleister Sentry. Er enthält keine Fotos, keinen Standort und keine Ihrer Eingaben.',
      },
      deletion: {
        title: 'Löschen',
        text: 'Sie können jederzeit eine Akte oder Ihr ganzes Konto löschen. Die Fotos und Daten werden dann von unserem Server entfernt. Bereits gesendete Kopien bleiben bei den Empfängern.',
      },
    },
  },
};
