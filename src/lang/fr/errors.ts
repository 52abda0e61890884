import type { Translation } from '../types';

const TRY_AGAIN = 'Une erreur est survenue de notre côté. Rien n’est perdu. Réessayez dans un instant.';
const NOT_ACCEPTED = 'Le serveur a refusé cette demande. Mettez Handseal à jour, puis réessayez.';
const FILE_CHANGED = 'Ce dossier a été modifié sur un autre téléphone. Vérifiez-le, puis réessayez.';

export const errors: Translation['errors'] = {
  acknowledgement_outdated: 'Ce dossier a changé depuis l’avis d’une partie. Retirez cet avis ou redemandez-le.',
  body_too_large: 'Cette modification est trop volumineuse. Raccourcissez les remarques, puis réessayez.',
  camera_failed: 'L’appareil photo n’a fourni aucune image. Reprenez la photo.',
  changes_unsent: 'Vos dernières modifications ne sont pas encore sur le serveur. Réessayez dans un instant.',
  deleted: 'Ce dossier a été supprimé sur un autre téléphone.',
  file_sealed: 'Ce dossier est scellé et ne peut plus être modifié.',
  internal_error: TRY_AGAIN,
  invalid_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
  invalid_email: 'Saisissez une adresse e-mail, comme nom@example.com.',
  invalid_passkey: 'La clé d’accès n’a pas pu être confirmée. Réessayez.',
  invalid_receipt: 'La boutique n’a pas pu confirmer cet achat pour votre compte.',
  invalid_request: NOT_ACCEPTED,
  item_has_photos: 'Cet élément a des photos. Supprimez-les avant de le retirer.',
  item_not_found: 'L’élément de cette photo est absent du serveur. Reprenez-la sous un autre élément.',
  items_incomplete: 'Photographiez ou ignorez d’abord chaque élément.',
  no_credit: 'Vous n’avez pas de crédit pour ce type de dossier.',
  no_photos: 'Prenez d’abord au moins une photo.',
  not_found: 'Ce contenu n’est plus sur le serveur.',
  not_jpeg: 'Cette photo n’a pas été enregistrée au format JPEG. Reprenez-la.',
  not_sealed: 'Scellez d’abord ce dossier.',
  offline: 'Vous êtes hors ligne. Connectez-vous à Internet, puis réessayez.',
  offset_mismatch: TRY_AGAIN,
  original_corrupt: 'Cette photo a été endommagée sur votre téléphone avant son envoi. Reprenez-la.',
  original_missing: 'Cette photo a disparu de votre téléphone avant son envoi. Reprenez-la.',
  passkey_exists: 'Ce téléphone a déjà une clé d’accès pour votre compte.',
  passkey_failed:
    'Votre téléphone n’a pas pu utiliser de clé d’accès. Réessayez, ou continuez avec les codes par e-mail.',
  passkey_missing: 'Ce téléphone n’a pas de clé d’accès pour Handseal. Connectez-vous avec un code reçu par e-mail.',
  passkey_unavailable:
    'Les clés d’accès nécessitent le déverrouillage par visage ou empreinte et un gestionnaire de mots de passe. Configurez-les, puis réessayez.',
  payment_declined: 'Le paiement a été refusé. Aucun crédit n’a été ajouté.',
  photo_empty: 'Cette photo est vide. Reprenez-la.',
  photo_id_conflict: 'Le serveur a déjà une autre photo à la place de celle-ci. Reprenez-la.',
  photo_too_large: 'Cette photo dépasse la limite de 50 Mo. Reprenez-la.',
  photo_truncated: 'Cette photo n’a été enregistrée qu’en partie. Reprenez-la.',
  photos_changed: FILE_CHANGED,
  revision_changed: FILE_CHANGED,
  service_unavailable: TRY_AGAIN,
  storage_full: 'Le stockage de votre téléphone est plein. Libérez de l’espace, puis réessayez.',
  storage_quota_exceeded:
    'Vos dossiers non scellés atteignent la limite de 10 Go. Scellez-en ou supprimez-en un, puis relancez l’envoi.',
  store_unavailable: 'La boutique est indisponible sur ce téléphone pour le moment.',
  too_many_attempts: 'Trop de codes incorrects. Demandez-en un nouveau.',
  too_many_challenges: 'Trop de tentatives avec une clé d’accès. Réessayez dans une heure.',
  too_many_codes: 'Trop de codes ont été demandés. Réessayez dans une heure.',
  too_many_items: 'Un dossier contient 500 éléments au plus. Retirez-en un ou créez un autre dossier.',
  too_many_passkeys: 'Un compte a 10 clés d’accès au plus. Retirez-en une, puis réessayez.',
  too_many_photos: 'Un dossier contient 1 000 photos au plus. Supprimez-en une ou créez un autre dossier.',
  too_many_pixels: 'Cette photo dépasse la limite de 220 mégapixels. Reprenez-la.',
  unauthorized: 'Votre session a expiré. Reconnectez-vous.',
  unknown: 'Cela n’a pas fonctionné. Réessayez.',
  unknown_passkey: 'Cette clé d’accès a été retirée de son compte. Connectez-vous avec un code reçu par e-mail.',

  textRequired: 'Remplissez ce champ.',
  textTooLong: 'Ce texte est trop long. Raccourcissez-le.',
  acknowledgedEdit: {
    title_one: 'Retirer l’avis recueilli ?',
    title_other: 'Retirer les avis recueillis ?',
    message_one: 'Il porte sur le dossier tel qu’il est. Après une modification, il faudra le redemander.',
    message_other: 'Ils portent sur le dossier tel qu’il est. Après une modification, il faudra les redemander.',
    confirm: 'Retirer et continuer',
  },
  fileGone: {
    title: 'Ce dossier n’existe plus',
    message: 'Il a été supprimé. Les éventuelles photos non envoyées sont dans un nouveau dossier.',
  },
  readFailed: 'Handseal n’a pas pu lire ses données sur ce téléphone. Rien n’a été supprimé.',
  startFailed:
    'Handseal n’a pas pu ouvrir ses données. Déverrouillez votre téléphone, vérifiez qu’il reste de l’espace, puis réessayez.',
  crash: { message: 'Vos photos sont en sécurité sur ce téléphone.' },
  routeNotFound: {
    title: 'Page introuvable',
    message: 'Ce lien ne mène à rien dans Handseal.',
    action: 'Aller à l’accueil',
  },
};
