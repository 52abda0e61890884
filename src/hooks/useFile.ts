import type { UseQueryResult } from '@tanstack/react-query';

import { readFile } from '@/db/fileQueries';
import type { InspectionFile } from '@/inspection/types';

import { useDatabaseQuery } from './useDatabaseQuery';

/** `data` is null if the file does not exist. */
export function useFile(fileId: string): UseQueryResult<InspectionFile | null> {
  return useDatabaseQuery(['file', fileId], (sql) => readFile(sql, fileId));
}
