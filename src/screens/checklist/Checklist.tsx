import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChecklistProgress } from '@/components/ChecklistProgress';
import { EmptyState } from '@/components/EmptyState';
import { ExtraDamageSheet } from '@/components/ExtraDamageSheet';
import { LargeTitle } from '@/components/LargeTitle';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { findNextTodoItem } from '@/inspection/checklist';
import type { InspectionFile } from '@/inspection/types';
import { returnToFile } from '@/services/navigation';
import { spacing } from '@/theme';

import { ChecklistActions } from './ChecklistActions';
import { buildEntries, type ChecklistEntry } from './entries';
import { ItemRow } from './ItemRow';
import { ZoneHeader } from './ZoneHeader';

export function Checklist({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const [isAddingExtra, setIsAddingExtra] = useState(false);
  const nextItem = findNextTodoItem(file.items);
  const fileId = file.id;

  // It returns to Capture if that is in the stack, and takes this screen's place otherwise.
  const openItem = useCallback(
    (itemId: string) => router.dismissTo({ pathname: '/files/[fileId]/capture', params: { fileId, itemId } }),
    [fileId],
  );

  function renderEntry({ item: entry }: { item: ChecklistEntry }) {
    if (entry.type === 'zone') return <ZoneHeader zone={entry.zone} />;
    return <ItemRow {...entry.row} isNext={entry.row.item === nextItem} onOpen={openItem} />;
  }

  function renderFooter() {
    const [firstItem] = file.items;
    if (!firstItem) return null;
    if (nextItem) {
      const label = t('checklist.continueWith', { label: nextItem.label });
      return <Button icon="camera-outline" label={label} onPress={() => openItem(nextItem.id)} />;
    }
    if (file.photos.length > 0) return <Button label={t('checklist.review')} onPress={() => returnToFile(fileId)} />;
    return (
      <>
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('checklist.photoNeeded')}
        </AppText>
        <Button icon="camera-outline" label={t('checklist.takePhoto')} onPress={() => openItem(firstItem.id)} />
      </>
    );
  }

  const extraDamageAction = {
    icon: 'add',
    label: t('capture.extraDamage'),
    onPress: () => setIsAddingExtra(true),
  } as const;
  const hasItems = file.items.length > 0;
  return (
    <Screen
      layout={hasItems ? 'fill' : 'scroll'}
      header={{
        navigation: 'close',
        onNavigate: () => returnToFile(fileId),
        trailing: hasItems ? <PillButton {...extraDamageAction} /> : undefined,
      }}
      footer={renderFooter()}
    >
      {hasItems ? (
        <FlashList
          data={buildEntries(file)}
          renderItem={renderEntry}
          keyExtractor={(entry) => entry.key}
          getItemType={(entry) => entry.type}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.title}>
              <LargeTitle title={t('checklist.title')} />
              <ChecklistProgress
                states={file.items.map(({ state }) => state)}
                currentIndex={nextItem && file.items.indexOf(nextItem)}
              />
            </View>
          }
          ListFooterComponent={<ChecklistActions file={file} />}
        />
      ) : (
        <EmptyState
          icon="list"
          title={t('checklist.empty.title')}
          message={t('checklist.empty.message')}
          action={extraDamageAction}
        />
      )}
      {isAddingExtra && (
        <ExtraDamageSheet
          file={file}
          defaultZone={nextItem?.zone}
          onAdded={openItem}
          onClosed={() => setIsAddingExtra(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  title: { gap: spacing.sm },
});
