import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import carSide from '@assets/illustrations/car-side.jpg';
import kitchen from '@assets/illustrations/kitchen.jpg';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { StateIcon } from '@/components/StateIcon';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { FileType } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { maxFontScale, radii, sizes, spacing } from '@/theme';

const TYPE_OPTIONS = [
  { type: 'home', icon: 'home', illustration: kitchen },
  { type: 'vehicle', icon: 'car', illustration: carSide },
] as const;

export function TypeCards({ value, onChange }: { value: FileType; onChange(type: FileType): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();

  function selectType(type: FileType) {
    if (type === value) return;
    playHaptic('selection');
    onChange(type);
  }

  return (
    <View role="radiogroup" aria-label={t('newFile.type')} style={styles.cards}>
      {TYPE_OPTIONS.map(({ type, icon, illustration }) => (
        <Touchable
          key={type}
          role="radio"
          aria-label={t(`templates.types.${type}`)}
          aria-checked={type === value}
          onPress={() => selectType(type)}
          style={styles.card}
        >
          <View aria-hidden style={styles.illustration}>
            <Image source={illustration} alt="" style={StyleSheet.absoluteFill} />
          </View>
          <View style={styles.caption}>
            {!isNarrow && <Icon name={icon} size={18} />}
            <AppText
              variant="headline"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale.title}
              style={styles.label}
            >
              {t(`templates.types.${type}`)}
            </AppText>
            <StateIcon state={type === value ? 'selected' : 'todo'} />
          </View>
          {type === value && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cards: { flexDirection: 'row', gap: 10 },
  card: { flex: 1, borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  illustration: { aspectRatio: 1.6 },
  caption: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  label: { flex: 1 },
  ring: { borderWidth: sizes.focusRing, borderColor: colors.textPrimary, borderRadius: radii.card },
}));
