import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Zone } from '@/inspection/checklist';
import { spacing } from '@/theme';

interface ZoneCardProps {
  zone: Zone;
  onAddItems(): void;
  /** A vehicle's zones have no menu. */
  onOpenMenu?(): void;
}

export function ZoneCard({ zone, onAddItems, onOpenMenu }: ZoneCardProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        title={zone.name}
        subtitle={zone.items.map((item) => item.label).join(' · ')}
        style={[styles.summary, onOpenMenu && styles.summaryWithMenu]}
        trailing={
          onOpenMenu && (
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={t('checklist.rooms.options', { zone: zone.name })}
              onPress={onOpenMenu}
            />
          )
        }
      />
      <ListRow
        icon="add"
        title={t('checklist.rooms.addItems')}
        titleVariant="calloutStrong"
        aria-label={t('checklist.rooms.addItemsTo', { zone: zone.name })}
        hasChevron={false}
        onPress={onAddItems}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.xs },
  summaryWithMenu: { paddingRight: spacing.sm },
});
