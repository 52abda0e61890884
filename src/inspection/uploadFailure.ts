import type { FailureReason, Photo } from './types';

// The same bytes would be refused again, or no longer exist.
const UNRECOVERABLE_REASONS = new Set<FailureReason | null>([
  'not_jpeg',
  'original_corrupt',
  'original_missing',
  'photo_empty',
  'photo_id_conflict',
  'photo_too_large',
  'photo_truncated',
  'too_many_pixels',
]);

// A new photo of the same item would be refused too.
const RETAKE_BLOCKING_REASONS = new Set<FailureReason | null>(['storage_quota_exceeded', 'too_many_photos']);

export type UploadRemedy = 'retake' | 'reupload' | 'chooseOtherItem' | 'deletePhoto';

/** Returns what can help a photo whose upload failed, best first. `refusalReason` is null for a mismatch. */
export function getUploadRemedies({ refusalReason }: Pick<Photo, 'refusalReason'>): UploadRemedy[] {
  if (refusalReason === 'item_not_found') return ['chooseOtherItem', 'deletePhoto'];
  const remedies: UploadRemedy[] = [];
  if (!RETAKE_BLOCKING_REASONS.has(refusalReason)) remedies.push('retake');
  if (!UNRECOVERABLE_REASONS.has(refusalReason)) remedies.push('reupload');
  return remedies.length < 2 ? [...remedies, 'deletePhoto'] : remedies;
}
