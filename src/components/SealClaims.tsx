import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { IconText } from './IconText';

/** What a seal proves, and what it does not. */
export function SealClaims({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.claims, style]}>
      <IconText icon="checkmark" text={t('common.sealClaims.proves')} />
      <IconText icon="close" text={t('common.sealClaims.doesNotProve')} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  claims: { gap: spacing.sm },
});
