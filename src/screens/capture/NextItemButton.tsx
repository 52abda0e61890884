import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable, type PressHandler } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Item } from '@/inspection/types';
import { maxFontScale, radii, sizes, spacing } from '@/theme';

/** Below this width, at the system's text size, the button has no room for the next item's label. */
const MIN_WIDTH_FOR_LABEL = 360;

export function NextItemButton({ nextItem, onPress }: { nextItem: Item | undefined; onPress: PressHandler }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const { width, fontScale } = useWindowDimensions();
  const isLabelShown = width / fontScale >= MIN_WIDTH_FOR_LABEL;
  const label = nextItem?.label ?? t('checklist.title');
  const textProps = {
    color: 'background',
    align: isNarrow ? 'center' : undefined,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.8,
    maxFontSizeMultiplier: maxFontScale.title,
  } as const;

  return (
    <Touchable
      aria-label={t('capture.nextItemNamed', { label })}
      onPress={onPress}
      style={[styles.button, isNarrow && styles.narrowButton]}
    >
      <View style={styles.text}>
        <AppText variant="calloutStrong" numberOfLines={1} {...textProps}>
          {t('capture.nextItem')}
        </AppText>
        {isLabelShown && (
          // A single long word shrinks instead of breaking.
          <AppText
            variant="caption"
            numberOfLines={label.includes(' ') ? 2 : 1}
            style={styles.nextLabel}
            {...textProps}
          >
            {label}
          </AppText>
        )}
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
  narrowButton: { paddingLeft: spacing.sm },
  text: { flex: 1 },
  nextLabel: { opacity: 0.7 },
}));
