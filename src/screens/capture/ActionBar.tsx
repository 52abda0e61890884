import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import type { PressHandler } from '@/components/Touchable';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { spacing } from '@/theme';

interface ActionBarProps {
  isSkipped: boolean;
  onToggleSkip: PressHandler;
  onAddExtra: PressHandler;
  onOpenDetails: PressHandler;
}

/** It scrolls instead of wrapping, so that large text takes no height from the preview. */
export function ActionBar({ isSkipped, onToggleSkip, onAddExtra, onOpenDetails }: ActionBarProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();

  function renderAction(label: string, icon: IconName | undefined, onPress: PressHandler) {
    return (
      <PillButton isCompact label={label} icon={isNarrow ? undefined : icon} onPress={onPress} style={styles.action} />
    );
  }

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {isSkipped
        ? renderAction(t('capture.undoSkip'), undefined, onToggleSkip)
        : renderAction(t('capture.skip'), 'play-skip-forward-outline', onToggleSkip)}
      {renderAction(t('capture.extraDamage'), 'add', onAddExtra)}
      {renderAction(t('common.details'), 'create-outline', onOpenDetails)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md },
  action: { flexGrow: 1, flexShrink: 0 },
});
