import type { Translation } from '../types';

const TRY_AGAIN = 'Bei uns ist ein Fehler aufgetreten. Nichts ging verloren. Versuchen Sie es gleich noch einmal.';
const NOT_ACCEPTED = 'Der Server hat das abgelehnt. Aktualisieren Sie Handseal und versuchen Sie es erneut.';
const FILE_CHANGED = 'Diese Akte wurde auf einem anderen Handy geändert. Prüfen Sie sie und versuchen Sie es erneut.';

export const errors: Translation['errors'] = {
  acknowledgement_outdated:
    'Die Akte wurde nach der Bestätigung geändert. Entfernen oder wiederholen Sie die Bestätigung.',
  body_too_large: 'Diese Änderung ist zu groß. Kürzen Sie die Notizen und versuchen Sie es erneut.',
  camera_failed: 'Die Kamera hat kein Foto geliefert. Nehmen Sie es neu auf.',
  changes_unsent: 'Ihre letzten Änderungen sind noch nicht auf dem Server. Versuchen Sie es gleich noch einmal.',
  deleted: 'Diese Akte wurde auf einem anderen Handy gelöscht.',
  file_sealed: 'Diese Akte ist versiegelt und lässt sich nicht mehr ändern.',
  internal_error: TRY_AGAIN,
  invalid_code: 'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
  invalid_email: 'Geben Sie eine E-Mail-Adresse wie name@example.com ein.',
  invalid_passkey: 'Der Passkey konnte nicht bestätigt werden. Versuchen Sie es erneut.',
  invalid_receipt: 'Der Store konnte diesen Kauf für Ihr Konto nicht bestätigen.',
  invalid_request: NOT_ACCEPTED,
  item_has_photos: 'Ein Prüfpunkt mit Fotos lässt sich nicht entfernen. Löschen Sie zuerst seine Fotos.',
  item_not_found: 'Der Prüfpunkt dieses Fotos fehlt auf dem Server. Nehmen Sie es unter einem anderen neu auf.',
  items_incomplete: 'Fotografieren oder überspringen Sie zuerst jeden Prüfpunkt.',
  no_credit: 'Sie haben keinen Credit für diese Art von Akte.',
  no_photos: 'Nehmen Sie zuerst mindestens ein Foto auf.',
  not_found: 'Dieser Inhalt ist nicht mehr auf dem Server.',
  not_jpeg: 'Die Kamera hat dieses Foto nicht als JPEG gespeichert. Nehmen Sie es neu auf.',
  not_sealed: 'Versiegeln Sie zuerst diese Akte.',
  offline: 'Sie sind offline. Stellen Sie eine Verbindung her und versuchen Sie es erneut.',
  offset_mismatch: TRY_AGAIN,
  original_corrupt: 'Dieses Foto wurde vor dem Senden auf Ihrem Handy beschädigt. Nehmen Sie es neu auf.',
  original_missing: 'Dieses Foto ging vor dem Senden auf Ihrem Handy verloren. Nehmen Sie es neu auf.',
  passkey_exists: 'Dieses Handy hat bereits einen Passkey für Ihr Konto.',
  passkey_failed:
    'Ihr Handy konnte keinen Passkey verwenden. Versuchen Sie es erneut oder nutzen Sie weiter E-Mail-Codes.',
  passkey_missing: 'Dieses Handy hat keinen Passkey für Handseal. Melden Sie sich mit einem E-Mail-Code an.',
  passkey_unavailable:
    'Passkeys brauchen die Entsperrung per Gesicht oder Fingerabdruck und einen Passwortmanager. Richten Sie beides ein und versuchen Sie es erneut.',
  payment_declined: 'Die Zahlung wurde abgelehnt. Es wurde kein Credit hinzugefügt.',
  photo_empty: 'Dieses Foto ist leer. Nehmen Sie es neu auf.',
  photo_id_conflict: 'Auf dem Server liegt an dieser Stelle schon ein anderes Foto. Nehmen Sie es neu auf.',
  photo_too_large: 'Dieses Foto ist größer als die erlaubten 50 MB. Nehmen Sie es neu auf.',
  photo_truncated: 'Dieses Foto wurde nur teilweise gespeichert. Nehmen Sie es neu auf.',
  photos_changed: FILE_CHANGED,
  revision_changed: FILE_CHANGED,
  service_unavailable: TRY_AGAIN,
  storage_full: 'Der Speicher Ihres Handys ist voll. Geben Sie Platz frei und versuchen Sie es erneut.',
  storage_quota_exceeded:
    'Ihre unversiegelten Akten belegen die erlaubten 10 GB. Versiegeln oder löschen Sie eine und laden Sie erneut hoch.',
  store_unavailable: 'Der Store ist auf diesem Handy gerade nicht verfügbar.',
  too_many_attempts: 'Zu viele falsche Codes. Fordern Sie einen neuen an.',
  too_many_challenges: 'Zu viele Versuche mit einem Passkey. Versuchen Sie es in einer Stunde erneut.',
  too_many_codes: 'Es wurden zu viele Codes angefordert. Versuchen Sie es in einer Stunde erneut.',
  too_many_items: 'Eine Akte fasst bis zu 500 Prüfpunkte. Entfernen Sie einen oder legen Sie eine neue Akte an.',
  too_many_passkeys: 'Ein Konto kann bis zu 10 Passkeys haben. Entfernen Sie einen und versuchen Sie es erneut.',
  too_many_photos: 'Eine Akte fasst bis zu 1.000 Fotos. Löschen Sie eines oder legen Sie eine neue Akte an.',
  too_many_pixels: 'Dieses Foto hat mehr als die erlaubten 220 Megapixel. Nehmen Sie es neu auf.',
  unauthorized: 'Ihre Sitzung ist abgelaufen. Melden Sie sich erneut an.',
  unknown: 'Das hat nicht geklappt. Versuchen Sie es erneut.',
  unknown_passkey: 'Dieser Passkey wurde aus seinem Konto entfernt. Melden Sie sich mit einem E-Mail-Code an.',

  textRequired: 'Füllen Sie dieses Feld aus.',
  textTooLong: 'Der Text ist zu lang. Kürzen Sie ihn.',
  acknowledgedEdit: {
    title_one: 'Bestätigung entfernen?',
    title_other: 'Bestätigungen entfernen?',
    message_one: 'Sie gilt für den jetzigen Stand der Akte. Nach einer Änderung muss sie neu erteilt werden.',
    message_other: 'Sie gelten für den jetzigen Stand der Akte. Nach einer Änderung müssen sie neu erteilt werden.',
    confirm: 'Entfernen und fortfahren',
  },
  fileGone: {
    title: 'Diese Akte gibt es nicht mehr',
    message: 'Sie wurde gelöscht. Nicht gesendete Fotos liegen in einer neuen Akte.',
  },
  readFailed: 'Handseal konnte seine Daten auf diesem Handy nicht lesen. Es wurde nichts gelöscht.',
  startFailed:
    'Handseal konnte seine Daten nicht öffnen. Entsperren Sie Ihr Handy, prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  crash: { message: 'Ihre Fotos sind auf diesem Handy sicher.' },
  routeNotFound: {
    title: 'Seite nicht gefunden',
    message: 'Dieser Link führt in Handseal ins Leere.',
    action: 'Zum Start',
  },
};
