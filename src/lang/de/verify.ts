import type { Translation } from '../types';

export const verify: Translation['verify'] = {
  title: 'Prüfen',
  checkPdf: 'PDF prüfen',
  checkReportPdf: 'Das PDF prüfen',
  checkAnotherPdf: 'Anderes PDF prüfen',
  pdfUnreadable: 'Diese Datei ist nicht lesbar. Speichern Sie sie auf Ihrem Handy und wählen Sie sie erneut aus.',
  pdfPrivacy: 'Das PDF bleibt auf Ihrem Handy. Nur sein Fingerabdruck wird gesendet.',
  scan: 'Code scannen',
  scanAgain: 'Erneut scannen',
  scanAnother: 'Anderen Code scannen',
  checking: 'Wird geprüft …',
  scanner: {
    hint: 'Auf den Code im Protokoll richten',
    repeatedHint: 'Diesen Code haben Sie schon gescannt',
    showResult: 'Ergebnis anzeigen',
    permissionNeeded: 'Scannen Sie den Code auf Seite 1 mit der Kamera oder wählen Sie das PDF aus.',
    permissionDenied:
      'Erlauben Sie den Zugriff in den Einstellungen Ihres Handys, um den Code zu scannen. Ein PDF können Sie auch ohne Kamera prüfen.',
    cameraError:
      'Schließen Sie andere Apps, die sie nutzen, und versuchen Sie es erneut. Ein PDF können Sie auch ohne Kamera prüfen.',
  },
  verdicts: {
    genuineLink: {
      title: 'Siegel ist echt',
      message:
        'Dieses Siegel stammt von Handseal. Die Seiten des Protokolls sind nicht geprüft: Wählen Sie das PDF aus, um zu bestätigen, dass sie dazugehören.',
    },
    validReport: {
      title: 'Gültiges Protokoll',
      message: 'Dieses PDF ist genau das Protokoll, das Handseal für das Siegel unten erstellt hat.',
    },
    otherSeal: {
      title: 'Ein anderes Siegel',
      message: 'Dieses PDF ist echt, gehört aber nicht zum gescannten Code. Sein eigenes Siegel steht unten.',
    },
    unknownReport: {
      title: 'PDF nicht erkannt',
      message:
        'Handseal kennt dieses PDF nicht. Entweder wurde es verändert (erneutes Speichern kann genügen) oder die Akte wurde gelöscht. Bitten Sie den Absender um das Beweisarchiv.',
    },
    revokedKey: {
      title: 'Siegel nicht bestätigt',
      message: 'Handseal hat den Schlüssel dieses Siegels widerrufen. Es könnte also von jemand anderem stammen.',
    },
    invalidSeal: {
      title: 'Ungültiges Siegel',
      message:
        'Handseal hat dieses Siegel nicht signiert. Verlassen Sie sich nicht darauf und bitten Sie den Absender um das Original.',
    },
    notACode: {
      title: 'Kein Handseal-Code',
      message:
        'Dieser Code enthält kein Siegel oder wurde abgeschnitten. Scannen Sie ihn erneut oder wählen Sie das PDF aus.',
    },
    noInput: {
      title: 'Versiegeltes Protokoll prüfen',
      message:
        'Sie haben ein Handseal-Protokoll erhalten? Prüfen Sie, ob es genau dem entspricht, was versiegelt wurde. Sie brauchen kein Konto.',
    },
    offline: {
      title: 'Keine Verbindung',
      message: 'Der Server von Handseal hat nicht geantwortet. Es wurde nichts geprüft.',
    },
    serverError: {
      title: 'Prüfung abgebrochen',
      message: 'Bei uns ist ein Fehler aufgetreten. Es wurde nichts geprüft. Versuchen Sie es gleich noch einmal.',
    },
  },
  checks: {
    title: 'Was geprüft wurde',
    subjects: { seal: 'Siegel und Zeitstempel', report: 'Seiten des Protokolls', photos: 'Originalfotos' },
    states: { passed: 'Bestätigt', failed: 'Nicht bestätigt', unchecked: 'Nicht geprüft' },
  },
  segments: { label: 'Siegel', summary: 'Übersicht', details: 'Details' },
  seal: {
    contents: 'Inhalt',
    fileHash: 'Hash der Akte: mit dem Protokoll vergleichen',
    id: 'Siegel-ID',
    algorithm: 'Algorithmus',
    algorithmName: 'SHA-256 + Serversignatur',
    keyId: 'Schlüssel-ID',
    signature: 'Signatur',
    checkedAt: 'Geprüft, laut Handyuhr',
  },
  limits:
    'Ein Siegel belegt, dass Fotos und Einträge seit seinem Zeitstempel unverändert bestehen. Es belegt nicht, wann oder wo ein Foto entstand, wer unterschrieben hat oder dass eine Forderung berechtigt ist.',
  archive: {
    title: 'Beweisarchiv prüfen',
    address: 'Prüfseite',
    hint: 'Fügen Sie diese Adresse in einen Browser ein und wählen Sie das Archiv aus. Das geht auch, wenn die Akte gelöscht wurde.',
  },
};
