import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { EMPTY_FILTER, isFilterActive, type FileFilter } from '@/inspection/fileSearch';
import { joinDetails } from '@/lang/format';
import { spacing } from '@/theme';

import { FilterSheet } from './FilterSheet';

interface FileListHeaderProps {
  query: string;
  filter: FileFilter;
  resultCount: number;
  onQueryChange(query: string): void;
  onFilterChange(filter: FileFilter): void;
}

export function FileListHeader({ query, filter, resultCount, onQueryChange, onFilterChange }: FileListHeaderProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFiltered = isFilterActive(filter);
  const filterLabels = [
    filter.type !== 'all' && t(`templates.types.${filter.type}`),
    filter.status !== 'all' && t(`files.filter.${filter.status}`),
  ];

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={styles.header}>
      <View style={[styles.row, styles.search]}>
        <View style={styles.fill}>
          <SearchField label={t('files.search')} value={query} onChangeText={onQueryChange} />
        </View>
        <IconButton
          icon="filter"
          label={t('files.filter.title')}
          variant={isFiltered ? 'primary' : 'surface'}
          onPress={openSheet}
        />
      </View>
      {isFiltered && (
        <View style={[styles.row, styles.activeFilter]}>
          <AppText variant="callout" color="textSecondary" style={styles.fill}>
            {joinDetails(filterLabels)}
          </AppText>
          <Button variant="text" label={t('files.filter.clear')} onPress={() => onFilterChange(EMPTY_FILTER)} />
        </View>
      )}
      <FilterSheet
        isOpen={isSheetOpen}
        filter={filter}
        resultCount={resultCount}
        onChange={onFilterChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { marginTop: spacing.md },
  activeFilter: { marginBottom: -spacing.md },
  fill: { flex: 1 },
});
