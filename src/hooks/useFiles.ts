import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { readAccountValue } from '@/db/accountValues';
import { listFiles, readCoverPhotos } from '@/db/fileQueries';
import type { FileListEntry, Photo } from '@/inspection/types';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Newest first. Files stays mounted beneath Capture, so the list is read only while its screen has the focus. */
export function useFiles(): UseQueryResult<FileListEntry[]> {
  return useDatabaseQuery(['files'], listFiles, { isEnabled: useIsFocused() });
}

/** False on a new phone until the first pull has finished, while an empty list does not yet mean "no files". */
export function useHasPulledFiles(): boolean {
  return useDatabaseQuery(['hasPulledFiles'], (sql) => readAccountValue(sql, 'hasPulledFiles')).data ?? false;
}

export function useCoverPhotos(fileId: string): Photo[] {
  const isEnabled = useIsFocused();
  return useDatabaseQuery(['coverPhotos', fileId], (sql) => readCoverPhotos(sql, fileId), { isEnabled }).data ?? [];
}
