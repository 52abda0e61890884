import { readUnsentCounts } from '@/db/fileQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Whether every unsent photo has failed, so that nothing uploads until the user acts. */
export function useAreUploadsBlocked(): boolean {
  const { data: counts } = useDatabaseQuery(['unsentCounts'], readUnsentCounts);
  return !!counts && counts.queuedPhotoCount === 0 && counts.failedPhotoCount > 0;
}
