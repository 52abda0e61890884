import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable, type PressHandler } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { radii, spacing } from '@/theme';

export function ShutterButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: PressHandler }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('capture.shutter')} isDisabled={isDisabled} onPress={onPress}>
      <View style={[styles.ring, isDisabled && styles.disabled]}>
        <View style={styles.disc} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.textPrimary,
    borderRadius: radii.full,
  },
  disc: { flex: 1, borderRadius: radii.full, backgroundColor: colors.textPrimary },
  disabled: { opacity: 0.3 },
}));
