import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useSyncRefreshControl } from '@/components/useSyncRefreshControl';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { buildSearchIndex, EMPTY_FILTER, isFilterActive, searchFiles } from '@/inspection/fileSearch';
import type { FileListEntry, InspectionFile } from '@/inspection/types';
import { spacing } from '@/theme';

import { FileListHeader } from './FileListHeader';
import { SwipeableFileCard } from './SwipeableFileCard';

interface FileListProps {
  files: FileListEntry[];
  onExport(file: InspectionFile): void;
}

export function FileList({ files, onExport }: FileListProps) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const refreshControl = useSyncRefreshControl();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [swipedFileId, setSwipedFileId] = useState<string | null>(null);
  const searchIndex = useMemo(() => buildSearchIndex(files), [files]);
  const shownFiles = useMemo(() => searchFiles(searchIndex, query, filter), [searchIndex, query, filter]);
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
        <FileListHeader
          query={query}
          filter={filter}
          resultCount={shownFiles.length}
          onQueryChange={setQuery}
          onFilterChange={setFilter}
        />
      }
      ListEmptyComponent={
        <View style={styles.noResults}>
          <EmptyState
            icon="search"
            title={t('files.noResults.title')}
            message={t('files.noResults.message')}
            action={{ label: t('files.noResults.action'), onPress: showAllFiles }}
          />
        </View>
      }
      // By default the list keeps its first visible row in view, which would hide a file that is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScrollBeginDrag={() => setSwipedFileId(null)}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  noResults: { paddingHorizontal: spacing.gutter },
});
