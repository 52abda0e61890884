import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Zone } from '@/inspection/checklist';
import { joinDetails } from '@/lang/format';
import { spacing } from '@/theme';

interface ZoneCardProps {
  zone: Zone;
  onAddItems(): void;
  /** A vehicle's zones have no menu. */
  menu?: ReactNode;
}

export function ZoneCard({ zone, onAddItems, menu }: ZoneCardProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        title={zone.name}
        subtitle={joinDetails(zone.items.map((item) => item.label))}
        style={[styles.summary, !!menu && styles.summaryWithMenu]}
        trailing={menu}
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
