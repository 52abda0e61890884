import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChecklistProgress } from '@/components/ChecklistProgress';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { PressHandler } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { InspectionFile, Item } from '@/inspection/types';
import { spacing } from '@/theme';

interface CaptureHeaderProps {
  file: InspectionFile;
  item: Item;
  onClose: PressHandler;
  onOpenChecklist: PressHandler;
}

export function CaptureHeader({ file, item, onClose, onOpenChecklist }: CaptureHeaderProps) {
  const { t } = useTranslation();
  const contextName = t(`templates.contexts.${file.context}`);
  useAnnouncement(`${item.zone}, ${item.label}`);
  return (
    <>
      <ScreenHeader
        navigation="close"
        onNavigate={onClose}
        overline={file.baseline ? t('capture.zoneWithContext', { zone: item.zone, contextName }) : item.zone}
        title={item.label}
        titleKey={item.id}
        trailing={<IconButton icon="list" label={t('checklist.title')} onPress={onOpenChecklist} />}
      />
      <View style={styles.progress}>
        <ChecklistProgress states={file.items.map(({ state }) => state)} currentIndex={file.items.indexOf(item)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: -spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
