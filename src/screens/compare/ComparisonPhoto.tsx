import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import type { ItemComparison } from '@/inspection/comparison';
import type { FileContext, Photo } from '@/inspection/types';
import { radii, spacing } from '@/theme';

export interface Placeholder {
  icon: IconName;
  text: string;
}

interface ComparisonPhotoProps {
  subject: ItemComparison['subject'];
  context: FileContext;
  /** The photo's position among those of its item, from 1. */
  number: number;
  photo: Photo | undefined;
  placeholder: Placeholder;
}

export function ComparisonPhoto({ subject, context, number, photo, placeholder }: ComparisonPhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contextName = t(`templates.contexts.${context}`);

  if (!photo) {
    return (
      <View accessible style={[styles.side, styles.placeholder]}>
        <Badge label={contextName} style={styles.badge} />
        <View style={styles.explanation}>
          <Icon name={placeholder.icon} color="textSecondary" />
          <AppText variant="footnote" color="textSecondary" align="center">
            {placeholder.text}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('compare.enlarge', { contextName, number, label: subject.label, zone: subject.zone })}
      onPress={() => router.navigate(`/files/${photo.fileId}/photos/${photo.id}`)}
      style={styles.side}
    >
      <PhotoThumbnail photo={photo} style={styles.photo} />
      <Badge tone="overlay" label={contextName} style={[StyleSheet.absoluteFill, styles.badge]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  side: { flex: 1 },
  photo: { aspectRatio: 3 / 4, borderRadius: radii.photo },
  badge: { alignItems: 'flex-start', padding: spacing.sm },
  placeholder: { borderRadius: radii.photo, backgroundColor: colors.surface },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xxl,
  },
}));
