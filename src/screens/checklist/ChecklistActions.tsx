import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useFileEdit } from '@/hooks/useFileEdit';
import type { InspectionFile } from '@/inspection/types';
import { sizes, spacing } from '@/theme';

export function ChecklistActions({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const runFileEdit = useFileEdit(file);
  const todoItems = file.items.filter((item) => item.state === 'todo');

  async function skipRemainingItems() {
    const count = todoItems.length;
    const isConfirmed = await presentation.confirm({
      title: t('checklist.skipRemaining.title', { count }),
      message: t('checklist.skipRemaining.message', { count }),
      confirmLabel: t('checklist.skipRemaining.confirm', { count }),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    const itemEdits = todoItems.map(({ id }) => ({ id, skipReason: t('checklist.skipRemaining.reason') }));
    await runFileEdit((edits) => edits.updateItems(file.id, itemEdits));
  }

  return (
    <ListGroup style={styles.group}>
      <ListRow
        icon={file.type === 'home' ? 'home-outline' : 'car-outline'}
        title={t(`checklist.rooms.entry.${file.type}`)}
        style={styles.row}
        onPress={() => router.navigate(`/files/${file.id}/rooms`)}
      />
      {todoItems.length > 0 && (
        <ListRow
          icon="play-skip-forward-outline"
          title={t('checklist.skipRemaining.action')}
          hasChevron={false}
          style={styles.row}
          onPress={skipRemainingItems}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.xxl },
  row: { minHeight: sizes.button },
});
