import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { LargeTitle } from '@/components/LargeTitle';
import { useSyncRefreshControl } from '@/components/useSyncRefreshControl';
import { useServices } from '@/contexts/ServicesContext';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { buildSearchIndex, EMPTY_FILTER, isFilterActive, searchFiles } from '@/inspection/fileSearch';
import type { FileListEntry, InspectionFile } from '@/inspection/types';
import { spacing } from '@/theme';

import { FileListHeader } from './FileListHeader';
import { SwipeableFileCard } from './SwipeableFileCard';

interface FileListProps {
  files: FileListEntry[];
  /** Shown while `files` is empty. */
  emptyState: ReactNode;
  onExport(file: InspectionFile): void;
}

export function FileList({ files, emptyState, onExport }: FileListProps) {
  const { t } = useTranslation();
  const { hasLargeTitles } = useServices().presentation;
  const insets = useScreenInsets();
  const refreshControl = useSyncRefreshControl();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [swipedFileId, setSwipedFileId] = useState<string | null>(null);
  const searchIndex = useMemo(() => buildSearchIndex(files), [files]);
  const shownFiles = useMemo(() => searchFiles(searchIndex, query, filter), [searchIndex, query, filter]);
  const hasFiles = files.length > 0;
  const isNarrowed = query.trim() !== '' || isFilterActive(filter);
  const largeFile = isNarrowed ? undefined : files[0];

  const changeSwipedFile = useCallback((fileId: string, isSwiped: boolean) => {
    setSwipedFileId((currentId) => (isSwiped ? fileId : currentId === fileId ? null : currentId));
  }, []);

  function showAllFiles() {
    setQuery('');
    setFilter(EMPTY_FILTER);
  }

  return (
    <FlashList
      data={shownFiles}
      keyExtractor={(file) => file.id}
      getItemType={(file) => (file === largeFile ? 'large' : 'row')}
      renderItem={({ item: file }) => (
        <SwipeableFileCard
          file={file}
          isLarge={file === largeFile}
          isSwiped={file.id === swipedFileId}
          onSwipedChange={changeSwipedFile}
          onExport={onExport}
        />
      )}
      ListHeaderComponent={
        <>
          {!hasLargeTitles && (
            <View style={styles.title}>
              <LargeTitle title={t('files.title')} />
            </View>
          )}
          {hasFiles && (
            <FileListHeader
              query={query}
              filter={filter}
              resultCount={shownFiles.length}
              onQueryChange={setQuery}
              onFilterChange={setFilter}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <View style={[styles.emptyState, !hasFiles && styles.filling]}>
          {hasFiles ? (
            <EmptyState
              icon="search"
              title={t('files.noResults.title')}
              message={t('files.noResults.message')}
              action={{ label: t('files.noResults.action'), onPress: showAllFiles }}
            />
          ) : (
            emptyState
          )}
        </View>
      }
      // By default the list keeps its first visible row in view, which would hide a file that is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScrollBeginDrag={() => setSwipedFileId(null)}
      contentInsetAdjustmentBehavior="automatic"
      // The system's insets add to the content's height, so filling content would end beneath the tab bar.
      contentContainerStyle={hasLargeTitles ? undefined : { flexGrow: 1, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter },
  emptyState: { paddingHorizontal: spacing.gutter },
  filling: { flexGrow: 1 },
});
