import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** `large` heads photos; `small` heads a group of rows. */
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, size = 'small', style }: SectionHeaderProps) {
  const isLarge = size === 'large';
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        aria-level={2}
        variant={isLarge ? 'headline' : 'footnoteStrong'}
        color={isLarge ? 'textPrimary' : 'textSecondary'}
        style={styles.text}
      >
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="footnote" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 6,
  },
  text: { flexShrink: 1 },
});
