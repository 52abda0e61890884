import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable, type PressHandler } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Item } from '@/inspection/types';
import { maxFontScale, radii, sizes, spacing } from '@/theme';

export function NextItemButton({ nextItem, onPress }: { nextItem: Item | undefined; onPress: PressHandler }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const label = nextItem?.label ?? t('checklist.title');
  const textProps = { color: 'background', numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.title } as const;
  return (
    <Touchable
      aria-label={t('capture.nextItemNamed', { label })}
      onPress={onPress}
      style={[styles.button, isNarrow && styles.narrowButton]}
    >
      <View style={styles.text}>
        <AppText variant={isNarrow ? 'footnoteStrong' : 'calloutStrong'} adjustsFontSizeToFit {...textProps}>
          {t('capture.nextItem')}
        </AppText>
        <AppText variant="caption" style={styles.nextLabel} {...textProps}>
          {label}
        </AppText>
      </View>
      {!isNarrow && <Icon name="chevron-forward" size={18} color="background" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: '100%',
    maxWidth: 160,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
  narrowButton: { paddingLeft: 14 },
  text: { flex: 1 },
  nextLabel: { opacity: 0.7 },
}));
