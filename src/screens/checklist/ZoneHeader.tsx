import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import type { Zone } from '@/inspection/checklist';
import { joinDetails } from '@/lang/format';
import { spacing } from '@/theme';

export function ZoneHeader({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const counts = (['done', 'skipped', 'todo'] as const).flatMap((state) => {
    const count = zone.items.filter((item) => item.state === state).length;
    return count > 0 ? [t(`checklist.counts.${state}`, { count })] : [];
  });
  return <SectionHeader title={zone.name} detail={joinDetails(counts)} style={styles.header} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
});
